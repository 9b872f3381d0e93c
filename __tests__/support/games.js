/**
 * Builds games through the real moves. Bids and tricks are in seat order; a bid is a number,
 * 'nil' or 'blindNil'.
 */

import {
  finalizeRound, saveBids, setBid, setTricks,
} from '../../src/game/entry';
import { createGame } from '../../src/game/lifecycle';
import { DEFAULT_RULES } from '../../src/game/rules';
import { sidesOf } from '../../src/game/seating';

const NAMES = ['Ann', 'Ben', 'Cy', 'Di', 'Ed', 'Flo'];

export const SHAPES = {
  '2 teams': { mode: 'teams', playerNames: NAMES.slice(0, 4), teamNames: ['Team A', 'Team B'] },
  '3 teams': { mode: 'teams', playerNames: NAMES, teamNames: ['Team A', 'Team B', 'Team C'] },
  '2 players': { mode: 'individual', playerNames: NAMES.slice(0, 2), teamNames: [] },
  '3 players': { mode: 'individual', playerNames: NAMES.slice(0, 3), teamNames: [] },
  '4 players': { mode: 'individual', playerNames: NAMES.slice(0, 4), teamNames: [] },
};

export const setupOf = (rules = {}, shape = '2 teams') => (
  { ...SHAPES[shape], rules: { ...DEFAULT_RULES, ...rules } }
);

export const newGame = (rules, shape) => createGame(setupOf(rules, shape));

export const toBid = (bid) => (
  typeof bid === 'number' ? { kind: 'normal', amount: bid } : { kind: bid, amount: 0 }
);

export const withBids = (game, bids) => saveBids(
  game.players.reduce((next, { id, seat }) => setBid(next, id, toBid(bids[seat])), game),
);

export const withTricks = (game, tricks) => (
  game.players.reduce((next, { id, seat }) => setTricks(next, id, tricks[seat]), game)
);

export const play = (game, ...hands) => hands.reduce(
  (next, [bids, tricks]) => finalizeRound(withTricks(withBids(next, bids), tricks)),
  game,
);

export const times = (count, hand) => Array(count).fill(hand);

export const totalsOf = (game) => sidesOf(game).map(({ id }) => game.totals[id]);
export const bagsOf = (game) => sidesOf(game).map(({ id }) => game.bags[id]);
export const winnersOf = (game) => (
  sidesOf(game).filter(({ id }) => game.winnerSideIds.includes(id)).map(({ name }) => name)
);

/** A bare round with these bids and tricks, as a correction hands it in. */
export const roundAs = (game, index, [bids, tricks]) => ({
  id: game.rounds[index - 1].id,
  bids: game.players.map(({ id, seat }) => ({ playerId: id, ...toBid(bids[seat]) })),
  tricks: Object.fromEntries(game.players.map(({ id, seat }) => [id, tricks[seat]])),
});

/** Storage holding these records, which are given newest first. */
export function storedWith(games, templates = []) {
  const entries = Object.entries({ games, templates }).flatMap(([name, records]) => [
    [name, JSON.stringify(records.map(({ id }) => id))],
    ...records.map((record) => [`${name}/${record.id}`, JSON.stringify(record)]),
  ]);
  return { schemaVersion: '1', ...Object.fromEntries(entries) };
}

// Hands for two teams, with what each gives Team A and Team B by the rules.
export const PLAIN_HAND = [[4, 2, 3, 3], [4, 2, 4, 3]]; // +71 and a bag, +50
export const BIG_HAND = [[6, 1, 6, 0], [6, 1, 6, 0]]; // +120, +10
export const NINE_BAGS = [[1, 1, 1, 1], [6, 1, 5, 1]]; // +29 and 9 bags, +20
export const BOTH_SET = [[7, 7, 7, 7], [4, 3, 3, 3]]; // −140, −140
