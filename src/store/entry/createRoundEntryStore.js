/**
 * One visit to an entry screen, for one round: the live one, or a draft of a finalized one.
 * It is a store of `{ game, round, results }`, with `results` once the hand can be scored.
 * Its `actions` go by the latest state and not a render's, because taps can outrun renders.
 */

import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand';
import { isActive, openRoundOf, replaceRound } from '../../game/gameState';
import { draftCorrection } from '../../game/moves/correction';
import { reopenBids, saveBids } from '../../game/moves/entry';
import { isReadyToScore, previewRound } from '../../game/round/roundPreview';
import { rowIdsOf, stepOf } from '../../game/round/roundShape';
import { tick } from '../../services/haptics';
import attempt from '../attempt';
import rowActions from './rowActions';

function createDraft(appStore, roundId) {
  const { game, showError } = appStore.getState();
  return createStore((set, get) => ({
    game: draftCorrection(game, roundId),
    play: (move) =>
      attempt(() => {
        set({ game: move(get().game) });
        return get().game;
      }, showError),
  }));
}

export default function createRoundEntryStore(appStore, { correctedRoundId, opensOnBids } = {}) {
  const source = correctedRoundId ? createDraft(appStore, correctedRoundId) : appStore;
  const opened = openRoundOf(source.getState().game);
  // Saved bids that are only being looked at again stay saved, as `savedRound`.
  const visit = createStore(() => ({ savedRound: opensOnBids ? opened : null, isOver: false }));

  const isOpen = () => {
    const { game } = source.getState();
    return !visit.getState().isOver && isActive(game) && openRoundOf(game)?.id === opened.id;
  };

  // Once the visit is over it keeps its last view, so that the screen is whole while it leaves.
  let view = {};
  function getState() {
    const { game: stored } = source.getState();
    const { savedRound } = visit.getState();
    if ((view.stored === stored && view.savedRound === savedRound) || !isOpen()) return view;
    const game =
      savedRound && stepOf(openRoundOf(stored)) === 'tricks' ? reopenBids(stored) : stored;
    const results = isReadyToScore(game) ? previewRound(game) : undefined;
    view = { stored, savedRound, game, round: openRoundOf(game), results };
    return view;
  }

  function play(move) {
    if (!isOpen()) return undefined;
    const { game, savedRound } = getState();
    return source.getState().play(() => {
      const next = move(game);
      const isAsSaved = isEqual(openRoundOf(next), { ...savedRound, state: 'bidding' });
      return isAsSaved ? replaceRound(next, savedRound) : next;
    });
  }

  /** Ends the visit with `lastAction`, unless that is refused. No tap counts afterwards. */
  function finish(lastAction) {
    if (!isOpen()) return undefined;
    getState();
    visit.setState({ isOver: true });
    const game = lastAction();
    if (!game) visit.setState({ isOver: false });
    return game;
  }

  const storeBids = () =>
    source
      .getState()
      .play((game) => (stepOf(openRoundOf(game)) === 'bids' ? saveBids(game) : game));

  const actions = {
    play,
    finish,

    /** A key belongs to the step and the row that it was drawn for. */
    forRow: (step, rowId) =>
      rowActions(rowId, (move) => {
        const { game, round } = getState();
        if (stepOf(round) === step && rowIdsOf(game, round, step).includes(rowId) && play(move))
          tick();
      }),

    backToBids() {
      const { round } = getState();
      if (stepOf(round) === 'tricks') visit.setState({ savedRound: round });
    },

    saveBidsAndCount: () => isOpen() && storeBids() && visit.setState({ savedRound: null }),
    saveBidsAndFinish: () => finish(storeBids),
  };

  function subscribe(listener) {
    const stops = [source, visit].map((store) => store.subscribe(listener));
    return () => stops.forEach((stop) => stop());
  }

  return { getState, getInitialState: getState, subscribe, actions };
}
