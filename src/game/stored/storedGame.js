/**
 * The stored form of a game, and the checks it must pass to be opened.
 */

import * as z from 'zod/mini';
import { isFinalized } from '../../scoring';
import { adjustmentFields, MAX_ADJUSTMENTS } from './adjustmentSchema';
import { stampFields } from './changes';
import { FORMAT, upgrade } from './formats';
import { rescoreAndAdvance } from '../round/rescore';
import { finalizedRoundsOf, isActive } from '../gameState';
import { countingProblem, entriesProblem, tricksProblem } from '../round/roundChecks';
import { bidsItself, rowIdsOf } from '../round/roundShape';
import { MAX_ROUNDS, rulesSchema } from '../rules';
import { isTableShape, seatedOnSide, sideIndexOfSeat, storedSidesOf } from '../seating';
import { modeSchema } from './setupSchemas';
import { idSchema, nameSchema, timestampSchema } from '../valueSchemas';

const count = z.int().check(z.gte(0));
// `isSound` checks that it names one of the game's players or teams.
const reference = z.string();
const ids = z.array(reference);

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

const STATES = ['bidding', 'bidsEntered', 'finalized'];
const BID_KINDS = ['normal', 'nil', 'blindNil', 'blind'];
const isCount = (value) => Number.isSafeInteger(value) && value >= 0;
const isSideDelta = (delta) =>
  isCount(delta?.penalty) && [delta.points, delta.bagsAdded].every(Number.isSafeInteger);

// Rounds are most of a game, and a schema for each field would double the time to read it. This
// checks only what `isRoundSound` does not: that has the index, the rows and their numbers.
const roundSchema = z.custom(
  (round) =>
    typeof round?.id === 'string' &&
    STATES.includes(round.state) &&
    (round.dealerSeat === null || isCount(round.dealerSeat)) &&
    [round.joined?.bids, round.joined?.tricks, round.bids].every(Array.isArray) &&
    round.bids.every((bid) => BID_KINDS.includes(bid?.kind)) &&
    [round.tricks, round.sideDeltas].every(isObject) &&
    Object.values(round.sideDeltas).every(isSideDelta),
);

const sideDeltas = z.record(reference, z.custom(isSideDelta));

const gameSchema = z.object({
  format: z.literal(FORMAT),
  id: idSchema,
  mode: modeSchema,
  players: z.array(
    z.object({ id: idSchema, name: nameSchema, seat: count, teamId: z.nullable(reference) }),
  ),
  teams: z.array(z.object({ id: idSchema, name: nameSchema, playerIds: ids })),
  rules: rulesSchema,
  byTeam: z.object({ bids: z.boolean(), tricks: z.boolean() }),
  rounds: z.array(roundSchema).check(z.maxLength(MAX_ROUNDS)),
  adjustments: z
    .array(z.object({ id: idSchema, ...adjustmentFields, afterRound: count, sideDeltas }))
    .check(z.maxLength(MAX_ADJUSTMENTS)),
  status: z.enum(['active', 'finished', 'ended']),
  totals: z.record(reference, z.int()),
  bags: z.record(reference, count),
  winnerSideIds: ids,
  isWinnerNamed: z.boolean(),
  ...stampFields,
  playedAt: timestampSchema,
  endedAt: z.nullable(timestampSchema),
});

const idsOf = (items) => items.map(({ id }) => id);
const areDistinct = (some) => some.length < 2 || new Set(some).size === some.length;
const areAmong = (some, known) => areDistinct(some) && some.every((id) => known.includes(id));
const areAllOf = (some, known) =>
  some.length === known.length && known.every((id) => some.includes(id));

function isSeatingSound({ mode, players, teams }) {
  const teamIdAt = (seat) =>
    mode === 'teams' ? teams[sideIndexOfSeat(seat, teams.length)].id : null;
  return (
    isTableShape(mode, players.length, teams.length) &&
    areDistinct(idsOf([...players, ...teams])) &&
    players.every((player, seat) => player.seat === seat && player.teamId === teamIdAt(seat)) &&
    teams.every((team, index) =>
      areAllOf(team.playerIds, seatedOnSide(idsOf(players), index, teams.length)),
    )
  );
}

function isRoundSound(game, round, position) {
  const hasNoBids = bidsItself(game, round);
  const areBidsIn =
    round.bids.length === (hasNoBids ? 0 : rowIdsOf(game, round, 'bids').length) &&
    !countingProblem(game, round);
  const areTricksIn =
    areAllOf(Object.keys(round.tricks), rowIdsOf(game, round, 'tricks')) &&
    !tricksProblem(game, round);
  const mayBeOpen = position === game.rounds.length - 1;
  return (
    round.index === position + 1 &&
    (round.dealerSeat ?? 0) < game.players.length &&
    [round.joined.bids, round.joined.tricks].every((teamIds) =>
      areAmong(teamIds, idsOf(game.teams)),
    ) &&
    !entriesProblem(game, round) &&
    (round.state === 'bidding' ? !hasNoBids : areBidsIn) &&
    (isFinalized(round) ? areTricksIn : mayBeOpen)
  );
}

/** A past game is not rescored, so its stored result must be complete. */
function isResultSound(game, sideIds) {
  const scored = [...finalizedRoundsOf(game), ...game.adjustments];
  return [game.totals, game.bags, ...scored.map((one) => one.sideDeltas)].every((bySideId) =>
    areAllOf(Object.keys(bySideId), sideIds),
  );
}

function isSound(game) {
  if (!isSeatingSound(game)) return false;
  const sideIds = idsOf(storedSidesOf(game));
  const played = finalizedRoundsOf(game).length;
  return (
    areDistinct(idsOf([...game.rounds, ...game.adjustments])) &&
    game.rounds.every((round, position) => isRoundSound(game, round, position)) &&
    game.adjustments.every((one) => sideIds.includes(one.sideId) && one.afterRound <= played) &&
    areAmong(game.winnerSideIds, sideIds) &&
    game.winnerSideIds.length > 0 === (game.status === 'finished') &&
    (!game.isWinnerNamed || game.status === 'finished') &&
    (game.endedAt === null) === isActive(game) &&
    (isActive(game) || isResultSound(game, sideIds))
  );
}

/**
 * The game in today's format, or undefined if it is damaged. A game in progress is rescored from
 * its rounds. A past game keeps the result that it was given.
 */
export function parseStoredGame(stored) {
  const game = gameSchema.safeParse(upgrade('game', stored)).data;
  if (!game || !isSound(game)) return undefined;
  return isActive(game) ? rescoreAndAdvance(game) : game;
}
