import { createStore } from 'zustand';
import { draftCorrection } from '../game/correction';
import attempt from './attempt';
import entryActions from './entryActions';

/** A correction's draft: the live store's entry actions on a game that is never saved. */
export default function createCorrectionStore(game, roundId, report) {
  return createStore((set, get) => ({
    game: draftCorrection(game, roundId),
    ...entryActions((move) => (...args) => attempt(() => {
      set({ game: move(get().game, ...args) });
      return get().game;
    }, report)),
  }));
}
