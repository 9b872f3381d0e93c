/**
 * What was worth remembering in a past game, best first. Each highlight has a `type`.
 */

import { isSet, leadersOf } from '../../scoring';
import { finishingOrderOf, pointsBehind } from '../round/lead';
import { sheetOf } from '../round/scoreSheet';

const MOST_HIGHLIGHTS = 3;
const LEAST_COMEBACK = 40;
const LEAST_BEST_ROUND = 100;
const LEAST_ROUNDS = 3;

const linesOf = (rounds, sideId) =>
  rounds.flatMap(({ round, results }) =>
    results[sideId].lines.map((line) => ({ ...line, index: round.index })),
  );

/** The player who made most Blind Nils, or else most Nils. */
function bestNil({ sides, rounds }) {
  const made = sides
    .flatMap(({ id }) => linesOf(rounds, id))
    .filter((line) => line.type === 'nil' && line.made);
  const kind = made.some((nil) => nil.kind === 'blindNil') ? 'blindNil' : 'nil';
  const [best] = sides
    .flatMap(({ playerIds }) => playerIds)
    .map((playerId) => ({
      type: 'nil',
      kind,
      playerId,
      indexes: made
        .filter((nil) => nil.kind === kind && nil.playerId === playerId)
        .map(({ index }) => index),
    }))
    .sort((a, b) => b.indexes.length - a.indexes.length);
  return best.indexes.length > 0 && best;
}

/** Only the score at a deal counts: between two adjustments it never stood at the table. */
function comeback({ game, sheet }) {
  const [sideId] = game.winnerSideIds;
  if (game.winnerSideIds.length !== 1 || `${leadersOf(game)}` !== sideId) return false;
  const atDeals = sheet.filter((_, at) => sheet[at + 1]?.round);
  const points = Math.max(0, ...atDeals.map((standing) => pointsBehind(standing, sideId)));
  return points >= LEAST_COMEBACK && { type: 'comeback', sideId, points };
}

/** News only if another side was set. Some tables call a failed nil a set, so it has none. */
function neverSet({ sides, rounds }) {
  const side = sides.find(({ id }) => linesOf(rounds, id).every(({ made = true }) => made));
  const isAnySet = rounds.some(({ results }) => Object.values(results).some(isSet));
  return side && isAnySet && { type: 'neverSet', sideId: side.id };
}

function bestRound({ sides, rounds }) {
  const [best, next] = rounds
    .flatMap(({ round, results }) =>
      sides.map(({ id }) => ({ sideId: id, index: round.index, points: results[id].delta })),
    )
    .sort((a, b) => b.points - a.points);
  const standsOut = best.points >= LEAST_BEST_ROUND && best.points > next.points;
  return standsOut && { type: 'bestRound', ...best };
}

export default function highlightsOf(game) {
  const sheet = sheetOf(game);
  const rounds = sheet.filter(({ round }) => round);
  const sides = finishingOrderOf(game);
  // A score carried on from paper stands for rounds that nothing here knows.
  const hasEveryRound = game.adjustments.every(({ afterRound }) => afterRound > 0);
  const ofWholeGame = hasEveryRound && rounds.length >= LEAST_ROUNDS ? [neverSet, bestRound] : [];
  return [bestNil, comeback, ...ofWholeGame]
    .map((find) => find({ game, sheet, sides, rounds }))
    .filter(Boolean)
    .slice(0, MOST_HIGHLIGHTS);
}
