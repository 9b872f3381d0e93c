/**
 * The game at the table. Each action makes one move and saves the result. It returns the new
 * game, or undefined if the move was refused.
 */

import { finalizeRound } from '../../game/moves/entry';
import { createGame } from '../../game/moves/lifecycle';
import { previewRound } from '../../game/round/roundPreview';
import { isActive } from '../../game/gameState';
import { refuseIf } from '../../game/Refusal';
import { roundToastText } from '../../game/text/resultText';
import attempt from '../attempt';

export const gameById = ({ game, history }, id) =>
  [game, ...history.items].find((one) => one?.id === id);

export default function gameSlice(get) {
  /** `move` is a function of the game layer: the game and `args` in, a game out. */
  const playFrom = (before, move, args) =>
    attempt(() => {
      const game = move(before, ...args);
      if (game !== before) get().storage.games.save(game);
      return game;
    }, get().showError);

  const play = (move, ...args) => playFrom(get().game, move, args);

  return {
    play,

    /** As `play`, on any game that is shown. */
    playOn: (gameId, move, ...args) => playFrom(gameById(get(), gameId), move, args),

    finalizeRound() {
      const before = get().game;
      const game = play(finalizeRound);
      if (game) get().showNews(roundToastText(game, previewRound(before)));
      return game;
    },

    /** The new game is saved first, and the one that it overtakes is then ended. */
    startGame: (setup, { endCurrent = false, carried } = {}) =>
      play((current) => {
        refuseIf(isActive(current) && !endCurrent && 'End the current game first');
        return createGame(setup, carried);
      }),
  };
}
