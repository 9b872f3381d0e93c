/**
 * When a game ends, and who wins it.
 */

import { PROGRESSIVE_ROUNDS } from './constants';

/** The rule that puts this side out of the game, if any. */
function ruleThatOuts(sideId, { totals, sets, rules: { losingScore, setLimit } }) {
  if (losingScore && totals[sideId] <= losingScore) return 'losingScore';
  return setLimit && sets[sideId] >= setLimit ? 'setLimit' : undefined;
}

export function leadersAmong(sideIds, totals) {
  const best = Math.max(...sideIds.map((id) => totals[id]));
  return sideIds.filter((id) => totals[id] === best);
}

export const leadersOf = ({ totals }) => leadersAmong(Object.keys(totals), totals);

function reasonToEnd({ totals, roundsPlayed, rules }, leaders) {
  if (rules.roundStyle === 'progressive')
    return roundsPlayed >= PROGRESSIVE_ROUNDS ? 'lastRound' : undefined;
  if (leaders.length > 1) return undefined;
  if (totals[leaders[0]] >= rules.targetScore) return 'target';
  return rules.roundLimit && roundsPlayed >= rules.roundLimit ? 'roundLimit' : undefined;
}

/**
 * The `winnerSideIds`, and the `reason` that the game is over: 'target', 'roundLimit',
 * 'lastRound' or 'out'. `outs` has `{ sideId, rule }` for each side that is out. While play goes
 * on there are none of these.
 */
export function findEnding(standing) {
  const sideIds = Object.keys(standing.totals);
  const outs = sideIds
    .map((sideId) => ({ sideId, rule: ruleThatOuts(sideId, standing) }))
    .filter(({ rule }) => rule);
  const stillIn = sideIds.filter((id) => !outs.some(({ sideId }) => sideId === id));
  const leaders = leadersAmong(stillIn.length > 0 ? stillIn : sideIds, standing.totals);
  const reason = outs.length > 0 ? 'out' : reasonToEnd(standing, leaders);
  return { winnerSideIds: reason ? leaders : [], reason, outs };
}
