/**
 * A game's rounds and adjustments, replayed line by line.
 */

import { bySide, findEnding, replayRounds } from '../../scoring';
import { isActive } from '../gameState';
import { sidesOf } from '../seating';

export const replayGame = (game) => replayRounds({ ...game, sides: sidesOf(game) });

/** How often each side has been set. Only a limit on sets makes that worth a replay. */
export const setsOf = (game) =>
  game.rules.setLimit ? replayGame(game).sets : bySide(sidesOf(game), () => 0);

/** The replay's sheet. A past game's stored scores stand, even if today's engine would differ. */
export function sheetOf(game) {
  const { sheet } = replayGame(game);
  if (isActive(game)) return sheet;
  const sides = sidesOf(game);
  let totals = bySide(sides, () => 0);
  return sheet.map((entry) => {
    const { sideDeltas } = entry.round ?? entry.adjustment;
    const results = bySide(sides, ({ id }) => ({
      ...entry.results[id],
      ...sideDeltas[id],
      delta: sideDeltas[id].points - sideDeltas[id].penalty,
    }));
    totals = bySide(sides, ({ id }) => totals[id] + results[id].delta);
    return { ...entry, results, totals };
  });
}

/** The first `round` that would have ended the game, had play not gone on, with that ending. */
export function passedEndingOf(game) {
  return replayGame(game)
    .sheet.filter(({ round }) => round)
    .slice(0, -1)
    .map(({ round, totals, sets }) => ({
      round,
      ...findEnding({ totals, sets, roundsPlayed: round.index, rules: game.rules }),
    }))
    .find(({ reason }) => reason);
}
