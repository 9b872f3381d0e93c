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

export const NOTHING_TO_ADJUST = 'Enter points, bags or both';

export const changesScore = ({ points, bags }) => points !== 0 || bags !== 0;

export const adjustmentSchema = z
  .object(adjustmentFields)
  .check(z.refine(changesScore, NOTHING_TO_ADJUST));
