import { readFileSync } from 'node:fs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, SectionList } from 'react-native';
import { dependencies, version } from '../../package.json';
import { correctRound } from '../../src/game/moves/correction';
import renamePlayer from '../../src/game/moves/renamePlayer';
import { activeGame, fileOf, pastGame, pastGames, template } from '../support/backups';
import { BIG_HAND, datedAt, PLAIN_HAND, play, roundAs, storedWith, times } from '../support/games';
import memoryDevice from '../support/memoryDevice';
import memoryFiles from '../support/memoryFiles';
import { isShown, launch, launchWith, press, settle, tap, textOf, wait } from '../support/phone';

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

describe('games that went on elsewhere', () => {
  const mine = [activeGame(2), pastGame(1)];
  const theirs = [play(mine[0], ...times(4, BIG_HAND)), play(mine[1], { side: 1, points: 9 })];
  let store;

  beforeEach(async () => {
    ({ store } = await launchWith(...mine));
    await press('Back', 'History');
    willPick(fileOf(theirs));
    await choose('Restore');
  });

  test('are shown in both copies, and each is the user’s choice', async () => {
    expect([textOf('copy-mine'), textOf('copy-backup')]).toEqual([
      'Mine, on this deviceIn progress · 1 round scored\nAnn & Cy 71, Ben & Di 50',
      expect.stringMatching(
        /^In the backupAnn & Cy win · 5 rounds scored\nAnn & Cy 551, Ben & Di 90/,
      ),
    ]);
    expect(textOf('copy-difference')).toBe('They differ in 4 rounds and the result.');
    await press('Use backup');
    expect(isShown('Use backup for all')).toBe(false);
    await press('Keep mine');
    await settle();
    expect(textOf('work-report')).toBe(
      'Added: nothingReplaced by the backup’s copy: 1 gameKept as on this device: 1 game',
    );
    expect(store.getState().history.items).toEqual([theirs[0], mine[1]]);
  });

  test('stay as they are after Back', async () => {
    await act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
    await settle();
    await settle();
    expect([isShown('Kept as on this device: 2 games'), store.getState().currentOrLast]).toEqual([
      true,
      mine[0],
    ]);
  });
});

test('copies with the same totals say when they were changed, and what differs', async () => {
  const mine = datedAt(new Date(2026, 2, 14, 20).toISOString(), pastGame(1));
  const swapped = correctRound(mine, roundAs(mine, 1, [[3, 2, 4, 3], PLAIN_HAND[1]]));
  const changedAt = new Date(2026, 2, 15, 9).toISOString();
  await openHistory(mine);
  willPick(fileOf([{ ...renamePlayer(swapped, 'Di', 'Dee'), changedAt }]));
  await choose('Restore');
  expect(textOf('copy-difference')).toBe('They differ in names and round 1.');
  expect([textOf('copy-mine'), textOf('copy-backup')]).toEqual([
    expect.stringMatching(/Changed Mar 14, 2026 8:00 PME.* 71, .* 50.*bids: Ann 4,.*Names: Di$/s),
    expect.stringMatching(/Changed Mar 15, 2026 9:00 AM \(later\).* 71, .* 50.*Ann 3,.*: Dee$/s),
  ]);
});

test.each([
  [
    'Use backup for all',
    'Replaced by the backup’s copy: 30 gamesKept as on this device: 1 template',
  ],
  ['Keep mine for all', 'Kept as on this device: 30 games and 1 template'],
])('after a Rename elsewhere, %s answers the rest', async (answer, report) => {
  const [games, templates] = [pastGames(30), [template(1)]];
  const renamed = (records) => records.map((one) => renamePlayer(one, 'Ann', 'Anne'));
  await launch(memoryDevice(storedWith(games, templates)));
  await tap('tab-history');
  willPick(fileOf(renamed(games), renamed(templates)));
  await choose('Restore');
  expect([
    isShown('Two copies of a template') && isShown(/^1 of 31\. It was made/),
    textOf('copy-backup'),
  ]).toEqual([true, expect.stringContaining('Anne & Cy')]);
  await press('Keep mine', answer);
  await settle();
  expect(textOf('work-report')).toBe(`Added: nothing${report}`);
  await press('Done');
  expect(textOf('history-0').includes('Anne')).toBe(answer === 'Use backup for all');
});

test('a game of a newer format is named as that', async () => {
  await openHistory();
  willPick(fileOf([{ ...pastGame(1), format: 99 }]));
  await choose('Restore');
  expect(isShown('From a newer version, so update the app to restore: 1 game')).toBe(true);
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
  await wait(2000);
  await settle();
  const added = [...device.data.keys()].filter((key) => key.startsWith('games/')).length;
  expect(added).toBeLessThan(20);
  expect(isShown('Restore cancelled') && isShown(`Added: ${added} games`)).toBe(true);
});

test('About has the version, the promise on data, and a notice for each font and dependency', async () => {
  await openHistory();
  await choose('About');
  expect(isShown(`Version ${version}`) && isShown('No data is collected')).toBe(true);
  const { sections } = screen.UNSAFE_getByType(SectionList).props;
  expect(sections.flatMap(({ data }) => data.map(({ name }) => name))).toEqual(
    expect.arrayContaining([
      'Ionicons',
      'ZIPFoundation',
      'scheduler',
      ...Object.keys(dependencies),
    ]),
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
