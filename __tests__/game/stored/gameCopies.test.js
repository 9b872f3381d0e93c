import { correctRound, deleteRound } from '../../../src/game/moves/correction';
import { endGame, finishGame, resumeGame } from '../../../src/game/moves/lifecycle';
import renamePlayer from '../../../src/game/moves/renamePlayer';
import { updateRules } from '../../../src/game/moves/ruleChange';
import isSameOrEarlier from '../../../src/game/stored/gameCopies';
import { BIG_HAND, newGame, PLAIN_HAND, play, roundAs, withBids } from '../../support/games';

const fresh = newGame({ targetScore: 150, renege: 'tricks' });
const one = play(fresh, PLAIN_HAND);
const named = (side) => finishGame(one, [one.teams[side].id]);

test.each([
  ['another round', one, play(one, PLAIN_HAND)],
  ['bids', one, withBids(one, [1, 2, 3, 4])],
  ['a round scored on other bids', withBids(one, [1, 2, 3, 4]), play(one, PLAIN_HAND)],
  ['the win', one, play(one, BIG_HAND)],
  ['an adjustment', one, play(one, { side: 0, points: -5 })],
  ['End Game', one, endGame(one)],
  ['Pick a winner', one, named(0)],
  ['Pick a winner after End Game', endGame(one), named(0)],
  ['a round after Resume', endGame(one), play(resumeGame(endGame(one)), PLAIN_HAND)],
  ['new rules and round 1', fresh, play(updateRules(fresh, { targetScore: 300 }), PLAIN_HAND)],
])('%s makes a later state', (_, before, after) => {
  expect([isSameOrEarlier(before, after), isSameOrEarlier(after, before)]).toEqual([true, false]);
});

test.each([
  ['second rounds', play(one, PLAIN_HAND), play(one, BIG_HAND)],
  ['tricks', one, correctRound(one, roundAs(one, 1, BIG_HAND))],
  ['reneges', one, correctRound(one, roundAs(one, 1, [...PLAIN_HAND, 0]))],
  ['open bids', withBids(one, [1, 2, 3, 4]), withBids(one, [1, 2, 3, 3])],
  ['winners', named(0), named(1)],
  ['endings: a named winner, or play going on', named(0), play(one, PLAIN_HAND)],
  ['rules', fresh, updateRules(deleteRound(one, one.rounds[0].id), { targetScore: 300 })],
])('of copies with different %s, neither holds the other', (_, a, b) => {
  expect([isSameOrEarlier(a, b), isSameOrEarlier(b, a)]).toEqual([false, false]);
});

test('names make no difference, nor which device opened a round', () => {
  expect(
    isSameOrEarlier(
      renamePlayer(play(one, BIG_HAND), 'Ann', 'Anne'),
      play(deleteRound(play(one, PLAIN_HAND), one.rounds[1].id), BIG_HAND),
    ),
  ).toBe(true);
});
