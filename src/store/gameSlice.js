/**
 * The game at the table. Each action makes one move, keeps the result and saves it.
 * It returns the new game, or undefined if the move was refused.
 */

import { correctRound } from '../game/correction';
import { finalizeRound, previewRound } from '../game/entry';
import { createGame, endGame, renameAll } from '../game/lifecycle';
import { isActive } from '../game/progress';
import { refuseIf } from '../game/Refusal';
import { updateRules } from '../game/ruleChange';
import { roundToastText } from '../game/text/roundText';
import attempt from './attempt';
import entryActions from './entryActions';
import { historyOf } from './shelfSlice';

export default function gameSlice(set, get) {
  function keep(game, ...others) {
    const { games } = get().storage;
    const touchesHistory = [game, get().game, ...others].some((one) => one && !isActive(one));
    [game, ...others].forEach(games.save);
    set(touchesHistory ? { game, history: historyOf(games) } : { game });
    return game;
  }

  const asAction = (move) => (...args) => (
    attempt(() => keep(move(get().game, ...args)), get().showError)
  );

  return {
    // Stays after it finishes, so that Game Over can show and correct it.
    game: null,

    ...entryActions(asAction),
    renameAll: asAction(renameAll),
    updateRules: asAction(updateRules),
    correctRound: asAction(correctRound),
    endGame: asAction(endGame),

    finalizeRound() {
      const before = get().game;
      const game = asAction(finalizeRound)();
      if (game) get().showNews(roundToastText(game, previewRound(before)));
      return game;
    },

    startGame: (setup, { endCurrent = false } = {}) => attempt(() => {
      const current = get().game;
      if (!isActive(current)) return keep(createGame(setup));
      refuseIf(!endCurrent && 'End the current game first');
      // The new game is saved first: of two active games, a launch keeps the newer.
      return keep(createGame(setup), endGame(current));
    }, get().showError),
  };
}
