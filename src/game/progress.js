/**
 * Where a game stands. Every stored score is set here, from one replay of the rounds.
 */

import {
  findWinners, isFinalized, replayRounds, sideDeltasOf,
} from '../scoring';
import { refuseIf } from './Refusal';
import { MAX_ROUNDS } from './rules';
import { newId, timestamp } from './idsAndClock';
import { sidesOf } from './seating';

export const isActive = (game) => game?.status === 'active';

export const requireActive = (game) => refuseIf(!isActive(game) && 'No game is in progress');

/** The round being entered. There is none once the game is over or full. */
export function openRoundOf({ rounds }) {
  const last = rounds.at(-1);
  return last && !isFinalized(last) ? last : undefined;
}

export const finalizedRoundsOf = ({ rounds }) => rounds.filter(isFinalized);

export const replaceRound = (game, round) => ({
  ...game,
  rounds: game.rounds.map((other) => (other.id === round.id ? round : other)),
});

export const replayGame = (game) => (
  replayRounds({ sides: sidesOf(game), rounds: game.rounds, rules: game.rules })
);

export function rescore(game) {
  const sides = sidesOf(game);
  const { sheet, totals, bags } = replayGame(game);
  const scored = sheet.map(({ round, results }) => (
    { ...round, sideDeltas: sideDeltasOf(sides, results) }
  ));
  return {
    ...game, rounds: [...scored, ...game.rounds.slice(scored.length)], totals, bags,
  };
}

const emptyRound = (index) => ({
  id: newId(), index, state: 'bidding', bids: [], tricks: {}, sideDeltas: {},
});

/** Rescores the game, then finishes it or has a round open. Only the latest totals decide. */
export function settle(unscored) {
  const game = rescore(unscored);
  const played = finalizedRoundsOf(game);
  const winnerSideIds = findWinners({
    totals: game.totals, roundsPlayed: played.length, rules: game.rules,
  });
  if (winnerSideIds.length > 0) {
    return {
      ...game, rounds: played, status: 'finished', winnerSideIds, endedAt: game.endedAt ?? timestamp(),
    };
  }
  const needsRound = !openRoundOf(game) && played.length < MAX_ROUNDS;
  const rounds = needsRound ? [...played, emptyRound(played.length + 1)] : game.rounds;
  return {
    ...game, rounds, status: 'active', winnerSideIds, endedAt: null,
  };
}
