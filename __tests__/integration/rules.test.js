import { act, screen } from '@testing-library/react-native';
import { updateRules } from '../../src/game/moves/ruleChange';
import { newGame, PLAIN_HAND, play, withBids, withTricks } from '../support/games';
import {
  button,
  enterHand,
  flip,
  launchWith,
  openMenuItem,
  press,
  relaunch,
  shownTotals,
  tap,
  textOf,
  textsOf,
  type,
  valueOf,
} from '../support/phone';

const LOCKED = 'Rules are locked after the first round';
const LOCK_NOTICE = 'Finalizing round 1 will lock the rules';

test('the menu has its four items', async () => {
  await launchWith(newGame());
  await tap('game-menu');
  expect(textsOf(/^menu-/).map((text) => text.slice(1))).toEqual([
    'Edit Names',
    'View Rules',
    'Update Rules',
    'End Game',
  ]);
  expect(screen.getByText('End Game')).toHaveStyle({ color: '#C62828' });
});

test.each([
  [
    {},
    [
      'Fixed Target',
      '500 points',
      '+100 if made, −100 if failed',
      '+200 if made, −200 if failed',
      'Every 10 bags: −100 points, bags reduced by 10',
      'Each round’s tricks must total 13.',
      /earn no points/,
    ],
  ],
  [
    { bagLimit: 7, bagPenaltyPoints: 50, nilValue: 60 },
    ['Every 7 bags: −50 points, bags reduced by 7', '+60 if made, −60 if failed'],
  ],
  [
    { roundStyle: 'progressive', allowNil: false, bagPenaltyOn: false, validateTricks: false },
    [
      'Progressive',
      '13 rounds',
      'Not allowed',
      'Bags are counted, and cost nothing.',
      'Any total is accepted.',
    ],
  ],
])('View Rules is worded from %j', async (rules, texts) => {
  await launchWith(newGame(rules));
  await openMenuItem('View Rules');
  texts.forEach((text) => expect(screen.getByText(text)).toBeVisible());
});

describe('Update Rules, before the lock', () => {
  test('offers the spec’s fields only, and warns of the lock', async () => {
    await launchWith(withBids(newGame(), PLAIN_HAND[0]));
    await openMenuItem('Update Rules');
    expect(screen.getByText(LOCK_NOTICE)).toBeVisible();
    expect(screen.getAllByRole('switch')).toHaveLength(4);
    expect(screen.getAllByDisplayValue(/./).map(({ props }) => props.testID)).toEqual([
      'target-score',
      'rule-bagLimit',
      'rule-tricksPerRound',
    ]);
  });

  test('hides the target in progressive and keeps its value', async () => {
    await launchWith(newGame({ targetScore: 350 }));
    await openMenuItem('Update Rules');
    await press('Progressive');
    expect(screen.queryByTestId('target-score')).toBeNull();
    await press('Save');
    expect(screen.getByText('Round 1 of 13')).toBeVisible();
    await openMenuItem('Update Rules');
    await press('Fixed Target');
    expect(valueOf('target-score')).toBe('350');
  });

  test('changes nothing without Save, or with a bad value', async () => {
    const { device } = await launchWith(newGame());
    await openMenuItem('Update Rules');
    await flip('allowNil');
    await type('rule-bagLimit', '21');
    await press('Save');
    expect(screen.getByText('Enter a whole number from 5 to 20')).toBeVisible();
    await press('Back', 'Discard');
    expect(button('Enter Bids')).toBeEnabled();
    expect(device.writtenKeys()).toEqual([]);
  });

  test('asks before clearing bids that it disallows', async () => {
    const { device } = await launchWith(withBids(newGame(), ['nil', 'blindNil', 3, 4]));
    await openMenuItem('Update Rules');
    await flip('allowNil');
    await press('Save');
    expect(screen.getByText(/do not allow what Ann bid/)).toBeVisible();
    await press('Cancel');
    expect(device.writtenKeys()).toEqual([]);
    await press('Save', 'Clear bids', 'Enter Bids');
    expect(screen.getByText('Round 1 bids')).toBeVisible();
    expect(textsOf(/^value-/)).toEqual(['', 'Blind Nil', '3', '4']);
  });

  test('is offered by round 1’s trick entry, and validation changes at once', async () => {
    await launchWith(newGame({}, '3 players'));
    await enterHand([
      [5, 6, 4],
      [6, 6, 4],
    ]);
    expect(screen.getByText(LOCK_NOTICE)).toBeVisible();
    await press('Update Rules');
    await flip('validateTricks');
    await press('Save', 'Finalize');
    expect(shownTotals()).toEqual(['51', '60', '40']);
  });
});

describe('the lock', () => {
  test('holds against a stale screen and a direct store call', async () => {
    const { store } = await launchWith(
      withTricks(withBids(newGame(), PLAIN_HAND[0]), PLAIN_HAND[1]),
    );
    await openMenuItem('Update Rules');
    await type('target-score', '100');
    const { play: playMove, finalizeRound } = store.getState();
    act(() => {
      finalizeRound();
      playMove(updateRules, { targetScore: 100 });
    });
    expect(textsOf('toast')).toEqual([LOCKED]);
    expect(screen.queryByTestId('target-score')).toBeNull();
    expect(store.getState().currentOrLast.rules.targetScore).toBe(500);
  });

  test('holds after a relaunch, and the next game starts unlocked', async () => {
    const { device } = await launchWith(play(newGame(), PLAIN_HAND));
    await relaunch(device);
    await enterHand([
      [3, 3, 3, 3],
      [3, 3, 3, 3],
    ]);
    expect(screen.queryByText(LOCK_NOTICE)).toBeNull();
    expect(screen.queryByText('Update Rules')).toBeNull();
    await press('Back');
    await openMenuItem('Update Rules');
    expect(screen.getByText(LOCKED)).toBeVisible();

    await press('Back', 'Back', 'New Game', 'Start', 'End Game');
    await openMenuItem('Update Rules');
    expect(valueOf('target-score')).toBe('500');
  });

  test('holds while round 1 is being corrected', async () => {
    const { store } = await launchWith(play(newGame(), PLAIN_HAND));
    await tap('round-1');
    await press('Correct round');
    await tap('minus-0');
    expect(screen.queryByText('Update Rules')).toBeNull();
    await press('Back to bids');
    act(() => {
      store.getState().play(updateRules, { validateTricks: false });
    });
    expect(textOf('toast')).toBe(LOCKED);
  });
});
