/**
 * What a side's bid is worth. "Made" means its contract and its nils together.
 */

import { bidsOfSide, contractOf, isNil, rowIdOf } from '../../scoring';
import { openRoundOf } from '../gameState';
import { hasTarget } from '../rules';
import { sidesOf } from '../seating';
import { isLastRound } from './lead';
import { bidsProblem } from './roundChecks';
import { outcomeAfter, previewRound } from './roundPreview';
import { allowsRenege, tricksInRound } from './roundShape';
import { setsOf } from './scoreSheet';

/** The side's total if it takes just what it bid. */
export function totalIfMade(game, side) {
  const { bids } = openRoundOf(game);
  const tricks = { [side.id]: contractOf(bidsOfSide(side, bids)) };
  return game.totals[side.id] + previewRound(game, { bids, tricks })[side.id].delta;
}

/** One bid for each count that bears on a side's score: each nil, and the contract. */
function takersOf(side, round) {
  const bids = bidsOfSide(side, round.bids);
  return [...bids.filter(isNil), ...bids.filter((bid) => !isNil(bid)).slice(0, 1)];
}

/** Every way to share `count` tricks among these rows, the first row's best first. */
function* waysToFall([rowId, ...others], count) {
  if (others.length === 0) {
    yield { [rowId]: count };
    return;
  }
  for (let taken = count; taken >= 0; taken -= 1) {
    for (const rest of waysToFall(others, count - taken)) yield { ...rest, [rowId]: taken };
  }
}

/** Whether all bids are in, and making its own wins the game however the other tricks fall. */
export function winsIfMade(game, side) {
  const round = openRoundOf(game);
  const isOverbid = contractOf(bidsOfSide(side, round.bids)) > tricksInRound(game, round);
  // Without validation, nothing says how many tricks there are to fall.
  if (!game.rules.validateTricks || isOverbid || bidsProblem(game, round)) return false;
  const takers = [
    ...takersOf(side, round).filter((bid) => !isNil(bid)),
    ...sidesOf(game).flatMap((other) => (other.id === side.id ? [] : takersOf(other, round))),
  ];
  const sets = setsOf(game);
  const reneges = [null, ...(allowsRenege(game, round) ? sidesOf(game).map(({ id }) => id) : [])];
  const isMadeInVain = (tricks, renegedSideId) => {
    const results = previewRound(game, { bids: round.bids, tricks, renegedSideId });
    const isMade = results[side.id].lines.every(({ made = true }) => made);
    return isMade && `${outcomeAfter(game, results, sets).winnerSideIds}` !== side.id;
  };
  for (const tricks of waysToFall(takers.map(rowIdOf), tricksInRound(game, round))) {
    if (reneges.some((sideId) => isMadeInVain(tricks, sideId))) return false;
  }
  return true;
}

/** The rows whose counts bear on a side's score. A hand that bids itself has only the side. */
const countedRowsOf = (side, round) =>
  round.bids.length > 0 ? takersOf(side, round).map(rowIdOf) : [side.id];

/** The ids of the sides that some fall of this hand's tricks would make the sole winner. */
export function possibleWinnersOf(game) {
  const { rules } = game;
  if (!rules.validateTricks) return [];
  const round = openRoundOf(game);
  const sets = setsOf(game);
  const outcomeOf = (tricks) => outcomeAfter(game, previewRound(game, { ...round, tricks }), sets);

  // A side's total follows from its own counts, which rule most falls out for far less work.
  const sides = sidesOf(game).map((side) => {
    const rowIds = countedRowsOf(side, round);
    const shares = [...waysToFall([...rowIds, 'left'], tricksInRound(game, round))].map(
      ({ left, ...tricks }) => ({ left, tricks, ...outcomeOf(tricks) }),
    );
    const worst = Math.min(...shares.map(({ totals }) => totals[side.id]));
    return { id: side.id, rowIds, shares, worst };
  });
  const mayOneGoOut =
    (rules.losingScore || rules.setLimit) &&
    sides.some(({ shares }) => shares.some(({ status }) => status === 'finished'));

  function canWin({ id, shares }) {
    const others = sides.filter((other) => other.id !== id);
    const isEnough = (total) =>
      (isLastRound(game) || (hasTarget(rules) && total >= rules.targetScore)) &&
      others.every(({ worst }) => total > worst);
    const otherRowIds = others.flatMap(({ rowIds }) => rowIds);
    for (const { left, tricks, totals } of shares) {
      const falls = mayOneGoOut || isEnough(totals[id]) ? waysToFall(otherRowIds, left) : [];
      for (const rest of falls) {
        if (`${outcomeOf({ ...tricks, ...rest }).winnerSideIds}` === id) return true;
      }
    }
    return false;
  }
  return sides.filter(canWin).map(({ id }) => id);
}
