/**
 * What the scoreboard says of each side of the game in progress.
 */

import { isNearBagPenalty } from '../round/bagWarning';
import { leadDecides, leadMargin, pointsBehind } from '../round/lead';
import { setsOf } from '../round/scoreSheet';
import { sidesOf } from '../seating';
import { countOf, totalText } from '../words';
import { namesOfSide } from './gameText';
import handsOf from './handText';

const LOSING_WARNING_DISTANCE = 100;

function standingText(game, sideId) {
  const behind = pointsBehind(game, sideId);
  if (behind > 0) return `${countOf(behind, 'point')} behind`;
  return leadMargin(game) > 0 ? `${countOf(leadMargin(game), 'point')} ahead` : 'Tie at the top';
}

/** There is a `percent` only while the target decides. */
function distanceOf(game, sideId) {
  if (leadDecides(game)) return { distance: standingText(game, sideId) };
  const { targetScore } = game.rules;
  return {
    distance: `${countOf(targetScore - game.totals[sideId], 'point')} to go`,
    percent: Math.max(0, (100 * game.totals[sideId]) / targetScore),
  };
}

/** There is a `limit` only while bags can cost something. */
function bagsOf({ rules, bags }, sideId) {
  const held = bags[sideId];
  const text = countOf(held, 'bag');
  if (!rules.bagPenaltyOn) return { held, text };
  const left = rules.bagLimit - held;
  return {
    held,
    text,
    limit: rules.bagLimit,
    cost: `${left} more ${left === 1 ? 'costs' : 'cost'} ${rules.bagPenaltyPoints}`,
    isNearLimit: isNearBagPenalty({ rules, bags }, sideId),
  };
}

function dangersOf({ rules: { losingScore, setLimit }, totals }, sideId, sets) {
  const isLow = losingScore && totals[sideId] - losingScore <= LOSING_WARNING_DISTANCE;
  return [
    isLow && `Out at ${totalText(losingScore)} points`,
    setLimit - sets[sideId] === 1 && `Out if set${setLimit > 1 ? ' again' : ''}`,
  ].filter(Boolean);
}

export default function sideCardsOf(game) {
  const sets = setsOf(game);
  const hands = handsOf(game);
  return sidesOf(game).map((side, index) => ({
    id: side.id,
    ...namesOfSide(game, side),
    total: totalText(game.totals[side.id]),
    ...distanceOf(game, side.id),
    bags: bagsOf(game, side.id),
    dangers: dangersOf(game, side.id, sets),
    hand: hands[index],
  }));
}
