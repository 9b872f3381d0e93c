/**
 * What a move would do to the game, said before it is made.
 */

import { leadersOf } from '../../scoring';
import { finalizedRoundsOf, isActive, openRoundOf } from '../gameState';
import { bidsItself, hasEntries } from '../round/roundShape';
import { passedEndingOf } from '../round/scoreSheet';
import { sideById } from '../seating';
import { inlineName, joinParts, listSides, sideDoes } from '../words';
import { outcomeText } from './gameText';

const UNDECIDED = {
  active: 'The game is no longer over: play goes on',
  ended: 'The game becomes undecided: it has no winner, and can be resumed',
};

const winnersText = (game) => listSides(game.winnerSideIds.map((id) => sideById(game, id)));

function endingLead(game, next) {
  if (game.status !== 'finished') return 'This ends the game';
  if (`${game.winnerSideIds}` !== `${next.winnerSideIds}`) return 'This changes the result';
  const [before, after] = [game, next].map(leadersOf);
  if (!next.isWinnerNamed || `${before}` === `${after}`) return 'The game is still over';
  const change =
    after.length > 1
      ? 'The lead is now tied'
      : sideDoes(sideById(next, after[0]), 'now leads', 'now lead', 'now ahead');
  return `${change}. The table’s result stands`;
}

/** What a player should know before a move that turns `game` into `next`. */
export function endingText(game, next) {
  if (next.status !== 'finished') return game.status === 'finished' ? UNDECIDED[next.status] : '';
  if (game.status === 'ended' && next.winnerSideIds.length === 1)
    return `This wins the game for ${winnersText(next)}`;
  return `${endingLead(game, next)}: ${outcomeText(next)}`;
}

function passedEndingText(game, next) {
  const [before, after] = [game, next].map(passedEndingOf);
  if (!after || after.round.id === before?.round.id) return '';
  const what =
    after.reason === 'target'
      ? `${inlineName(sideById(next, after.winnerSideIds[0]).name)} reached the target`
      : 'The game would have ended';
  return joinParts(
    [
      `${what} in round ${after.round.index}, but only the latest totals decide`,
      isActive(next) && 'End Game offers Pick a winner',
    ],
    '. ',
  );
}

/** As `endingText`, for a change to the past. A smaller deal drops the open round's numbers. */
export function consequenceText(game, next) {
  const [before, after] = [game, next].map(openRoundOf);
  const isDropped = before && hasEntries(before) && !(after && hasEntries(after));
  return joinParts(
    [
      endingText(game, next),
      isDropped && `The bids and tricks of round ${before.index} are dropped`,
      passedEndingText(game, next),
    ],
    '. ',
  );
}

/** What Resume does to a stopped game's result, if anything. */
export const resumeText = (game, next) =>
  joinParts(
    [
      game.isWinnerNamed && `This takes back the win that the table gave to ${winnersText(game)}`,
      !isActive(next) && `The score ends the game at once: ${outcomeText(next)}`,
    ],
    '. ',
  );

/** For a game that is about to be stopped. */
export function unscoredRoundText(game) {
  const round = openRoundOf(game);
  return round && hasEntries(round)
    ? `Round ${round.index} is not scored, because it has not been finalized.`
    : '';
}

export function roundDeletionText(game, round) {
  const isLast = round.index === finalizedRoundsOf(game).length;
  if (isLast) return 'This cannot be undone';
  return joinParts(
    [
      'Later rounds move up and are rescored',
      bidsItself(game, round) && 'Round 2 becomes the first hand, and loses its bids',
    ],
    '. ',
  );
}
