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
  const round = openRoundOf(game);
  const winnerIds = new Set();
  if (!game.rules.validateTricks) return winnerIds;
  const sets = setsOf(game);
  const outcomesAmong = (rowIds) =>
    [...waysToFall(rowIds, tricksInRound(game, round))].map((tricks) =>
      outcomeAfter(game, previewRound(game, { ...round, tricks }), sets),
    );
  const rowsBySide = sidesOf(game).map((side) => countedRowsOf(side, round));
  // Most hands cannot end the game, which each side's own counts show for far less work.
  const mayEnd = ({ totals, status }) =>
    status === 'finished' ||
    (hasTarget(game.rules) && Math.max(...Object.values(totals)) >= game.rules.targetScore);
  const isInReach = (rowIds) => outcomesAmong([...rowIds, 'the other sides']).some(mayEnd);
  if (isLastRound(game) || rowsBySide.some(isInReach)) {
    outcomesAmong(rowsBySide.flat())
      .filter(({ winnerSideIds }) => winnerSideIds.length === 1)
      .forEach(({ winnerSideIds }) => winnerIds.add(winnerSideIds[0]));
  }
  return winnerIds;
}
