/**
 * What the scoreboard says of each side. A line that does not apply is ''.
 */

import { isActive, openRoundOf } from '../gameState';
import { pointsBehind } from '../round/lead';
import { setsOf } from '../round/scoreSheet';
import { hasTarget } from '../rules';
import { sidesOf } from '../seating';
import { countOf, inlineName, joinParts, totalText } from '../words';
import { teamPlayersText } from './gameText';
import { contractText, partnerBidsText } from './roundText';

const BAG_WARNING_DISTANCE = 2;
const LOSING_WARNING_DISTANCE = 100;

/** Play goes on past the target or the round limit only while the lead is tied. */
function toGoText({ rules, totals, rounds }, sideId) {
  if (!hasTarget(rules)) return '';
  const toGo = rules.targetScore - totals[sideId];
  const isPastLimit = rules.roundLimit > 0 && rounds.length > rules.roundLimit;
  if (toGo > 0 && !isPastLimit) return `${countOf(toGo, 'point')} to go`;
  const behind = pointsBehind({ totals }, sideId);
  return behind > 0 ? `${countOf(behind, 'point')} behind the lead` : 'Tie at the top: play on';
}

function bagWarningText({ rules, bags }, sideId) {
  const left = rules.bagLimit - bags[sideId];
  if (!rules.bagPenaltyOn || left > BAG_WARNING_DISTANCE) return '';
  return `${countOf(left, 'more bag')} ${left === 1 ? 'costs' : 'cost'} ${countOf(rules.bagPenaltyPoints, 'point')}`;
}

function dangerText(game, sideId, sets) {
  const { losingScore, setLimit } = game.rules;
  const isLow = losingScore && game.totals[sideId] - losingScore <= LOSING_WARNING_DISTANCE;
  return joinParts([
    isLow && `Out at ${totalText(losingScore)} points`,
    setLimit - sets[sideId] === 1 && `Out if set${setLimit > 1 ? ' again' : ''}`,
  ]);
}

export default function sideCardsOf(game) {
  const round = isActive(game) && openRoundOf(game);
  const sets = isActive(game) && setsOf(game);
  return sidesOf(game).map((side) => {
    const { id } = side;
    const whileLive = (textOf) => (isActive(game) ? textOf(game, id, sets) : '');
    return {
      id,
      name: inlineName(side.name),
      partners: teamPlayersText(game, side),
      total: totalText(game.totals[id]),
      percent: Math.min(100, Math.max(0, (100 * game.totals[id]) / game.rules.targetScore)),
      bags: countOf(game.bags[id], 'bag'),
      toGo: whileLive(toGoText),
      bagWarning: whileLive(bagWarningText),
      danger: whileLive(dangerText),
      contract: round ? contractText(side, round) : '',
      partnerBids: round ? partnerBidsText(game, side, round) : '',
      isWinner: game.winnerSideIds.includes(id),
    };
  });
}
