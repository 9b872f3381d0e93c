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

test('it opens on the latest year with games, finds every year, and reads only that one’s games', async () => {
  const read = await launch([2026, 30], [2025, 200], [2023, 1], [2020, 200], [2019, 3]);
  const first = await read();
  expect(first.periods.map(({ label }) => label)).toEqual([
    'Jun 1, 2026',
    'This year',
    '2026',
    '2025',
    '2023',
    '2020',
    '2019',
    'All time',
  ]);
  expect([first.period.key, first.summaries.length]).toEqual(['2026', 30]);
  // The launch has read the Last game.
  expect(first.readCount).toBe(29);
  expect((await read()).readCount).toBe(0);
  expect(await read('2023')).toMatchObject({ summaries: [{}], readCount: 1 });
});

test.each([1970, 2099])('a game dated %i hides no other', async (year) => {
  const runs = [2026, 2025, 2024].map((one) => [one, 30]);
  const read = await launch(...runs, [year, 1]);
  const counts = [];
  for (const key of [undefined, '2025', '2024', 'all']) {
    const { period, summaries } = await read(key);
    counts.push(`${period.key}: ${summaries.length}`);
  }
  expect(counts).toEqual(['2026: 30', '2025: 30', '2024: 30', 'all: 91']);
});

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
