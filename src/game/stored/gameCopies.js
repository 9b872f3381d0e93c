/**
 * Two copies of one game, as on a device and in a backup.
 */

import isEqual from 'fast-deep-equal';
import { isFinalized } from '../../scoring';
import { finalizedRoundsOf, isActive } from '../gameState';

const holdsEach = (some, wanted) => wanted.every((one) => some.some((held) => isEqual(held, one)));

// Not its id, since each device opens the next round under an id of its own.
const entriesOf = ({ bids, tricks, renegedSideId }) => [
  ...bids,
  ...Object.entries(tricks),
  ...(renegedSideId ? [renegedSideId] : []),
];

const adjustmentsOf = ({ adjustments }) => adjustments.map(({ sideDeltas, ...written }) => written);

function holdsRound(own, round) {
  const [held, wanted] = [own ? entriesOf(own) : [], entriesOf(round)];
  const isScored = Boolean(own) && isFinalized(own);
  return isFinalized(round)
    ? isScored && held.length === wanted.length && holdsEach(held, wanted)
    : isScored || holdsEach(held, wanted);
}

/** Whether, names aside, `copy` is `game` or an earlier state of it, and so has nothing to add. */
export default function isSameOrEarlier(copy, game) {
  const [copyRounds, gameRounds] = [copy, game].map((one) => finalizedRoundsOf(one).length);
  const hasPlayedOn = gameRounds > copyRounds;
  const holdsResult =
    isActive(copy) ||
    isEqual([copy.status, copy.winnerSideIds], [game.status, game.winnerSideIds]) ||
    (copy.status === 'ended' && (hasPlayedOn || game.status === 'finished'));
  return (
    holdsResult &&
    (isEqual(copy.rules, game.rules) || (copyRounds === 0 && hasPlayedOn)) &&
    copy.rounds.every((round, at) => holdsRound(game.rounds[at], round)) &&
    holdsEach(adjustmentsOf(game), adjustmentsOf(copy))
  );
}
