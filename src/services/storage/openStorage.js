/**
 * Opens the device's storage at launch. Nothing is written until everything has been read.
 */

import openCollection from './collection';
import { SPENT_KEYS, TOP_KEYS, VERSION_KEY } from './keys';
import { readKeys } from './reading';
import createWriteQueue from './writeQueue';

/**
 * Resolves to `{ status: 'ready', games, templates, queue }`, with the leading game loaded,
 * or to a status of 'newer' or 'unreadable'. With `skipUnreadable`, single keys that cannot be
 * read are left alone and the rest opens.
 */
export default async function openStorage({
  device,
  format,
  kinds,
  skipUnreadable,
  onChange,
  onFailure,
  onUnsaved,
}) {
  const allKeys = await device.getAllKeys().catch(() => undefined);
  if (!allKeys) return { status: 'unreadable' };

  const texts = await readKeys(device, TOP_KEYS);
  const versionText = texts.get(VERSION_KEY);
  const isVersionSound = versionText === null || /^[1-9]\d*$/.test(versionText);
  if (isVersionSound && Number(versionText) > format) return { status: 'newer' };
  const isWhole = texts.size === TOP_KEYS.length && isVersionSound;
  if (!isWhole && !skipUnreadable) return { status: 'unreadable' };

  const queue = createWriteQueue(device, { onFailure, onUnsaved });
  const open = (name) =>
    openCollection(
      { name, device, queue, allKeys, listText: texts.get(name), onChange },
      kinds[name],
    );
  const games = await open('games');
  const templates = await open('templates');
  if (games.isPinnedUnreadable() && !skipUnreadable) return { status: 'unreadable' };
  await games.readFirst(0);

  // First in the queue, so that an older release never meets a record that it cannot read.
  if (texts.has(VERSION_KEY) && versionText !== `${format}`) queue.write(VERSION_KEY, format);
  SPENT_KEYS.filter((key) => allKeys.includes(key)).forEach((key) => queue.remove(key));
  games.writeList();
  templates.writeList();
  return { status: 'ready', games, templates, queue };
}
