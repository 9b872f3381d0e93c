/**
 * What an adjustment may hold, in its form and in a stored game.
 */

import * as z from 'zod/mini';
import { idSchema, noteSchema, rangeMessage, wholeNumber } from '../valueSchemas';

export const MAX_ADJUSTMENTS = 500;

const upOrDownTo = (most) => wholeNumber(-most, most, rangeMessage(0, most));

export const adjustmentFields = {
  sideId: idSchema,
  points: upOrDownTo(1000),
  bags: upOrDownTo(100),
  note: noteSchema,
};

export const adjustmentSchema = z
  .object(adjustmentFields)
  .check(
    z.refine(({ points, bags }) => points !== 0 || bags !== 0, {
      message: 'Enter points, bags or both',
      path: ['points'],
    }),
  );
