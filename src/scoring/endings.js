/**
 * When a game ends, and who wins it.
 */

import { PROGRESSIVE_ROUNDS } from './constants';

/** The rule that puts this side out of the game, if any. */
export function ruleThatOuts(sideId, { totals, sets, rules: { losingScore, setLimit } }) {
  if (losingScore && totals[sideId] <= losingScore) return 'losingScore';
  return setLimit && sets[sideId] >= setLimit ? 'setLimit' : undefined;
}

export function leadersAmong(sideIds, totals) {
  const best = Math.max(...sideIds.map((id) => totals[id]));
  return sideIds.filter((id) => totals[id] === best);
}

/** The ids of the winning sides, or none while play goes on. */
export function findWinners(standing) {
  const { totals, roundsPlayed, rules } = standing;
  const sideIds = Object.keys(totals);
  const stillIn = sideIds.filter((id) => !ruleThatOuts(id, standing));
  const leaders = leadersAmong(stillIn.length > 0 ? stillIn : sideIds, totals);
  const hasRunItsCourse =
    rules.roundStyle === 'progressive'
      ? roundsPlayed >= PROGRESSIVE_ROUNDS
      : totals[leaders[0]] >= rules.targetScore && leaders.length === 1;
  return hasRunItsCourse || stillIn.length < sideIds.length ? leaders : [];
}
