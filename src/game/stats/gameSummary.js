/**
 * The little that Players, a series and setup need to know of one game.
 */

import { sumOf } from '../../scoring';
import { isActive } from '../gameState';
import { sheetOf } from '../round/scoreSheet';
import { isDefaultName, nameKeyOf, playerById, sidesOf } from '../seating';

const madeAmong = (lines) => lines.filter(({ made }) => made).length;

/** A side is its players. Where one has no name, the team's name helps to tell who they are. */
function sideKeyOf(side, players) {
  const teamKey = players.some(({ name }) => isDefaultName(name)) && nameKeyOf(side.name);
  return JSON.stringify([teamKey, players.map(({ name }) => nameKeyOf(name)).sort()]);
}

function summariseSide(game, side, results) {
  const lines = results.flatMap((result) => result.lines);
  const contracts = lines.filter(({ type }) => type === 'contract');
  const players = side.playerIds.map((id) => playerById(game, id));
  return {
    key: sideKeyOf(side, players),
    hasWon: game.winnerSideIds.includes(side.id),
    total: game.totals[side.id],
    counts: {
      rounds: results.length,
      contracts: contracts.length,
      contractsMade: madeAmong(contracts),
      bags: sumOf(results, ({ bagsAdded }) => bagsAdded),
    },
    people: players
      .filter(({ name }) => !isDefaultName(name))
      .map(({ id, name }) => {
        const nils = lines.filter(({ type, playerId }) => type === 'nil' && playerId === id);
        return { name, key: nameKeyOf(name), nils: nils.length, nilsMade: madeAmong(nils) };
      }),
  };
}

/** A side's `people` are its players who have names. */
export default function summariseGame(game) {
  const rounds = isActive(game) ? [] : sheetOf(game).filter(({ round }) => round);
  return {
    id: game.id,
    isFinished: game.status === 'finished',
    startedAt: Date.parse(game.createdAt),
    playedAt: Date.parse(game.playedAt),
    playerNames: game.players.map(({ name }) => name),
    sides: sidesOf(game).map((side) =>
      summariseSide(
        game,
        side,
        rounds.map(({ results }) => results[side.id]),
      ),
    ),
  };
}
