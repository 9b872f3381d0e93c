import fc from 'fast-check';
import { endGame } from '../../../src/game/moves/lifecycle';
import renamePlayer from '../../../src/game/moves/renamePlayer';
import { stampMove } from '../../../src/game/stored/changes';
import { toTemplate } from '../../../src/game/stored/storedTemplate';
import { anyTable, SEEDED } from '../../support/arbitraries';
import {
  activeGame,
  backupOf,
  byId,
  onDay,
  pastGame,
  phoneOn,
  phoneWith,
  recordsOn,
  template,
} from '../../support/backups';
import { newGame, play, totalsOf } from '../../support/games';
import { readAll } from '../../support/stores';

const anyName = fc.string({ unit: 'grapheme', maxLength: 8 }).map((text) => `A${text}z`);
const anyPlace = fc.constantFrom('file', 'file', 'phone', 'both');

const anyLibrary = fc.record({
  tables: fc.array(fc.tuple(anyTable, anyPlace), { maxLength: 16, size: 'max' }),
  names: fc.array(fc.tuple(anyName, anyPlace), { maxLength: 4 }),
  isPhoneEmpty: fc.boolean(),
  fileIsPlaying: fc.boolean(),
  phoneIsPlaying: fc.boolean(),
});

function pastGameOf({ shape, rules, hands }, day) {
  const game = play(newGame(rules, shape), ...hands);
  return onDay(day, game.status === 'active' ? endGame(game) : game);
}

const newestFirst = (records) =>
  [...records].sort((a, b) => b.createdAt.localeCompare(a.createdAt));

/** Where both hold a record, the phone's was edited since, so that an overwrite would show. */
function shareOut(placed, isPhoneEmpty, edit) {
  const at = (...places) =>
    placed.filter(([, place]) => places.includes(place)).map(([record]) => record);
  const phone = isPhoneEmpty ? [] : newestFirst([...at('phone'), ...at('both').map(edit)]);
  const file = newestFirst(at('file', 'both'));
  return { phone, file, missing: isPhoneEmpty ? file : at('file') };
}

test('any library restores onto an empty or overlapping one, and a second restore adds nothing', () =>
  fc.assert(
    fc.asyncProperty(
      anyLibrary,
      async ({ tables, names, isPhoneEmpty, fileIsPlaying, phoneIsPlaying }) => {
        const games = shareOut(
          [
            [pastGame(0), 'file'],
            ...tables.map(([table, place], index) => [pastGameOf(table, index + 1), place]),
          ],
          isPhoneEmpty,
          (game) => stampMove(game, renamePlayer(game, 'Ann', 'Edited')),
        );
        const templates = shareOut(
          names.map(([name, place], index) => [template(index, name), place]),
          isPhoneEmpty,
          (one) => toTemplate({ ...one, name: 'Edited' }, one),
        );
        const inFile = fileIsPlaying ? [activeGame(41)] : [];
        const atTable = phoneIsPlaying && !isPhoneEmpty ? [activeGame(40)] : [];
        const text = await backupOf([...inFile, ...games.file], templates.file);
        const phone = await phoneWith([...atTable, ...games.phone], templates.phone);

        expect(await phone.restore(text)).toMatchObject({
          outcome: 'done',
          added: {
            games: games.missing.length + inFile.length,
            templates: templates.missing.length,
          },
          alreadyThere: {
            games: games.file.length - games.missing.length,
            templates: templates.file.length - templates.missing.length,
          },
          unreadable: { games: 0, templates: 0 },
        });
        const [active, ...ended] = [...atTable, ...inFile];
        const history = newestFirst([
          ...games.phone,
          ...games.missing,
          ...ended.map((game) => ({
            ...game,
            status: 'ended',
            endedAt: expect.any(String),
            changedAt: expect.any(String),
          })),
        ]);
        for (const { app } of [phone, await phoneOn(phone.device)]) {
          expect(app.currentOrLast).toEqual(active ?? history[0]);
          expect(await readAll(app, 'history')).toEqual(history);
          expect(await readAll(app, 'templates')).toEqual(
            newestFirst([...templates.phone, ...templates.missing]),
          );
        }

        const writeCount = phone.device.writtenKeys().length;
        expect((await phone.restore(text)).added).toEqual({ games: 0, templates: 0 });
        expect(phone.device.writtenKeys()).toHaveLength(writeCount);
      },
    ),
    { ...SEEDED, numRuns: 40 },
  ));

const anySplice = fc
  .tuple(
    fc.nat(),
    fc.constantFrom(0, 1, 1, 5, 300),
    fc.constantFrom('', '"', '{', ']', '\\', ',', '9', '-', '\0', 'é'),
  )
  .map(
    ([spot, length, inserted]) =>
      (text) =>
        text.slice(0, spot % text.length) + inserted + text.slice((spot % text.length) + length),
  );

const anyWrongValue = fc
  .tuple(
    fc.nat(),
    fc.constantFrom(
      'null',
      '0',
      '7',
      '-1',
      '1e300',
      '""',
      '"__proto__"',
      '"active"',
      '[]',
      '{}',
      'true',
    ),
  )
  .map(([spot, value]) => (text) => {
    const values = [...text.matchAll(/(?<=":)("[^"]*"|[\w-]+)/g)];
    const { index, 0: old } = values[spot % values.length];
    return text.slice(0, index) + value + text.slice(index + old.length);
  });

test('damage to a file never crashes a restore or harms what is stored', async () => {
  const own = [activeGame(9), pastGame(3)];
  const ownTemplates = [template(2)];
  const text = await backupOf(
    [activeGame(20), pastGame(4), own[1]],
    [template(5), ...ownTemplates],
  );
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(anySplice, anyWrongValue), { minLength: 1, maxLength: 3 }),
      async (harms) => {
        const phone = await phoneWith(own, ownTemplates);
        const before = phone.device.snapshot();
        const { outcome, reason, unreadable } = await phone.restore(
          harms.reduce((next, harm) => harm(next), text),
        );
        outcomes.add(unreadable?.games > 0 ? 'partly read' : outcome);
        if (outcome === 'refused') {
          expect(reason).not.toMatch(/could not be read/);
          expect(phone.device.snapshot()).toEqual(before);
        }
        expect(recordsOn(phone.device, 'games')).toMatchObject(byId(own));
        expect(recordsOn(phone.device, 'templates')).toMatchObject(byId(ownTemplates));
        const { app } = await phoneOn(phone.device);
        expect((await readAll(app, 'history')).flatMap(totalsOf).every(Number.isInteger)).toBe(
          true,
        );
        await readAll(app, 'templates');
        expect([app.currentOrLast, app.toasts]).toEqual([own[0], []]);
      },
    ),
    { ...SEEDED, numRuns: 400 },
  );
  expect(outcomes).toEqual(new Set(['done', 'partly read', 'refused']));
});
