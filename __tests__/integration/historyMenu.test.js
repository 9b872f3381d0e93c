import { readFileSync } from 'node:fs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { dependencies, version } from '../../package.json';
import { activeGame, fileOf, pastGames } from '../support/backups';
import memoryFiles from '../support/memoryFiles';
import { isShown, launchWith, press, settle, tap, textOf, wait } from '../support/phone';

async function choose(item) {
  await press('History menu', item);
  await settle();
}

async function openHistory(...games) {
  const launched = await launchWith(...games);
  await tap('tab-history');
  return launched;
}

const willPick = (text) => Object.assign(memoryFiles, { toPick: { name: 'backup.json', text } });

test('Back up says what it saved and what it left out', async () => {
  const games = pastGames(30);
  const { device } = await openHistory(...games);
  device.data.set(`games/${games[29].id}`, '{');
  await choose('Back up');
  expect(isShown('Backup saved')).toBe(true);
  expect(textOf('work-report')).toBe('In the file: 29 gamesUnreadable, so left out: 1 game');
  expect(memoryFiles.saved).toHaveLength(1);
});

test('leaving either system dialog says nothing, and the menu still opens', async () => {
  await openHistory(...pastGames(1));
  memoryFiles.cancelsSave = true;
  await choose('Back up');
  await choose('Restore');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  await press('History menu');
  expect(isShown('About')).toBe(true);
});

test('Restore reports, and History shows the games at once', async () => {
  const games = pastGames(4);
  await openHistory(...games.slice(0, 2));
  willPick(fileOf([activeGame(9), ...games, 7]));
  await choose('Restore');
  [
    'Added: 3 games',
    'Already there: 2 games',
    'Unreadable: 1 game',
    /game in progress is back/,
  ].forEach((line) => expect(isShown(line)).toBe(true));
  await press('Done');
  expect(screen.getAllByTestId(/^history-\d+$/)).toHaveLength(4);
});

test('a refused file is named for its fault', async () => {
  await openHistory();
  willPick('');
  await choose('Restore');
  expect(textOf('work-report')).toMatch(/^This file is empty.*Nothing was changed\.$/);
});

test.each([
  ['Cancel', () => fireEvent.press(screen.getByLabelText('Cancel'))],
  ['Back', () => act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose())],
])('%s, even twice, stops a long restore and says how far it got', async (_, leave) => {
  const { device } = await openHistory();
  device.beforeCall = () =>
    new Promise((resume) => {
      setTimeout(resume, 200);
    });
  willPick(fileOf(pastGames(50)));
  await choose('Restore');
  fireEvent.press(screen.getByTestId('backdrop', { includeHiddenElements: true }));
  await wait(1000);
  expect(isShown('Adding games') && isShown(/^[12]\d%$/)).toBe(true);
  leave();
  leave();
  await settle();
  await settle();
  const added = [...device.data.keys()].filter((key) => key.startsWith('games/')).length;
  expect(added).toBeLessThan(20);
  expect(isShown('Restore cancelled') && isShown(`Added: ${added} games`)).toBe(true);
});

test('About has the version, the promise on data, and a notice for each font and dependency', async () => {
  await openHistory();
  await choose('About');
  expect(isShown(`Version ${version}`) && isShown('No data is collected')).toBe(true);
  ['Ionicons', 'ZIPFoundation', 'scheduler', ...Object.keys(dependencies)].forEach((name) =>
    screen.getByTestId(`notice-${name}`),
  );
  await tap('notice-Inter');
  expect(textOf('notice-text')).toMatch(/The Inter Project Authors.*SIL OPEN FONT LICENSE/);
});

test.each([
  ['android/app/build.gradle', /versionName "(.+)"/g],
  ['ios/SpadesScorekeeper.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.+);/g],
])('%s has the version that About shows', (path, pattern) => {
  const withoutZeros = (text) => text.replace(/(\.0)+$/, '');
  const found = [...readFileSync(path, 'utf8').matchAll(pattern)].map(([, text]) =>
    withoutZeros(text),
  );
  expect(new Set(found)).toEqual(new Set([withoutZeros(version)]));
});
