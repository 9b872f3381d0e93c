import { fireEvent, screen, within } from '@testing-library/react-native';
import { newGame, PLAIN_HAND, play, withBids } from '../support/games';
import {
  fillRows,
  isShown,
  launch,
  launchWith,
  openMenuItem,
  playHand,
  press,
  relaunch,
  shownBags,
  shownTotals,
  tap,
  textOf,
  type,
} from '../support/phone';

test('a round limit and flat points are chosen in setup, shown, and scored', async () => {
  await launch();
  await press('New Game', 'House rules');
  expect(isShown('Flat points for ten')).toBe(false);
  fireEvent.press(within(screen.getByTestId('rule-tenBid')).getByLabelText('If made'));
  for (const key of ['tenBidPoints', 'roundLimit'])
    fireEvent(await screen.findByTestId(`switch-${key}`), 'valueChange', true);
  await type('number-roundLimit', '2');
  await press('Back', 'Start');
  await playHand([
    [5, 1, 6, 1],
    [6, 1, 6, 0],
  ]);
  expect([isShown('Round 2 of 2'), shownTotals()]).toEqual([true, ['201', '−20']]);
  await openMenuItem('View Rules');
  expect(isShown(/^Lead after round 2, and you win/)).toBe(true);
  await press('Back');
  await playHand([
    [5, 1, 6, 2],
    [5, 1, 5, 2],
  ]);
  expect([shownTotals(), textOf('winner'), textOf('end-reason')]).toEqual([
    ['91', '10'],
    'Team A wins',
    'After 2 rounds · Highest total at the round limit',
  ]);
});

test('a tie at the round limit plays on', async () => {
  await launchWith(play(newGame({ roundLimit: 1 }), { side: 1, points: 21 }, PLAIN_HAND));
  expect([isShown('Round 2'), isShown('Tie at the top')]).toEqual([true, true]);
});

test.each([
  [
    'tricks',
    [3, 3, 3, 3],
    [4, 2, 4, 3],
    ['−60', '60'],
    [0, 0],
    'Reneged: lost 3 of 8 tricks0Set: counted 5 of 6−60',
  ],
  [
    'lose',
    [3, 3, 3, 3],
    [2, 4, 3, 4],
    ['−60', '62'],
    [0, 2],
    'Reneged: lost 3 of 5 tricks0Set: counted 2 of 6−60',
  ],
  [
    'tricks',
    [2, 1, 2, 2],
    [4, 2, 5, 2],
    ['42', '31'],
    [2, 1],
    'Reneged: lost 3 of 9 tricks0Made 4',
  ],
  [
    'set',
    ['nil', 3, 4, 3],
    [0, 4, 6, 3],
    ['−140', '61'],
    [0, 1],
    'Reneged0Set: bid 4−40Ann: Nil failed',
  ],
])(
  'a renege (%s) is marked, kept through a kill, and has its line',
  async (renege, bids, tricks, totals, bags, lines) => {
    const { device } = await launchWith(withBids(newGame({ renege }), bids));
    await press('Enter Tricks', 'Renege', 'Ann & Cy');
    await relaunch(device);
    expect([0, 1].map((side) => textOf(`hand-${side}`).includes('Reneged'))).toEqual([true, false]);
    await press('Enter Tricks');
    expect(textOf('entry-0')).toContain('reneged');
    await fillRows(tricks);
    await press('Finalize');
    expect([shownTotals(), shownBags()]).toEqual([totals, bags]);
    await tap('round-1');
    expect(textOf('breakdown-0')).toContain(lines);
  },
);

test('a side that is given tricks, and is still set, has them counted', async () => {
  await launchWith(play(newGame({ renege: 'tricks' }), [[4, 6], [11, 2], 0]));
  await tap('round-1');
  expect(textOf('breakdown-1')).toContain('took 23 tricks from the renege0Set: counted 5 of 6−60');
});

test('a correction takes a renege back, and so does Clear', async () => {
  await launchWith(withBids(play(newGame({ renege: 'tricks' }), [[6, 6], [8, 5], 0]), [6, 6]));
  expect(textOf('round-1')).toContain('Reneged, set: bid 6, took 8, lost 3');
  expect(textOf('round-1')).toContain('Bid 6, took 5, 1 trick from the renege');
  await tap('round-1');
  await press('Correct round', 'Renege', 'Nobody', 'Save correction');
  expect(shownTotals()).toEqual(['62', '−60']);
  await press('Enter Tricks', 'Renege', 'Ben & Di', 'Clear', 'Clear');
  expect(isShown(/reneged/)).toBe(false);
});

test.each([
  ['with the rule off', withBids(newGame(), PLAIN_HAND[0])],
  ['in a hand that bids itself', newGame({ renege: 'set', firstHandBidsItself: true })],
])('there is no Renege %s', async (_, game) => {
  await launchWith(game);
  await press('Enter Tricks');
  expect([isShown('Clear'), isShown('Renege')]).toEqual([true, false]);
});
