import { keepSheet, paperWinners } from './paperSheet';

/** The count as a club's secretary would make it, from the paper sheets. `whoIs` maps spellings. */
export default function countOnPaper(evenings, whoIs) {
  const book = {};
  const add = (who, count, amount) => {
    book[who] ??= {};
    book[who][count] = (book[who][count] ?? 0) + Number(amount);
  };
  for (const { seats, table, winners = paperWinners(table) } of evenings) {
    const rounds = table.hands.filter(Array.isArray);
    const { sets, bagsTaken } = keepSheet({ ...table, hands: rounds });
    const people = seats.map((name) => whoIs.get(name));
    const sides = [...Array(table.sideCount).keys()];
    const onSide = (values, side) => values.filter((_, seat) => seat % table.sideCount === side);
    const isNil = (bid) => typeof bid === 'string';

    for (const person of new Set(
      winners.length + rounds.length > 0 ? people.filter(Boolean) : [],
    )) {
      const own = sides.filter((side) => onSide(people, side).includes(person));
      const side = own.find((one) => winners.includes(one)) ?? own[0];
      const contracts = rounds.filter(([bids]) => !onSide(bids, side).every(isNil)).length;
      const nils = rounds.flatMap(([bids, tricks]) =>
        tricks.filter((_, seat) => people[seat] === person && isNil(bids[seat])),
      );
      Object.entries({
        games: winners.length > 0,
        wins: winners.includes(side),
        rounds: rounds.length,
        contracts,
        contractsMade: contracts - sets[side],
        nils: nils.length,
        nilsMade: nils.filter((taken) => taken === 0).length,
        bags: bagsTaken[side],
      }).forEach(([count, amount]) => add(person, count, amount));
    }

    const pairs = sides.map((side) =>
      [...new Set(onSide(people, side).filter(Boolean))].sort().join('+'),
    );
    for (const pair of new Set(
      winners.length > 0 ? pairs.filter((one) => one.includes('+')) : [],
    )) {
      add(pair, 'games', 1);
      add(
        pair,
        'wins',
        winners.some((side) => pairs[side] === pair),
      );
    }
  }
  return book;
}

const COUNTS = 'games wins rounds contracts contractsMade nils nilsMade bags'.split(' ');

/** The app's figures in the same form. */
export const bookOf = (figures, whoIs) =>
  Object.fromEntries(
    figures.map(({ names, ...counts }) => [
      names
        .map((name) => whoIs.get(name))
        .sort()
        .join('+'),
      Object.fromEntries(Object.entries(counts).filter(([count]) => COUNTS.includes(count))),
    ]),
  );
