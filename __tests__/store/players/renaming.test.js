import {
  activeGame,
  byId,
  pastGames,
  phoneOn,
  phoneWith,
  recordsOn,
  template,
} from '../../support/backups';
import memoryDevice, { WRITES } from '../../support/memoryDevice';
import { A_WINS, gameOf } from '../../support/players';
import { killPointsOf } from '../../support/stores';

const games = [activeGame(40), ...pastGames(15)];
const templates = [template(1)];
const renamed = (record) => ({
  ...JSON.parse(JSON.stringify(record).replace('"Ann"', '"Anne"')),
  changedAt: expect.not.stringMatching(record.changedAt),
  editIds: [expect.any(String)],
});

async function expectWholeThenFinished(stored) {
  const phone = await phoneOn(memoryDevice(stored));
  const halfway = recordsOn(phone.device, 'games');
  games.forEach((game) =>
    expect(halfway[game.id]).toEqual(halfway[game.id].editIds.length ? renamed(game) : game),
  );
  const { summaries } = await phone.readPeriod();
  expect(summaries[0].playerNames.includes('Ann')).toBe(
    Object.values(stored).join().includes('"Ann"'),
  );

  expect(await phone.rename('Ann', 'Anne')).toBe('done');
  expect(recordsOn(phone.device, 'games')).toEqual(byId(games.map(renamed)));
  expect(recordsOn(phone.device, 'templates')).toEqual(byId(templates.map(renamed)));
  expect(phone.app.currentOrLast).toEqual(renamed(games[0]));
}

test('killed at any call, every game is whole, the old name is still in Players, and doing it again finishes', async () => {
  const phone = await phoneWith(games, templates);
  const { points } = await killPointsOf(phone.device, () => phone.rename('Ann', 'Anne'));
  expect(points.length).toBeGreaterThan(games.length);
  for (const point of points) await expectWholeThenFinished(point);
});

test.each(['cancelled', 'full'])('so it is when %s', async (outcome) => {
  const phone = await phoneWith(games, templates);
  const controller = new AbortController();
  const stop = outcome === 'full' ? () => phone.device.failNext(WRITES) : () => controller.abort();
  const work = { signal: controller.signal, onProgress: (_, share) => share > 0.5 && stop() };
  expect(await phone.rename('Ann', 'Anne', work)).toBe(outcome);
  await expectWholeThenFinished(phone.device.snapshot());
});

test.each(['player 1', 'PLAYER  1', 'Ｐｌａｙｅｒ １'])(
  'a typed "%s" is no player',
  async (name) => {
    const typed = gameOf([name, 'Ben', 'Cy', 'Di'], [A_WINS]);
    const { summaries } = await (await phoneWith([typed])).readPeriod('all');
    expect(summaries[0].sides[0].people.map((one) => one.name)).toEqual(['Cy']);
  },
);
