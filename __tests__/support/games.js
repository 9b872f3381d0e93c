/**
 * Builds games through the real moves. Bids and tricks are in seat order; a bid is a number,
 * 'nil', 'blindNil' or such as 'blind 8'. A list with one entry for each team is entered by team.
 */

import {
  enterByTeam,
  finalizeRound,
  markRenege,
  saveBids,
  setBid,
  setTricks,
} from '../../src/game/moves/entry';
import { FORMAT } from '../../src/game/stored/formats';
import { adjustScore } from '../../src/game/moves/adjustments';
import { createGame } from '../../src/game/moves/lifecycle';
import { openRoundOf } from '../../src/game/gameState';
import { DEFAULT_RULES } from '../../src/game/rules';
import { sidesOf } from '../../src/game/seating';
import { listingOfGame } from '../../src/game/stats/gameList';
import createRecordList from '../../src/services/storage/recordList';

const NAMES = ['Ann', 'Ben', 'Cy', 'Di', 'Ed', 'Flo'];

export const SHAPES = {
  '2 teams': { mode: 'teams', playerNames: NAMES.slice(0, 4), teamNames: ['Team A', 'Team B'] },
  '3 teams': { mode: 'teams', playerNames: NAMES, teamNames: ['Team A', 'Team B', 'Team C'] },
  '2 players': { mode: 'individual', playerNames: NAMES.slice(0, 2), teamNames: [] },
  '3 players': { mode: 'individual', playerNames: NAMES.slice(0, 3), teamNames: [] },
  '4 players': { mode: 'individual', playerNames: NAMES.slice(0, 4), teamNames: [] },
};

export const setupOf = (rules = {}, shape = '2 teams') => ({
  ...SHAPES[shape],
  rules: { ...DEFAULT_RULES, ...rules },
});

export const newGame = (rules, shape) => createGame(setupOf(rules, shape));

export function toBid(bid) {
  if (typeof bid === 'number') return { kind: 'normal', amount: bid };
  const [kind, amount = 0] = bid.split(' ');
  return { kind, amount: Number(amount) };
}

const isByTeam = (game, values) => values.length === game.teams.length;
const rowsFor = (game, values) => (isByTeam(game, values) ? game.teams : game.players);

function enter(game, step, values, set) {
  const needsSwitch = openRoundOf(game)?.joined[step].length > 0 !== isByTeam(game, values);
  const arranged = needsSwitch ? enterByTeam(game, isByTeam(game, values)) : game;
  return rowsFor(game, values).reduce((next, { id }, row) => set(next, id, values[row]), arranged);
}

/** No bids at all is a first hand that bids itself. */
export const withBids = (game, bids) =>
  bids.length === 0 ? game : saveBids(enter(game, 'bids', bids.map(toBid), setBid));

export const withTricks = (game, tricks) => enter(game, 'tricks', tricks, setTricks);

/** An adjustment as the paper sheet writes it: `{ side, points, bags }`. */
export const toAdjustment = (game, { side, points = 0, bags = 0, note = '' }) => ({
  sideId: sidesOf(game)[side].id,
  points,
  bags,
  note,
});

export const sideIdAt = (game, side) => sidesOf(game)[side]?.id ?? null;

/** Each line is a hand, `[bids, tricks, the side that reneged if any]`, or an adjustment. */
export const play = (game, ...lines) =>
  lines.reduce(
    (next, line) =>
      Array.isArray(line)
        ? finalizeRound(
            markRenege(withTricks(withBids(next, line[0]), line[1]), sideIdAt(next, line[2])),
          )
        : adjustScore(next, toAdjustment(next, line)),
    game,
  );

export const times = (count, hand) => Array(count).fill(hand);

export const totalsOf = (game) => sidesOf(game).map(({ id }) => game.totals[id]);
export const bagsOf = (game) => sidesOf(game).map(({ id }) => game.bags[id]);
/** By their stored names. */
export const winnersOf = (game) =>
  [...game.teams, ...game.players]
    .filter(({ id }) => game.winnerSideIds.includes(id))
    .map(({ name }) => name);

/** A bare round with these bids and tricks, as a correction hands it in. */
export function roundAs(game, index, [bids, tricks, reneger]) {
  const joinedFor = (values) =>
    values.length > 0 && isByTeam(game, values) ? game.teams.map(({ id }) => id) : [];
  const bidder = isByTeam(game, bids) ? 'teamId' : 'playerId';
  return {
    id: game.rounds[index - 1].id,
    renegedSideId: sideIdAt(game, reneger),
    joined: { bids: joinedFor(bids), tricks: joinedFor(tricks) },
    bids: bids.map((bid, row) => ({ [bidder]: rowsFor(game, bids)[row].id, ...toBid(bid) })),
    tricks: Object.fromEntries(rowsFor(game, tricks).map(({ id }, row) => [id, tricks[row]])),
  };
}

/** A game or template that was made, played, changed and ended at this time. */
export const datedAt = (time, record) => ({
  ...record,
  createdAt: time,
  changedAt: time,
  ...(record.playedAt && { playedAt: time }),
  ...(record.endedAt && { endedAt: time }),
});

const listingOf = (record) =>
  record.rounds ? listingOfGame(record) : { time: Date.parse(record.createdAt) };

function listOf(records) {
  const list = createRecordList([]);
  records.forEach((record) => list.set(record.id, listingOf(record)));
  return list.toStored();
}

/** Storage holding these records. Those of the same date are given newest first. */
export function storedWith(games, templates = []) {
  const entries = Object.entries({ games, templates }).flatMap(([name, records]) => [
    [name, JSON.stringify(listOf(records))],
    ...records.map((record) => [`${name}/${record.id}`, JSON.stringify(record)]),
  ]);
  return { schemaVersion: `${FORMAT}`, ...Object.fromEntries(entries) };
}

// Hands for two teams, with what each gives Team A and Team B by the rules.
export const PLAIN_HAND = [
  [4, 2, 3, 3],
  [4, 2, 4, 3],
]; // +71 and a bag, +50
export const BIG_HAND = [
  [6, 1, 6, 0],
  [6, 1, 6, 0],
]; // +120, +10
export const NINE_BAGS = [
  [1, 1, 1, 1],
  [6, 1, 5, 1],
]; // +29 and 9 bags, +20
export const BOTH_SET = [
  [7, 7, 7, 7],
  [4, 3, 3, 3],
]; // −140, −140
