import { screen } from '@testing-library/react-native';
import { newGame } from '../support/games';
import { flip, isShown, launch, launchWith, press, type, valueOf } from '../support/phone';

test.each([
  ['setup', ['Back', 'New Game']],
  ['the template editor', ['Back', 'Templates', 'New template']],
  ['Update Rules', ['Game menu', 'Update Rules']],
])('the target has a label in %s, which goes with it', async (_, steps) => {
  await launchWith(newGame());
  await press(...steps);
  expect(screen.getByText('Target score')).toBeVisible();
  expect(screen.getByLabelText('Target score')).toHaveDisplayValue('500');
  await press('Progressive');
  expect(isShown('Target score')).toBe(false);
});

describe('a deal that the table cannot be dealt', () => {
  const isFlagged = () => isShown(/do not fit/);

  test.each([
    ['setup', ['New Game']],
    ['the template editor', ['Templates', 'New template']],
  ])('is pointed out in %s, with 13 a tap away', async (_, steps) => {
    await launch();
    await press(...steps, 'Individual', '3 players', '17');
    expect(isFlagged()).toBe(false);
    await press('4 players');
    expect(screen.getByText('17 tricks do not fit 4 players: that takes 68 cards.')).toBeVisible();
    await press('Use 13 tricks');
    expect([valueOf('rule-tricksPerRound'), isFlagged()]).toEqual(['13', false]);
  });

  test.each([
    [['2 teams'], ['14', '17', '18']],
    [['3 teams'], []],
    [['Individual', '2 players'], []],
    [['Individual', '3 players'], []],
    [
      ['Individual', '4 players'],
      ['14', '17', '18'],
    ],
  ])('at a table of %j is any of %j', async (choices, expected) => {
    await launch();
    await press('New Game', ...choices);
    expect(isFlagged()).toBe(false);
    const flagged = [];
    for (const deal of ['', '5', '13', '14', '17', '18', '99']) {
      await type('rule-tricksPerRound', deal);
      if (isFlagged()) flagged.push(deal);
    }
    expect(flagged).toEqual(expected);
  });

  test('does not matter once the deal rises, and never blocks Start', async () => {
    const { store } = await launch();
    await press('New Game', 'Progressive');
    await type('rule-tricksPerRound', '16');
    await flip('risingDeal');
    expect(isFlagged()).toBe(false);
    await flip('risingDeal');
    expect(isFlagged()).toBe(true);
    await press('Start');
    expect(store.getState().game.rules.tricksPerRound).toBe(16);
  });
});

test('two players are shown that they kept a deal for three', async () => {
  await launch();
  await press('New Game', 'Individual', '3 players', '17', '2 players');
  expect(screen.getByRole('radio', { name: '17' })).toBeChecked();
  await press('13');
  expect(valueOf('rule-tricksPerRound')).toBe('13');
  expect(screen.queryByLabelText('Usual deals')).toBeNull();
});
