import sideCardsOf from '../../../src/game/text/boardText';
import { newGame, PLAIN_HAND, play, times, withBids } from '../../support/games';

const handOf = (game, side = 0) => sideCardsOf(game)[side].hand;
const distancesOf = (game) => sideCardsOf(game).map(({ distance, percent }) => [distance, percent]);

// Ann and Cy are seats 0 and 2.
test.each([
  [
    'a plain hand',
    {},
    [
      [4, 2, 3, 3],
      [4, 3, 3, 3],
    ],
    '+70',
    'Made 7',
  ],
  ['overtricks', {}, PLAIN_HAND, '+71', 'Made 7, 1 over'],
  [
    'a set',
    {},
    [
      [4, 2, 4, 3],
      [4, 3, 3, 3],
    ],
    '−80',
    'Set',
  ],
  [
    'a set that costs nothing',
    { setCosts: 'nothing' },
    [
      [4, 2, 4, 3],
      [4, 3, 3, 3],
    ],
    '0',
    'Set',
  ],
  [
    'a nil beside a smaller set',
    {},
    [
      ['nil', 2, 4, 3],
      [0, 5, 3, 5],
    ],
    '+60',
    'Ann made Nil',
  ],
  [
    'a failed Blind Nil',
    {},
    [
      [4, 2, 'blindNil', 3],
      [4, 4, 1, 4],
    ],
    '−160',
    'Cy failed Blind Nil',
  ],
  [
    'a bag penalty',
    { bagLimit: 5 },
    [
      [1, 1, 1, 1],
      [4, 3, 3, 3],
    ],
    '−75',
    'Bag penalty',
  ],
  [
    'a doubled ten',
    { tenBid: 'made' },
    [
      [5, 1, 5, 1],
      [5, 2, 5, 1],
    ],
    '+200',
    'Ten for 200',
  ],
  [
    'a doubled eleven',
    { tenBid: 'made' },
    [
      [6, 1, 5, 1],
      [6, 1, 5, 1],
    ],
    '+220',
    'Bid 11 for 220',
  ],
  [
    'a blind bid',
    { blindBid: 'made' },
    [
      ['blind 6', 4],
      [6, 7],
    ],
    '+120',
    'Made blind 6',
  ],
  ['a renege', { renege: 'set' }, [...PLAIN_HAND, 0], '−70', 'Reneged'],
  ['a hand that bids itself', { firstHandBidsItself: true }, [[], [4, 3, 3, 3]], '+70', 'Took 7'],
])('after %s, the hand’s row has its points and chief event', (_, rules, hand, figure, note) => {
  expect(handOf(play(newGame(rules), hand))).toMatchObject({ kind: 'last', figure, note });
});

test('an adjustment leaves the last round in the hand’s row', () => {
  expect(handOf(play(newGame(), PLAIN_HAND, { side: 0, points: 5 })).figure).toBe('+71');
});

test.each([
  [300, undefined],
  // 40, and 9 overtricks at the most.
  [450, undefined],
  [451, 'Can win this hand'],
  [460, 'Wins if made'],
])('on %i with a bid of 4, the stake is %s', (points, stake) => {
  const game = withBids(play(newGame(), { side: 0, points }), [2, 3, 2, 3]);
  expect([handOf(game).stake, handOf(game, 1).stake]).toEqual([stake, undefined]);
});

test('a first hand that bids itself can win, and has no bid to make', () => {
  const hand = handOf(newGame({ firstHandBidsItself: true, targetScore: 100 }));
  expect(hand).toMatchObject({ figure: 'No bids', stake: 'Can win this hand' });
});

test('"to go" is said only while the target decides', () => {
  const byLead = [
    ['21 points ahead', undefined],
    ['21 points behind', undefined],
  ];
  expect(distancesOf(play(newGame({ roundLimit: 3 }), PLAIN_HAND))).toEqual([
    ['429 points to go', 14.2],
    ['450 points to go', 10],
  ]);
  expect(distancesOf(play(newGame({ roundLimit: 2 }), PLAIN_HAND))).toEqual(byLead);
  expect(distancesOf(play(newGame({ roundStyle: 'progressive' }), PLAIN_HAND))).toEqual(byLead);
  const tiedAtTarget = play(
    newGame({ targetScore: 100 }, '3 players'),
    ...times(2, [
      [5, 5, 3],
      [5, 5, 3],
    ]),
  );
  expect(distancesOf(tiedAtTarget)[2]).toEqual(['40 points behind', undefined]);
});
