/**
 * The stored form of a game, and the checks it must pass to be opened.
 */

import * as z from 'zod/mini';
import { isFinalized } from '../scoring';
import {
  bidSchema, idSchema, nameSchema, timestampSchema, trickCountSchema,
} from './valueSchemas';
import { isActive, rescore, settle } from './progress';
import { allowsBid, MAX_ROUNDS, rulesSchema } from './rules';
import { modeSchema } from './setup';
import {
  isTableShape, seatedOnSide, sideIndexOfSeat, sidesOf,
} from './seating';

const count = z.int().check(z.gte(0));

const roundSchema = z.object({
  id: idSchema,
  index: count,
  state: z.enum(['bidding', 'bidsEntered', 'finalized']),
  bids: z.array(bidSchema),
  tricks: z.record(idSchema, trickCountSchema),
  sideDeltas: z.record(idSchema, z.object({ points: z.int(), bagsAdded: count, penalty: count })),
});

const gameSchema = z.object({
  id: idSchema,
  mode: modeSchema,
  players: z.array(z.object({
    id: idSchema, name: nameSchema, seat: count, teamId: z.nullable(idSchema),
  })),
  teams: z.array(z.object({ id: idSchema, name: nameSchema, playerIds: z.array(idSchema) })),
  rules: rulesSchema,
  rounds: z.array(roundSchema).check(z.maxLength(MAX_ROUNDS)),
  status: z.enum(['active', 'finished', 'ended']),
  totals: z.record(idSchema, z.int()),
  bags: z.record(idSchema, count),
  winnerSideIds: z.array(idSchema),
  createdAt: timestampSchema,
  endedAt: z.nullable(timestampSchema),
});

const idsOf = (items) => items.map(({ id }) => id);
const areDistinct = (ids) => new Set(ids).size === ids.length;
const areAmong = (ids, known) => areDistinct(ids) && ids.every((id) => known.includes(id));
const areAllOf = (ids, known) => ids.length === known.length && areAmong(ids, known);

function isSeatingSound({ mode, players, teams }) {
  const teamIdAt = (seat) => (mode === 'teams' ? teams[sideIndexOfSeat(seat, teams.length)].id : null);
  return isTableShape(mode, players.length, teams.length)
    && areDistinct(idsOf([...players, ...teams]))
    && players.every((player, seat) => player.seat === seat && player.teamId === teamIdAt(seat))
    && teams.every((team, index) => (
      areAllOf(team.playerIds, seatedOnSide(idsOf(players), index, teams.length))
    ));
}

function isRoundSound(game, round, position) {
  const playerIds = idsOf(game.players);
  const bidders = round.bids.map((bid) => bid.playerId);
  const mayBeOpen = isActive(game) && position === game.rounds.length - 1;
  return round.index === position + 1
    && (round.state === 'bidding' ? areAmong : areAllOf)(bidders, playerIds)
    && round.bids.every((bid) => allowsBid(game.rules, bid))
    && areAmong(Object.keys(round.tricks), playerIds)
    && (isFinalized(round) || mayBeOpen);
}

const isSound = (game) => isSeatingSound(game)
  && areDistinct(idsOf(game.rounds))
  && game.rounds.every((round, position) => isRoundSound(game, round, position))
  && areAmong(game.winnerSideIds, idsOf(sidesOf(game)))
  && (game.endedAt === null) === isActive(game);

/** The game, or undefined if it is damaged. Scores come from the rounds, not from stored sums. */
export function parseStoredGame(stored) {
  const game = gameSchema.safeParse(stored).data;
  if (!game || !isSound(game)) return undefined;
  if (game.status === 'ended') return { ...rescore(game), winnerSideIds: [] };
  const settled = settle(game);
  return settled.status === game.status ? settled : undefined;
}
