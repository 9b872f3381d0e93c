// Ordinary tapping that must never feed the engine a wrong number.

import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { palettes } from '../../src/design-system/palettes';
import { newGame, PLAIN_HAND, play, withBids, withTricks } from '../support/games';
import {
  burst,
  button,
  fillRows,
  isShown,
  launchWith,
  press,
  relaunch,
  settle,
  shownTotals,
  shownValues,
  tap,
  testIdsOf,
  textOf,
  textsOf,
} from '../support/phone';

const expectHint = (text, tone) => {
  expect(textOf('entry-hint')).toBe(text);
  expect(screen.getByTestId('entry-hint')).toHaveStyle({ color: palettes.light[tone] });
};

describe('on a fresh round', () => {
  let store;

  beforeEach(async () => {
    ({ store } = await launchWith(newGame()));
    await press('Enter Bids');
  });

  test('nothing is wrong yet, so nothing warns', () => {
    expect(shownValues()).toEqual(['', '', '', '']);
    expectHint('Ann to bid.', 'muted');
  });

  test('a key that bounces counts once, also on a full screen', async () => {
    await tap('key-0-4', 'key-0-4', 'key-1-2', 'key-2-3', 'key-3-3');
    expect(shownValues()).toEqual(['4', '2', '3', '3']);
    await tap('key-1-5', 'key-1-5');
    expect(shownValues()).toEqual(['4', '5', '3', '3']);
  });

  test('a toggle outlasts a double tap, and after its release a number goes where it is tapped', async () => {
    await tap('nil-2', 'nil-2');
    expect(shownValues()).toEqual(['', '', 'Nil', '']);
    await tap('nil-2', 'nil-2');
    expect(shownValues()).toEqual(['', '', '', '']);
    await tap('key-2-3');
    expect(shownValues()).toEqual(['', '', '3', '']);
  });

  test('a toggle after a number is no double tap, however soon', async () => {
    await tap('nil-2', 'key-2-3', 'nil-2');
    expect(textOf('value-2')).toBe('Nil');
  });

  test('after a team’s Nil…, even twice, a number goes where it is tapped', async () => {
    await press('By team');
    await burst(
      ...['nil-team-1', 'nil-team-1', 'key-team-1-2'].map((id) => screen.getByTestId(id)),
    );
    await tap('key-3-4');
    expect([shownValues(), textsOf('toast')]).toEqual([['', '', '4'], []]);
  });

  test('− on a Blind Nil changes nothing', async () => {
    await tap('blind-0', 'minus-0');
    expect(textOf('value-0')).toBe('Blind Nil');
  });

  test('from an empty row + gives 1 and − gives 0, which gets a muted note; and nothing scrolls', async () => {
    await tap('minus-0', 'plus-1', 'plus-3', 'plus-3');
    expect(shownValues()).toEqual(['0', '1', '', '2']);
    expect(screen.getByText('0 is not Nil')).toHaveStyle({ color: palettes.light.muted });
    expectHint('Cy to bid. 3 bid so far.', 'muted');
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });

  test('Clear is disabled until there is something to clear, and then asks first', async () => {
    expect(button('Clear')).toBeDisabled();
    await tap('key-0-4', 'nil-1');
    await press('Clear', 'Cancel');
    expect(shownValues()).toEqual(['4', 'Nil', '', '']);
    await press('Clear', 'Clear');
    expect(shownValues()).toEqual(['', '', '', '']);
  });

  test('By team leaves a team with a bid missing as it is', async () => {
    await fillRows({ 0: 4, 1: 2, 3: 3 });
    await press('By team');
    expect(testIdsOf(/^value-/)).toEqual(['value-0', 'value-2', 'value-team-1']);
    expect(shownValues()).toEqual(['4', '', '5']);
    expect(button('Save bids')).toBeDisabled();
  });

  test('a key just after Save bids does nothing', async () => {
    await fillRows(PLAIN_HAND[0]);
    await burst(button('Save bids'), screen.getByTestId('key-0-1'));
    await settle();
    expect([textsOf(/^contract-/), textsOf('toast')]).toEqual([['Bid 7', 'Bid 5'], []]);
    expect(store.getState().currentOrLast.rounds[0].tricks).toEqual({});
  });
});

describe('with the bids saved and the tricks counted', () => {
  const counted = withTricks(withBids(newGame(), PLAIN_HAND[0]), PLAIN_HAND[1]);
  let store;
  let device;

  beforeEach(async () => {
    ({ store, device } = await launchWith(counted));
  });

  test('a key that is brushed changes its own row alone', async () => {
    await press('Enter Tricks');
    await tap('key-3-1');
    expect(shownValues()).toEqual(['4', '2', '4', '1']);
  });

  test('a key just after Finalize does nothing', async () => {
    await press('Enter Tricks');
    await burst(button('Finalize'), screen.getByTestId('key-1-5'), screen.getByTestId('plus-2'));
    await settle();
    expect(shownTotals()).toEqual(['71', '50']);
    expect(store.getState().currentOrLast.rounds[1]).toMatchObject({ bids: [], state: 'bidding' });
    expect(store.getState().toasts.map(({ tone }) => tone)).toEqual(['news']);
  });

  test('a Finalize that a key has just spoilt is refused, and entry goes on', async () => {
    await press('Enter Tricks');
    await burst(screen.getByTestId('plus-0'), button('Finalize'));
    await tap('minus-0');
    await press('Finalize');
    expect(shownTotals()).toEqual(['71', '50']);
  });

  test('a trick’s key just after Back to bids is no bid', async () => {
    await press('Enter Tricks');
    await burst(button('Back to bids'), screen.getByTestId('key-1-5'));
    expect([shownValues(), store.getState().currentOrLast]).toEqual([
      ['4', '2', '3', '3'],
      counted,
    ]);
  });

  test('clearing the bids clears the tricks too', async () => {
    await press('Enter Tricks', 'Back to bids', 'Clear');
    expect(isShown('Clear the bids and tricks?')).toBe(true);
    await press('Clear');
    await fillRows([1, 2, 3, 4]);
    await press('Save bids');
    expect([isShown('Round 1 tricks'), shownValues()]).toEqual([true, ['', '', '', '']]);
  });

  test('Change bids and Back leaves the round as it was, also after a change is taken back', async () => {
    await press('Change bids', 'Back');
    expect([textsOf(/^contract-/), device.writtenKeys()]).toEqual([['Bid 7', 'Bid 5'], []]);
    await press('Change bids');
    await tap('key-0-5', 'key-0-4');
    await press('Back');
    expect(store.getState().currentOrLast).toEqual(counted);
  });

  test.each([[['Change bids']], [['Enter Tricks', 'Back to bids']]])(
    'after %j a changed bid is a draft: the saved ones stand through Back and a kill',
    async (way) => {
      await press(...way);
      await tap('key-0-5');
      await press('Back', 'Cancel');
      expect(shownValues()).toEqual(['5', '2', '3', '3']);
      await press('Back', 'Discard');
      expect(textsOf(/^contract-/)).toEqual(['Bid 7', 'Bid 5']);
      await press(...way);
      await tap('key-0-5');
      await relaunch(device);
      await press('Enter Tricks');
      expect([shownValues(), device.writtenKeys()]).toEqual([['4', '2', '4', '3'], []]);
      expect(textOf('entry-0')).toContain('Bid 4');
    },
  );

  test('Save bids stores the draft, keeps the tricks and asks nothing', async () => {
    await press('Change bids');
    await tap('key-0-5');
    await press('Save bids');
    expect(textsOf(/^contract-/)).toEqual(['Bid 8', 'Bid 5']);
    await relaunch(device);
    await press('Enter Tricks', 'Finalize');
    expect(shownTotals()).toEqual(['80', '50']);
  });

  test('Save bids with nothing changed writes nothing', async () => {
    await press('Change bids', 'Save bids', 'Enter Tricks', 'Back to bids', 'Save bids');
    expect([isShown('Round 1 tricks'), device.writtenKeys()]).toEqual([true, []]);
  });

  test('Clear acts on saved bids at once', async () => {
    await press('Change bids', 'Clear', 'Clear');
    await tap('key-0-1');
    await relaunch(device);
    await press('Enter Bids');
    expect(shownValues()).toEqual(['1', '', '', '']);
  });
});

test('bids saved by team ask before they drop half a team’s tricks', async () => {
  await launchWith(withBids(newGame(), PLAIN_HAND[0]));
  await press('Enter Tricks');
  await fillRows({ 0: 4, 1: 2, 3: 3 });
  await press('Back to bids', 'By team', 'Save bids');
  expect(isShown(/^The tricks entered for Ann & Cy do not fit/)).toBe(true);
  await press('Clear');
  expect(shownValues()).toEqual(['', '5']);
});

describe('with validation off', () => {
  beforeEach(async () => {
    await launchWith(withBids(newGame({ validateTricks: false }), ['nil', 3, 4, 3]));
    expect(isShown(/of 13/)).toBe(false);
    await press('Enter Tricks');
  });

  test('Finalize names who has no count, and asks before scoring them as 0', async () => {
    await fillRows({ 1: 3, 2: 4, 3: 3 });
    expect(isShown(/Nil made|of 13/)).toBe(false);
    expectHint('10 tricks counted. Ann took none so far', 'muted');
    await press('Finalize');
    expect(isShown('No tricks were entered for Ann.')).toBe(true);
    await press('Cancel', 'Clear', 'Clear', 'Finalize');
    expect(isShown('No tricks were entered for Ann, Ben, Cy & Di.')).toBe(true);
    await press('Score as 0');
    expect(shownTotals()).toEqual(['60', '−60']);
  });

  test('no key is ringed', async () => {
    await fillRows([0, 3, 4]);
    expect(screen.queryAllByHintText('Completes the hand')).toEqual([]);
  });
});

test('tricks counted as they are won show no score, and no warning, until they are all in', async () => {
  await launchWith(withBids(play(newGame(), PLAIN_HAND), [4, 2, 3, 3]));
  await press('Enter Tricks');
  expectHint('Tricks must total 13', 'text');
  await fillRows([1, 1, 1]);
  expectHint('Tricks must total 13', 'text');
  await fillRows({ 3: 3 });
  expectHint('Tricks must total 13', 'warning');
  expect([isShown(/Set/), textOf('stake-1')]).toEqual([false, 'Ben & Di500 bagsBid 5Took 4']);
  await fillRows({ 0: 5, 2: 4 });
  expectHint('All 13 tricks counted', 'muted');
  expect(textOf('stake-1')).toBe('Ben & Di500 bagsSet: took 4 of 5−50New total0');
});

test('too many tricks are warned of while a row is still empty', async () => {
  await launchWith(withBids(newGame(), PLAIN_HAND[0]));
  await press('Enter Tricks');
  await fillRows([6, 6, 2]);
  expectHint('Tricks must total 13', 'warning');
});

test.each([
  [{ points: 449, bags: 9 }, '4499 bagsBid 6509 if made exactly'],
  [{ points: 449, bags: 2 }, '4492 bagsBid 6Wins if made'],
])('from %j the bids read "%s"', async (standing, stake) => {
  await launchWith(play(newGame(), { side: 0, ...standing }, { side: 1, points: 342 }));
  await press('Enter Bids');
  await fillRows([3, 'nil', 3]);
  expect(isShown(/wins/i)).toBe(false);
  await fillRows({ 3: 3 });
  expect(textsOf(/^stake-/)).toEqual([
    `Ann & Cy${stake}`,
    'Ben & Di3420 bagsBid 3 + Nil472 if made exactly',
  ]);
});
