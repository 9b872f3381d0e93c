/**
 * The form of Adjust score: a row for each side, and one note. An amount is a direction and a
 * size, since a number pad has no minus.
 */

import * as z from 'zod/mini';
import { adjustmentFields, changesScore } from '../stored/adjustmentSchema';
import readNumber from './typedNumber';

const { note: noteSchema, ...rowFields } = adjustmentFields;

export const adjustmentFormSchema = z.object({
  rows: z.array(z.object(rowFields)),
  note: noteSchema,
});

const signOf = (amount) => (amount < 0 ? -1 : 1);
const sizeText = (amount) => (amount ? `${Math.abs(amount)}` : '');

/** Empty, or with the adjustment that is being `edited`. */
export const adjustmentForm = (sides, edited) => ({
  rows: sides.map(({ id }) => {
    const { points = 0, bags = 0 } = edited?.sideId === id ? edited : {};
    return {
      sideId: id,
      signs: { points: signOf(points), bags: signOf(bags) },
      points: sizeText(points),
      bags: sizeText(bags),
    };
  }),
  note: edited?.note ?? '',
});

function amountOf(row, key) {
  const typed = row[key].trim() === '' ? 0 : readNumber(row[key]);
  // A minus that was typed anyway is meant.
  return typed <= 0 ? typed : typed * row.signs[key];
}

export const readAdjustmentForm = ({ rows, note }) => ({
  rows: rows.map((row) => ({
    sideId: row.sideId,
    points: amountOf(row, 'points'),
    bags: amountOf(row, 'bags'),
  })),
  note,
});

export const adjustmentPaths = ({ rows }) => [
  ...rows.flatMap((_, index) => [`rows.${index}.points`, `rows.${index}.bags`]),
  'note',
];

/** One adjustment for each row that has an amount. */
export const adjustmentsIn = ({ rows, note }) =>
  rows.filter(changesScore).map((row) => ({ ...row, note }));
