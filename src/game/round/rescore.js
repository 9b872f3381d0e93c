/**
 * Rescoring a game, and opening its next round. Every stored score is set here, from one replay.
 */

import { findEnding, sideDeltasOf } from '../../scoring';
import { isActive, openRoundOf } from '../gameState';
import { endTimeOf, newId } from '../idsAndClock';
import { MAX_ROUNDS } from '../rules';
import { sidesOf } from '../seating';
import { bidsItself } from './roundShape';
import { replayGame } from './scoreSheet';

/**
 * The game rescored, with the status and winners that its latest totals give it. A named winner
 * stands, and a game that was ended early stays so unless it is now won. It takes no id and reads
 * no clock, so a screen may use it as a preview.
 */
export function rescore(game) {
  const sides = sidesOf(game);
  const { sheet, ...standing } = replayGame(game);
  const scored = (kind) =>
    sheet
      .filter((entry) => entry[kind])
      .map((entry) => ({ ...entry[kind], sideDeltas: sideDeltasOf(sides, entry.results) }));
  const played = scored('round');
  const rescored = {
    ...game,
    rounds: [...played, ...game.rounds.slice(played.length)],
    adjustments: scored('adjustment'),
    totals: standing.totals,
    bags: standing.bags,
  };
  if (game.isWinnerNamed) return rescored;
  const { winnerSideIds } = findEnding({
    ...standing,
    roundsPlayed: played.length,
    rules: game.rules,
  });
  const undecided = game.status === 'ended' ? 'ended' : 'active';
  return { ...rescored, winnerSideIds, status: winnerSideIds.length > 0 ? 'finished' : undecided };
}

/** A round with nothing entered, in the rows that the table last chose. */
export function blankRound(game, index) {
  const hasNoBids = bidsItself(game, { index });
  const teamsIf = (isByTeam) => (isByTeam ? game.teams.map(({ id }) => id) : []);
  return {
    index,
    state: hasNoBids ? 'bidsEntered' : 'bidding',
    joined: { bids: teamsIf(game.byTeam.bids && !hasNoBids), tricks: teamsIf(game.byTeam.tricks) },
    bids: [],
    tricks: {},
    renegedSideId: null,
    sideDeltas: {},
  };
}

/** Rescores the game, then dates its end or has a round open. */
export function rescoreAndAdvance(unscored) {
  const game = rescore(unscored);
  if (!isActive(game)) return { ...game, endedAt: game.endedAt ?? endTimeOf(game) };
  const { rounds } = game;
  if (openRoundOf(game) || rounds.length === MAX_ROUNDS) return { ...game, endedAt: null };
  const next = { id: newId(), dealerSeat: null, ...blankRound(game, rounds.length + 1) };
  return { ...game, rounds: [...rounds, next], endedAt: null };
}
