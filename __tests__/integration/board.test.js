import { screen } from '@testing-library/react-native';
import { renameAll } from '../../src/game/moves/lifecycle';
import { BIG_HAND, newGame, PLAIN_HAND, play, withBids } from '../support/games';
import {
  isShown,
  launchWith,
  playHand,
  press,
  fillRows,
  tap,
  textOf,
  textsOf,
} from '../support/phone';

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
  expect(textOf('round-2')).toBe('21−70Set: bid 7, took 6184+134Nil made, bid 3, took 7');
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
  expect(
    textsOf(/^score-/).map((text) => /Tie at the top|\d+ points behind/.exec(text)[0]),
  ).toEqual(['Tie at the top', 'Tie at the top', '30 points behind']);
});

test('a result marks its winner though two sides share a name, and warns of no bags', async () => {
  const twins = renameAll(newGame({ targetScore: 100 }), {
    teamNames: ['Us', 'Us'],
    playerNames: ['A', 'B', 'C', 'D'],
  });
  await launchWith(play(twins, { side: 1, bags: 9 }));
  await playHand(BIG_HAND);
  const marked = () => screen.getAllByTestId(/^won-\d/).map(({ props }) => props.testID);
  expect([marked(), textOf('bags-1')]).toEqual([['won-0'], '9 bags']);
  await press('Back to Games');
  expect(marked()).toEqual(['won-0']);
  await press('History');
  expect(marked()).toEqual(['won-0']);
  await tap('history-0');
  expect(marked()).toEqual(['won-0']);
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
