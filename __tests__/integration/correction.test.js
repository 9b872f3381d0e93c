import { screen } from '@testing-library/react-native';
import { BIG_HAND, newGame, NINE_BAGS, PLAIN_HAND, play, withBids } from '../support/games';
import {
  button,
  enterHand,
  launchWith,
  press,
  relaunch,
  fillRows,
  shownBags,
  shownTotals,
  tap,
  textOf,
  textsOf,
} from '../support/phone';

async function correctRound(index) {
  await tap(`round-${index}`);
  await press('Correct round');
}

describe('correcting a round of a live game', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await launchWith(withBids(play(newGame(), NINE_BAGS, PLAIN_HAND), [1, 2, 3, 4])));
    await correctRound(1);
  });

  test('shows totals before and after, and replays later rounds on Save correction', async () => {
    expect(textsOf(/^value-/)).toEqual(['6', '1', '5', '1']);
    await fillRows({ 0: 5 });
    expect(button('Save correction')).toBeDisabled();
    await fillRows({ 1: 2 });
    expect(textsOf(/^change-/)).toEqual(['0 → 99', '70 → 71']);
    expect(device.writtenKeys()).toEqual([]);

    await press('Save correction');
    await relaunch(device);
    expect(shownTotals()).toEqual(['99', '71']);
    expect(shownBags()).toEqual([9, 1]);
    expect(textOf('round-2')).not.toContain('Bag penalty');
    expect(textOf('round-status')).toContain('10 of 13 bid');
  });

  test('can change the bids too', async () => {
    await press('Back to bids');
    await fillRows({ 0: 6, 2: 5 });
    await press('Save bids', 'Save correction');
    expect(shownTotals()).toEqual(['181', '70']);
  });

  test('asks before Back throws away bids that were changed and saved', async () => {
    await press('Back to bids');
    await tap('plus-0');
    await press('Save bids', 'Back');
    expect(screen.getByText('Discard changes?')).toBeVisible();
  });

  test('that changes nothing leaves without asking, and claims no correction', async () => {
    await press('Back');
    await correctRound(1);
    await fillRows({ 0: 6 });
    await press('Save correction');
    expect(textsOf('toast')).toEqual(['Nothing was changed']);
    expect(device.writtenKeys()).toEqual([]);
  });

  test('is discarded by leaving, after asking', async () => {
    await fillRows({ 0: 5, 1: 2 });
    await press('Back', 'Cancel');
    expect(textOf('value-0')).toBe('5');
    await press('Back', 'Discard');
    expect(shownTotals()).toEqual(['0', '70']);
    expect(device.writtenKeys()).toEqual([]);
    await correctRound(1);
    expect(textOf('value-0')).toBe('6');
  });
});

test('a correction that ends the game says so first', async () => {
  await launchWith(
    play(newGame({ targetScore: 100 }), [
      [6, 1, 6, 0],
      [6, 2, 5, 0],
    ]),
  );
  await correctRound(1);
  await fillRows({ 1: 1, 2: 6 });
  expect(textOf('entry-hint')).toBe('This ends the game: Ann & Cy win');
  await press('Save correction');
  expect(textOf('winner')).toBe('Ann & Cy win');
});

describe('a game-ending round', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await launchWith(newGame({ targetScore: 100 })));
    await enterHand(BIG_HAND);
    expect(textOf('entry-hint')).toBe('This ends the game: Ann & Cy win');
    await press('Finalize', 'Correct round');
  });

  test('can be undone: the game leaves History and play goes on', async () => {
    await fillRows({ 0: 5, 1: 2 });
    expect(textOf('entry-hint')).toBe('The game is no longer over: play goes on');
    await press('Save correction');
    expect(shownTotals()).toEqual(['−120', '11']);
    await press('Back', 'History');
    expect(screen.getByText('No games yet')).toBeVisible();
    await relaunch(device);
    expect(button('Enter Bids')).toBeEnabled();
  });

  test('can be corrected and still end it', async () => {
    await fillRows({ 0: 7, 1: 0 });
    await press('Save correction');
    expect(shownTotals()).toEqual(['121', '−10']);
    await press('Back to Games', 'History');
    expect(textsOf(/^history-\d/)).toEqual([expect.stringMatching(/Ann & Cy\p{Co}121/u)]);
  });
});
