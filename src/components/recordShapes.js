/**
 * PropTypes of the game's records. Their full shapes are the zod schemas in `game/`.
 */

import PropTypes from 'prop-types';

const { arrayOf, func, number, objectOf, shape, string } = PropTypes;

export const sideShape = shape({ id: string, name: string, playerIds: arrayOf(string) });

export const gameShape = shape({
  id: string,
  status: string,
  totals: objectOf(number),
  bags: objectOf(number),
});

export const resultShape = shape({ delta: number, bagsAdded: number, penalty: number });

export const roundRecordShape = shape({ id: string, index: number });

export const sheetEntryShape = shape({
  round: roundRecordShape,
  adjustment: shape({ id: string, note: string }),
  results: objectOf(resultShape),
  totals: objectOf(number),
});

export const templateShape = shape({ id: string, name: string, mode: string });

export const ruleShape = shape({ key: string, label: string });

export const formShape = shape({ submit: func, change: func });

export const storeShape = shape({ getState: func });

export const sideCardShape = shape({ total: string, distance: string });

export const boardLayoutShape = shape({ shape: string, width: number });
