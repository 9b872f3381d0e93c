import { setImmediate as nextTurn } from 'node:timers/promises';
import { adjustScore, deleteAdjustment } from '../../src/game/moves/adjustments';
import { correctRound, deleteRound } from '../../src/game/moves/correction';
import * as entryMoves from '../../src/game/moves/entry';
import { endGame, finishGame, resumeGame } from '../../src/game/moves/lifecycle';
import { updateRules } from '../../src/game/moves/ruleChange';
import createAppStore from '../../src/store/createAppStore';
import { toBid } from './games';

const MOVES = {
  ...entryMoves,
  adjustScore,
  deleteAdjustment,
  correctRound,
  deleteRound,
  endGame,
  finishGame,
  resumeGame,
  updateRules,
};

/** Lets every queued storage call finish. */
export const settled = () => nextTurn();

/** A launch. The result reads the store's current state, `app.currentOrLast`, and plays moves: `app.saveBids()`. */
export async function launchStore(device) {
  const store = createAppStore(device);
  await store.getState().load();
  await settled();
  const moveNamed = (key) =>
    MOVES[key] && ((...args) => store.getState().play(MOVES[key], ...args));
  return new Proxy(
    {},
    { get: (_, key) => (key in store.getState() ? store.getState()[key] : moveNamed(key)) },
  );
}

export const toastsOf = (app) => app.toasts.map(({ text }) => text);

export async function readAll(app, list) {
  while (app[list].hasMore) await app[`${list}Actions`].readMore();
  return app[list].items;
}

/** The store's actions for one hand, as separate steps. */
export const stepsOfHand = ([bids, tricks]) => [
  ...bids.map((bid, seat) => (app) => app.setBid(app.currentOrLast.players[seat].id, toBid(bid))),
  (app) => app.saveBids(),
  ...tricks.map((count, seat) => (app) => app.setTricks(app.currentOrLast.players[seat].id, count)),
  (app) => app.finalizeRound(),
];

export const playInStore = (app, hand) => stepsOfHand(hand).forEach((step) => step(app));

/** Runs `action`, and gives what was on the device before each of its storage calls, and after. */
export async function killPointsOf(device, action) {
  const points = [];
  Object.assign(device, {
    beforeCall: () => {
      points.push(device.snapshot());
    },
  });
  const result = await action();
  await settled();
  return { result, points: [...points, device.snapshot()] };
}
