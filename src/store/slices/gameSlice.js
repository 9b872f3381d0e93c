/**
 * Moves on games. Each action makes one move and saves the result. It returns the new game, or
 * undefined if the move was refused.
 */

import { finalizeRound } from '../../game/moves/entry';
import { createGame } from '../../game/moves/lifecycle';
import { rescore } from '../../game/round/rescore';
import { previewRound } from '../../game/round/roundPreview';
import { isActive } from '../../game/gameState';
import { refuseIf } from '../../game/Refusal';
import { stampMove } from '../../game/stored/changes';
import { roundToastText } from '../../game/text/resultText';
import unlessRefused from '../unlessRefused';

/** Any game that has been shown. */
export const gameById = ({ storage }, id) => storage.games.get(id);

export default function gameSlice(get) {
  function save(game) {
    get().storage.games.save(game);
    return game;
  }

  /** `move` is a function of the game layer: the game and `args` in, a game out. */
  const playFrom = (before, move, args) =>
    unlessRefused(() => {
      const game = move(before, ...args);
      return game === before ? game : save(stampMove(before, game));
    }, get().showError);

  const play = (move, ...args) => playFrom(get().currentOrLast, move, args);
  const playOn = (gameId, move, ...args) => playFrom(gameById(get(), gameId), move, args);

  /** A correction that leaves a game undecided reopens only the Last game, at a free table. */
  const offTheTable = (game) =>
    isActive(game) && game.id !== get().currentOrLast?.id
      ? { ...game, status: 'ended', endedAt: gameById(get(), game.id).endedAt }
      : game;

  return {
    play,
    playOn,

    /** As `playOn`, for a move that changes scores. */
    correct: (gameId, move, ...args) => playOn(gameId, (game) => offTheTable(move(game, ...args))),
    previewCorrection: (unscored) => offTheTable(rescore(unscored)),

    finalizeRound() {
      const before = get().currentOrLast;
      const game = play(finalizeRound);
      if (game) get().showNews(roundToastText(game, previewRound(before)));
      return game;
    },

    /** The new game is saved first, and the one that it overtakes is then ended. */
    startGame: (setup, { endCurrent = false, carried } = {}) =>
      unlessRefused(() => {
        refuseIf(isActive(get().currentOrLast) && !endCurrent && 'End the current game first');
        return save(createGame(setup, carried));
      }, get().showError),
  };
}
