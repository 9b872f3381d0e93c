/**
 * The little that Players, a series and setup need to know of one game.
 */

import { sumOf } from '../../scoring';
import { isActive } from '../gameState';
import { replayGame } from '../round/scoreSheet';
import { isDefaultName, nameKeyOf, playerById, sidesOf, storedSidesOf } from '../seating';

const madeAmong = (lines) => lines.filter(({ made }) => made).length;

/** A side is its players. Where one has no name, the team's name helps to tell who they are. */
function sideKeyOf(side, players) {
  const teamKey = players.some(({ name }) => isDefaultName(name)) && nameKeyOf(side.name);
  return JSON.stringify([teamKey, players.map(({ name }) => nameKeyOf(name)).sort()]);
}

/** For each side, its `counts` and each player's `nils`. This takes a replay of the game. */
function talliesOf(game) {
  const rounds = isActive(game) ? [] : replayGame(game).sheet.filter(({ round }) => round);
  return storedSidesOf(game).map((side) => {
    const lines = rounds.flatMap(({ results }) => results[side.id].lines);
    const contracts = lines.filter(({ type }) => type === 'contract');
    return {
      counts: {
        rounds: rounds.length,
        contracts: contracts.length,
        contractsMade: madeAmong(contracts),
        bags: sumOf(rounds, ({ round }) => round.sideDeltas[side.id].bagsAdded),
      },
      nils: side.playerIds.map((id) => {
        const nils = lines.filter(({ type, playerId }) => type === 'nil' && playerId === id);
        return { nils: nils.length, nilsMade: madeAmong(nils) };
      }),
    };
  });
}

function summariseSide(game, side, { counts, nils }) {
  const players = side.playerIds.map((id) => playerById(game, id));
  return {
    key: sideKeyOf(side, players),
    hasWon: game.winnerSideIds.includes(side.id),
    total: game.totals[side.id],
    counts,
    nils,
    people: players.flatMap(({ name }, at) =>
      isDefaultName(name) ? [] : { name, key: nameKeyOf(name), ...nils[at] },
    ),
  };
}

/** A side's `people` are its players who have names. */
function summaryWith(tallies, game) {
  return {
    id: game.id,
    isFinished: game.status === 'finished',
    startedAt: Date.parse(game.createdAt),
    playedAt: Date.parse(game.playedAt),
    playerNames: game.players.map(({ name }) => name),
    sides: sidesOf(game).map((side, at) => summariseSide(game, side, tallies[at])),
  };
}

export default function summariseGame(game) {
  return summaryWith(talliesOf(game), game);
}

/** From the summary that it had before its names changed, which saves the replay. */
export const summariseRenamed = (game, before) => summaryWith(before.sides, game);
