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

/** The special bids that a row is `offered`, and why any is `withheld` this round. */
export function specialBidsOf(game, round, rowId) {
  const isWholeSide = sideOfRow(game, rowId).id === rowId;
  const allowed = ['nil', 'blindNil', 'blind'].filter(
    (kind) => allowsBid(game.rules, { kind }) && (isNil({ kind }) || isWholeSide),
  );
  const problems = allowed.map((kind) => blindProblem(game, round, rowId, kind));
  return { offered: allowed.filter((_, at) => !problems[at]), withheld: problems.find(Boolean) };
}

/** A row that often holds more than 6 has 0–13, and so has any row where there is room. */
export const keyLinesOf = (game, { isTeam }, hasRoom) =>
  hasRoom || isTeam || game.players.length <= MOST_PLAYERS_WITH_TWO_LINES ? 2 : 1;

/**
 * Whether Nil takes the place of 0, and the kinds of bid that stand `besideName`. A team has one key
 * for both kinds of nil.
 */
export function togglesOf(game, round, rowId) {
  const { offered } =
    stepOf(round) === 'bids' ? specialBidsOf(game, round, rowId) : { offered: [] };
  const hasNilKey = offered.includes('nil');
  const isOnNilKey = (kind) =>
    kind === 'nil' || (kind === 'blindNil' && hasNilKey && !playerById(game, rowId));
  return { hasNilKey, besideName: offered.filter((kind) => !isOnNilKey(kind)) };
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
