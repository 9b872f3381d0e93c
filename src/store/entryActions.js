import {
  reopenBids, saveBids, setBid, setTricks, stepBid, stepTricks,
} from '../game/entry';

/** The entry moves as actions, for the live game and for a correction's draft alike. */
export default function entryActions(asAction) {
  return {
    setBid: asAction(setBid),
    stepBid: asAction(stepBid),
    saveBids: asAction(saveBids),
    reopenBids: asAction(reopenBids),
    setTricks: asAction(setTricks),
    stepTricks: asAction(stepTricks),
  };
}
