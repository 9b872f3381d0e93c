/**
 * A game's standing and outcome in words.
 */

import { findEnding, leadersAmong, PROGRESSIVE_ROUNDS } from '../../scoring';
import { setsOf } from '../round/scoreSheet';
import { finalizedRoundsOf, openRoundOf } from '../gameState';
import { hasTarget } from '../rules';
import { playerById, sideById, sidesOf } from '../seating';
import { countOf, nameWith, joinParts, listNames, listSides, sideDoes, totalText } from '../words';

export function roundTitle(game) {
  const index = openRoundOf(game)?.index ?? game.rounds.length;
  const last = hasTarget(game.rules) ? game.rules.roundLimit : PROGRESSIVE_ROUNDS;
  return index <= last ? `Round ${index} of ${last}` : `Round ${index}`;
}

const playersOf = (game, side) => side.playerIds.map((id) => playerById(game, id));

/** A team's players, unless its name says them already. */
export const teamPlayersText = (game, side) =>
  game.mode === 'teams' && !side.isNamedByPlayers ? listNames(playersOf(game, side)) : '';

export function outcomeText(game) {
  if (game.status === 'ended') return 'Ended early';
  const winners = sidesOf(game).filter(({ id }) => game.winnerSideIds.includes(id));
  return winners.length > 1
    ? `${listSides(winners)} share the win`
    : sideDoes(winners[0], 'wins', 'win', 'won');
}

/** How long a past game ran, and why it ended. */
export function endReasonText(game) {
  const { rules, totals } = game;
  const sets = setsOf(game);
  const roundsPlayed = finalizedRoundsOf(game).length;
  const { reason, outs } = findEnding({ rules, totals, sets, roundsPlayed });
  const outText = ({ sideId, rule }) => {
    const how =
      rule === 'setLimit'
        ? `set ${countOf(sets[sideId], 'time')}`
        : `down to ${totalText(totals[sideId])}`;
    return `${sideDoes(sideById(game, sideId), 'is', 'are', 'went')} out: ${how}`;
  };
  const reasons = {
    target: `Reached ${rules.targetScore} points`,
    roundLimit: 'Highest total at the round limit',
    lastRound: 'Highest total',
    out: joinParts(outs.map(outText)),
  };
  return joinParts([
    `After ${countOf(roundsPlayed, 'round')}`,
    game.status === 'finished' &&
      (game.isWinnerNamed ? 'The table named the winner' : reasons[reason]),
  ]);
}

/** From the second game of a series on. `wins` has a count for each side. */
export function seriesText(game, { gameNumber, wins }) {
  if (gameNumber === 1) return '';
  const score = [...wins].sort((a, b) => b - a).join('–');
  const leaders = leadersAmong([...wins.keys()], wins);
  const lead =
    leaders.length > 1
      ? 'The series is tied'
      : sideDoes(sidesOf(game)[leaders[0]], 'leads', 'lead', 'ahead');
  return `Game ${gameNumber}. ${lead} ${score}`;
}

export const totalsText = (game, sides = sidesOf(game)) =>
  sides.map(({ id, name }) => nameWith(name, 'has', totalText(game.totals[id]))).join(', ');
