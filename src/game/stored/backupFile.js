/**
 * The backup file: how it is written, and the checks that it must pass to be read.
 */

import * as z from 'zod/mini';
import parseJson from '../../utils/parseJson';
import { FORMAT } from './formats';
import { timestamp } from '../idsAndClock';
import { refuseIf } from '../Refusal';
import { parseStoredTemplate } from './storedTemplate';
import { parseStoredGame } from './storedGame';

const MAX_MEGABYTES = 100;
const MAX_BYTES = MAX_MEGABYTES * 1e6;

const APP = 'spades-score';
const OPENING = `{"app":"${APP}"`;
// As every release has written it. A record takes one line, so no other line looks like this.
const LAST_LINE = /^]}$/m;
const ZIP_SIGNATURE = 'PK\x03\x04';

// Templates are few, so they come first: a restore that runs out of room still has them.
const PARSERS = { templates: parseStoredTemplate, games: parseStoredGame };
export const LISTS = Object.keys(PARSERS);

// An id becomes a storage key, and Android cannot read back a value of 2 MB.
const STORABLE_ID = /^[\w-]{1,64}$/;
const MAX_RECORD_LENGTH = 1.5e6;

const EMPTY = 'This file is empty. Choose another backup.';
const FOREIGN = 'This file is not a Spades Score backup. Choose one that was saved with Back up.';
const ZIPPED = 'This is a zip file. If it holds a backup, unzip it and choose the file inside.';
const UNOPENED = 'This file could not be opened. If it is in a cloud drive, download it first.';
const CUT_OFF = 'This backup is cut off before its end. Copy it again, or choose another.';
const DAMAGED = 'This backup is damaged. Copy it again, or choose another.';
const NEWER = 'This backup is from a newer version of Spades Score. Update the app to restore it.';
const TOO_LARGE = `This file is over ${MAX_MEGABYTES} MB, larger than any backup. Choose another.`;
const TOO_MUCH = `The backup would be over ${MAX_MEGABYTES} MB, too large to restore. Delete some old games first.`;

const list = z.array(z.unknown());
const fileSchema = z.object({ format: z.int().check(z.gte(1)), templates: list, games: list });

export const isNewerFormat = (stored) => Number.isInteger(stored?.format) && stored.format > FORMAT;

// In ASCII a character is a byte, and no editor's choice of encoding can change a name.
const toAsciiJson = (value) =>
  JSON.stringify(value).replace(
    /[^ -~]/g,
    (sign) => `\\u${sign.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

async function* piecesOf(pagesOf) {
  yield `${OPENING},"format":${FORMAT},"savedAt":"${timestamp()}"`;
  for (const name of LISTS) {
    yield `,\n"${name}":[`;
    let separator = '\n';
    for await (const page of pagesOf(name)) {
      if (page.length > 0) {
        yield separator + page.map(toAsciiJson).join(',\n');
        separator = ',\n';
      }
    }
    yield '\n]';
  }
  yield '}\n';
}

/** Yields a backup's text in pieces. `pagesOf(list)` gives that list's records, in async pages. */
export async function* writeBackup(pagesOf) {
  let size = 0;
  for await (const piece of piecesOf(pagesOf)) {
    size += piece.length;
    refuseIf(size > MAX_BYTES && TOO_MUCH);
    yield piece;
  }
}

export const requireReadableSize = (size) => refuseIf(size > MAX_BYTES && TOO_LARGE);

/** Refuses a file that gave no text. It has `firstBytes` if it could be opened. */
export function refuseUnread({ firstBytes }) {
  refuseIf(firstBytes === undefined && UNOPENED);
  refuseIf(firstBytes.startsWith(ZIP_SIGNATURE) && ZIPPED);
  refuseIf(firstBytes.startsWith(OPENING) ? DAMAGED : FOREIGN);
}

function storableRecord(stored, parse) {
  const record = parse(stored);
  const isStorable =
    record && STORABLE_ID.test(record.id) && JSON.stringify(record).length <= MAX_RECORD_LENGTH;
  return isStorable ? record : undefined;
}

/** Android saves over a longer file without shortening it, so its end can follow the backup's. */
function parseBeforeOlderTail(text) {
  const lastLine = LAST_LINE.exec(text);
  if (!lastLine) return undefined;
  const end = lastLine.index + lastLine[0].length;
  // A second whole backup is no leftover, and its games must not be dropped in silence.
  const isFollowedByAnother = text.slice(end).trimStart().startsWith(OPENING);
  const file = parseJson(text.slice(0, end));
  refuseIf((isFollowedByAnother || !file) && DAMAGED);
  return file;
}

// Only chooses between two refusals, so a brace in a name does no harm.
const looksCutOff = (text) =>
  !text.endsWith('}') || text.split('{').length > text.split('}').length;

/**
 * Refuses a file that is not a whole backup.
 * Returns an entry `{ list, isNewer, read }` for each record. `read()` gives the record in today's
 * format, or undefined if it is damaged.
 */
export function readBackup(fileText) {
  requireReadableSize(fileText.length);
  // A byte-order mark counts as white space here, though not in JSON.
  const text = fileText.trim();
  refuseIf(text === '' && EMPTY);
  refuseIf(text.startsWith(ZIP_SIGNATURE) && ZIPPED);
  refuseIf(OPENING.startsWith(text) && CUT_OFF);
  refuseIf(!(text.startsWith('{') && text.includes(`"${APP}"`)) && FOREIGN);

  const file = parseJson(text) ?? parseBeforeOlderTail(text);
  refuseIf(!file && (looksCutOff(text) ? CUT_OFF : DAMAGED));
  refuseIf(file.app !== APP && FOREIGN);
  refuseIf(isNewerFormat(file) && NEWER);
  refuseIf(!fileSchema.safeParse(file).success && DAMAGED);
  return LISTS.flatMap((name) =>
    file[name].map((stored) => ({
      list: name,
      isNewer: isNewerFormat(stored),
      read: () => storableRecord(stored, PARSERS[name]),
    })),
  );
}
