/**
 * What the open round would do to the game. Nothing here changes it.
 */

import {
  bidsOfSide,
  bySide,
  contractOf,
  findEnding,
  isNil,
  itemiseRound,
  standingAfter,
  sumOf,
} from '../../scoring';
import { setsOf } from './scoreSheet';
import { openRoundOf } from '../gameState';
import { tricksCounted, tricksProblem } from './roundChecks';
import { emptyRowsOf, isSideEntered, rowIdsOf, stepOf, tricksInRound } from './roundShape';
import { hasRisingDeal, hasTarget } from '../rules';
import { sidesOf } from '../seating';

/** What three players or three teams usually deal, with or without jokers. */
export const THREE_SIDED_DEALS = [17, 18];

const itemise = (game, sides, bids, tricks) =>
  itemiseRound({ sides, bids, tricks, rules: game.rules, bags: game.bags });

/** Each side's itemised score, were the open round finalized as it stands. */
export function previewRound(game) {
  const { bids, tricks } = openRoundOf(game);
  return itemise(game, sidesOf(game), bids, tricks);
}

/** The totals, status and winners after the open round, if it gave these results. */
export function outcomeAfter(game, results) {
  const { totals, sets } = standingAfter({ ...game, sets: setsOf(game) }, sidesOf(game), results);
  const { winnerSideIds } = findEnding({
    totals,
    sets,
    roundsPlayed: openRoundOf(game).index,
    rules: game.rules,
  });
  return { totals, winnerSideIds, status: winnerSideIds.length > 0 ? 'finished' : 'active' };
}

/** A side's result if its nils hold and it takes `taken` tricks against these bids. */
function resultIfMade(game, side, bids, taken = contractOf(bids)) {
  const tricks = bids.every(isNil) ? {} : { [side.id]: taken };
  return itemise(game, [side], bids, tricks)[side.id];
}

/** The best that a side can do by making its bid, with `spare` tricks left to take. */
function bestResult(game, side, round, spare) {
  const placed = bidsOfSide(side, round.bids);
  const unbid = Math.max(0, spare - contractOf(placed));
  // A side that is still bidding could yet bid them all.
  if (!isSideEntered(side, round, 'bids')) {
    return resultIfMade(game, side, [
      ...placed,
      { teamId: side.id, kind: 'normal', amount: unbid },
    ]);
  }
  return Array.from({ length: unbid + 1 }, (_, over) =>
    resultIfMade(game, side, placed, contractOf(placed) + over),
  ).reduce((best, result) => (result.delta > best.delta ? result : best));
}

/**
 * Where making its bid would take a side, or undefined before it bids. It `wins` only if no other
 * side could catch it by making its own.
 */
export function stakeOf(game, side) {
  const round = openRoundOf(game);
  const bids = bidsOfSide(side, round.bids);
  if (bids.length === 0) return undefined;
  const own = resultIfMade(game, side, bids);
  const spare = tricksInRound(game, round) - contractOf(bids);
  const { totals, winnerSideIds } = outcomeAfter(
    game,
    bySide(sidesOf(game), (other) =>
      other.id === side.id ? own : bestResult(game, other, round, spare),
    ),
  );
  return { total: totals[side.id], wins: spare >= 0 && `${winnerSideIds}` === side.id };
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

/** The count that completes the hand, once every other row has one. */
export function tricksLeftFor(game, rowId) {
  const round = openRoundOf(game);
  const others = rowIdsOf(game, round, 'tricks')
    .filter((id) => id !== rowId)
    .map((id) => round.tricks[id]);
  if (!rowId || !game.rules.validateTricks || others.includes(undefined)) return undefined;
  return tricksInRound(game, round) - sumOf(others);
}

/** The change of rules that would make round 1's counts right, if they fit a known table. */
export function dealThatFits(game) {
  const round = openRoundOf(game);
  const counted = tricksCounted(round);
  const isMiscounted =
    round.index === 1 && stepOf(round) === 'tricks' && tricksProblem(game, round);
  if (!isMiscounted || emptyRowsOf(game, round).length > 0) return undefined;
  if (counted === 1 && !hasTarget(game.rules)) return { risingDeal: true };
  const fitsThree = sidesOf(game).length === 3 && THREE_SIDED_DEALS.includes(counted);
  return fitsThree && !hasRisingDeal(game.rules) ? { tricksPerRound: counted } : undefined;
}
