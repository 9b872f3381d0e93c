import { fireEvent, screen } from '@testing-library/react-native';
import { endGame } from '../../src/game/moves/lifecycle';
import { BIG_HAND, newGame, PLAIN_HAND, play, times, withBids } from '../support/games';
import {
  launchWith,
  openMenuItem,
  press,
  relaunch,
  shownTotals,
  tap,
  textOf,
  textsOf,
  wait,
} from '../support/phone';

const won = {
  ...play(newGame({ targetScore: 150 }), PLAIN_HAND, BIG_HAND),
  createdAt: new Date(2026, 2, 14, 19, 5).toISOString(),
  endedAt: new Date(2026, 2, 14, 20, 30).toISOString(),
};
const shared = play(
  newGame({ roundStyle: 'progressive' }, '3 players'),
  ...times(13, [
    [5, 5, 3],
    [5, 5, 3],
  ]),
);

test('End Game asks, then moves the game to History with its totals and no winner', async () => {
  const { device } = await launchWith(withBids(play(newGame(), PLAIN_HAND), [1, 2, 3, 4]));
  await openMenuItem('End Game');
  await press('Cancel');
  expect(device.writtenKeys()).toEqual([]);
  await openMenuItem('End Game');
  await press('End Game');
  expect(screen.getByText('No game in progress')).toBeVisible();
  await press('History');
  expect(textOf('history-0')).toMatch(/^Ended earlyTeams.*Ann & Cy71Ben & Di50$/);
});

test('History lists games newest first, with date, mode, scores and winners', async () => {
  await launchWith(shared, won);
  await press('History');
  expect(textOf('history-0')).toMatch(
    /^Ann & Ben share the winIndividual.*Ann · Winner650Ben · Winner650Cy390$/,
  );
  expect(textOf('history-1')).toBe(
    'Ann & Cy winTeamsMar 14, 2026 7:05 PM – 8:30 PMAnn & Cy · Winner191Ben & Di60',
  );
});

test('a past game opens read-only, with its breakdowns', async () => {
  await launchWith(won);
  await press('History');
  await tap('history-0');
  expect(shownTotals()).toEqual(['191', '60']);
  await tap('round-2');
  expect(textOf('breakdown-0')).toContain('Ann bid 6, took 6\nCy bid 6, took 6Made 12+120');
  expect(screen.queryByText('Correct round')).toBeNull();
});

test('a screen reader can delete a game, after confirming', async () => {
  const askToDelete = () =>
    fireEvent(screen.getByTestId('history-0'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
  const { device } = await launchWith(shared, won);
  await press('History');
  askToDelete();
  await press('Cancel');
  expect(textsOf(/^history-\d/)).toHaveLength(2);
  askToDelete();
  await press('Delete');
  await relaunch(device);
  await press('History');
  expect(textsOf(/^history-\d/)).toEqual([expect.stringContaining('Ann & Cy win')]);
});

test('History reads another page as its end nears', async () => {
  const { store } = await launchWith(...Array.from({ length: 40 }, () => endGame(newGame())));
  await press('History');
  const firstPage = store.getState().history.items.length;
  fireEvent(screen.getByTestId('history-list'), 'endReached');
  await wait(100);
  expect(firstPage).toBeLessThan(20);
  expect(store.getState().history.items.length).toBeGreaterThan(firstPage);
  expect(textsOf(/^history-\d/).length).toBeLessThan(firstPage);
});

test('a toast gives way when another tab is opened', async () => {
  await launchWith(newGame());
  await press('Game menu', 'End Game', 'End Game');
  expect(textsOf('toast')).toEqual(['The game was moved to History']);
  await press('History');
  expect(textsOf('toast')).toEqual([]);
});
