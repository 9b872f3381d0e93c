// What entry says and offers, on the cards and in the dock.

import { fireEvent, screen } from '@testing-library/react-native';
import { renameAll } from '../../src/game/moves/lifecycle';
import { newGame, PLAIN_HAND, play, withBids } from '../support/games';
import {
  button,
  fillRows,
  isShown,
  launchWith,
  press,
  resize,
  shownTotals,
  tap,
  testIdsOf,
  textOf,
  textsOf,
} from '../support/phone';

const RISING = { roundStyle: 'progressive', risingDeal: true };

test('a stake is for making the bid exactly, since one trick more may cost the penalty', async () => {
  await launchWith(play(newGame(), { side: 0, points: 29, bags: 9 }));
  await press('Enter Bids');
  await fillRows([3, 3, 3, 3]);
  expect(textOf('stake-0')).toContain('89 if made exactly');
  await press('Save bids', 'Enter Tricks');
  expect(textOf('stake-0')).toContain('Bid 6Not counted yet');
  await fillRows([4]);
  expect(textOf('stake-0')).toContain('Took 4 so far');
  await fillRows([4, 3, 3, 3]);
  expect(textOf('stake-0')).toBe('Ann & Cy299 bagsMade 6, 1 over+61Bag penalty−100New total−10');
});

test('an individual’s card does not repeat the name', async () => {
  await launchWith(withBids(newGame({}, '2 players'), ['nil', 10]));
  await press('Enter Tricks');
  await fillRows([3, 10]);
  expect(textsOf(/^side-/)).toEqual(['Nil failed, 3 bags−100', 'Made 10+100']);
});

describe('on a small phone', () => {
  beforeEach(() => resize(360, 640));

  test('a card is three lines, the last of which says most', async () => {
    await launchWith(play(newGame(), PLAIN_HAND));
    await press('Enter Bids');
    await fillRows([4, 2, 3]);
    expect(textsOf(/^stake-/)).toEqual([
      'Ann & Cy71 · 1 bag141 if made exactly',
      'Ben & Di50 · 0 bagsDi to bid',
    ]);
    await tap('key-3-3');
    await press('Save bids', 'Enter Tricks');
    expect(textOf('stake-0')).toBe('Ann & Cy71 · 1 bagBid 7');
    await fillRows(PLAIN_HAND[1]);
    expect(textOf('stake-0')).toBe('Ann & Cy71 · 1 bag+71 makes 142');
  });

  test('six players are told of the rows out of view, and of who will count as 0', async () => {
    await launchWith(withBids(newGame({}, '3 teams'), [2, 2, 2, 2, 2, 'nil']));
    await press('Enter Tricks');
    expect(textOf('more-rows')).toBe('↓ 1 more row below');
    const rows = screen.getByTestId('entry-rows');
    fireEvent(rows, 'layout', { nativeEvent: { layout: { height: 400 } } });
    expect(textOf('more-rows')).toBe('↓ 2 more rows below');
    fireEvent.scroll(rows, { nativeEvent: { contentOffset: { y: 100 } } });
    expect(textOf('more-rows')).toBe('↑ 1 more row above · ↓ 1 more row below');

    await fillRows([4, 3, 3, 3]);
    expect(textOf('entry-hint')).toBe('All 13 tricks counted. Ed and Flo took none');
    await press('Finalize');
    expect(shownTotals()).toEqual(['43', '−40', '121']);
  });
});

test('the ending does not hide who took none', async () => {
  await launchWith(withBids(newGame({ targetScore: 100 }), [6, 1, 6, 1]));
  await press('Enter Tricks');
  await fillRows([6, 1, 6]);
  expect(textOf('entry-hint')).toBe('Di took none. This ends the game: Ann & Cy win');
  expect(screen.getByTestId('entry-hint')).toHaveStyle({ fontSize: 14 });
});

test('default names stay whole in a long list of who took none', async () => {
  const playerNames = [1, 2, 3, 4, 5, 6].map((number) => `Player ${number}`);
  const game = renameAll(newGame({}, '3 teams'), { playerNames, teamNames: ['A', 'B', 'C'] });
  await launchWith(withBids(game, [2, 2, 2, 2, 2, 2]));
  await press('Enter Tricks');
  await fillRows([7, 6]);
  expect(textOf('entry-hint')).toContain('Player 3, Player 4, Player 5 and Player 6 took none');
  // So that three lines fit the height of two, and no row moves.
  expect(screen.getByTestId('entry-hint')).toHaveStyle({ fontSize: 13, lineHeight: 15 });
});

test('a tablet has all of 0–13 on every row', async () => {
  resize(1180, 820);
  await launchWith(withBids(newGame(), PLAIN_HAND[0]));
  await press('Enter Tricks');
  expect(testIdsOf(/^key-3-/)).toHaveLength(14);
});

test('Blind is disabled until the deal has six tricks', async () => {
  const hands = [1, 2, 3, 4, 5].map((dealt) => [
    [dealt, 0],
    [dealt, 0],
  ]);
  const first = newGame({ ...RISING, blindBid: 'made' });
  for (const [game, isDisabled] of [
    [first, true],
    [play(first, ...hands.slice(0, 4)), true],
    [play(first, ...hands), false],
  ]) {
    await launchWith(game);
    await press('Enter Bids');
    await tap('blind-bid-team-0');
    expect([textOf('value-team-0'), textsOf('toast')]).toEqual([isDisabled ? '' : '6', []]);
    expect(screen.getByTestId('blind-bid-team-0').props.accessibilityState.disabled).toBe(
      isDisabled,
    );
    screen.unmount();
  }
});

test('a long name is cut in the dock, and the reason is not', async () => {
  const playerNames = ['Maximiliana Wolfgang', 'Ben', '👨‍👩‍👧‍👦 Featherby-Wolfe', 'Di'];
  await launchWith(
    renameAll(newGame({ minimumBid: 4 }), { playerNames, teamNames: ['Team A', 'Team B'] }),
  );
  await press('Enter Bids');
  await fillRows({ 0: 1, 2: 1 });
  expect(textOf('entry-hint')).toBe('Maximiliana… & 👨‍👩‍👧‍👦 Featherby… must bid at least 4');
});

test('Clear says that a renege mark goes, even with no count in', async () => {
  await launchWith(withBids(newGame({ renege: 'set' }), PLAIN_HAND[0]));
  await press('Enter Tricks');
  expect(button('Clear')).toBeDisabled();
  await press('Renege', 'Ben & Di');
  expect([textOf('entry-0'), textOf('entry-1')].map((row) => row.includes('reneged'))).toEqual([
    false,
    true,
  ]);
  await press('Clear');
  expect(isShown('Every row of round 1 is emptied. The renege mark goes too. The bids stay.')).toBe(
    true,
  );
  await press('Clear');
  expect(isShown(/reneged/)).toBe(false);
});
