/**
 * Opens the device's storage at launch. Nothing is written until everything has been read.
 */

import createCollection from './collection';
import { readKeys } from './reading';
import createWriteQueue from './writeQueue';

const VERSION_KEY = 'schemaVersion';
const SCHEMA_VERSION = 1;

/**
 * Resolves to `{ status: 'ready', games, templates }`, with the newest readable game loaded,
 * or to a status of 'newer' or 'unreadable'. With `skipUnreadable`, single keys that cannot be
 * read are left alone and the rest opens.
 */
export default async function openStorage({
  device, kinds, onWriteFailure, skipUnreadable,
}) {
  const allKeys = await device.getAllKeys().catch(() => undefined);
  if (!allKeys) return { status: 'unreadable' };

  const topKeys = [VERSION_KEY, ...Object.keys(kinds)];
  const texts = await readKeys(device, topKeys);
  const isFresh = !allKeys.includes(VERSION_KEY);
  const version = isFresh ? SCHEMA_VERSION : Number(texts.get(VERSION_KEY));
  if (version > SCHEMA_VERSION) return { status: 'newer' };
  const isWhole = texts.size === topKeys.length && version === SCHEMA_VERSION;
  if (!isWhole && !skipUnreadable) return { status: 'unreadable' };

  const queue = createWriteQueue(device, onWriteFailure);
  const open = async (name) => {
    const collection = createCollection({
      name, device, queue, ...kinds[name],
    });
    await collection.open(allKeys, texts.get(name));
    return collection;
  };
  const games = await open('games');
  const templates = await open('templates');

  // Only the newest game can be active, so launch needs no other.
  const lacksNewest = ({ items, hasMore }) => items.length === 0 && hasMore;
  while (lacksNewest(games.contents())) await games.readMore(1);
  if (games.contents().hasUnreadable && !skipUnreadable) return { status: 'unreadable' };

  if (isFresh) queue.write(VERSION_KEY, SCHEMA_VERSION);
  games.repairList();
  templates.repairList();
  return { status: 'ready', games, templates };
}
