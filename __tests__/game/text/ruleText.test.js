import fc from 'fast-check';
import { DEFAULT_RULES, tableOf } from '../../../src/game/rules';
import { describeRules } from '../../../src/game/text/ruleText';
import { anyRules, anyShape, SEEDED, sideCountOf } from '../../support/arbitraries';
import { SHAPES } from '../../support/games';

const rowsOf = (rules, shape = '2 teams') =>
  describeRules(
    { ...DEFAULT_RULES, ...rules },
    tableOf(SHAPES[shape].mode, sideCountOf(shape)),
  ).flatMap(({ members }) => members);

const rowOf = (label, rules, shape) => rowsOf(rules, shape).find((row) => row.label === label);

const allWords = (rows) =>
  rows.map(({ value, detail = '', example = '' }) => `${value}. ${detail} ${example}`).join('\n');

const FLAT = { tenBid: 'made', tenBidPoints: 250 };

test.each([
  ['Contract', {}, '2 teams', 'Bid 4, take 5: +41 and 1 bag. Take 3: −40'],
  ['Contract', { minimumBid: 6 }, '2 teams', 'Bid 6, take 7: +61 and 1 bag. Take 5: −60'],
  ['Contract', { minimumBid: 6, tricksPerRound: 5 }, '2 teams', 'Bid 5, take 5: +50. Take 4: −50'],
  [
    'Contract',
    { setCosts: 'nothing' },
    '2 teams',
    'Bid 4, take 5: +41 and 1 bag. Take 3: no points',
  ],
  ['A set costs', { setCosts: 'nothing' }, '2 teams', 'Bid 4, take 4: +40. Take 3: no points'],
  [
    'A failed nil’s tricks',
    {},
    '2 teams',
    'Nil takes 1, partner bids 4 and takes 3: −140 and 1 bag',
  ],
  ['A failed nil’s tricks', {}, '4 players', 'Bid Nil, take 2: −100 and 2 bags'],
  [
    'A failed nil’s tricks',
    { allowNil: false },
    '2 players',
    'Bid Blind Nil, take 2: −200 and 2 bags',
  ],
  ['Overtricks score', { overtricksScore: false }, '2 teams', 'Bid 4, take 6: +40 and 2 bags'],
  ['Overtricks score', { overtricksScore: false, minimumBid: 5, tricksPerRound: 5 }, '2 teams', ''],
  ['Minimum bid', { minimumBid: 5 }, '2 teams', 'Partners may bid 2 and 3, but not 2 and 2'],
  ['Minimum bid', { minimumBid: 2 }, '3 players', 'You may bid 2, but not 1'],
  ['Blind bids', { blindBid: 'both' }, '2 teams', 'Blind 6, take 6: +120. Take 5: −120'],
  [
    'Blind only when behind',
    { blindDeficit: 100 },
    '2 teams',
    'Against 250 points, you may bid blind on 150, but not on 151',
  ],
  ['Flat points for ten', FLAT, '2 teams', 'Bid 11, take 11: +250. Take 10: −110'],
  ['Flat points for ten', { ...FLAT, tricksPerRound: 10 }, '2 teams', ''],
  [
    'First hand bids itself',
    { firstHandBidsItself: true, roundStyle: 'progressive', risingDeal: true },
    '2 teams',
    'Take 1: +10',
  ],
  ['Renege', { renege: 'lose' }, '2 teams', 'Bid 6, take 6 and renege: −60 instead of +60'],
  [
    'Renege',
    { renege: 'set', setCosts: 'nothing' },
    '4 players',
    'Bid 3, take 3 and renege: no points instead of +30',
  ],
  ['Renege', { renege: 'tricks' }, '3 teams', 'Bid 4, take 4 and renege: −40 instead of +40'],
  [
    'Renege',
    { renege: 'tricks' },
    '2 teams',
    'Bid 6, take 6 and renege: −60 instead of +60. The other side bids 8 and takes 7: +80 instead of −80',
  ],
  [
    'Renege',
    { renege: 'tricks', minimumBid: 6, tricksPerRound: 8 },
    '2 teams',
    'Bid 6, take 6 and renege: −60 instead of +60',
  ],
  ['Sets that lose', { setLimit: 2 }, '2 teams', 'Your second set loses, even if you lead'],
])('%s, with %j and %s, has the example "%s"', (label, rules, shape, example) => {
  expect(rowOf(label, rules, shape).example).toBe(example);
});

test.each([
  [{}, 'for double points.'],
  [{ tenBid: 'both' }, 'for double points. A blind bid of 10 or more is doubled only once.'],
  [FLAT, 'for 20 points a trick. A blind bid of 10 or more wins just the flat 250 points.'],
  [
    { ...FLAT, tenBid: 'both' },
    'for 20 points a trick. A blind bid of 10 or more wins or loses just the flat 250 points.',
  ],
])('with %j, a blind bid is "%s"', (rules, words) => {
  expect(rowOf('Blind bids', { ...rules, blindBid: 'made' }).detail).toBe(
    `Bid 6 or more before you see your cards, ${words}`,
  );
});

test.each([
  [
    'Minimum bid',
    { minimumBid: 4 },
    '2 teams',
    /bid\. A nil’s partner must reach it alone, unless both bid nil\.$/,
  ],
  [
    'Minimum bid',
    { minimumBid: 6, tricksPerRound: 5 },
    '2 players',
    /bid nil\. It is never more than the tricks/,
  ],
  [
    'Minimum bid',
    { minimumBid: 4, allowNil: false, allowBlindNil: false },
    '2 teams',
    /may bid\.$/,
  ],
  ['Blind only when behind', { blindDeficit: 50 }, '2 teams', /^Blind Nil is only/],
  [
    'Blind only when behind',
    { blindDeficit: 50, blindBid: 'made' },
    '2 teams',
    /^Blind Nil and blind bids are/,
  ],
  [
    'Blind only when behind',
    { blindDeficit: 50, blindBid: 'made', allowBlindNil: false },
    '2 teams',
    /^Blind bids are/,
  ],
  ['Renege', { renege: 'lose' }, '2 teams', /do not count\. Nils score as played\.$/],
  ['Renege', { renege: 'tricks' }, '2 teams', /The other side may use them/],
  ['Renege', { renege: 'tricks' }, '3 teams', /nobody gets them/],
  ['Renege', { renege: 'set' }, '2 teams', /is set and any nil fails, whatever it took/],
  ['Losing score', { losingScore: -200 }, '2 teams', /you lose\.$/],
  ['Losing score', { losingScore: -200 }, '3 players', /the highest total among the others wins/],
])('%s, with %j and %s, says %s', (label, rules, shape, words) => {
  expect(rowOf(label, rules, shape).detail).toMatch(words);
});

test('a number says what it counts', () => {
  const rules = { roundLimit: 1, losingScore: -200, blindDeficit: 50 };
  expect(
    ['Round limit', 'Losing score', 'Blind only when behind'].map(
      (label) => rowOf(label, rules).value,
    ),
  ).toEqual(['1 round', '−200 points', '50 points']);
});

test('under any rules, every line is true of this table', () => {
  fc.assert(
    fc.property(anyRules, anyShape, (rules, shape) => {
      const rows = rowsOf(rules, shape);
      const words = allWords(rows);
      const deal =
        rules.roundStyle === 'progressive' && rules.risingDeal ? 13 : rules.tricksPerRound;
      const examples = rows.map(({ example }) => example).join('\n');
      const numbersAfter = (verbs) =>
        [...examples.matchAll(verbs)].map(([, number]) => Number(number));
      const bids = numbersAfter(/(?:Bid|Blind|bids|You may bid) (\d+)/g);

      expect(words).not.toMatch(/undefined|NaN|null|false/);
      expect(Math.min(...bids)).toBeGreaterThanOrEqual(Math.min(rules.minimumBid, deal));
      expect(Math.max(...bids, ...numbersAfter(/takes? (\d+)/gi))).toBeLessThanOrEqual(deal);
      if (SHAPES[shape].mode === 'individual' && rules.failedNilTricks !== 'help')
        expect(words).not.toMatch(/partner/i);
      if (rules.tenBid !== 'off' && rules.tenBidPoints) expect(words).not.toMatch(/doubl/i);
      if (rules.setCosts === 'nothing')
        expect(words).not.toMatch(/Take \d+: −|renege: −|or set|or loses|each costs/);
    }),
    SEEDED,
  );
});
