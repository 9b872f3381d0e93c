import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  BIG_HAND,
  newGame,
  NINE_BAGS,
  PLAIN_HAND,
  play,
  withBids,
  withTricks,
} from '../support/games';
import {
  isShown,
  launchWith,
  openMenuItem,
  playHand,
  press,
  relaunch,
  settle,
  shownBags,
  shownTotals,
  shownValues,
  tap,
  textOf,
  textsOf,
  type,
  valueOf,
} from '../support/phone';

test('after a restart, the last game opens its Game Over, where any round can be corrected', async () => {
  const slipped = play(
    newGame({ targetScore: 300 }),
    [
      ['blindNil', 3, 4, 3],
      [0, 4, 6, 3],
    ],
    PLAIN_HAND,
  );
  await launchWith(slipped);
  expect(isShown('No game in progress')).toBe(true);
  await tap('last-game');
  expect(shownTotals()).toEqual(['313', '111']);
  await tap('round-1');
  await press('Correct round', 'Back to bids');
  await tap('nil-0');
  await press('Save bids', 'Save correction');
  expect([isShown('Round 3'), shownTotals()]).toEqual([true, ['213', '111']]);
});

test.each([
  ['its card', []],
  ['its Game Over', ['last-game']],
])('a game ended early is resumed from %s, with its open round', async (_, taps) => {
  const { device } = await launchWith(
    withTricks(withBids(play(newGame(), PLAIN_HAND), [1, 2, 3, 4]), [5, 4, 3, 1]),
  );
  await openMenuItem('End Game');
  await press('End Game');
  await relaunch(device);
  await tap(...taps);
  await press('Resume', 'Enter Tricks');
  expect(shownValues()).toEqual(['4', '3', '1', '5']);
  await press('Back', 'Back', 'History');
  expect(isShown('No games yet')).toBe(true);
});

describe('Delete round', () => {
  const deleteRound = (index) => tap(`round-${index}`).then(() => press('Delete round'));

  test('shows the totals before and after, then moves later rounds up and rescores them', async () => {
    await launchWith(withBids(play(newGame(), NINE_BAGS, PLAIN_HAND), [1, 2, 3, 4]));
    await deleteRound(1);
    expect(textsOf(/^change-\d/)).toEqual(['0 → 71', '70 → 50']);
    await press('Cancel');
    expect(shownTotals()).toEqual(['0', '70']);
    await deleteRound(1);
    await press('Delete');
    expect([shownTotals(), textsOf(/^round-\d/).length, isShown('Round 2')]).toEqual([
      ['71', '50'],
      1,
      true,
    ]);
    expect(textsOf(/^contract-/)).toEqual(['Bid 4', 'Bid 6']);
  });

  test('of the only round reopens a finished game, and lifts the lock', async () => {
    await launchWith(play(newGame({ targetScore: 100 }), BIG_HAND));
    await tap('last-game');
    await deleteRound(1);
    expect(isShown(/The game is no longer over/)).toBe(true);
    await press('Delete');
    await openMenuItem('Update Rules');
    expect(valueOf('target-score')).toBe('100');
  });

  test('of a first hand that bid itself makes the next the first hand, and says so', async () => {
    await launchWith(play(newGame({ firstHandBidsItself: true }), [[], [1, 12]], PLAIN_HAND));
    await deleteRound(1);
    expect(isShown(/Round 2 becomes the first hand/)).toBe(true);
    await press('Delete');
    expect(shownTotals()).toEqual(['80', '50']);
  });
});

describe('Adjust score', () => {
  async function subtract(amount) {
    fireEvent.press(within(screen.getByTestId(`amount-${amount}`)).getByLabelText('Subtract'));
    await settle();
  }

  test('begins a game from paper, as its own line, and leaves the rules unlocked', async () => {
    await launchWith(newGame());
    await press('Adjust score');
    await type('adjust-points-0', '337');
    await type('adjust-bags-0', '7');
    await type('adjust-note', ' From paper ');
    expect(textsOf(/^change-\d/)).toEqual(['0 → 337', '0 → 0']);
    await press('Save');
    expect(textOf('adjustment-1')).toContain('Adjustment: From paper±337+337+7 bags');
    await openMenuItem('Update Rules');
    expect(valueOf('target-score')).toBe('500');
    await press('Back');
    await playHand([
      [2, 2, 3, 3],
      [4, 2, 4, 3],
    ]);
    expect([shownTotals()[0], shownBags()[0]]).toEqual(['290', 0]);
  });

  test('takes points away without a minus key, is edited, shows in History, and is deleted', async () => {
    await launchWith(play(newGame(), PLAIN_HAND));
    await press('Adjust score');
    await subtract('points-1');
    await type('adjust-points-1', '30');
    await press('Save');
    expect(shownTotals()).toEqual(['71', '20']);
    await tap('adjustment-1');
    await press('Edit');
    await type('adjust-points-1', '-60');
    await press('Save', 'Game menu', 'End Game', 'End Game', 'History');
    await tap('history-0');
    await tap('adjustment-1');
    expect([textOf('breakdown-1'), isShown('Edit')]).toEqual([
      expect.stringContaining('Adjustment−60'),
      false,
    ]);
    await press('Close', 'Back');
    await tap('tab-games');
    await press('Resume');
    await tap('adjustment-1');
    await press('Delete', 'Delete');
    expect(shownTotals()).toEqual(['71', '50']);
  });

  test('names what is wrong, and says first that it ends the game, which an undo takes back', async () => {
    await launchWith(withBids(newGame(), [1, 2, 3, 4]));
    await press('Adjust score', 'Save');
    expect(isShown('Enter points, bags or both')).toBe(true);
    await type('adjust-points-0', '1001');
    expect(isShown('Enter a whole number from 0 to 1000')).toBe(true);
    await type('adjust-points-0', '500');
    expect(textOf('consequence')).toBe('This ends the game: Ann & Cy win');
    await press('Save');
    expect([textOf('winner'), isShown('Correct round')]).toEqual(['Ann & Cy win', false]);
    await tap('adjustment-1');
    await press('Delete', 'Delete', 'Enter Tricks');
    expect(isShown('Round 1 tricks')).toBe(true);
  });

  test('that is already past a lowered target makes Update Rules ask first', async () => {
    await launchWith(play(newGame(), { side: 1, points: 337 }));
    await openMenuItem('Update Rules');
    await type('target-score', '300');
    await press('Save');
    expect(isShown('This ends the game: Ben & Di win.')).toBe(true);
    await press('Change rules');
    expect(textOf('winner')).toBe('Ben & Di win');
  });
});

test('with a rising deal, deleting the last round says that the open one is dropped', async () => {
  const rising = newGame({ roundStyle: 'progressive', risingDeal: true });
  const hand = [1, 0, 0, 0];
  await launchWith(withBids(play(rising, [hand, hand]), [1, 1, 0, 0]));
  await tap('round-1');
  await press('Delete round');
  expect(isShown(/The bids and tricks of round 2 are dropped/)).toBe(true);
});
