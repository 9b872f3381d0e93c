import fc from 'fast-check';
import { resumeGame } from '../../../src/game/moves/lifecycle';
import { figuresOfPlayer, standingsOf } from '../../../src/game/stats/playerFigures';
import { command, SEEDED } from '../../support/arbitraries';
import { fileOf, phoneWith } from '../../support/backups';
import { PLAIN_HAND, roundAs, setupOf } from '../../support/games';
import countOnPaper, { bookOf } from '../../support/paperBook';
import { paperWinners } from '../../support/paperSheet';
import { A_WINS, B_WINS } from '../../support/players';
import { playInStore, readAll, settled } from '../../support/stores';

jest.useFakeTimers({ doNotFake: ['setTimeout', 'clearTimeout'] });

const HOUR = 3600000;
const NAMES = ['Ann', 'Ben', 'Cy', "D'Andre", 'Ed', 'Flo', 'Gus'];
const WHO_IS = new Map([...NAMES.map((name) => [name, name]), ['d’andre', "D'Andre"]]);
const NIL_HAND = [
  ['nil', 4, 3, 'nil'],
  [0, 6, 6, 1],
];

const anyHand = fc.constantFrom(A_WINS, B_WINS, PLAIN_HAND, NIL_HAND);
const anyStep = fc.oneof(
  command(
    6,
    'start',
    fc.shuffledSubarray(NAMES.slice(0, 6), { minLength: 4, maxLength: 4 }),
    anyHand,
  ),
  command(2, 'play', anyHand),
  command(2, 'correct', anyHand),
  command(2, 'finish', fc.nat(1)),
  command(2, 'resume', fc.nat()),
  command(2, 'rename', fc.constantFrom(...NAMES), fc.constantFrom(...WHO_IS.keys())),
  command(2, 'remove', fc.nat()),
  command(2, 'restore'),
  command(5, 'wait', fc.constantFrom(1, 3, 7, 24)),
);

/** The calendar day on which a night began. */
const eveOf = (time) => new Date(time - 5 * HOUR);

/** Each step is taken in the app and in a `book` of plain entries, the latest first. */
function seasonOn(phone, book) {
  const { app } = phone;
  const deleted = [];
  const isLive = () => book.length > 0 && !book[0].endedAt;
  const stop = (winners) => isLive() && Object.assign(book[0], { endedAt: Date.now(), winners });
  const judge = () => {
    const [last] = book;
    // A game that was ended early is won once it is corrected past its target.
    if (last.winners?.length === 0 && paperWinners(last.table).length > 0) delete last.winners;
    if (!last.winners)
      last.endedAt = paperWinners(last.table).length > 0 && (last.endedAt || Date.now());
  };
  const play = (hand) => {
    if (!isLive()) return;
    playInStore(app, hand);
    const [live] = book;
    live.table.hands.push(hand);
    live.playedAt = Date.now();
    judge();
  };
  const takeOut = (some, pick) =>
    some.length > 0 && book.splice(book.indexOf(some[pick % some.length]), 1)[0];

  return {
    play,
    wait: (hours) => jest.setSystemTime(Date.now() + hours * HOUR),
    finish: (side) => stop([side]) && app.finishGame([app.currentOrLast.teams[side].id]),
    start(seats, hand) {
      stop([]);
      const { id, rules } = app.startGame(
        { ...setupOf({ targetScore: 100 }), playerNames: seats },
        { endCurrent: true },
      );
      book.unshift({ id, seats, table: { sideCount: 2, rules, hands: [] } });
      jest.setSystemTime(Date.now() + 1000);
      play(hand);
    },
    correct(hand) {
      if (book.length === 0) return;
      app.correctRound(roundAs(app.currentOrLast, 1, hand));
      book[0].table.hands.splice(0, 1, hand);
      judge();
    },
    resume(pick) {
      const entry = takeOut(
        book.filter(({ winners, table }) => winners && paperWinners(table).length === 0),
        pick,
      );
      if (!entry) return;
      if (stop([])) app.endGame();
      app.playOn(entry.id, resumeGame);
      book.unshift({ ...entry, endedAt: false, winners: undefined });
    },
    async rename(from, to) {
      const sits = ({ seats }, name) => seats.some((seat) => WHO_IS.get(seat) === WHO_IS.get(name));
      const areTwo =
        WHO_IS.get(to) !== from && book.some((entry) => sits(entry, from) && sits(entry, to));
      expect(await phone.rename(from, to)).toBe(areTwo ? 'refused' : 'done');
      for (const entry of areTwo ? [] : book)
        entry.seats = entry.seats.map((seat) => (WHO_IS.get(seat) === from ? to : seat));
    },
    async remove(pick) {
      const entry = takeOut(
        book.filter(({ endedAt }) => endedAt),
        pick,
      );
      if (!entry) return;
      deleted.push([entry, phone.device.record(`games/${entry.id}`)]);
      await app.deleteGame(entry.id);
    },
    async restore() {
      await phone.restore(fileOf(deleted.map(([, game]) => game)));
      book.push(...deleted.splice(0).map(([entry]) => entry));
    },
  };
}

/** Ann's `games` and `wins` beside each person who sits this many seats on from her. */
function annBeside(entries, seatsOn) {
  const counts = {};
  for (const { seats, table, winners = paperWinners(table) } of entries) {
    const seat = seats.indexOf('Ann');
    for (const step of seat >= 0 && winners.length > 0 ? seatsOn : []) {
      const who = WHO_IS.get(seats[(seat + step) % 4]);
      counts[who] = {
        games: (counts[who]?.games ?? 0) + 1,
        wins: (counts[who]?.wins ?? 0) + Number(winners.includes(seat % 2)),
      };
    }
  }
  return counts;
}

test('through any season, across nights and a new year, every figure equals a plain count', async () => {
  const labelsMet = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 45, maxLength: 45 }), async (steps) => {
      jest.setSystemTime(new Date(2026, 11, 30, 19));
      const phone = await phoneWith();
      const book = [];
      const season = seasonOn(phone, book);

      for (const [name, ...args] of steps) {
        jest.setSystemTime(Date.now() + 60000);
        await readAll(phone.app, 'history');
        await season[name](...args);
        await settled();
        book.sort((a, b) => Number(!b.endedAt) - Number(!a.endedAt) || b.playedAt - a.playedAt);
        expect(phone.app.storage.games.ids()).toEqual(book.map(({ id }) => id));

        const ended = book.filter(({ endedAt }) => endedAt);
        const inYear = (year) =>
          ended.filter(({ playedAt }) => eveOf(playedAt).getFullYear() === year);
        const night = ended.filter(
          ({ playedAt }) =>
            eveOf(playedAt).toDateString() === eveOf(ended[0].playedAt).toDateString(),
        );
        for (const [key, entries] of Object.entries({
          night,
          2026: inYear(2026),
          2027: inYear(2027),
          all: ended,
        })) {
          const { period, summaries } = await phone.readPeriod(key);
          const counted = period.key === key ? summaries : [];
          labelsMet.add(period.label);
          const rows = Object.values(standingsOf(counted)).flatMap(Object.values).flat();
          expect(bookOf(rows, WHO_IS)).toEqual(countOnPaper(entries, WHO_IS));
          const { partners, opponents } = figuresOfPlayer(counted, 'ann');
          expect([bookOf(partners, WHO_IS), bookOf(opponents, WHO_IS)]).toEqual([
            annBeside(entries, [2]),
            annBeside(entries, [1, 3]),
          ]);
        }
      }
    }),
    { ...SEEDED, numRuns: 25 },
  );
  expect([...labelsMet]).toEqual(
    expect.arrayContaining(['Tonight', 'Dec 30', 'Dec 31, 2026', 'This year', '2026', 'All time']),
  );
});
