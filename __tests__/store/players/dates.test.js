import { resumeGame } from '../../../src/game/moves/lifecycle';
import { LATEST_NIGHT } from '../../../src/game/stats/periods';
import { fileOf, phoneOn, phoneWith } from '../../support/backups';
import { PLAIN_HAND, setupOf } from '../../support/games';
import { A_WINS, B_WINS, copiesOf, gameOf } from '../../support/players';
import { playInStore, readAll, settled, stepsOfHand } from '../../support/stores';

jest.useFakeTimers({ doNotFake: ['setTimeout', 'clearTimeout'] });

const TABLE = ['Ann', 'Ben', 'Cy', 'Di'];
const OTHERS = ['Ed', 'Flo', 'Gus', 'Hal'];
const TONIGHT = new Date(2027, 0, 9, 20);
const LAST_MARCH = new Date(2026, 2, 14, 20);

function playGame({ app }, playerNames, ...hands) {
  jest.advanceTimersByTime(60000);
  app.startGame({ ...setupOf({ targetScore: 100 }), playerNames }, { endCurrent: true });
  const { id } = app.currentOrLast;
  hands.forEach((hand) => playInStore(app, hand));
  return id;
}

async function idsIn(phone, key) {
  const { period, summaries } = await phone.readPeriod(key);
  return [period.label, summaries.map(({ id }) => id)];
}

const seriesAt = ({ app }) => app.countSeries(app.currentOrLast.id);

async function relaunched(phone) {
  await settled();
  return phoneOn(phone.device);
}

/** Jest's copy of `process.env` cannot change the zone, so this moves what local time reads. */
async function inZoneHoursEast(hours, action) {
  const { prototype } = Date;
  const shift = hours * 3600000;
  const spies = ['getHours', 'getDate', 'setHours', 'setDate'].map((name) => {
    const local = prototype[name];
    return jest.spyOn(prototype, name).mockImplementation(function inZone(...args) {
      const moved = new Date(this.getTime() + shift);
      const value = local.apply(moved, args);
      return name.startsWith('get') ? value : this.setTime(value - shift);
    });
  });
  await action().finally(() => spies.forEach((spy) => spy.mockRestore()));
}

beforeEach(() => jest.setSystemTime(TONIGHT));

test('a game left unfinished, and ended next week, stays under its own night', async () => {
  const phone = await phoneWith();
  const left = playGame(phone, OTHERS, PLAIN_HAND);
  jest.setSystemTime(new Date(2027, 0, 16, 20));
  const next = playGame(phone, TABLE);
  expect(await idsIn(phone, LATEST_NIGHT)).toEqual(['Jan 9', [left]]);
  playInStore(phone.app, A_WINS);
  expect(await idsIn(await relaunched(phone), LATEST_NIGHT)).toEqual(['Tonight', [next]]);
});

test('a game is dated by its last round, and that costs Finalize no second write', async () => {
  const phone = await phoneWith();
  const id = playGame(phone, TABLE);
  await settled();
  const later = new Date(2027, 0, 16, 20);
  jest.setSystemTime(later);
  for (const step of stepsOfHand(PLAIN_HAND)) {
    expect(phone.app.currentOrLast.playedAt).toBe(phone.app.currentOrLast.createdAt);
    phone.device.calls.length = 0;
    step(phone.app);
    await settled();
    expect(phone.device.writtenKeys()).toEqual([`games/${id}`]);
  }
  expect(phone.app.currentOrLast.playedAt).toBe(later.toISOString());
});

test('another table’s unfinished game from last March is restored to last March', async () => {
  const phone = await phoneWith();
  [A_WINS, A_WINS, A_WINS, PLAIN_HAND].forEach((hand) => playGame(phone, TABLE, hand));
  const old = gameOf(OTHERS, [PLAIN_HAND], LAST_MARCH.toISOString());
  await phone.restore(fileOf([old]));
  expect(await seriesAt(phone)).toEqual({ gameNumber: 4, wins: [3, 0] });
  expect(await idsIn(phone, '2026')).toEqual(['2026', [old.id]]);
  expect(phone.app.history.items.at(-1).id).toBe(old.id);
});

test('an old game that is resumed and ended with nothing scored keeps its date', async () => {
  jest.setSystemTime(LAST_MARCH);
  const phone = await phoneWith();
  const old = playGame(phone, OTHERS, PLAIN_HAND);
  jest.setSystemTime(TONIGHT);
  const last = playGame(phone, TABLE, A_WINS);
  phone.app.playOn(old, resumeGame);
  phone.app.endGame();
  for (const one of [phone, await relaunched(phone)]) {
    expect([await idsIn(one, '2026'), await idsIn(one, '2027'), one.app.currentOrLast.id]).toEqual([
      ['2026', [old]],
      ['This year', [last]],
      last,
    ]);
  }
});

describe('an empty game', () => {
  test('is in History, but is not the Last game and breaks no series', async () => {
    const phone = await phoneWith();
    const [, last] = [A_WINS, A_WINS].map((hand) => playGame(phone, TABLE, hand));
    const empty = playGame(phone, ['Ann', 'Cy', 'Ben', 'Di']);
    const reopened = await relaunched(phone);
    reopened.app.endGame();
    await settled();
    expect([reopened.app.currentOrLast.id, reopened.app.history.items[0].id]).toEqual([
      last,
      empty,
    ]);

    phone.device.calls.length = 0;
    const again = await relaunched(reopened);
    expect(phone.device.readKeys().filter((key) => key.includes('/'))).toEqual([`games/${last}`]);
    playGame(again, TABLE);
    expect(await seriesAt(again)).toEqual({ gameNumber: 3, wins: [2, 0] });
  });

  test.each([
    ['does', []],
    ['with bids alone does', stepsOfHand(PLAIN_HAND).slice(0, 5)],
  ])('in January %s not hide last year’s players', async (_, steps) => {
    const old = gameOf(TABLE, [A_WINS], LAST_MARCH.toISOString());
    const phone = await phoneWith([old]);
    const id = playGame(phone, TABLE);
    steps.forEach((step) => step(phone.app));
    phone.app.endGame();
    const { periods, period } = await phone.readPeriod();
    expect([periods[0].label, period.label]).toEqual(['Mar 14, 2026', '2026']);
    expect(phone.app.currentOrLast.id).toBe(steps.length > 0 ? id : old.id);
  });
});

test('6 games with the clock a year back hide none of this year’s 46', async () => {
  const phone = await phoneWith(copiesOf(gameOf(TABLE, [A_WINS]), 40));
  for (const year of [2026, 2027]) {
    jest.setSystemTime(new Date(year, 0, 9, 21));
    for (let count = 0; count < 6; count += 1) playGame(phone, TABLE, B_WINS);
  }
  const [label, ids] = await idsIn(await relaunched(phone));
  expect([label, ids.length]).toEqual(['This year', 46]);
});

test('a game dated in the future leads History, and is neither the Last game nor in a series', async () => {
  const [future, last] = [new Date(2099, 0, 1), TONIGHT].map((time) =>
    gameOf(TABLE, [A_WINS], time.toISOString()),
  );
  const phone = await phoneWith([future, last]);
  expect([phone.app.currentOrLast, await readAll(phone.app, 'history')]).toEqual([
    last,
    [future, last],
  ]);
  expect(await idsIn(phone, LATEST_NIGHT)).toEqual(['Tonight', [last.id]]);
  playGame(phone, TABLE);
  expect(await seriesAt(phone)).toEqual({ gameNumber: 2, wins: [1, 0] });
});

test('Tonight has the same games after a change of time zone', async () => {
  const phone = await phoneWith();
  const ids = [A_WINS, B_WINS].map((hand) => playGame(phone, TABLE, hand)).reverse();
  expect(await idsIn(phone, LATEST_NIGHT)).toEqual(['Tonight', ids]);
  const { from } = (await phone.readPeriod(LATEST_NIGHT)).period;
  await inZoneHoursEast(3, async () => {
    expect((await phone.readPeriod(LATEST_NIGHT)).period.from).toBe(from - 3 * 3600000);
    expect(await idsIn(phone, LATEST_NIGHT)).toEqual(['Tonight', ids]);
  });
});
