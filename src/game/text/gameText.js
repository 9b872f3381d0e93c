/**
 * A game's standing and outcome in words.
 */

import { PROGRESSIVE_ROUNDS } from '../../scoring';
import { finalizedRoundsOf, openRoundOf } from '../progress';
import { hasTarget } from '../rules';
import { playerById, sidesOf } from '../seating';
import {
  countOf, deltaText, inlineName, joinParts, listNames, totalText,
} from './words';

const BAG_WARNING_DISTANCE = 2;

export function roundTitle(game) {
  const index = openRoundOf(game)?.index ?? game.rounds.length;
  return hasTarget(game.rules) ? `Round ${index}` : `Round ${index} of ${PROGRESSIVE_ROUNDS}`;
}

export const partnersText = (game, side) => (
  game.mode === 'teams' ? listNames(side.playerIds.map((id) => playerById(game, id))) : ''
);

/** A side at the target in a live game is tied for the lead, or behind sides that are. */
export function targetProgress({ targetScore }, total) {
  return {
    text: total < targetScore ? `${targetScore - total} to go` : 'Tie at the top: play on',
    fraction: Math.min(1, Math.max(0, total / targetScore)),
  };
}

export function bagStatus(rules, bags) {
  const toPenalty = rules.bagLimit - bags;
  const isNear = rules.bagPenaltyOn && toPenalty <= BAG_WARNING_DISTANCE;
  const warning = isNear && `${toPenalty} from ${deltaText(-rules.bagPenaltyPoints)}`;
  return { isNear, text: joinParts([countOf(bags, 'bag'), warning]) };
}

export function outcomeText(game) {
  if (game.status === 'ended') return 'Ended early';
  const winners = sidesOf(game).filter(({ id }) => game.winnerSideIds.includes(id));
  return `${listNames(winners)} ${winners.length > 1 ? 'share the win' : 'wins'}`;
}

export const totalsText = (game) => (
  sidesOf(game).map(({ id, name }) => `${inlineName(name)} ${totalText(game.totals[id])}`).join(', ')
);

export const roundsPlayedText = (game) => countOf(finalizedRoundsOf(game).length, 'round');

/** What a player should know before a move that turns `game` into `next`. */
export function endingText(game, next) {
  if (next.status !== 'finished') {
    return game.status === 'finished' ? 'The game is no longer over: play goes on' : '';
  }
  const lead = game.status === 'finished' ? 'The game is still over' : 'This ends the game';
  return `${lead}: ${outcomeText(next)}`;
}
