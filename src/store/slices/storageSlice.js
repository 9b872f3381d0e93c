/**
 * Opens storage, and publishes what its collections hold: `currentOrLast`, `history` and `templates`.
 * Nothing else sets those. The last two are `{ items, hasMore, damagedCount, unreadableCount }`.
 */

import { shallow } from 'zustand/shallow';
import { FORMAT } from '../../game/stored/formats';
import { endGame } from '../../game/moves/lifecycle';
import { isActive } from '../../game/gameState';
import { parseStoredTemplate } from '../../game/stored/storedTemplate';
import { parseStoredGame } from '../../game/stored/storedGame';
import { isInProgressOrLast, listingOfGame } from '../../game/stats/gameList';
import summariseGame from '../../game/stats/gameSummary';
import openStorage from '../../services/storage/openStorage';
import { skippedIn } from './listActions';

const WRITE_RECOVERED = 'Saving failed, then worked on a second try. Nothing was lost.';
const WRITE_FAILED = 'Could not save. Storage may be full.';

const NOTHING = { items: [], hasMore: false, damagedCount: 0, unreadableCount: 0 };

export default function storageSlice(set, get, device) {
  let opening = null;

  /** Keeps the list that is shown if it reads the same, so that a tap does not render it. */
  function refreshed(shown, list, noun) {
    if (skippedIn(list) > skippedIn(shown)) get().showError(`A saved ${noun} could not be read`);
    const items = shallow(shown.items, list.items) ? shown.items : list.items;
    return shallow(shown, { ...list, items }) ? shown : { ...list, items };
  }

  function publish() {
    const { storage, history, templates } = get();
    if (!storage) return;
    const games = storage.games.contents();
    // Only one game can be active. Saving publishes again.
    const [, overtaken] = games.items.filter(isActive);
    if (overtaken) {
      get().playOn(overtaken.id, endGame);
      return;
    }
    const leadId = storage.games.leadId();
    const game = storage.games.get(leadId) ?? null;
    // The table has come free, and the Last game is yet to be read.
    if (leadId && !game) storage.games.readFirst(0);
    const past = games.items.filter((one) => !isActive(one));
    set({
      currentOrLast: game,
      history: refreshed(history, { ...games, items: past }, 'game'),
      templates: refreshed(templates, storage.templates.contents(), 'template'),
    });
  }

  async function open(skipUnreadable) {
    const { status, ...storage } = await openStorage({
      device,
      format: FORMAT,
      kinds: {
        games: {
          parse: parseStoredGame,
          listingOf: listingOfGame,
          canLead: (entry) => isInProgressOrLast(entry, Date.now()),
          summarise: summariseGame,
        },
        templates: {
          parse: parseStoredTemplate,
          listingOf: ({ createdAt }) => ({ time: Date.parse(createdAt) }),
          summarise: ({ id, playerNames }) => ({ id, playerNames }),
        },
      },
      skipUnreadable,
      onChange: publish,
      onFailure: ({ recovered }) => get().showError(recovered ? WRITE_RECOVERED : WRITE_FAILED),
      onUnsaved: (hasUnsaved) => hasUnsaved !== get().hasUnsaved && set({ hasUnsaved }),
    });
    if (status === 'ready') set({ storage });
    else opening = null;
    publish();
    set({ launch: status });
  }

  return {
    launch: 'loading',
    storage: null,
    hasUnsaved: false,
    // The game in progress, or else the Last game, which is neither empty nor in the future.
    currentOrLast: null,
    history: NOTHING,
    templates: NOTHING,

    load({ skipUnreadable = false } = {}) {
      opening ??= open(skipUnreadable);
      return opening;
    },

    saveUnsaved: () => get().storage?.queue.flush(),
  };
}
