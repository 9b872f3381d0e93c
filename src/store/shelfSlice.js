/**
 * What is read from storage: the launch, then History and Templates a page at a time.
 * A shelf is `{ items, hasMore, hasUnreadable }`.
 */

import { endGame } from '../game/lifecycle';
import { isActive } from '../game/progress';
import { parseStoredTemplate } from '../game/setup';
import { parseStoredGame } from '../game/storedGame';
import { PAGE_SIZE } from '../services/storage/collection';
import openStorage from '../services/storage/openStorage';

const byAge = (record) => Date.parse(record.createdAt);

// An active game outranks the rest even if the clock was set back before it started.
const ACTIVE_HEAD_START = 1e15;

const KINDS = {
  games: {
    parse: parseStoredGame,
    rank: (game) => byAge(game) + (isActive(game) ? ACTIVE_HEAD_START : 0),
  },
  templates: { parse: parseStoredTemplate, rank: byAge },
};

const SKIPPED = {
  games: 'A saved game could not be read',
  templates: 'A saved template could not be read',
};

const WRITE_RECOVERED = 'Saving failed, then worked on a second try. Nothing was lost.';
const WRITE_FAILED = 'Could not save. Storage may be full. Keep the app open: it tries again with the next change.';

const COLLECTION_OF = { history: 'games', templates: 'templates' };

const EMPTY_SHELF = { items: [], hasMore: false, hasUnreadable: false };

export function historyOf(games) {
  const shelf = games.contents();
  return { ...shelf, items: shelf.items.filter((game) => !isActive(game)) };
}

export default function shelfSlice(set, get, device) {
  const reading = {};

  /** Shows what has been read. Of several active games the newest stays, and the rest end. */
  function publish() {
    const { storage: { games, templates }, game: current } = get();
    const { items } = games.contents();
    const game = !isActive(current) && isActive(items[0]) ? items[0] : current;
    items.filter((one) => isActive(one) && one !== game).map(endGame).forEach(games.save);
    set({ game, history: historyOf(games), templates: templates.contents() });
  }

  async function readPage(name) {
    const collection = get().storage[name];
    const skippedBefore = collection.skippedCount();
    await collection.readMore(PAGE_SIZE);
    reading[name] = undefined;
    publish();
    if (collection.skippedCount() > skippedBefore) get().showError(SKIPPED[name]);
  }

  return {
    launch: 'loading',
    storage: null,
    history: EMPTY_SHELF,
    templates: EMPTY_SHELF,

    async load({ skipUnreadable = false } = {}) {
      if (get().storage || reading.launch) return;
      reading.launch = openStorage({
        device,
        kinds: KINDS,
        skipUnreadable,
        onWriteFailure: ({ recovered }) => (
          get().showError(recovered ? WRITE_RECOVERED : WRITE_FAILED)
        ),
      });
      const { status, ...storage } = await reading.launch;
      reading.launch = undefined;
      if (status === 'ready') {
        set({ storage });
        publish();
        Object.keys(KINDS).filter((name) => storage[name].skippedCount() > 0)
          .forEach((name) => get().showError(SKIPPED[name]));
      }
      set({ launch: status });
    },

    readMore(shelf) {
      const name = COLLECTION_OF[shelf];
      reading[name] ??= readPage(name);
      return reading[name];
    },

    retryUnreadable(shelf) {
      get().storage[COLLECTION_OF[shelf]].retryUnreadable();
      return get().readMore(shelf);
    },
  };
}
