/**
 * A game's standing and outcome in words.
 */

import { findEnding, leadersAmong, leadersOf } from '../../scoring';
import { lastRoundOf, leadMargin } from '../round/lead';
import { setsOf } from '../round/scoreSheet';
import { finalizedRoundsOf, hasScores, openRoundOf } from '../gameState';
import { playerById, sideById, sidesOf } from '../seating';
import { countOf, nameWith, joinParts, inlineName, listSides, sideDoes, totalText } from '../words';

export function roundTitle(game) {
  const index = openRoundOf(game)?.index ?? game.rounds.length;
  const last = lastRoundOf(game.rules);
  return index <= last ? `Round ${index} of ${last}` : `Round ${index}`;
}

/** The one or two `names` that a side goes by, and its `players` unless those say them already. */
export function namesOfSide(game, side) {
  const players = side.playerIds.map((id) => playerById(game, id).name);
  if (game.mode !== 'teams' || side.isNamedByPlayers) return { names: players, players: [] };
  return { names: [side.name], players };
}

export const teamPlayersText = (game, side) =>
  namesOfSide(game, side).players.map(inlineName).join(' & ');

export function leadText(game) {
  if (!hasScores(game)) return 'No score yet';
  const leaders = leadersOf(game);
  const best = totalText(game.totals[leaders[0]]);
  if (leaders.length === 1)
    return `${sideDoes(sideById(game, leaders[0]), 'leads', 'lead', 'ahead')} by ${leadMargin(game)}`;
  return leaders.length === sidesOf(game).length
    ? `Tied at ${best}`
    : `The lead is tied at ${best}`;
}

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
