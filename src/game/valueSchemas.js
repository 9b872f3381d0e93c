/**
 * Schemas of single values, shared by forms, moves and stored records.
 */

import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod/mini';
import { totalText } from './words';

export const rangeMessage = (min, max) =>
  `Enter a whole number from ${totalText(min)} to ${totalText(max)}`;

export function wholeNumber(min, max, message = rangeMessage(min, max)) {
  return z.int(message).check(z.gte(min, message), z.lte(max, message));
}

// Anything but spaces, control and format characters, lone marks, and blank "letters".
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

// The longest emoji has 15 code units. One character with endless marks on it is refused.
const MOST_CODE_UNITS_A_CHARACTER = 20;

function textUpTo(noun, most) {
  const fits = (text) =>
    text.length <= most ||
    (text.length <= most * MOST_CODE_UNITS_A_CHARACTER && countGraphemes(text) <= most);
  return z.string().check(z.trim(), z.refine(fits, `${noun} must be ${most} characters or fewer`));
}

const nameUpTo = (most) =>
  textUpTo('Name', most).check(z.refine((name) => VISIBLE.test(name), 'Name cannot be empty'));

export const nameSchema = nameUpTo(20);
export const templateNameSchema = nameUpTo(30);
export const noteSchema = textUpTo('Note', 40);
// Ids are keys of plain objects, where "constructor" and its like are taken.
export const idSchema = z.string().check(z.refine((id) => id !== '' && !(id in Object.prototype)));
export const timestampSchema = z.iso.datetime({ offset: true });
