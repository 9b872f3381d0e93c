/**
 * What a row's keys do. `playMove` takes a function from the game to the next.
 */

import { openRoundOf } from '../../game/gameState';
import { setBid, setNumber, stepNumber } from '../../game/moves/entry';
import { bidOf } from '../../game/round/roundShape';
import { LEAST_BLIND_BID } from '../../game/rules';
import { isNil } from '../../scoring';
import { DOUBLE_TAP_MS } from '../../utils/doubleTap';

export default function rowActions(rowId, playMove) {
  let plainBid;
  let lastToggle = null;

  const play = (move, ...args) => {
    lastToggle = null;
    playMove((game) => move(game, rowId, ...args));
  };

  /** Turning a nil or a blind bid off gives back the plain bid that it replaced. */
  function toggleBid(game, _, kind) {
    const bid = bidOf(openRoundOf(game), rowId);
    if (bid?.kind === kind) return setBid(game, rowId, plainBid);
    if (!bid || bid.kind === 'normal') plainBid = bid;
    const amount = isNil({ kind }) ? 0 : Math.max(LEAST_BLIND_BID, bid?.amount ?? 0);
    return setBid(game, rowId, { kind, amount });
  }

  return {
    setNumber: (count) => play(setNumber, count),
    stepNumber: (by) => play(stepNumber, by),

    toggle(kind) {
      const at = Date.now();
      if (lastToggle?.kind === kind && Math.abs(at - lastToggle.at) < DOUBLE_TAP_MS) return;
      play(toggleBid, kind);
      lastToggle = { kind, at };
    },
  };
}
