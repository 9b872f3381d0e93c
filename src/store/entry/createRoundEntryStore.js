/**
 * Entry for one round: the live one, or a draft of a finalized one that is never saved.
 * It is a store of `{ game, round, highlightedId }`, with `actions` that read the latest state and
 * not a render's, because taps can outrun renders.
 */

import { createStore } from 'zustand';
import { draftCorrection } from '../../game/moves/correction';
import {
  clearStep,
  enterByTeam,
  openTeam,
  reopenBids,
  saveBids,
  setBid,
  setNumber,
  stepNumber,
} from '../../game/moves/entry';
import { highlightAfter, openingHighlight } from '../../game/round/highlight';
import { openRoundOf } from '../../game/gameState';
import { bidOf, rowsOf, stepOf } from '../../game/round/roundShape';
import { LEAST_BLIND_BID } from '../../game/rules';
import { isNil } from '../../scoring';
import { tick } from '../../services/haptics';
import attempt from '../attempt';

function createDraft(appStore, roundId) {
  const { game, showError } = appStore.getState();
  return createStore((set, get) => ({
    game: draftCorrection(game, roundId),
    play: (move, ...args) =>
      attempt(() => {
        set({ game: move(get().game, ...args) });
        return get().game;
      }, showError),
  }));
}

/** A `mark` is where the last tap left the highlight. It lapses when the rows or step change. */
const layoutOf = (game) => {
  const round = openRoundOf(game);
  return [round.id, stepOf(round), ...rowsOf(game, round).map(({ id }) => id)].join();
};

const highlightOf = (game, mark) =>
  mark?.layout === layoutOf(game) ? mark.rowId : openingHighlight(game);

export default function createRoundEntryStore(appStore, correctedRoundId) {
  const source = correctedRoundId ? createDraft(appStore, correctedRoundId) : appStore;
  const marks = createStore(() => ({ mark: null }));
  const plainBids = {};

  const { play } = source.getState();
  const latest = () => source.getState().game;
  const highlighted = () => highlightOf(latest(), marks.getState().mark);
  const highlight = (rowId) => marks.setState({ mark: { layout: layoutOf(latest()), rowId } });

  /** Makes a move on one row. If it `completes` the highlighted row, the highlight moves on. */
  function change(rowId, { completes }, move, value) {
    const before = latest();
    if (!openRoundOf(before)) return;
    const from = highlighted();
    tick();
    const game = play(move, rowId, value);
    if (game) highlight(completes && from === rowId ? highlightAfter(before, game, rowId) : from);
  }

  function afresh(move, ...args) {
    const game = play(move, ...args);
    if (game) marks.setState({ mark: null });
    return game;
  }

  const actions = {
    highlight,
    step: (rowId, by) => change(rowId, { completes: false }, stepNumber, by),

    pressKey(count) {
      const rowId = openRoundOf(latest()) && highlighted();
      if (rowId) change(rowId, { completes: true }, setNumber, count);
    },

    /** Turning a nil or a blind bid off gives back the plain bid that it replaced. */
    toggle(rowId, kind) {
      const bid = bidOf(openRoundOf(latest()), rowId);
      if (bid?.kind === kind) {
        change(rowId, { completes: false }, setBid, plainBids[rowId]);
        return;
      }
      if (!bid || bid.kind === 'normal') plainBids[rowId] = bid;
      const amount = isNil({ kind }) ? 0 : Math.max(LEAST_BLIND_BID, bid?.amount ?? 0);
      change(rowId, { completes: isNil({ kind }) }, setBid, { kind, amount });
      // A blind bid still wants its number.
      if (!isNil({ kind })) highlight(rowId);
    },

    openTeam(teamId) {
      const from = highlighted();
      if (afresh(openTeam, teamId) && from && from !== teamId) highlight(from);
    },

    clear() {
      Object.keys(plainBids).forEach((rowId) => delete plainBids[rowId]);
      afresh(clearStep);
    },

    enterByTeam: (isByTeam) => afresh(enterByTeam, isByTeam),
    saveBids: () => afresh(saveBids),
    reopenBids: () => afresh(reopenBids),
  };

  // What the screen shows. It keeps the last open round, so that it is whole while it leaves.
  let view = {};
  function getState() {
    const { mark } = marks.getState();
    const isCurrent = view.game === latest() && view.mark === mark;
    if (isCurrent || !openRoundOf(latest())) return view;
    view = { game: latest(), round: openRoundOf(latest()), mark, highlightedId: highlighted() };
    return view;
  }

  function subscribe(listener) {
    const stops = [source, marks].map((store) => store.subscribe(listener));
    return () => stops.forEach((stop) => stop());
  }

  return { getState, getInitialState: getState, subscribe, actions };
}
