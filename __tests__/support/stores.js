import { setImmediate as nextTurn } from 'node:timers/promises';
import createAppStore from '../../src/store/createAppStore';
import { toBid } from './games';

/** Lets every queued storage call finish. */
export const settled = () => nextTurn();

/** A launch. The result reads the store's current state: `app.game`, `app.saveBids()`. */
export async function launchStore(device) {
  const store = createAppStore(device);
  await store.getState().load();
  await settled();
  return new Proxy({}, { get: (_, key) => store.getState()[key] });
}

export const toastsOf = (app) => app.toasts.map(({ text }) => text);

export async function readAll(app, shelf) {
  while (app[shelf].hasMore) await app.readMore(shelf);
  return app[shelf].items;
}

/** The store's actions for one hand, as separate steps. */
export const stepsOfHand = ([bids, tricks]) => [
  ...bids.map((bid, seat) => (app) => app.setBid(app.game.players[seat].id, toBid(bid))),
  (app) => app.saveBids(),
  ...tricks.map((count, seat) => (app) => app.setTricks(app.game.players[seat].id, count)),
  (app) => app.finalizeRound(),
];

export const playInStore = (app, hand) => stepsOfHand(hand).forEach((step) => step(app));
