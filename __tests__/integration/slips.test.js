// Ordinary tapping that must never feed the engine a wrong number.

import { screen } from '@testing-library/react-native';
import { newGame, PLAIN_HAND, play, withBids } from '../support/games';
import {
  fillRows,
  isShown,
  launchWith,
  press,
  shownTotals,
  shownValues,
  tap,
  textOf,
  textsOf,
} from '../support/phone';

const keys = (...counts) => tap(...counts.map((count) => `pad-${count}`));

describe('on a fresh round', () => {
  beforeEach(async () => {
    await launchWith(newGame());
    await press('Enter Bids');
  });

  test('nothing is wrong yet, so nothing warns', () => {
    expect([shownValues(), textsOf('entry-hint')]).toEqual([['', '', '', ''], []]);
  });

  test('a Blind Nil called out of turn leaves the pad where it was', async () => {
    await tap('blind-2');
    await keys(4, 3, 5);
    expect(shownValues()).toEqual(['4', '3', 'Blind Nil', '5']);
  });

  test('one more key after the last row changes nothing', async () => {
    await keys(4, 3, 2, 2, 9);
    expect(shownValues()).toEqual(['4', '3', '2', '2']);
    expect(screen.getByTestId('pad-9')).toBeDisabled();
    expect(textOf('entry-prompt')).toBe('11 of 13 bid. Tap a row to change it.');
  });

  test('− on a Blind Nil changes nothing', async () => {
    await tap('blind-0', 'minus-0');
    expect(textOf('value-0')).toBe('Blind Nil');
  });

  test('a stepper on an earlier row leaves the pad where it was', async () => {
    await tap('pad-4', 'pad-3', 'plus-0', 'pad-2');
    expect(shownValues()).toEqual(['5', '3', '2', '']);
  });

  test('a plain 0 is warned of', async () => {
    await keys(0);
    expect(textOf('entry-hint')).toBe('Ann bid 0, not Nil: no bonus');
    expect(screen.getByTestId('entry-hint')).toHaveStyle({ color: '#8A5A00' });
  });

  test('Clear empties the step and starts again at the top', async () => {
    await tap('pad-4', 'nil-1', 'pad-3');
    await press('Clear');
    await keys(2);
    expect(shownValues()).toEqual(['2', '', '', '']);
  });
});

test('after Back to bids, keys retype the rows in turn, and Save bids returns to the tricks', async () => {
  await launchWith(withBids(newGame(), [3, 3, 2, 3]));
  await press('Enter Tricks');
  await keys(3, 3, 3, 4);
  await press('Back to bids');
  await keys(4, 3, 2, 2);
  expect(shownValues()).toEqual(['4', '3', '2', '2']);
  await press('Save bids');
  await keys(4, 3, 4, 2);
  await press('Finalize');
  expect(shownTotals()).toEqual(['62', '50']);
});

test('in a correction, keys retype the rows in turn, and pass over a nil’s bid but not its tricks', async () => {
  await launchWith(
    play(newGame(), [
      [3, 'nil', 2, 3],
      [3, 3, 3, 4],
    ]),
  );
  await tap('round-1');
  await press('Correct round');
  await keys(5, 0, 4, 4);
  await press('Back to bids');
  await keys(5, 4, 4);
  await press('Save bids', 'Save correction');
  expect(shownTotals()).toEqual(['90', '140']);
});

describe('with validation off', () => {
  beforeEach(async () => {
    await launchWith(withBids(newGame({ validateTricks: false }), ['nil', 3, 4, 3]));
    expect(isShown(/of 13/)).toBe(false);
    await press('Enter Tricks');
  });

  test('Finalize names who has no count, and asks before scoring them as 0', async () => {
    await tap('entry-1');
    await keys(3, 4, 3);
    expect(isShown(/Nil made|of 13/)).toBe(false);
    await press('Finalize');
    expect(isShown('No tricks were entered for Ann.')).toBe(true);
    await press('Cancel', 'Clear', 'Finalize');
    expect(isShown('No tricks were entered for Ann, Ben, Cy & Di.')).toBe(true);
    await press('Score as 0');
    expect(shownTotals()).toEqual(['60', '−60']);
  });

  test('the pad rings nothing', async () => {
    await keys(0, 3, 4);
    expect(screen.queryAllByHintText('Completes the hand')).toEqual([]);
  });
});

test('a side is not shown as set until all its counts are in', async () => {
  await launchWith(withBids(play(newGame(), PLAIN_HAND), [4, 2, 3, 3]));
  await press('Enter Tricks');
  await keys(1, 4);
  expect([isShown(/Set/), textsOf('entry-hint'), textOf('stake-1')]).toEqual([
    false,
    [],
    'Ben & Di · 0 bagsOn 50 · Bid 5',
  ]);
  await keys(3);
  expect([textOf('side-1'), textOf('stake-1')]).toEqual([
    'Ben & DiSet: 4 of 5−50',
    'Ben & Di · 0 bags−50 to 0',
  ]);
});

test('the bids show where making them would take each side', async () => {
  await launchWith(play(newGame(), { side: 0, points: 467, bags: 8 }, { side: 1, points: 342 }));
  await press('Enter Bids');
  await fillRows([2, 'nil', 2, 3]);
  expect(textsOf(/^stake-/)).toEqual([
    'Ann & Cy · 467 · 8 bagsBid 4: 507 if made, wins',
    'Ben & Di · 342 · 0 bagsBid 3 + Nil: 472 if made',
  ]);
});
