import { fireEvent, screen, within } from '@testing-library/react-native';
import { newGame, play, withBids } from '../support/games';
import {
  button,
  enterHand,
  fillRows,
  flip,
  isShown,
  launch,
  launchWith,
  openMenuItem,
  playHand,
  press,
  settle,
  shownTotals,
  shownValues,
  tap,
  testIdsOf,
  textOf,
  textsOf,
  type,
  valueOf,
} from '../support/phone';

async function choose(key, option) {
  fireEvent.press(within(screen.getByTestId(`rule-${key}`)).getByLabelText(option));
  await settle();
}

async function turn(key, isOn) {
  fireEvent(screen.getByTestId(`switch-${key}`), 'valueChange', isOn);
  await settle();
}

describe('in setup', () => {
  let store;

  beforeEach(async () => {
    ({ store } = await launch());
    await press('New Game');
  });

  test('the rules stand in their groups, and each says what it does while it is off', async () => {
    await press('House rules');
    const keysIn = (title) =>
      within(screen.getByTestId(`group-${title}`))
        .getAllByTestId(/^rule-/)
        .map(({ props }) => props.testID.slice('rule-'.length));
    expect(['Bidding', 'Scoring', 'Ending'].map(keysIn)).toEqual([
      ['minimumBid', 'blindBid', 'blindDeficit', 'firstHandBidsItself'],
      ['tenBid', 'setCosts', 'overtricksScore', 'failedNilTricks', 'renege'],
      ['losingScore', 'setLimit', 'roundLimit'],
    ]);
    expect(textOf('rule-blindBid')).toBe(
      'Blind bidsBid 6 or more before you see your cards, for double points.OffIf madeMade or set',
    );
    expect(testIdsOf(/^(example|number)-/)).toEqual([]);
  });

  test('a rule is chosen in place and shows its example, and View Rules lists those in force', async () => {
    await type('rule-nilValue', '50');
    await press('House rules');
    await choose('failedNilTricks', 'Help partner');
    await choose('tenBid', 'Made or set');
    await turn('losingScore', true);
    await type('number-losingScore', '20');
    expect([
      isShown('Enter a whole number from −1000 to −50'),
      textsOf('example-losingScore'),
    ]).toEqual([true, []]);
    await type('number-losingScore', '250');
    await turn('firstHandBidsItself', true);
    expect(textsOf(/^example-/)).toEqual([
      'Take 7: +70',
      'Bid 10, take 10: +200. Take 9: −200',
      'Nil takes 1, partner bids 4 and takes 3: −10',
      'At −250 points you lose. At −249 you play on',
    ]);
    await press('Back');
    expect(textOf('house-rules')).toContain('4 in use');
    await press('Start');
    expect(store.getState().currentOrLast.rules).toEqual({
      ...newGame().rules,
      nilValue: 50,
      failedNilTricks: 'help',
      tenBid: 'both',
      losingScore: -250,
      firstHandBidsItself: true,
    });
    await openMenuItem('View Rules');
    expect(textOf('group-Ending')).toContain('Losing score−250 pointsFall this low, and you lose.');
    expect(['Help partner', 'Ten for 200', 'Minimum bid'].map(isShown)).toEqual([
      true,
      true,
      false,
    ]);
  });

  test('a switch shows whether its rule is on, and a tap on its words turns it', async () => {
    await press('House rules');
    const switches = () => ['switch-firstHandBidsItself', 'switch-losingScore'].map(valueOf);
    expect(switches()).toEqual([false, false]);
    for (const isOn of [true, false]) {
      for (const label of ['First hand bids itself', 'Losing score'])
        fireEvent.press(screen.getByText(label));
      await settle();
      expect(switches()).toEqual([isOn, isOn]);
    }
  });

  test('a number keeps what was typed while it is off, and counts only while it is on', async () => {
    await press('House rules');
    await turn('roundLimit', true);
    await type('number-roundLimit', '9');
    await turn('roundLimit', false);
    await turn('roundLimit', true);
    expect(valueOf('number-roundLimit')).toBe('9');
    await type('number-roundLimit', '99');
    await turn('roundLimit', false);
    await press('Back', 'Start');
    expect(store.getState().currentOrLast.rules.roundLimit).toBe(0);
  });

  test('Back asks about a mistyped number, whose rule then stays as it was', async () => {
    await press('House rules');
    await turn('blindDeficit', true);
    await press('Back', 'House rules');
    await choose('setLimit', '2');
    for (const text of ['25', '250', '2500']) await type('number-blindDeficit', text);
    await press('Back');
    expect(
      isShown(
        'Blind only when behind takes a whole number from 1 to 1000, so it stays as it was: 100 points.',
      ),
    ).toBe(true);
    await press('Cancel');
    expect(valueOf('number-blindDeficit')).toBe('2500');
    await press('Back', 'Discard', 'Start');
    expect(store.getState().currentOrLast.rules).toMatchObject({ blindDeficit: 100, setLimit: 2 });
  });

  test('the options and examples are this table’s', async () => {
    await press('Individual', 'House rules');
    expect(['Help partner', 'Give 3 tricks', 'Lose 3 tricks'].map(isShown)).toEqual([
      false,
      false,
      true,
    ]);
    await choose('failedNilTricks', 'Ignored');
    expect(textOf('example-failedNilTricks')).toBe('Bid Nil, take 2: −100');
    await press('Back', 'Start');
    await openMenuItem('View Rules');
    expect([isShown('Bid Nil, take 2: −100'), isShown(/partner/)]).toEqual([true, false]);
  });

  test('a set that costs nothing is scored and said so, whatever would have doubled it', async () => {
    await press('House rules');
    await choose('tenBid', 'Made or set');
    await choose('setCosts', 'Nothing');
    expect([isShown('Made or set'), textOf('example-tenBid')]).toEqual([
      false,
      'Bid 10, take 10: +200. Take 9: no points',
    ]);
    await press('Back', 'Start');
    await playHand([
      [5, 2, 5, 1],
      [5, 2, 4, 2],
    ]);
    expect(shownTotals()).toEqual(['0', '31']);
    await tap('round-1');
    expect(textOf('breakdown-0')).toContain('Set: took 9 of 100');
  });

  test('rules that cannot work together get a message, and no game', async () => {
    await type('rule-tricksPerRound', '8');
    await press('House rules');
    await choose('tenBid', 'If made');
    expect(isShown('Ten for 200 needs at least 10 tricks per round')).toBe(true);
    await press('Back', 'Start');
    expect([
      isShown('Ten for 200 needs at least 10 tricks per round'),
      store.getState().currentOrLast,
    ]).toEqual([true, null]);
    await type('rule-tricksPerRound', '10');
    await press('Start');
    expect(isShown('Round 1')).toBe(true);
  });

  test('three sides have their deals a tap away, and Progressive its rising deal', async () => {
    expect([isShown('17'), isShown('Rising deal')]).toEqual([false, false]);
    await press('3 teams', '17');
    expect(valueOf('rule-tricksPerRound')).toBe('17');
    await press('Progressive');
    await flip('risingDeal');
    expect(screen.queryByTestId('rule-tricksPerRound')).toBeNull();
    await press('Start');
    expect(textOf('round-status')).toContain('Deal 1 card');
  });
});

describe('the deal', () => {
  test('of three players is adopted in round 1 after asking, and the hints and stepper follow it', async () => {
    await launchWith(newGame({}, '3 players'));
    await enterHand([
      [5, 6, 4],
      [6, 6, 5],
    ]);
    await press('Play 17 tricks', 'Cancel');
    expect(button('Finalize')).toBeDisabled();
    await press('Play 17 tricks', 'Change rules', 'Finalize');
    expect(shownTotals()).toEqual(['51', '60', '41']);
    await enterHand([
      [1, 1, 1],
      [13, 1, 1],
    ]);
    expect([textOf('entry-hint'), isShown(/^Play/)]).toEqual(['Tricks must total 17', false]);
    await tap('plus-0', 'plus-0');
    expect(textOf('value-0')).toBe('15');
    expect(button('Finalize')).toBeEnabled();
  });

  test('is not offered for an ordinary miscount', async () => {
    await launchWith(newGame());
    await enterHand([
      [3, 3, 3, 3],
      [5, 4, 4, 4],
    ]);
    expect(screen.queryByTestId('adopt-deal')).toBeNull();
  });

  test('is not offered to a table that has set its own', async () => {
    await launchWith(newGame({ tricksPerRound: 17 }, '3 players'));
    await enterHand([
      [5, 6, 4],
      [6, 6, 6],
    ]);
    expect([textOf('entry-hint'), textsOf('adopt-deal')]).toEqual(['Tricks must total 17', []]);
  });

  test('rises in Progressive once adopted: larger keys are disabled, and only the last round can be deleted', async () => {
    await launchWith(newGame({ roundStyle: 'progressive' }, '2 players'));
    await enterHand([
      [1, 'nil'],
      [1, 0],
    ]);
    await press('Use a rising deal', 'Change rules', 'Finalize');
    expect(textOf('round-status')).toContain('Deal 2 cards');
    await press('Enter Bids');
    expect(screen.getByTestId('key-0-2')).toBeEnabled();
    expect(screen.getByTestId('key-0-3')).toBeDisabled();
    await press('Back');
    await playHand([
      [1, 1],
      [1, 1],
    ]);
    await tap('round-1');
    expect([isShown('Delete round'), isShown(/only the last round can be deleted/)]).toEqual([
      false,
      true,
    ]);
  });

  test('that is made smaller asks before it clears the numbers that no longer fit', async () => {
    await launchWith(withBids(newGame(), [7, 2, 1, 3]));
    await openMenuItem('Update Rules');
    await type('rule-tricksPerRound', '6');
    await press('Save', 'Clear bids', 'Enter Bids');
    expect(shownValues()).toEqual(['', '2', '1', '3']);
  });
});

test('a bid under the minimum is refused with the reason, unless the side bids only nils', async () => {
  await launchWith(newGame({ minimumBid: 4 }));
  await press('Enter Bids');
  await fillRows(['nil', 'nil', 3, 'nil']);
  expect(textOf('entry-hint')).toBe('Ann & Cy must bid at least 4');
  expect(button('Save bids')).toBeDisabled();
  await tap('plus-2');
  expect(button('Save bids')).toBeEnabled();
});

describe('a blind bid', () => {
  const behind = play(newGame({ blindBid: 'made', blindDeficit: 100 }), { side: 1, points: 100 });

  test('is offered by team, only to a side far enough behind, and is named in the score', async () => {
    await launchWith(behind);
    await press('Enter Bids');
    expect(screen.queryByTestId('blind-bid-team-1')).toBeNull();
    expect(isShown('Blind only when 100 points behind')).toBe(true);
    await tap('blind-bid-team-0');
    expect(screen.getByTestId('key-team-0-5')).toBeDisabled();
    await tap('key-team-0-8', 'key-team-1-4');
    await press('Save bids');
    expect(textOf('contract-0')).toBe('Bid blind 8');
    await press('Enter Tricks');
    await tap('key-team-0-9', 'key-team-1-4');
    expect(textOf('side-0')).toBe('Made 8, blind, doubled, 1 over+161');
  });

  test('is pointed to when the table bids by player', async () => {
    await launchWith(newGame({ blindBid: 'made' }));
    await press('Enter Bids');
    expect(isShown(/choose By team/)).toBe(false);
    await press('By player');
    expect(isShown(/^A team bids blind as one: choose By team/)).toBe(true);
  });

  test('that was scored stands when the past changes, and its round can still be corrected', async () => {
    await launchWith(
      play(behind, [
        ['blind 8', 4],
        [9, 4],
      ]),
    );
    expect(textOf('round-1')).toContain('Bid blind 8, took 9');
    await tap('adjustment-1');
    await press('Delete', 'Delete');
    await tap('round-1');
    await press('Correct round', 'Back to bids');
    await tap('blind-bid-team-0');
    await tap('blind-bid-team-0');
    await tap('key-team-0-9');
    await press('Save bids', 'Save correction');
    expect(shownTotals()).toEqual(['180', '40']);
  });
});

test('a first hand that bids itself goes straight to the tricks', async () => {
  await launchWith(newGame({ firstHandBidsItself: true }));
  await press('Enter Tricks');
  expect(isShown('Back to bids')).toBe(false);
  await fillRows([4, 2, 4, 3]);
  expect(textOf('side-0')).toContain('First hand: 8 tricks+80');
  await press('Finalize');
  expect([shownTotals(), isShown('Enter Bids')]).toEqual([['80', '50'], true]);
});

test.each([
  [{ setLimit: 2 }, 'Out if set again', 'Ann & Cy are out: set 2 times'],
  [{ losingScore: -160 }, 'Out at −160 points', 'Ann & Cy are out: down to −160'],
])('with %j a side is warned, and Game Over says why', async (rules, warning, reason) => {
  const hand = [
    [4, 3, 4, 3],
    [3, 3, 3, 4],
  ];
  await launchWith(newGame(rules));
  expect(isShown(/^Out /)).toBe(false);
  await playHand(hand);
  expect(textsOf(/^score-/).map((text) => text.includes(warning))).toEqual([true, false]);
  await enterHand(hand);
  expect(textOf('entry-hint')).toBe('This ends the game: Ben & Di win');
  await press('Finalize');
  expect([textOf('winner'), textOf('end-reason')]).toEqual([
    'Ben & Di win',
    `After 2 rounds · ${reason}`,
  ]);
});

test('View Rules, also on Game Over, states each rule and then its example', async () => {
  await launchWith(play(newGame({ tenBid: 'both' }), { side: 0, points: 500 }));
  await tap('last-game');
  await openMenuItem('View Rules');
  expect(textOf('group-Scoring')).toContain(
    'Ten for 200Made or setBid 10 or more, and it counts double.Bid 10, take 10: +200. Take 9: −200',
  );
});
