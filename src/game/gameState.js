/**
 * Whether a game is in progress, and which of its rounds are open or finalized.
 */

import { isFinalized } from '../scoring';
import { refuseIf } from './Refusal';

export const NO_GAME = 'No game is in progress';

export const isActive = (game) => game?.status === 'active';

/** Whether the table stopped it, with End Game or Pick a winner, and not the rules. */
export const wasStopped = (game) => game.status === 'ended' || game.isWinnerNamed;

export const requireActive = (game) => refuseIf(!isActive(game) && NO_GAME);

/** The round being entered. A game keeps it however it ends, in case play goes on. */
export function openRoundOf({ rounds }) {
  const last = rounds.at(-1);
  return last && !isFinalized(last) ? last : undefined;
}

export const finalizedRoundsOf = ({ rounds }) => rounds.filter(isFinalized);

export const hasScores = ({ rounds, adjustments }) =>
  rounds.some(isFinalized) || adjustments.length > 0;

export const replaceRound = (game, round) => ({
  ...game,
  rounds: game.rounds.map((other) => (other.id === round.id ? round : other)),
});
