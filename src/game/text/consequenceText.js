/**
 * What a move would do to the game, said before it is made.
 */

import { finalizedRoundsOf, openRoundOf } from '../gameState';
import { bidsItself, hasEntries } from '../round/roundShape';
import { joinParts } from '../words';
import { outcomeText } from './gameText';

/** What a player should know before a move that turns `game` into `next`. */
export function endingText(game, next) {
  if (next.status !== 'finished') {
    return game.status === 'finished' ? 'The game is no longer over: play goes on' : '';
  }
  const lead = game.status === 'finished' ? 'The game is still over' : 'This ends the game';
  return `${lead}: ${outcomeText(next)}`;
}

/** As `endingText`, for a change to the past, which may also cost the open round its numbers. */
export function consequenceText(game, next) {
  const [before, after] = [game, next].map(openRoundOf);
  const isDropped = before && hasEntries(before) && !(after && hasEntries(after));
  return joinParts(
    [
      endingText(game, next),
      isDropped && `The bids and tricks of round ${before.index} are dropped`,
    ],
    '. ',
  );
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
