/**
 * One visit to an entry screen, as a store of `{ game, round, hasDraftBids }`, with the `results`
 * and the game `after` them once the hand can be scored. A `correction` is a draft, and so are saved
 * bids while they are changed. `actions` go by the latest state, because taps can outrun renders.
 */

import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand';
import { isActive, openRoundOf } from '../../game/gameState';
import { reopenBids } from '../../game/moves/entry';
import { isReadyToScore, previewRound } from '../../game/round/roundPreview';
import { rowIdsOf, stepOf } from '../../game/round/roundShape';
import { tick } from '../../services/haptics';
import unlessRefused from '../unlessRefused';
import rowActions from './rowActions';

export default function createRoundEntryStore(appStore, { correction, opensOnBids, afterOf }) {
  const { play: playLive, showError } = appStore.getState();
  const live = () => appStore.getState().currentOrLast;
  const draft = createStore(() => correction ?? (opensOnBids ? reopenBids(live()) : null));
  const current = () => draft.getState() ?? live();
  const roundId = openRoundOf(current()).id;
  let isOver = false;
  const isOpen = () => !isOver && isActive(current()) && openRoundOf(current())?.id === roundId;

  // Once the visit is over it keeps its last view, so that the screen is whole while it leaves.
  let view = {};
  function getState() {
    const game = current();
    if (view.game === game || !isOpen()) return view;
    const round = openRoundOf(game);
    const results = isReadyToScore(game) ? previewRound(game) : undefined;
    const hasDraftBids = !correction && !isEqual(round.bids, openRoundOf(live()).bids);
    view = { game, round, hasDraftBids, results, after: results && afterOf(game, results) };
    return view;
  }

  function playOnDraft(move) {
    const game = unlessRefused(() => move(current()), showError);
    if (game) draft.setState(game, true);
    return game;
  }

  /** Makes the move, and stores it with any draft of the live round's bids. */
  function apply(move) {
    if (correction) return playOnDraft(move);
    const game = playLive((stored) => {
      const next = move(current());
      return isEqual(next, stored) ? stored : next;
    });
    if (game) draft.setState(null, true);
    return game;
  }

  const play = (move) => isOpen() && (draft.getState() ? playOnDraft : playLive)(move);

  const actions = {
    play,
    apply: (move) => isOpen() && apply(move),
    backToBids: () => isOpen() && stepOf(getState().round) === 'tricks' && playOnDraft(reopenBids),

    /** Ends the visit with `lastAction(apply)`, unless that is refused. No tap counts afterwards. */
    finish(lastAction) {
      if (!isOpen()) return undefined;
      getState();
      isOver = true;
      const game = lastAction(apply);
      isOver = Boolean(game);
      return game;
    },

    /** A key belongs to the step and the row that it was drawn for. */
    forRow: (step, rowId) =>
      rowActions(rowId, (move) => {
        const { game, round } = getState();
        if (stepOf(round) === step && rowIdsOf(game, round, step).includes(rowId) && play(move))
          tick();
      }),
  };

  function subscribe(listener) {
    const stops = [appStore, draft].map((store) => store.subscribe(listener));
    return () => stops.forEach((stop) => stop());
  }

  return { getState, getInitialState: getState, subscribe, actions };
}
