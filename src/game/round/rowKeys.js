/**
 * The keys under a row of the open step.
 */

import { isNil } from '../../scoring';
import { allowsBid, LEAST_BLIND_BID } from '../rules';
import { playerById } from '../seating';
import { blindProblem, tricksCounted } from './roundChecks';
import { bidOf, emptyRowsOf, sideOfRow, stepOf, tricksInRound } from './roundShape';

export const KEYS_A_LINE = 7;

const MOST_PLAYERS_WITH_TWO_LINES = 3;
const LEAST_CENTRED_BID = 5;

/** The special bids that a row is `offered`, and why any is `withheld` this round. */
export function specialBidsOf(game, round, rowId) {
  const isWholeSide = sideOfRow(game, rowId).id === rowId;
  const allowed = ['nil', 'blindNil', 'blind'].filter(
    (kind) => allowsBid(game.rules, { kind }) && (isNil({ kind }) || isWholeSide),
  );
  const problems = allowed.map((kind) => blindProblem(game, round, rowId, kind));
  return { offered: allowed.filter((_, at) => !problems[at]), withheld: problems.find(Boolean) };
}

/** The kinds of bid that take a row's first keys. A team has one key for both kinds of nil. */
export function togglesOf(game, round, rowId) {
  if (stepOf(round) === 'tricks') return [];
  const { offered } = specialBidsOf(game, round, rowId);
  const sharesNilKey = !playerById(game, rowId) && offered.includes('nil');
  return offered.filter((kind) => !(sharesNilKey && kind === 'blindNil'));
}

/** The numbers on the keys that follow a row's `toggles`. */
export function numberKeysOf(game, round, rowId, toggles) {
  const isOneLine = playerById(game, rowId) && game.players.length > MOST_PLAYERS_WITH_TWO_LINES;
  const bid = stepOf(round) === 'tricks' && bidOf(round, rowId)?.amount;
  const isCentred = isOneLine && bid >= LEAST_CENTRED_BID;
  const first = isCentred ? bid - (KEYS_A_LINE - 1) / 2 : Math.min(1, toggles.length);
  const length = KEYS_A_LINE * (isOneLine ? 1 : 2) - toggles.length;
  return Array.from({ length }, (_, at) => first + at);
}

/** The least and the most that a key or a stepper can give this row. */
export function rangeOfRow(game, round, rowId) {
  const isBlind = stepOf(round) === 'bids' && bidOf(round, rowId)?.kind === 'blind';
  return { least: isBlind ? LEAST_BLIND_BID : 0, most: tricksInRound(game, round) };
}

/** The count that completes the hand, if this is the one row left. */
export function tricksLeftFor(game, round, rowId) {
  if (stepOf(round) === 'bids' || !game.rules.validateTricks) return undefined;
  const [first, second] = emptyRowsOf(game, round);
  return first?.id === rowId && !second
    ? tricksInRound(game, round) - tricksCounted(round)
    : undefined;
}
