/**
 * What the open round would do to the game. Nothing here changes it.
 */

import { findEnding, itemiseRound, standingAfter } from '../../scoring';
import { openRoundOf } from '../gameState';
import { hasRisingDeal, hasTarget, USUAL_TRICKS } from '../rules';
import { sidesOf } from '../seating';
import { tricksCounted, tricksProblem } from './roundChecks';
import { emptyRowsOf, stepOf } from './roundShape';
import { setsOf } from './scoreSheet';

/** What three players or three teams usually deal, with or without jokers. */
export const THREE_SIDED_DEALS = [17, 18];

/** Each side's itemised score, were the open round finalized as it stands, or as `round`. */
export const previewRound = (game, round = openRoundOf(game)) =>
  itemiseRound({ ...round, sides: sidesOf(game), rules: game.rules, bags: game.bags });

/** The totals, status and winners after the open round, if it gave these results. */
export function outcomeAfter(game, results, setsBefore = setsOf(game)) {
  const { totals, sets } = standingAfter({ ...game, sets: setsBefore }, sidesOf(game), results);
  const { winnerSideIds } = findEnding({
    totals,
    sets,
    roundsPlayed: openRoundOf(game).index,
    rules: game.rules,
  });
  return { totals, winnerSideIds, status: winnerSideIds.length > 0 ? 'finished' : 'active' };
}

/** Whether the open round could be finalized as it stands, with no count left to guess. */
export function isReadyToScore(game) {
  const round = openRoundOf(game);
  return (
    stepOf(round) === 'tricks' &&
    !tricksProblem(game, round) &&
    (game.rules.validateTricks || emptyRowsOf(game, round).length === 0)
  );
}

/** The change of rules that would make round 1's counts right, if they fit a known table. */
export function dealThatFits(game) {
  const round = openRoundOf(game);
  const counted = tricksCounted(round);
  const isMiscounted =
    round.index === 1 && stepOf(round) === 'tricks' && tricksProblem(game, round);
  const hasOwnDeal = hasRisingDeal(game.rules) || game.rules.tricksPerRound !== USUAL_TRICKS;
  if (hasOwnDeal || !isMiscounted || emptyRowsOf(game, round).length > 0) return undefined;
  if (counted === 1 && !hasTarget(game.rules)) return { risingDeal: true };
  const fitsThree = sidesOf(game).length === 3 && THREE_SIDED_DEALS.includes(counted);
  return fitsThree ? { tricksPerRound: counted } : undefined;
}
