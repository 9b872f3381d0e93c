/**
 * What one side earns from a hand, line by line, before any bag penalty.
 */

import { bidsOfSide, contractOf, isBlind, isNil, isNilMade, takenBy, takenBySide } from './bids';
import { POINTS_PER_BID_TRICK, POINTS_PER_OVERTRICK, RENEGE_TRICKS, TEN_BID } from './constants';
import { sumOf } from './sums';

const overtrickPoints = (count, { overtricksScore = true }) =>
  overtricksScore ? count * POINTS_PER_OVERTRICK : 0;

/** The rule that raises this contract's worth, if any. They never stack. */
function raisingOf(bids, made, rules) {
  const holds = (when) => when === 'both' || (when === 'made' && made);
  const isTenBid = contractOf(bids) >= TEN_BID && holds(rules.tenBid);
  if (isTenBid && rules.tenBidPoints) return 'tenBidPoints';
  if (bids.some(isBlind) && holds(rules.blindBid)) return 'blindBid';
  return isTenBid ? 'tenBid' : undefined;
}

/** The tricks `counted` differ from those `taken` only after a renege. */
function contractLine(bids, { taken, counted, made }, rules) {
  const contract = contractOf(bids);
  const isFree = !made && rules.setCosts === 'nothing';
  const raisedBy = isFree ? undefined : raisingOf(bids, made, rules);
  const worth =
    raisedBy === 'tenBidPoints'
      ? rules.tenBidPoints
      : contract * POINTS_PER_BID_TRICK * (raisedBy ? 2 : 1);
  // A renege can set a contract of 0, and -0 is no score.
  const loss = isFree ? 0 : 0 - worth;
  return {
    type: 'contract',
    contract,
    taken,
    counted,
    made,
    isBlind: bids.some(isBlind),
    raisedBy,
    points: made ? worth : loss,
    bags: 0,
  };
}

function nilLines({ playerId, kind }, { tricks, rules }, isForfeit) {
  const taken = takenBy(playerId, tricks);
  const made = isNilMade(taken) && !isForfeit;
  const worth = kind === 'blindNil' ? rules.blindNilValue : rules.nilValue;
  const use = rules.failedNilTricks ?? 'bags';
  return [
    { type: 'nil', playerId, kind, made, points: made ? worth : -worth, bags: 0 },
    taken > 0 && {
      type: 'nilTricks',
      playerId,
      taken,
      use,
      points: use === 'points' ? overtrickPoints(taken, rules) : 0,
      bags: use === 'bags' || use === 'points' ? taken : 0,
    },
  ];
}

function takenTowardContract(side, { bids, tricks, rules }) {
  const setAside = rules.failedNilTricks === 'help' ? [] : bidsOfSide(side, bids).filter(isNil);
  return takenBySide(side, tricks) - sumOf(setAside, ({ playerId }) => takenBy(playerId, tricks));
}

/** The tricks that a renege takes from this side or gives to it, or that it `isForfeit`. */
function renegeOf(side, round, shortfall) {
  const {
    sides,
    renegedSideId,
    rules: { renege = 'off' },
  } = round;
  const offender = renege !== 'off' && sides.find(({ id }) => id === renegedSideId);
  if (!offender) return undefined;
  const isForfeit = renege === 'set';
  const held = takenTowardContract(offender, round);
  const lost = isForfeit ? 0 : Math.min(RENEGE_TRICKS, held);
  if (offender.id === side.id) return { type: 'renege', held, lost, isForfeit };
  const gained = renege === 'tricks' && sides.length === 2 ? Math.min(lost, shortfall) : 0;
  return gained > 0 ? { type: 'renegeGain', gained } : undefined;
}

export default function playedLines(side, round) {
  const { rules } = round;
  const bids = bidsOfSide(side, round.bids);
  const taken = takenTowardContract(side, round);
  if (rules.firstHandBidsItself && bids.length === 0) {
    return [{ type: 'firstHand', taken, points: taken * POINTS_PER_BID_TRICK, bags: 0 }];
  }
  const renege = renegeOf(side, round, contractOf(bids) - taken);
  const { lost = 0, gained = 0, isForfeit = false } = renege ?? {};
  const counted = taken - lost + gained;
  const over = counted - contractOf(bids);
  const made = over >= 0 && !isForfeit;
  return [
    renege && { ...renege, points: 0, bags: 0 },
    !bids.every(isNil) && contractLine(bids, { taken, counted, made }, rules),
    made && over > 0 && { type: 'overtricks', points: overtrickPoints(over, rules), bags: over },
    ...bids.filter(isNil).flatMap((bid) => nilLines(bid, round, isForfeit)),
  ].filter(Boolean);
}
