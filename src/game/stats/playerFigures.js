/**
 * What games add up to for each player and pair, from their summaries, latest first. Figures have
 * one name or two, spelt as they last were, and their `owner` joins those names' keys.
 */

import { sumOf } from '../../scoring';

const MOST_GAMES_TO_RANK = 5;
const SHARE_OF_GAMES_TO_RANK = 1 / 4;

const inCodeOrder = (a, b) => Number(a > b) - Number(a < b);

const winRateOf = ({ wins, games }) => (games > 0 ? wins / games : 0);

const byRecord = (a, b) => winRateOf(b) - winRateOf(a) || b.wins - a.wins;

const bestFirst = (a, b) => byRecord(a, b) || b.games - a.games || inCodeOrder(a.owner, b.owner);

const seats = (side, key) => side.people.some((person) => person.key === key);

/** So that a name that sat twice is taken from a seat that won. */
const winnersFirst = ({ sides }) => [
  ...sides.filter(({ hasWon }) => hasWon),
  ...sides.filter(({ hasWon }) => !hasWon),
];

const resultFor = ({ isFinished }, side) => ({
  games: Number(isFinished),
  wins: Number(side.hasWon),
  points: isFinished ? side.total : 0,
});

/** `runs` are wins in a row, and below 0 losses in a row, latest first. */
function extendRuns(runs, hasWon) {
  const step = hasWon ? 1 : -1;
  runs.push(Math.sign(runs.at(-1)) === step ? runs.pop() + step : step);
}

const withStreaks = ({ runs, ...figures }) => ({
  ...figures,
  streak: runs[0] ?? 0,
  longestStreak: Math.max(0, ...runs),
});

/** `entriesOf(game)` gives `[people, counts]` pairs. In one game, the same people count once. */
function sumUp(summaries, entriesOf) {
  const sums = new Map();
  summaries.forEach((game) => {
    const counted = new Set();
    entriesOf(game).forEach(([people, counts]) => {
      const owner = people.map(({ key }) => key).join('\n');
      if (counted.has(owner)) return;
      counted.add(owner);
      if (!sums.has(owner))
        sums.set(owner, { owner, names: people.map(({ name }) => name), runs: [] });
      const sum = sums.get(owner);
      if (counts.games > 0) extendRuns(sum.runs, counts.wins > 0);
      Object.keys(counts).forEach((count) => {
        sum[count] = (sum[count] ?? 0) + counts[count];
      });
    });
  });
  return [...sums.values()].map(withStreaks).sort(bestFirst);
}

export const isCounted = (game) => game.isFinished || game.sides[0].counts.rounds > 0;

/** Contracts and bags are the side's, and a nil the player's own. A game ended early has no win. */
function playersIn(game) {
  if (!isCounted(game)) return [];
  const everyone = game.sides.flatMap(({ people }) => people);
  return winnersFirst(game).flatMap((side) =>
    side.people.map((person) => {
      const own = (count) => sumOf(everyone, (one) => (one.key === person.key ? one[count] : 0));
      return [
        [person],
        { ...resultFor(game, side), ...side.counts, nils: own('nils'), nilsMade: own('nilsMade') },
      ];
    }),
  );
}

const pairsIn = (game) =>
  winnersFirst(game)
    .filter(
      ({ people }) => game.isFinished && people.length === 2 && people[0].key !== people[1].key,
    )
    .map((side) => [
      [...side.people].sort((a, b) => inCodeOrder(a.key, b.key)),
      resultFor(game, side),
    ]);

/** Equal records share a `rank`, and the next rank is skipped. Without a finished game there is none. */
function withRanks(sorted) {
  const isLevel = (a, b) => b?.games > 0 && byRecord(a, b) === 0;
  let rank;
  return sorted.map((figures, at) => {
    if (figures.games === 0) return figures;
    const tiesAbove = isLevel(figures, sorted[at - 1]);
    if (!tiesAbove) rank = at + 1;
    return { ...figures, rank, isTied: tiesAbove || isLevel(figures, sorted[at + 1]) };
  });
}

function withFewerApart(ranked) {
  const most = Math.max(0, ...ranked.map(({ games }) => games));
  const least = Math.min(most * SHARE_OF_GAMES_TO_RANK, MOST_GAMES_TO_RANK);
  return {
    regular: withRanks(ranked.filter(({ games }) => games >= least)),
    fewer: ranked.filter(({ games }) => games < least),
  };
}

/** The `players` and the `pairs`, by win rate and then wins: the `regular`, ranked, and those with `fewer` games. */
export const standingsOf = (summaries) => ({
  players: withFewerApart(sumUp(summaries, playersIn)),
  pairs: withFewerApart(sumUp(summaries, pairsIn)),
});

/** One `player`, and their own wins with each of their `partners` and against their `opponents`. */
export function figuresOfPlayer(summaries, key) {
  const played = summaries.filter(({ sides }) => sides.some((side) => seats(side, key)));
  const othersOn = (isOwnSide) =>
    sumUp(
      played.filter(({ isFinished }) => isFinished),
      (game) => {
        const own = winnersFirst(game).find((side) => seats(side, key));
        return game.sides
          .filter((side) => (side === own) === isOwnSide)
          .flatMap(({ people }) => people.filter((person) => person.key !== key))
          .map((person) => [[person], resultFor(game, own)]);
      },
    );
  return {
    player: sumUp(played, playersIn).find(({ owner }) => owner === key),
    partners: othersOn(true),
    opponents: othersOn(false),
  };
}
