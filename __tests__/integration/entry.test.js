import { fireEvent, screen } from '@testing-library/react-native';
import keepAwake from '@sayem314/react-native-keep-awake/NativeKCKeepAwake';
import { AccessibilityInfo } from 'react-native';
import haptics from 'react-native-haptic-feedback';
import { palettes } from '../../src/design-system/palettes';
import { BOTH_SET, newGame, PLAIN_HAND, play, times, withBids } from '../support/games';
import {
  burst,
  button,
  enterHand,
  fillRows,
  launch,
  launchWith,
  playHand,
  press,
  relaunch,
  seatsInRowOrder,
  shownTotals,
  tap,
  textOf,
  textsOf,
  wait,
} from '../support/phone';

const values = () => textsOf(/^value-/);

describe('bid entry', () => {
  beforeEach(async () => {
    await launchWith(newGame());
    await press('Enter Bids');
  });

  test('waits for every bid, and names who is missing', async () => {
    await tap('key-0-4', 'key-2-3');
    expect(values()).toEqual(['4', '', '3', '']);
    expect(textOf('entry-hint')).toBe('Ben to bid. 7 bid so far.');
    await tap('key-3-1');
    expect(textOf('stake-1')).toBe('Ben & Di00 bagsDi: 1Ben to bid');
    expect(button('Save bids')).toBeDisabled();
    await tap('key-1-2');
    expect(textOf('entry-hint')).toBe('10 of 13 tricks bid');
    expect(values()).toEqual(['4', '2', '3', '1']);
    expect(button('Save bids')).toBeEnabled();
  });

  test('counts every tap, however fast, each with a light haptic', async () => {
    haptics.trigger.mockClear();
    await burst(
      ...['key-0-3', 'key-1-3', 'nil-2', 'key-3-5', 'plus-0', 'plus-0', 'minus-1'].map((id) =>
        screen.getByTestId(id),
      ),
    );
    expect(values()).toEqual(['5', '2', 'Nil', '5']);
    expect(haptics.trigger.mock.calls).toEqual(
      times(7, ['clockTick', { ignoreAndroidSystemSettings: false }]),
    );
  });

  test('has nil toggles that exclude each other and give the earlier number back', async () => {
    await tap('key-0-4', 'nil-0', 'blind-0');
    expect(textOf('value-0')).toBe('Blind Nil');
    expect(screen.getByTestId('nil-0')).not.toBeChecked();
    expect(screen.getByTestId('blind-0')).toBeChecked();
    await tap('blind-0', 'nil-1');
    await tap('nil-1');
    expect(values()).toEqual(['4', '', '', '']);
  });

  test('makes a nil normal again with a number, and says that 0 is not Nil', async () => {
    await tap('nil-0', 'nil-1', 'plus-0', 'key-1-1', 'minus-1');
    expect(values()).toEqual(['1', '0', '', '']);
    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
    expect(textOf('entry-1')).toContain('0 is not Nil');
  });

  test('shows each contract, and allows one past 13 with a word', async () => {
    await fillRows([9, 'nil', 7, 4]);
    expect(textOf('entry-hint')).toBe('Ann & Cy bid more than 13 tricks');
    expect(textOf('stake-1')).toBe('Ben & Di00 bagsBid 4 + Nil140 if made exactly');
    expect(button('Save bids')).toBeEnabled();
  });

  test('tells a screen reader whose key it is', async () => {
    await press('3 for Cy', 'Nil for Di');
    expect(values()).toEqual(['', '', '3', 'Nil']);
  });

  test('fills a chosen key in its side’s colour, and tells a screen reader which it is', async () => {
    await tap('key-0-4', 'key-1-2', 'nil-3');
    const chosen = screen.getAllByRole('radio', { name: / for /, checked: true });
    expect(chosen.map(({ props }) => props.testID)).toEqual(['key-0-4', 'key-1-2']);
    expect(chosen[0]).toHaveStyle({ backgroundColor: palettes.light.side0 });
    expect(chosen[1]).toHaveStyle({ backgroundColor: palettes.light.side1 });
    expect(screen.getByTestId('nil-3')).toHaveStyle({ backgroundColor: palettes.light.side1 });
  });

  test('dims a key while a finger is on it', () => {
    const key = screen.getByTestId('key-0-4');
    fireEvent(key, 'responderGrant', {
      persist() {},
      nativeEvent: {},
      currentTarget: { measure() {} },
    });
    expect(key).toHaveStyle({ opacity: 0.6 });
  });

  test('has steppers that a screen reader can adjust', async () => {
    const adjust = (actionName) =>
      fireEvent(screen.getByRole('adjustable', { name: 'Bid of Ann' }), 'accessibilityAction', {
        nativeEvent: { actionName },
      });
    ['increment', 'increment', 'increment', 'decrement'].forEach(adjust);
    expect(screen.getByTestId('value-0')).toHaveAccessibilityValue({ now: 2, min: 0, max: 13 });
  });
});

test.each([
  [{ allowNil: false }, ['blind-0']],
  [{ allowBlindNil: false }, ['nil-0']],
  [{ allowNil: false, allowBlindNil: false }, []],
])('with %j the toggles are %j', async (rules, toggles) => {
  await launchWith(newGame(rules));
  await press('Enter Bids');
  await tap('minus-0');
  expect(screen.queryAllByTestId(/^(nil|blind)-0/).map(({ props }) => props.testID)).toEqual(
    toggles,
  );
  expect(textOf('entry-0').includes('0 is not Nil')).toBe(toggles.includes('nil-0'));
});

test('rows follow the bidding order, dealer last', async () => {
  await launchWith(play(newGame(), PLAIN_HAND, PLAIN_HAND));
  expect(textOf('round-status')).toEqual(expect.stringMatching(/^Ben deals.*Cy bids first$/));
  await press('Enter Bids');
  expect(seatsInRowOrder()).toEqual([2, 3, 0, 1]);
  expect(textOf('entry-1')).toContain('Dealer');
});

describe('trick entry', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await launchWith(withBids(newGame(), ['nil', 'blindNil', 4, 6])));
    await press('Enter Tricks');
  });

  test('marks each nil and previews the score, once the hand adds up', async () => {
    expect(textOf('entry-0')).toContain('Bid Nil');
    await fillRows([0, 2, 5]);
    expect(screen.queryByText(/Nil made|Nil failed/)).toBeNull();
    await tap('key-3-6');
    expect(textOf('side-0')).toBe('Made 4, 1 over+41Ann: Nil made+100');
    expect(textOf('side-1')).toBe('Made 6+60Ben: Blind Nil failed, 2 bags−200');
    expect(textsOf('line-points')).toEqual(['+41', '+100', '+60', '−200']);
    expect(textsOf(/^new-total-/)).toEqual(['141', '−140']);
  });

  test('rings the number that makes 13 on the last count, without entering it', async () => {
    const ringed = () =>
      screen.queryAllByHintText('Completes the hand').map(({ props }) => props.testID);
    await fillRows([0, 2]);
    expect(ringed()).toEqual([]);
    await tap('key-2-5');
    expect(ringed()).toEqual(['key-3-6']);
    expect(textOf('value-3')).toBe('');
  });

  test('keeps every tap through a kill and through Back to bids', async () => {
    await fillRows([0, 2]);
    await relaunch(device);
    await press('Enter Tricks', 'Back to bids');
    await tap('plus-2');
    await press('Save bids');
    expect(values()).toEqual(['0', '2', '', '']);
    expect(textOf('entry-2')).toContain('Bid 5');
    expect(textOf('entry-tally')).toBe('11 left');
  });

  test('announces the result, with its nils', async () => {
    await fillRows([0, 2, 5, 6]);
    await press('Finalize');
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Ann & Cy +141 (Nil made)\nBen & Di −140 (Blind Nil failed)',
      { queue: true },
    );
    await wait(4000);
    expect(textsOf('toast')).toEqual([]);
  });
});

test('a double tap on Start, Save bids or Finalize acts once', async () => {
  const doubleTap = async (name) => {
    await burst(button(name), button(name));
    await wait(400);
  };
  const { store, device } = await launch();
  await press('New Game');
  await doubleTap('Start');
  await press('Enter Bids');
  await fillRows(PLAIN_HAND[0]);
  await doubleTap('Save bids');
  await press('Enter Tricks');
  await fillRows(PLAIN_HAND[1]);
  await doubleTap('Finalize');
  expect(shownTotals()).toEqual(['71', '50']);
  expect(store.getState().toasts.map(({ tone }) => tone)).toEqual(['news']);
  expect(device.record('games')).toHaveLength(1);

  await press('Back');
  expect(screen.getByTestId('active-game')).toBeVisible();
});

test('the screen is kept awake through a game, and not after it', async () => {
  jest.clearAllMocks();
  await launchWith(newGame({ targetScore: 100 }));
  await enterHand([
    [13, 1, 0, 1],
    [13, 0, 0, 0],
  ]);
  expect(keepAwake.activate).toHaveBeenCalledTimes(1);
  expect(keepAwake.deactivate).not.toHaveBeenCalled();
  await press('Finalize');
  expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
});

test('a game that reaches 500 rounds says so, keeps every round and offers End Game', async () => {
  const { device } = await launchWith(play(newGame(), ...times(499, BOTH_SET)));
  await playHand(BOTH_SET);
  await relaunch(device);
  expect(shownTotals()).toEqual(['−70000', '−70000']);
  expect(screen.getByText('A game holds at most 500 rounds')).toBeVisible();
  expect(screen.queryByTestId('round-480')).toBeNull();
  await press('Show earlier rounds');
  expect(textOf('round-480')).toContain('−67200');
  await press('End Game', 'End Game', 'History');
  expect(textOf('history-0')).toContain('Ended early');
});
