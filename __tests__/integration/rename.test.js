import { recordsOn, template, unstamped } from '../support/backups';
import { storedWith } from '../support/games';
import memoryDevice from '../support/memoryDevice';
import { isShown, launch, press, settle, textOf, textsOf, type } from '../support/phone';
import { A_WINS, B_WINS, copiesOf, gameOf } from '../support/players';

let device;
let before;

const contentOn = (one, list) => Object.values(recordsOn(one, list)).map(unstamped);

async function renameAnn(to) {
  await press(/^Ann, /, 'Rename');
  await type('player-name', to);
  await press('Save');
  await settle();
  await settle();
}

beforeEach(async () => {
  const games = [
    gameOf(['Ann', 'Ben', 'Cy', 'Di'], []),
    // These fill History's first page, so that the older games are not held in memory.
    ...copiesOf(gameOf(['Gus', 'Hal', 'Ida', 'Jo'], [A_WINS], '2026-06-01T20:00:00.000Z'), 20),
    gameOf(['Ann', 'Ben', 'Cy', 'Ed'], [A_WINS], new Date(2026, 2, 14, 20).toISOString()),
    gameOf(['Annie', 'Ben', 'Cy', 'Di'], [B_WINS], new Date(2026, 2, 7, 20).toISOString()),
  ];
  ({ device } = await launch(memoryDevice(storedWith(games, [template(1)]))));
  before = device.snapshot();
  await press('Back', 'History', 'Players');
});

test('Rename changes that name in every game and template, and nothing else', async () => {
  await renameAnn(' Anne ');
  const expected = memoryDevice(
    JSON.parse(JSON.stringify(before).replaceAll('"Ann\\"', '"Anne\\"')),
  );
  for (const list of ['games', 'templates'])
    expect(contentOn(device, list)).toEqual(contentOn(expected, list));
  expect([isShown('Anne'), textOf('player-wins'), textOf('toast')]).toEqual([
    true,
    '1',
    'Renamed in 2 games',
  ]);
  await press('Back');
  expect(textsOf(/^record-/)).toContainEqual(expect.stringMatching(/Anne.*1 of 1/));
});

test('a game that fails to be read is not counted, and Try again reaches it', async () => {
  await press(/^Ann, /, 'Rename');
  const key = Object.keys(before).find(
    (one) => one.startsWith('games/') && /"Ed"/.test(before[one]),
  );
  device.unreadableKeys.add(key);
  await type('player-name', 'Anne');
  await press('Save');
  await settle();
  await settle();
  expect(textOf('work-report')).toBe(
    'Renamed in 1 game.1 game could not be read, and may still have the old name.Try again now, or rename Ann to Anne again later.',
  );
  device.unreadableKeys.clear();
  await press('Try again');
  await settle();
  await settle();
  expect([isShown('Renamed in 1 game'), textOf('player-wins')]).toEqual([true, '1']);
  expect(Object.values(device.snapshot()).join()).not.toContain('"Ann"');
});

test('another player’s name asks to combine the two', async () => {
  await renameAnn('annie');
  expect(isShown(/Ann becomes annie in 2 games/)).toBe(true);
  expect(device.snapshot()).toEqual(before);
  await press('Combine');
  await settle();
  await press('Back');
  expect(textsOf(/^record-/).filter((row) => /^ann/i.test(row))).toEqual([
    expect.stringContaining('1 of 2'),
  ]);
});

test.each([
  ['Ed', 'Mar 14, 2026 8:00 PM: Ann & Cy 120, Ben & Ed 10'],
  ['di', 'The game in progress: Ann & Cy 0, Ben & Di 0'],
  ['Player 2', 'Players does not count that name. Choose another.'],
  ['PLAYER  2', 'Players does not count that name. Choose another.'],
  [' ', 'Name cannot be empty'],
])('"%s" is refused: %s', async (to, reason) => {
  await renameAnn(to);
  expect([isShown(reason), device.snapshot()]).toEqual([true, before]);
});
