import { deleteAdjustment } from '../../../src/game/moves/adjustments';
import { correctRound, deleteRound } from '../../../src/game/moves/correction';
import { chooseDealer, clearStep, reopenBids } from '../../../src/game/moves/entry';
import { endGame, finishGame, resumeGame } from '../../../src/game/moves/lifecycle';
import renamePlayer from '../../../src/game/moves/renamePlayer';
import { updateRules } from '../../../src/game/moves/ruleChange';
import { stampMove } from '../../../src/game/stored/changes';
import { isSameOrEarlier } from '../../../src/game/stored/copies';
import { parseStoredGame } from '../../../src/game/stored/storedGame';
import { toTemplate } from '../../../src/game/stored/storedTemplate';
import { copyLines, differenceText } from '../../../src/game/text/copyText';
import { template } from '../../support/backups';
import { BIG_HAND, newGame, PLAIN_HAND, play, roundAs, times, withBids } from '../../support/games';

const after = (game, ...moves) => moves.reduce((one, move) => stampMove(one, move(one)), game);

const hand = (line) => (game) => play(game, line);
const bids = (values) => (game) => withBids(game, values);
const correct = (line) => (game) => correctRound(game, roundAs(game, 1, line));
const name = (side) => (game) => finishGame(game, [game.teams[side].id]);
const rename = (from, to) => (game) => renamePlayer(game, from, to);
const dealer = (seat) => (game) => chooseDealer(game, game.players[seat].id);
const fine = hand({ side: 0, points: -5, bags: 2, note: 'Late' });
const newTarget = (game) => updateRules(game, { targetScore: 300 });

const fresh = newGame({ targetScore: 150, renege: 'tricks' });
const one = after(fresh, hand(PLAIN_HAND));
const bidding = after(one, bids([1, 2, 3, 4]));

test.each([
  ['another round', one, [hand(PLAIN_HAND)]],
  ['bids', one, [bids([1, 2, 3, 4])]],
  ['a round scored on other bids', bidding, [reopenBids, hand(PLAIN_HAND)]],
  ['the win', one, [hand(BIG_HAND)]],
  ['an adjustment', one, [fine]],
  ['End Game', one, [endGame]],
  ['Pick a winner', one, [name(0)]],
  ['Pick a winner after End Game', after(one, endGame), [resumeGame, name(0)]],
  ['a round after Resume', after(one, endGame), [resumeGame, hand(PLAIN_HAND)]],
  ['new rules', fresh, [newTarget]],
  ['a name, and then another', after(one, rename('Ann', 'Anne')), [rename('Anne', 'Annie')]],
])('%s makes a later state', (_, before, moves) => {
  const later = after(before, ...moves);
  expect([isSameOrEarlier(before, later), isSameOrEarlier(later, before)]).toEqual([true, false]);
});

// However much later the other device then changes its own copy, and whatever the clocks say.
test.each([
  ['a round', one, hand(PLAIN_HAND), 'round 2'],
  ['other bids', bidding, (game) => withBids(reopenBids(game), [1, 2, 3, 3]), 'round 2'],
  ['cleared bids', bidding, (game) => clearStep(reopenBids(game)), 'round 2'],
  ['a dealer', one, dealer(2), 'round 2'],
  ['a correction', one, correct(BIG_HAND), 'round 1'],
  ['a renege', one, correct([...PLAIN_HAND, 0]), 'round 1'],
  ['a deleted round', one, (game) => deleteRound(game, game.rounds[0].id), 'round 1'],
  ['an adjustment', one, fine, 'adjustments'],
  [
    'a deleted adjustment',
    after(one, fine),
    (game) => deleteAdjustment(game, game.adjustments[0].id),
    'adjustments',
  ],
  ['a winner', one, name(1), 'the result'],
  ['a win taken back', after(one, name(1)), resumeGame, 'the result'],
  ['rules', fresh, newTarget, 'rules'],
])('%s on the other device is something to ask about', (_, shared, edit, difference) => {
  const theirs = after(shared, edit);
  const mine = { ...after(shared, rename('Di', 'Dee')), changedAt: '2099-01-01T00:00:00.000Z' };
  expect([isSameOrEarlier(theirs, mine), isSameOrEarlier(mine, theirs)]).toEqual([false, false]);
  expect(differenceText(mine, theirs)).toBe(`They differ in names and ${difference}.`);
});

test('a name given elsewhere is asked about, though play went on here afterwards', () => {
  const theirs = after(one, rename('Ann', 'Anne'));
  expect(isSameOrEarlier(theirs, after(one, bids([1, 2, 3, 4]), dealer(0), fine))).toBe(false);
});

test('the same round, entered on both devices, is the same', () => {
  const [a, b] = [0, 1].map(() => after(one, hand(BIG_HAND), rename('Ann', 'Anne')));
  expect([isSameOrEarlier(a, b), isSameOrEarlier(b, a)]).toEqual([true, true]);
});

test('a game keeps its last 50 edits, and a copy from before them is asked about', () => {
  const first = after(one, dealer(2));
  const edited = (count) => after(first, ...times(count).map((_, at) => dealer(at % 2)));
  expect([49, 50].map((count) => isSameOrEarlier(first, edited(count)))).toEqual([true, false]);
  expect(edited(60).editIds).toHaveLength(50);
});

test('copies of format 3 with other names are asked about', () => {
  const stored = { ...endGame(one), format: 3 };
  const [a, b] = [stored, renamePlayer(stored, 'Ann', 'Anne')].map(parseStoredGame);
  expect([isSameOrEarlier(a, b), isSameOrEarlier(b, a)]).toEqual([false, false]);
});

test('a template is earlier only than what was made from it', () => {
  const first = template(1);
  const edit = (existing, changes) => toTemplate({ ...existing, ...changes }, existing);
  const [a, b] = [edit(first, { name: 'A' }), edit(first, { name: 'B' })];
  const later = edit(edit(b, { name: 'C' }), { rules: { ...b.rules, nilValue: 50 } });
  expect([first, b, a].map((copy) => isSameOrEarlier(copy, later))).toEqual([true, true, false]);
  expect([differenceText(a, later), copyLines(later, a)]).toEqual([
    'They differ in names and rules.',
    [expect.stringMatching(/^Nil.*: 50$/)],
  ]);
});

test('each copy says what it alone has', () => {
  const mine = after(one, correct([...PLAIN_HAND, 1]), fine, rename('Ann', 'Anne'));
  expect(copyLines(mine, one).slice(2)).toEqual([
    'Round 1 bids: Anne 4, Ben 2, Cy 3, Di 3',
    'Round 1 tricks: Anne 4, Ben 2, Cy 4, Di 3',
    'Round 1: Ben & Di reneged',
    'Adjustment for Anne & Cy: −5 points, +2 bags, Late',
    'Names: Anne',
  ]);
  expect(copyLines(after(bidding, dealer(2)), one)).toEqual([
    'In progress · 1 round scored',
    'Ann & Cy 71, Ben & Di 50',
    'Round 2 (not scored) bids: Ann 1, Ben 2, Cy 3, Di 4',
    'Round 2 dealer: Cy',
  ]);
});
