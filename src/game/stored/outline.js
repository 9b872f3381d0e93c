/**
 * Finds the records in a backup's text a little at a time. One JSON.parse of a large file would
 * hold the screen for seconds, and would keep every game in memory at once.
 */

const STEP = 65536;

// The file is depth 1, and its lists depth 2.
const RECORD_DEPTH = 3;

/**
 * Yields the fraction done. Returns `outline`, the same JSON with each record replaced by its
 * `[start, end]` in `text`, and whether the text `isCutOff`.
 */
export default function* outlineOf(text) {
  const parts = [];
  let copiedTo = 0;
  let depth = 0;
  let isInString = false;
  let at = 0;

  while (at < text.length) {
    for (const stop = Math.min(at + STEP, text.length); at < stop; at += 1) {
      const sign = text[at];
      if (sign === '"') {
        isInString = !isInString;
      } else if (isInString) {
        if (sign === '\\') at += 1;
        // No string spans lines, so a quote was lost.
        else if (sign === '\n') return { outline: '', isCutOff: false };
      } else if (sign === '{' || sign === '[') {
        depth += 1;
        if (depth === RECORD_DEPTH) {
          parts.push(text.slice(copiedTo, at));
          copiedTo = at;
        }
      } else if (sign === '}' || sign === ']') {
        if (depth === RECORD_DEPTH) {
          parts.push(`[${copiedTo},${at + 1}]`);
          copiedTo = at + 1;
        }
        depth -= 1;
      }
    }
    yield at / text.length;
  }

  if (depth > 0) return { outline: '', isCutOff: true };
  return { outline: parts.join('') + text.slice(copiedTo), isCutOff: false };
}
