/**
 * Two copies of one game or template: the device's, and a backup's.
 */

import isEqual from 'fast-deep-equal';
import { isFinalized } from '../../scoring';
import { finalizedRoundsOf, isActive } from '../gameState';

export const isGame = (record) => 'rounds' in record;

// Not its id, since each device opens the next round under an id of its own.
const entriesOf = ({ bids = [], tricks = {}, renegedSideId } = {}) => [
  ...bids,
  ...Object.entries(tricks).sort(),
  ...(renegedSideId ? [renegedSideId] : []),
];

/** A round that is not there reads as a blank one. */
export const roundContentOf = (round) => ({
  entries: entriesOf(round),
  isScored: Boolean(round) && isFinalized(round),
  dealerSeat: round?.dealerSeat ?? null,
});

export const adjustmentsOf = ({ adjustments }) =>
  adjustments.map(({ sideDeltas, ...written }) => written);

export const resultOf = ({ status, winnerSideIds }) => [status, winnerSideIds];

/** The indexes, from 1, of the rounds in which two copies of a game differ. */
export const differingRounds = (a, b) =>
  (a.rounds.length > b.rounds.length ? a : b).rounds
    .filter((_, at) => !isEqual(roundContentOf(a.rounds[at]), roundContentOf(b.rounds[at])))
    .map(({ index }) => index);

const setupOf = (record) =>
  isGame(record)
    ? [record.players, record.teams, record.rules]
    : [record.name, record.mode, record.playerNames, record.teamNames, record.rules];

const isSamePlay = (a, b) =>
  isEqual([resultOf(a), adjustmentsOf(a)], [resultOf(b), adjustmentsOf(b)]) &&
  differingRounds(a, b).length === 0;

const isSame = (a, b) => isEqual(setupOf(a), setupOf(b)) && (!isGame(a) || isSamePlay(a, b));

const holdsEach = (some, wanted) => wanted.every((one) => some.some((held) => isEqual(held, one)));

function holdsRound(own, round) {
  const [held, wanted] = [own, round].map(roundContentOf);
  return wanted.isScored
    ? held.isScored && isEqual(held.entries, wanted.entries)
    : held.isScored || holdsEach(held.entries, wanted.entries);
}

/** Whether `game` has every round, entry, adjustment and result of `copy`. */
function holdsPlayOf(copy, game) {
  const hasPlayedOn = finalizedRoundsOf(game).length > finalizedRoundsOf(copy).length;
  const holdsResult =
    isActive(copy) ||
    isEqual(resultOf(copy), resultOf(game)) ||
    (copy.status === 'ended' && (hasPlayedOn || game.status === 'finished'));
  return (
    holdsResult &&
    copy.rounds.every((round, at) => holdsRound(game.rounds[at], round)) &&
    holdsEach(adjustmentsOf(game), adjustmentsOf(copy))
  );
}

export const isOlder = (copy, record) => Date.parse(copy.changedAt) < Date.parse(record.changedAt);

// Being older is not enough: each device may have changed its copy since they parted.
const knowsEditsOf = ({ editIds }, record) =>
  editIds.length === 0 || record.editIds.includes(editIds.at(-1));

/** Whether `copy` is `record` or an earlier state of it, and so has nothing to add. */
export function isSameOrEarlier(copy, record) {
  const isEarlier = isOlder(copy, record) && knowsEditsOf(copy, record);
  return (isEarlier && (!isGame(copy) || holdsPlayOf(copy, record))) || isSame(copy, record);
}
