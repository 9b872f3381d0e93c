import {
  finalizeRound,
  reopenBids,
  saveBids,
  setBid,
  setTricks,
  stepNumber,
} from '../../../src/game/moves/entry';
import { createGame, endGame, renameAll } from '../../../src/game/moves/lifecycle';
import { openRoundOf } from '../../../src/game/gameState';
import { updateRules } from '../../../src/game/moves/ruleChange';
import { dealerOf } from '../../../src/game/round/roundShape';
import {
  BIG_HAND,
  newGame,
  PLAIN_HAND,
  play,
  setupOf,
  toBid,
  totalsOf,
  withBids,
  withTricks,
} from '../../support/games';

const [BIDS, TRICKS] = PLAIN_HAND;
const first = (game) => game.players[0].id;

describe('a new game', () => {
  test('seats partners opposite', () => {
    const { players, teams } = newGame({}, '3 teams');
    const nameOf = (id) => players.find((player) => player.id === id).name;
    expect(teams.map(({ playerIds }) => playerIds.map(nameOf))).toEqual([
      ['Ann', 'Di'],
      ['Ben', 'Ed'],
      ['Cy', 'Flo'],
    ]);
    expect(players.map(({ teamId }) => teamId)).toEqual([...teams, ...teams].map(({ id }) => id));
  });

  test('is dealt by the last seat, then by each seat in turn', () => {
    const game = newGame({}, '3 players');
    expect([1, 2, 3, 4].map((index) => dealerOf(game, { index }).name)).toEqual([
      'Cy',
      'Ann',
      'Ben',
      'Cy',
    ]);
  });

  test.each([
    [{ playerNames: ['Ann', 'Ben', 'Cy'] }, 'does not fit'],
    [{ mode: 'individual' }, 'does not fit'],
    [{ teamNames: ['', 'B'] }, 'Name cannot be empty'],
    [setupOf({ bagLimit: 0 }), 'from 5 to 20'],
  ])('is refused with %j', (change, reason) => {
    expect(() => createGame({ ...setupOf(), ...change })).toThrow(reason);
  });
});

describe('entry', () => {
  test.each([-1, 14, 2.5, NaN, '3', undefined])('refuses a count of %p', (count) => {
    const game = newGame();
    expect(() => setBid(game, first(game), { kind: 'normal', amount: count })).toThrow(
      'from 0 to 13',
    );
    expect(() => setTricks(withBids(game, BIDS), first(game), count)).toThrow('from 0 to 13');
  });

  test.each([
    ['nil', 'blindNil', { allowNil: false }, 'Nil is not allowed'],
    ['blindNil', 'nil', { allowBlindNil: false }, 'Blind Nil is not allowed'],
  ])('refuses a disallowed %s and still takes %s', (refused, allowed, rules, reason) => {
    const game = newGame(rules);
    expect(() => setBid(game, first(game), toBid(refused))).toThrow(reason);
    expect(setBid(game, first(game), toBid(allowed)).rounds[0].bids).toMatchObject([
      { kind: allowed },
    ]);
  });

  test('refuses a nil with an amount, and a stranger', () => {
    const game = newGame();
    expect(() => setBid(game, first(game), { kind: 'nil', amount: 2 })).toThrow('0 tricks');
    expect(() => setBid(game, 'nobody', toBid(2))).toThrow('has no row');
  });

  test('keeps the steps in order', () => {
    const game = newGame();
    expect(() => saveBids(setBid(game, first(game), toBid(1)))).toThrow('Waiting for Ben, Cy & Di');
    expect(() => setTricks(game, first(game), 1)).toThrow('Save the bids first');
    expect(() => finalizeRound(play(game, PLAIN_HAND))).toThrow('Save the bids first');
    expect(() => setBid(withBids(game, BIDS), first(game), toBid(1))).toThrow('already saved');
  });

  test('steps stop at 0 and 13', () => {
    const game = newGame();
    expect(stepNumber(game, first(game), -1).rounds[0].bids[0].amount).toBe(0);
    const full = withTricks(withBids(game, BIDS), [13, 0, 0, 0]);
    expect(stepNumber(full, first(game), 1).rounds[0].tricks[first(game)]).toBe(13);
  });

  test('Back to bids keeps the tricks', () => {
    const reopened = reopenBids(withTricks(withBids(newGame(), BIDS), TRICKS));
    expect(totalsOf(finalizeRound(saveBids(reopened)))).toEqual([71, 50]);
  });

  test('validation wants 13 in every mode, and without it any total goes', () => {
    expect(() =>
      play(newGame({}, '3 players'), [
        [5, 5, 5],
        [6, 6, 5],
      ]),
    ).toThrow('Tricks must total 13');
    expect(
      totalsOf(
        play(newGame({ validateTricks: false }, '2 players'), [
          [13, 13],
          [13, 13],
        ]),
      ),
    ).toEqual([130, 130]);
  });

  test('missing tricks are finalized as 0', () => {
    const game = withBids(newGame({}, '2 players'), [13, 'nil']);
    const scored = finalizeRound(setTricks(game, first(game), 13));
    expect(Object.values(scored.rounds[0].tricks)).toEqual([13, 0]);
    expect(totalsOf(scored)).toEqual([130, 100]);
  });

  test('a game that is over takes no more moves', () => {
    for (const game of [endGame(newGame()), play(newGame({ targetScore: 100 }), BIG_HAND)]) {
      expect(() => setBid(game, first(game), toBid(1))).toThrow('No game is in progress');
      expect(() => endGame(game)).toThrow('No game is in progress');
    }
  });
});

describe('updating the rules', () => {
  test('works after bids are saved, and is locked once a round is finalized', () => {
    const updated = updateRules(withBids(newGame(), BIDS), { targetScore: 300 });
    expect(updated).toMatchObject({
      rules: { targetScore: 300 },
      rounds: [{ state: 'bidsEntered' }],
    });
    const scored = finalizeRound(withTricks(updated, TRICKS));
    expect(() => updateRules(scored, { targetScore: 500 })).toThrow(
      'Rules are locked after the first round',
    );
  });

  test.each(['nilValue', 'blindNilValue', 'bagPenaltyPoints'])('cannot change %s', (key) => {
    expect(() => updateRules(newGame(), { [key]: 55 })).toThrow(
      'Point values and house rules are set when a game starts',
    );
  });

  test('clears only the bids of a kind now disallowed', () => {
    const game = updateRules(withBids(newGame(), ['nil', 'blindNil', 3, 'nil']), {
      allowNil: false,
    });
    expect(openRoundOf(game)).toMatchObject({
      state: 'bidding',
      bids: [{ kind: 'blindNil' }, { amount: 3 }],
    });
  });
});

test('renaming changes only the name strings', () => {
  const game = withBids(play(newGame(), PLAIN_HAND), BIDS);
  const renamed = renameAll(game, {
    teamNames: [' Us ', 'Team B'],
    playerNames: ['Ben', 'Ben', 'Cy', 'Di'],
  });
  expect(JSON.stringify(renamed)).toBe(
    JSON.stringify(game).replace('"Team A"', '"Us"').replace('"Ann"', '"Ben"'),
  );
  expect(() => renameAll(game, { teamNames: [], playerNames: ['Ann'] })).toThrow('needs one name');
});

test('End Game keeps the totals, keeps the unfinished round for Resume, and names no winner', () => {
  const ended = endGame(withBids(play(newGame(), PLAIN_HAND), BIDS));
  expect(ended).toMatchObject({
    status: 'ended',
    winnerSideIds: [],
    rounds: [{ index: 1 }, { state: 'bidsEntered' }],
  });
  expect(totalsOf(ended)).toEqual([71, 50]);
});
