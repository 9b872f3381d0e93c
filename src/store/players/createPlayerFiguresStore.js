/**
 * Players' figures, in a store of their own so that a launch and a round never pay for them.
 * `update` reads only the games that the tally has not counted, and keeps none of them.
 */

import { createStore } from 'zustand';
import createTally from '../../game/stats/playerTally';
import { isActive } from '../../game/gameState';

// A count of fewer games than this is over before its progress could be read.
const LEAST_WITH_PROGRESS = 50;
const PROGRESS_STEPS = 50;

export default function createPlayerFiguresStore(appStore) {
  const {
    storedTally,
    storage: { games },
  } = appStore.getState();
  // `rows` is null until they are up to date. `progress` runs from 0 to 1 in a long count.
  const figures = createStore(() => ({
    rows: null,
    progress: null,
    skippedCount: 0,
    canRetry: false,
  }));
  let tally = null;
  let edition = null;
  let isUnstored = false;
  let lastUpdate = Promise.resolve();

  const isOutdated = () => edition !== storedTally.edition();

  function uncountedIds() {
    const { game } = appStore.getState();
    return games.ids().filter((id) => !tally.has(id) && !(isActive(game) && game.id === id));
  }

  async function openTally() {
    if (isOutdated()) {
      edition = storedTally.edition();
      figures.setState({ rows: null });
      tally = createTally(await storedTally.read());
    }
    if (tally.gameIds().some((id) => !games.has(id) || games.isDamaged(id))) {
      storedTally.discard();
      await openTally();
    }
  }

  function showProgress(share) {
    const progress = Math.floor(share * PROGRESS_STEPS) / PROGRESS_STEPS;
    if (progress !== figures.getState().progress) figures.setState({ progress });
  }

  async function countGames(isWanted) {
    const ids = uncountedIds();
    let doneCount = 0;
    for await (const page of games.scan(ids)) {
      if (isOutdated() || !isWanted()) return;
      const past = page.filter((game) => !isActive(game));
      past.forEach(tally.count);
      doneCount += past.length;
      isUnstored ||= past.length > 0;
      if (past.length > 0) figures.setState({ rows: null });
      if (ids.length >= LEAST_WITH_PROGRESS) showProgress(doneCount / ids.length);
    }
  }

  async function catchUp(isWanted) {
    do {
      if (!isWanted()) return;
      await openTally();
      await countGames(isWanted);
    } while (isOutdated() || !isWanted());
    const { damagedCount, unreadableCount } = games.contents();
    figures.setState(({ rows }) => ({
      rows: rows ?? tally.rows(),
      progress: null,
      skippedCount: damagedCount + unreadableCount,
      canRetry: unreadableCount > 0,
    }));
    if (isUnstored) isUnstored = !(await storedTally.keep(tally.toStored()));
  }

  /** Stops as soon as the figures are not wanted. The next update carries on from there. */
  function update(isWanted = () => true) {
    lastUpdate = lastUpdate.then(() => catchUp(isWanted));
    return lastUpdate;
  }

  return { figures, update };
}
