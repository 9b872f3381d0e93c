import fc from 'fast-check';
import { createGame, endGame, finishGame } from '../../../src/game/moves/lifecycle';
import highlightLinesOf from '../../../src/game/text/highlightText';
import { anyAdjustment, SEEDED } from '../../support/arbitraries';
import { BIG_HAND, newGame, PLAIN_HAND, play, setupOf, times } from '../../support/games';
import { keepSheet, paperWinners } from '../../support/paperSheet';

const B_SET = [
  [3, 4, 3, 3],
  [4, 3, 3, 3],
];
const B_BIG = [
  [1, 6, 0, 6],
  [1, 6, 0, 6],
];

test('a dull game has none', () => {
  expect(highlightLinesOf(play(newGame(), ...times(8, PLAIN_HAND)))).toEqual([]);
});

test('a score carried on from paper is no comeback, and its rounds may have held anything', () => {
  const carried = play(newGame(), { side: 1, points: 200 }, { side: 0, points: 290 });
  expect(highlightLinesOf(play(carried, B_SET, PLAIN_HAND, BIG_HAND))).toEqual([]);
});

test('a winner that was named while behind made no comeback', () => {
  const game = play(newGame(), B_BIG, PLAIN_HAND);
  expect(highlightLinesOf(finishGame(game, [game.teams[0].id]))).toEqual([]);
});

test.each([
  [39, []],
  [40, ['Ann & Cy came back from 40 behind']],
])('a comeback from %i behind', (deficit, lines) => {
  const behind = play(newGame({ targetScore: 150 }), PLAIN_HAND, { side: 1, points: 21 + deficit });
  expect(highlightLinesOf(play(behind, BIG_HAND))).toEqual(lines);
});

test.each([
  [['Team A', 'Team B'], 'Ann & Cy were never set'],
  [['Team Red', 'Team B'], 'Team Red was never set'],
  [['The Smiths', 'Team B'], 'The Smiths never got set'],
])('%j', (teamNames, line) => {
  const game = play(createGame({ ...setupOf(), teamNames }), B_SET, PLAIN_HAND, PLAIN_HAND);
  expect(highlightLinesOf(endGame(game))).toEqual([line]);
});

describe('over seeded games', () => {
  const NAMES = ['Ann', 'Ben', 'Cy', 'Di'];
  const four = (one) => fc.array(one, { minLength: 4, maxLength: 4 });
  const anyHand = fc.tuple(
    four(fc.oneof({ weight: 12, arbitrary: fc.nat(4) }, fc.constantFrom('nil', 'nil', 'blindNil'))),
    four(fc.constantFrom(0, 3, 3, 4, 4, 5, 6)),
  );
  const anyLine = fc.oneof({ weight: 12, arbitrary: anyHand }, anyAdjustment(2));

  /** The sentences, from the paper sheet after each line. */
  function recount(table, sideNames) {
    const { hands, sideCount } = table;
    const after = (count) => keepSheet({ ...table, hands: hands.slice(0, count) }).totals;
    const rounds = hands
      .map((hand, at) => ({ hand, before: after(at), after: after(at + 1) }))
      .filter(({ hand }) => Array.isArray(hand));
    const { totals, sets, misses } = keepSheet(table);
    const winners = paperWinners(table);
    const order = [...totals.keys()].sort((a, b) => totals[b] - totals[a]);
    const lines = [];

    for (const [kind, label] of [
      ['blindNil', 'Blind Nil'],
      ['nil', 'Nil'],
    ]) {
      let best = { numbers: [] };
      for (const seat of order.flatMap((side) =>
        [0, 1, 2, 3].filter((one) => one % sideCount === side),
      )) {
        const numbers = rounds.flatMap(({ hand: [bids, tricks] }, at) =>
          bids[seat] === kind && tricks[seat] === 0 ? at + 1 : [],
        );
        if (numbers.length > best.numbers.length) best = { seat, numbers };
      }
      const { length } = best.numbers;
      const when = { 1: `in round ${best.numbers[0]}`, 2: 'twice' }[length] ?? `${length} times`;
      if (length > 0 && lines.length === 0) lines.push(`${NAMES[best.seat]} made ${label} ${when}`);
    }
    if (winners.length === 1) {
      const worst = Math.max(
        ...rounds.map(({ before }) => Math.max(...before) - before[winners[0]]),
      );
      if (worst >= 40) lines.push(`${sideNames[winners[0]]} came back from ${worst} behind`);
    }
    if (rounds.length >= 3 && Array.isArray(hands[0])) {
      const clean = order.find((side) => misses[side] === 0);
      if (clean !== undefined && sets.some(Boolean))
        lines.push(`${sideNames[clean]} ${sideCount === 2 ? 'were' : 'was'} never set`);
      const gains = rounds.flatMap((round, at) =>
        order.map((side) => ({ side, at, gain: round.after[side] - round.before[side] })),
      );
      const best = gains.find((one) =>
        gains.every((other) => other === one || other.gain < one.gain),
      );
      if (best?.gain >= 100)
        lines.push(`Best round: +${best.gain} for ${sideNames[best.side]} in round ${best.at + 1}`);
    }
    return lines.slice(0, 3);
  }

  test('the highlights equal a plain recount', () => {
    const said = [];
    fc.assert(
      fc.property(
        fc.constantFrom('2 teams', '4 players'),
        fc.constantFrom('bid', 'nothing'),
        fc.array(anyLine, { maxLength: 12, size: 'max' }),
        (shape, setCosts, lines) => {
          const sideNames = shape === '2 teams' ? ['Ann & Cy', 'Ben & Di'] : NAMES;
          let game = newGame({ targetScore: 200, validateTricks: false, setCosts }, shape);
          const table = { sideCount: sideNames.length, rules: game.rules, hands: [] };
          for (const line of lines) {
            if (game.status !== 'active') break;
            game = play(game, line);
            table.hands.push(line);
          }
          const highlights = highlightLinesOf(game.status === 'active' ? endGame(game) : game);
          expect(highlights).toEqual(recount(table, sideNames));
          said.push(...highlights);
        },
      ),
      { ...SEEDED, numRuns: 300 },
    );
    const kinds = [/made Nil in/, /Blind Nil/, /twice/, /came back/, /never set/, /^Best round/];
    expect(kinds.filter((kind) => !said.some((line) => kind.test(line)))).toEqual([]);
  });
});
