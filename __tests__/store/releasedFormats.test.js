// Each fixture is a device's storage as a release left it. Never edit one: add a migration.

import format1 from '../fixtures/format-1.json';
import { bagsOf, totalsOf, winnersOf } from '../support/games';
import memoryDevice from '../support/memoryDevice';
import { launchStore, readAll, toastsOf } from '../support/stores';

const recordsOf = (name) => JSON.parse(format1[name]).map((id) => JSON.parse(format1[`${name}/${id}`]));

describe('storage of format 1', () => {
  test('opens whole', async () => {
    const app = await launchStore(memoryDevice(format1));
    const games = [app.game, ...await readAll(app, 'history')];
    expect(games).toMatchObject(recordsOf('games'));
    expect(await readAll(app, 'templates')).toMatchObject(recordsOf('templates'));
    expect(toastsOf(app)).toEqual([]);
    expect(games.map((game) => [game.status, totalsOf(game), bagsOf(game), winnersOf(game)])).toEqual([
      ['active', [71, 50], [1, 0], []],
      ['finished', [200, 121], [0, 1], ['Ann']],
      ['ended', [0, 0, 0, 0], [0, 0, 0, 0], []],
      ['ended', [70, -180, -14], [0, 1, 1], []],
      ['finished', [663, 663, 533], [13, 13, 13], ['Ann', 'Ben']],
      ['finished', [261, 160], [1, 0], ['Team A']],
    ]);
  });

  test('plays on from the middle of its round', async () => {
    const app = await launchStore(memoryDevice(format1));
    app.setTricks(app.game.players[2].id, 4);
    app.setTricks(app.game.players[3].id, 5);
    expect(totalsOf(app.finalizeRound())).toEqual([141, 0]);
  });
});
