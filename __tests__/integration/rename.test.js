import { recordsOn, template } from '../support/backups';
import { storedWith } from '../support/games';
import memoryDevice from '../support/memoryDevice';
import { isShown, launch, press, settle, textOf, textsOf, type } from '../support/phone';
import { A_WINS, B_WINS, gameOf } from '../support/players';

let device;
let before;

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
    expect(recordsOn(device, list)).toEqual(recordsOn(expected, list));
  expect([isShown('Anne'), textOf('player-wins'), textOf('toast')]).toEqual([
    true,
    '1',
    'Renamed in 2 games',
  ]);
  await press('Back');
  expect(textOf('record-0')).toMatch(/^Anne1 of 1/);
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
  [' ', 'Name cannot be empty'],
])('"%s" is refused: %s', async (to, reason) => {
  await renameAnn(to);
  expect([isShown(reason), device.snapshot()]).toEqual([true, before]);
});
