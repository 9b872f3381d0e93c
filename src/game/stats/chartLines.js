/**
 * What the score chart shows: each side's running total, and a short tag for its line.
 */

import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { sheetOf } from '../round/scoreSheet';
import { isDefaultName, nameKeyOf, sidesOf, teamLetter } from '../seating';

function initialOf({ name }, index) {
  if (isDefaultName(name) || name === `Team ${teamLetter(index)}`) return name.at(-1);
  const [{ segment }] = graphemeSegments(name);
  return segment;
}

/**
 * A line's `points` are `{ round, total }`, from 0 at the start. An adjustment is a second point
 * at the round that it follows. Sides that share an initial are all numbered instead.
 */
export default function chartLinesOf(game) {
  const sides = sidesOf(game);
  const sheet = sheetOf(game);
  const initials = sides.map(initialOf);
  const isNumbered = new Set(initials.map(nameKeyOf)).size < sides.length;
  return sides.map(({ id, name }, index) => ({
    id,
    name,
    isNumbered,
    tag: isNumbered ? `${index + 1}` : initials[index],
    points: [
      { round: 0, total: 0 },
      ...sheet.map(({ round, adjustment, totals }) => ({
        round: round?.index ?? adjustment.afterRound,
        total: totals[id],
      })),
    ],
  }));
}
