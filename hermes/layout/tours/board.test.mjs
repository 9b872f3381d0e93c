/**
 * What the table reads: Live Game, Game Over, Games, History and Players, at every table.
 */

import assert from 'node:assert/strict';
import importSource from '../../../e2e/support/source.mjs';
import layoutTest from '../layoutTest.mjs';
import { games, holding, longNamedGame, perSeat, SHAPES } from '../tables.mjs';
import { WINDOW_NAMES } from '../windows.mjs';

const { endGame, finishGame } = await importSource('src/game/moves/lifecycle.js');

const { PLAIN_HAND, play, withBids } = games;

// A list of sides that fits these tables fits the others.
const FULLEST = ['3 teams', '4 players'];

const bottomOf = ({ y, height }) => y + height;

/** The cards' rows are level, and nothing in a card is hidden behind the dock. */
async function assertCardsInView(phone, sideCount, hand) {
  const sides = [...Array(sideCount).keys()];
  for (const window of WINDOW_NAMES) {
    await phone.turn(window, 1);
    const rowsOf = (side) =>
      ['total', 'distance', 'bags', hand].map((row) => {
        const { y, height } = phone.box(`${row}-${side}`);
        return [y - phone.box(`score-${side}`).y, height];
      });
    const first = rowsOf(0).flat();
    sides.forEach((side) => {
      const isLevel = rowsOf(side)
        .flat()
        .every((length, at) => Math.abs(length - first[at]) < 1);
      assert.ok(isLevel, `${window}: the rows of card ${side} are not level`);
    });
    const hidden = bottomOf(phone.box(`${hand}-${sideCount - 1}`)) - phone.box('dock-words').y;
    assert.ok(hidden <= 0, `${window}: the dock hides ${hidden} of the last card`);
  }
}

for (const shape of SHAPES) {
  const fresh = longNamedGame({}, shape);
  const sideCount = Object.keys(fresh.totals).length;
  const bids = perSeat(fresh, 'blindNil', 'nil', 3);
  const played = play(fresh, { side: 0, points: -1000, bags: 9 }, [bids, perSeat(fresh, 6, 7, 0)]);
  const won = play({ ...played, id: 'won' }, { side: 1, points: 1000 });

  layoutTest(
    `board, ${shape}`,
    async (phone, check) => {
      await check('in play');
      await assertCardsInView(phone, sideCount, 'hand');
      if (!FULLEST.includes(shape)) return;
      await phone.tap('round-1');
      await check('breakdown');
      await phone.tap('Close');
      await phone.tap('Back');
      await check('games');
    },
    holding([withBids(play(played, { side: 1, points: 500 }), bids)]),
  );

  layoutTest(
    `scored, ${shape}`,
    async (phone, check) => {
      await check('live');
      await assertCardsInView(phone, sideCount, 'last');
    },
    holding([played]),
  );

  layoutTest(
    `result, ${shape}`,
    async (phone, check) => {
      await phone.tap('last-game');
      await check('game over');
      if (!FULLEST.includes(shape)) return;
      await phone.tap('Back');
      await check('last game');
      await phone.tap('tab-history');
      await check('history');
    },
    holding([won]),
  );
}

const seated = play(longNamedGame({ targetScore: 100 }, '2 teams'), PLAIN_HAND);

layoutTest(
  'the board’s sheets and warnings',
  async (phone, check) => {
    await check('warnings');
    await phone.tap('game-menu');
    await check('menu');
    await phone.tap('Close');
    await phone.tap('dealer');
    await check('dealer');
  },
  holding([
    play(longNamedGame({ setLimit: 1, losingScore: -200, bagLimit: 20 }, '2 teams'), {
      side: 0,
      points: -150,
      bags: 19,
    }),
  ]),
);

layoutTest(
  'other results, and Players',
  async (phone, check) => {
    await phone.tap('last-game');
    await check('shared win');
    await phone.tap('Back');
    await phone.tap('night-standings');
    await check('players');
    await phone.tap('record-0');
    await check('player');
    await phone.tap('Back');
    await phone.tap('choice-games');
    await phone.tap('history-1');
    await check('ended early');
  },
  holding([
    finishGame(
      seated,
      seated.teams.map(({ id }) => id),
    ),
    endGame({ ...seated, id: 'ended' }),
  ]),
);

// Enough for three highlights: Di makes Nil, and then Ben is set.
const EVENTFUL = [
  [
    [4, 2, 3, 'nil'],
    [4, 6, 3, 0],
  ],
  [
    [4, 3, 3, 3],
    [5, 2, 3, 3],
  ],
  PLAIN_HAND,
];

for (const shape of ['2 teams', '4 players']) {
  const nearlyOver = play(games.newGame({}, shape), ...EVENTFUL, {
    side: 0,
    points: shape === '2 teams' ? 250 : 350,
  });

  layoutTest(
    `the result of ${shape} fits above the last toast`,
    async (phone) => {
      await phone.tap('Enter Tricks');
      await phone.tap('Finalize');
      assert.ok(await phone.has('highlight'));
      for (const window of WINDOW_NAMES) {
        await phone.turn(window, 1);
        const cut = bottomOf(phone.box('result')) - (phone.box('toast').y - 10);
        assert.ok(cut <= 0, `${window}: the toast cuts ${cut} of the result`);
      }
    },
    holding([games.withTricks(withBids(nearlyOver, PLAIN_HAND[0]), PLAIN_HAND[1])]),
  );
}
