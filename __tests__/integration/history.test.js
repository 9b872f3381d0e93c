import { act, fireEvent, screen } from '@testing-library/react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { endGame } from '../../src/game/moves/lifecycle';
import { BIG_HAND, datedAt, newGame, PLAIN_HAND, play, times, withBids } from '../support/games';
import {
  launchWith,
  openMenuItem,
  press,
  relaunch,
  shownTotals,
  tap,
  textOf,
  testIdsOf,
  textsOf,
  wait,
} from '../support/phone';
import wordsOf from '../support/wordsOf';

const won = {
  ...play(newGame({ targetScore: 150 }), PLAIN_HAND, BIG_HAND),
  createdAt: new Date(2026, 2, 14, 19, 5).toISOString(),
  playedAt: new Date(2026, 2, 14, 20, 30).toISOString(),
  endedAt: new Date(2026, 2, 21, 19, 0).toISOString(),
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
  expect(textOf('history-0')).toMatch(/TeamsAnn & Cy71Ben & Di50Ended early$/);
});

test('History lists games newest first, with date, mode, scores and winners', async () => {
  await launchWith(shared, won);
  await press('History');
  expect(wordsOf('history-0')).toMatch(/IndividualAnn650Ben650Cy390$/);
  expect(wordsOf('history-1')).toBe('Mar 14, 2026 7:05 PM – 8:30 PMTeamsAnn & Cy191Ben & Di60');
  expect(testIdsOf(/^won-/)).toEqual(['won-0', 'won-1', 'won-0']);
});

test('a night’s heading stands over its first card, and no other', async () => {
  const on = (day, hour) =>
    datedAt(
      new Date(2026, 2, day, hour).toISOString(),
      play(newGame({ targetScore: 100 }), BIG_HAND),
    );
  await launchWith(on(14, 22), on(14, 20), on(7, 22), on(7, 20));
  await press('History');
  expect(testIdsOf(/^(night|history-\d)$/)).toEqual([
    'night',
    'history-0',
    'history-1',
    'night',
    'history-2',
    'history-3',
  ]);
  expect(textsOf('night')).toEqual(['Saturday, Mar 14, 2026', 'Saturday, Mar 7, 2026']);
});

test('one row is swiped open at a time, and it closes when the tab is left', async () => {
  await launchWith(shared, won);
  await press('History');
  const swipe = async (row) => {
    const swipeable = screen.UNSAFE_getAllByType(Swipeable)[row];
    swipeable
      .findAll(({ props }) => props.onLayout)
      .forEach((view) =>
        fireEvent(view, 'layout', { nativeEvent: { layout: { x: 200, width: 312 } } }),
      );
    act(() => swipeable.instance.openRight());
    await wait(2000);
  };
  const shownOrder = () => testIdsOf(/^(delete|history-\d)$/);
  await swipe(0);
  expect(shownOrder()).toEqual(['delete', 'history-0', 'history-1']);
  await swipe(1);
  expect(shownOrder()).toEqual(['history-0', 'delete', 'history-1']);
  await tap('tab-games');
  await wait(2000);
  await press('History');
  expect(shownOrder()).toEqual(['history-0', 'history-1']);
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
  expect(textsOf(/^history-\d/)).toEqual([expect.stringContaining('Mar 14, 2026')]);
});

test('History reads another page as its end nears', async () => {
  const { store } = await launchWith(
    ...Array.from({ length: 40 }, () => endGame(play(newGame(), PLAIN_HAND))),
  );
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
