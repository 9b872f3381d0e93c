/**
 * Schemas of single values, shared by forms, moves and stored records.
 */

import * as z from 'zod/mini';
import { TRICKS_PER_HAND } from '../scoring';

export function wholeNumber(min, max) {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.int(message).check(z.gte(min, message), z.lte(max, message));
}

// Anything but spaces, control and format characters, lone marks, and blank "letters".
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

const nameUpTo = (maxLength) => z.string().check(
  z.trim(),
  z.refine((name) => VISIBLE.test(name), 'Name cannot be empty'),
  z.refine((name) => [...name].length <= maxLength, `Name must be ${maxLength} characters or fewer`),
);

export const nameSchema = nameUpTo(20);
export const templateNameSchema = nameUpTo(30);
export const trickCountSchema = wholeNumber(0, TRICKS_PER_HAND);
export const idSchema = z.string().check(z.minLength(1));
export const timestampSchema = z.iso.datetime({ offset: true });

export const bidSchema = z.object({
  playerId: idSchema,
  amount: trickCountSchema,
  kind: z.enum(['normal', 'nil', 'blindNil'], 'That is not a kind of bid'),
}).check(z.refine((bid) => bid.kind === 'normal' || bid.amount === 0, 'A nil bid is for 0 tricks'));
