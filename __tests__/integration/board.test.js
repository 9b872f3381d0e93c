import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { palettes } from '../../src/design-system/palettes';
import { enterByTeam, markRenege } from '../../src/game/moves/entry';
import { renameAll } from '../../src/game/moves/lifecycle';
import { BIG_HAND, newGame, PLAIN_HAND, play, times, withBids } from '../support/games';
import {
  isShown,
  launchWith,
  playHand,
  press,
  fillRows,
  relaunch,
  resize,
  tap,
  textOf,
  textsOf,
} from '../support/phone';
import wordsOf from '../support/wordsOf';

test('Change bids goes straight to the bids, and back to the board', async () => {
  await launchWith(withBids(newGame(), [4, 'nil', 2, 5]));
  expect(textsOf(/^contract-/)).toEqual(['Bid 6', 'Bid 5 + Nil']);
  await press('Change bids');
  await fillRows({ 0: 5 });
  await press('Save bids');
  expect(textOf('score-0')).toContain('Bid 7Ann 5, Cy 2');
  expect(isShown('Enter Tricks')).toBe(true);
});

test('in the table a side’s total and its change stand together', async () => {
  await launchWith(
    play(newGame(), PLAIN_HAND, [
      [3, 'nil', 4, 3],
      [3, 0, 3, 7],
    ]),
  );
  expect(wordsOf('round-2')).toBe('21−70Set: bid 7, took 6184+134Nil made, bid 3, took 7');
});

test('only tied leaders read "Tie at the top"', async () => {
  const before = play(
    newGame({}, '3 players'),
    ...[490, 490, 480].map((points, side) => ({ side, points })),
  );
  await launchWith(
    play(before, [
      [5, 5, 3],
      [5, 5, 3],
    ]),
  );
  expect(textsOf(/^distance-/)).toEqual(['Tie at the top', 'Tie at the top', '30 points behind']);
  expect(textOf('lead')).toBe('The lead is tied at 540');
});

test('the hand’s row holds the last round until the next bids are saved', async () => {
  jest.setSystemTime(new Date(2027, 0, 9, 19, 42));
  const { device } = await launchWith(newGame());
  expect([textOf('lead'), textOf('started')]).toEqual(['No score yet', 'Started 7:42 PM']);
  await playHand([
    [4, 3, 4, 'nil'],
    [4, 6, 3, 0],
  ]);
  const scored = ['−80Set', '+133Di made Nil'];
  expect([textsOf(/^last-/), textOf('lead')]).toEqual([scored, 'Ben & Di lead by 213']);
  await press('Enter Bids');
  await fillRows({ 1: 3, 2: 4 });
  await press('Back');
  expect([textsOf(/^last-/), textsOf(/^contract-/)]).toEqual([scored, []]);
  expect(textOf('round-status')).toMatch(/Di to bid$/);
  await press('Enter Bids');
  await fillRows({ 0: 2, 3: 1 });
  await press('Back');
  expect([textsOf(/^last-/), isShown('Bids not saved')]).toEqual([scored, true]);
  await press('Enter Bids', 'Save bids');
  expect([textsOf(/^last-/), textsOf(/^hand-/)]).toEqual([
    [],
    ['Bid 6Ann 2, Cy 4', 'Bid 4Ben 3, Di 1'],
  ]);
  jest.setSystemTime(new Date(2027, 0, 16, 19));
  await relaunch(device);
  expect(textOf('started')).toBe('Started Jan 9, 7:42 PM');
});

test('a renege marked in the open round shows on that side’s card, in place of its stake', async () => {
  const game = withBids(play(newGame({ renege: 'lose' }), { side: 1, points: 480 }), [3, 1, 3, 1]);
  await launchWith(markRenege(game, game.teams[1].id));
  expect(textsOf(/^hand-/)).toEqual(['Bid 6Ann 3, Cy 3', 'Bid 2Ben 1, Di 1Reneged']);
});

test('a pip is filled for each bag held, up to the limit', async () => {
  await launchWith(play(newGame({ bagLimit: 7 }), { side: 0, bags: 3 }, { side: 1, bags: 5 }));
  const pipsOf = (side) =>
    screen
      .getByTestId(`pips-${side}`)
      .props.children.map(({ props }) => StyleSheet.flatten(props.style).backgroundColor);
  const { text, warning, line } = palettes.light;
  expect(pipsOf(0)).toEqual([...times(3, text), ...times(4, line)]);
  expect(pipsOf(1)).toEqual([...times(5, warning), ...times(2, line)]);
});

test('a breakdown labels the round’s total, apart from its bags', async () => {
  await launchWith(play(newGame(), { side: 0, bags: 9 }, PLAIN_HAND));
  await tap('round-1');
  expect(textOf('breakdown-0')).toMatch(/Round total−29Game total −29 · \+1 bag · 0 bags held$/);
});

test.each([
  ['2 teams', PLAIN_HAND, 1.4],
  ['4 players', PLAIN_HAND, 1],
])(
  'with large text, the table of %s grows as far as its columns allow',
  async (shape, hand, by) => {
    resize(360, 640, 2);
    await launchWith(play(newGame({}, shape), hand));
    expect(screen.getAllByLabelText(/: total /)[0]).toHaveStyle({ fontSize: 16 * by });
  },
);

test('a result marks its winner though two sides share a name', async () => {
  const twins = renameAll(newGame({ targetScore: 100 }), {
    teamNames: ['Us', 'Us'],
    playerNames: ['A', 'B', 'C', 'D'],
  });
  await launchWith(twins);
  await playHand(BIG_HAND);
  const marked = () => screen.getAllByTestId(/^won-\d/).map(({ props }) => props.testID);
  expect(textOf('winner-card')).toMatch(/Us wonA & C120/);
  await press('Back to Games');
  expect(marked()).toEqual(['won-0']);
  await press('History');
  expect(marked()).toEqual(['won-0']);
  await tap('history-0');
  expect(textOf('winner-card')).toContain('A & C');
});

test('the table chooses its dealer: the bidding order follows, and the deal moves on from there', async () => {
  await launchWith(play(newGame(), PLAIN_HAND));
  await tap('dealer');
  await press('Cy');
  expect(textOf('round-status')).toMatch(/^Cy deals.*Di bids first$/);
  await playHand(PLAIN_HAND);
  expect(textOf('dealer')).toContain('Di deals');
  await tap('round-1');
  expect(isShown('Di dealt')).toBe(true);
});

test('a pair that bids as one has a verb to suit', async () => {
  await launchWith(enterByTeam(newGame(), true));
  expect(textOf('round-status')).toMatch(/Ann & Cy bid first$/);
});
