/**
 * What past games say about each player and partnership. Figures have one name or two, and their
 * `owner` lists those names' keys, as JSON. They add up in any order to the same result.
 */

import { sumOf } from '../../scoring';
import { sheetOf } from '../round/scoreSheet';
import { isDefaultName, nameKeyOf, playerById, sidesOf } from '../seating';

export const COUNTS = [
  'games',
  'wins',
  'rounds',
  'contracts',
  'contractsMade',
  'nils',
  'nilsMade',
  'bags',
];

const NO_COUNTS = Object.fromEntries(COUNTS.map((count) => [count, 0]));

const inCodeOrder = (a, b) => Number(a > b) - Number(a < b);

export const isPlayer = ({ names }) => names.length === 1;

export const yearOf = (time) => new Date(time).getFullYear();

/** One entry for each name and each pair. One that sat twice is taken from a seat that won. */
function seatedIn(game) {
  const seated = new Map();
  sidesOf(game).forEach((side) => {
    const hasWon = game.winnerSideIds.includes(side.id);
    const named = side.playerIds
      .map((id) => playerById(game, id).name)
      .filter((name) => !isDefaultName(name))
      .map((name) => ({ name, key: nameKeyOf(name) }))
      .sort((a, b) => inCodeOrder(a.key, b.key));
    const isPartnership = named.length === 2 && named[0].key !== named[1].key;
    [...named.map((one) => [one]), ...(isPartnership ? [named] : [])].forEach((group) => {
      const owner = JSON.stringify(group.map(({ key }) => key));
      const who = { owner, names: group.map(({ name }) => name) };
      const earlier = seated.get(owner);
      if (!earlier || (hasWon && !earlier.hasWon)) seated.set(owner, { who, side, hasWon });
    });
  });
  return [...seated.values()];
}

/** Contracts and bags are those of the player's side. A nil is the player's own. */
function roundCounts(game, rounds, side, key) {
  const results = rounds.map((round) => round.results[side.id]);
  const contracts = results.flatMap(({ lines }) => lines).filter(({ type }) => type === 'contract');
  const nils = rounds
    .flatMap((round) => Object.values(round.results).flatMap(({ lines }) => lines))
    .filter(
      ({ type, playerId }) => type === 'nil' && nameKeyOf(playerById(game, playerId).name) === key,
    );
  return {
    rounds: rounds.length,
    contracts: contracts.length,
    contractsMade: contracts.filter(({ made }) => made).length,
    nils: nils.length,
    nilsMade: nils.filter(({ made }) => made).length,
    bags: sumOf(results, ({ bagsAdded }) => bagsAdded),
  };
}

/** A past game's figures. One that was ended early counts for its rounds alone. */
export function figuresOfGame(game) {
  const rounds = sheetOf(game).filter(({ round }) => round);
  return seatedIn(game)
    .map(({ who, side, hasWon }) => ({
      ...who,
      year: yearOf(game.createdAt),
      lastPlayed: Date.parse(game.createdAt),
      ...NO_COUNTS,
      games: Number(game.status === 'finished'),
      wins: Number(hasWon),
      ...(isPlayer(who) && roundCounts(game, rounds, side, nameKeyOf(who.names[0]))),
    }))
    .filter((figures) => figures.games + figures.rounds > 0);
}

/** Adds `figures` to those at `place` in the Map `sums`. The latest spelling of a name is kept. */
export function addFigures(sums, place, figures) {
  const held = sums.get(place);
  if (!held) {
    sums.set(place, figures);
    return;
  }
  const isLater =
    (figures.lastPlayed - held.lastPlayed || inCodeOrder(`${held.names}`, `${figures.names}`)) > 0;
  const sum = { ...(isLater ? figures : held) };
  COUNTS.forEach((count) => {
    sum[count] = held[count] + figures[count];
  });
  sums.set(place, sum);
}

const bestFirst = (a, b) =>
  b.wins * a.games - a.wins * b.games ||
  b.wins - a.wins ||
  b.games - a.games ||
  inCodeOrder(a.owner, b.owner);

/** The players and the partnerships of one `year`, or of all time, by win rate and then wins. */
export function rankFigures(yearlyFigures, year) {
  const sums = new Map();
  yearlyFigures
    .filter((figures) => !year || figures.year === year)
    .forEach((figures) => addFigures(sums, figures.owner, figures));
  const ranked = [...sums.values()].sort(bestFirst);
  return {
    players: ranked.filter(isPlayer),
    partnerships: ranked.filter((figures) => !isPlayer(figures)),
  };
}

export const partnershipsOf = ({ names: [name] }, partnerships) =>
  partnerships.filter(({ names }) => names.map(nameKeyOf).includes(nameKeyOf(name)));
