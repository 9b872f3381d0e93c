import readPeriod from '../../../src/store/players/readPeriod';
import { storedWith } from '../../support/games';
import memoryDevice from '../../support/memoryDevice';
import { A_WINS, copiesOf, gameOf } from '../../support/players';
import { launchStore } from '../../support/stores';

const playedIn = (year, count) =>
  copiesOf(gameOf(['Ann', 'Ben', 'Cy', 'Di'], [A_WINS], `${year}-06-01T12:00:00.000Z`), count);

async function launch(...runs) {
  const device = memoryDevice(storedWith(runs.flatMap((run) => playedIn(...run))));
  const { games } = (await launchStore(device)).storage;
  return async (key, work) => {
    device.calls.length = 0;
    const reading = await readPeriod(games, {
      key,
      now: Date.UTC(2027, 0, 7),
      signal: new AbortController().signal,
      onProgress: () => {},
      ...work,
    });
    return { ...reading, readCount: device.readKeys().length };
  };
}

test('it opens on the latest year with games, finds every year, and reads little more than that one', async () => {
  const read = await launch([2026, 30], [2025, 200], [2023, 1], [2020, 200], [2019, 3]);
  const first = await read();
  expect(first.periods.map(({ label }) => label)).toEqual([
    'This year',
    '2026',
    '2025',
    '2023',
    '2020',
    '2019',
    'All time',
  ]);
  expect([first.period.key, first.summaries.length]).toEqual(['2026', 30]);
  expect(first.readCount).toBeLessThan(90);
  expect((await read()).readCount).toBeLessThanOrEqual(first.readCount - 30);
  expect((await read('2023')).summaries).toHaveLength(1);
});

test.each([1970, 2099].flatMap((year) => [0, 11, 12, 29, 44, 90].map((place) => [year, place])))(
  'a game dated %i, at place %i, hides no other',
  async (year, place) => {
    const runs = [2026, 2025, 2024].flatMap((one) => Array(30).fill([one, 1]));
    const read = await launch(...runs.toSpliced(place, 0, [year, 1]));
    const counts = [];
    for (const key of [undefined, '2025', '2024', 'all']) {
      const { period, summaries } = await read(key);
      counts.push(`${period.key}: ${summaries.length}`);
    }
    expect(counts).toEqual(['2026: 30', '2025: 30', '2024: 30', 'all: 91']);
  },
);

test('All time can be left, and carries on from where it was', async () => {
  const read = await launch([2026, 120]);
  const controller = new AbortController();
  const left = await read('all', {
    signal: controller.signal,
    onProgress: ({ progress }) => progress >= 0.5 && controller.abort(),
  });
  const again = await read('all');
  expect([left.summaries, again.summaries.length]).toEqual([undefined, 120]);
  expect(Math.max(left.readCount, again.readCount)).toBeLessThan(100);
});
