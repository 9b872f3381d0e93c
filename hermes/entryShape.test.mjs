/**
 * Where entry's rows and keys lie on a phone.
 */

import assert from 'node:assert/strict';
import { boxOf, holds } from './layout/reach.mjs';
import { games, holding, longNamedGame, perSeat, SHAPES } from './layout/tables.mjs';
import phoneTest from './support/phoneTest.mjs';
import { visibleViews } from './support/screen.mjs';
import { fillRows } from './support/table.mjs';

const viewsLike = (phone, testId) =>
  visibleViews(phone.laidOut().tree).filter(({ props }) => testId.test(props.testID));

const rowsOf = (phone) =>
  viewsLike(phone, /^entry-(team-)?\d/).map(({ props }) => phone.box(props.testID));

/** For each column, where its keys begin. Nil stands for 0. */
function columnsOf(phone) {
  const columns = {};
  for (const { props, frame } of viewsLike(phone, /^(key|nil)-/)) {
    const column = props.testID.startsWith('nil') ? 0 : props.testID.split('-').at(-1) % 7;
    columns[column] = new Set([...(columns[column] ?? []), Math.round(frame.x)]);
  }
  return Object.values(columns).map((starts) => [...starts]);
}

function assertAllRowsInView(phone) {
  const view = phone.box('entry-rows');
  assert.ok(
    rowsOf(phone).every((row) => holds(view, row)),
    `A row is out of view in ${JSON.stringify(view)}`,
  );
}

for (const shape of SHAPES) {
  const game = longNamedGame({}, shape);
  phoneTest(
    `with ${shape}, a number keeps its column, and the rows stand still on the dock`,
    async (phone) => {
      await phone.tap('Enter Bids');
      const columns = columnsOf(phone);
      assert.deepEqual(
        columns.map(({ length }) => length),
        Array(7).fill(1),
      );
      const rows = rowsOf(phone);
      assertAllRowsInView(phone);
      const gap = phone.box('dock-words').y - rows.at(-1).y - rows.at(-1).height;
      assert.ok(gap < 24, `The rows end ${gap} above the dock’s words`);
      await fillRows(phone, perSeat(game, 6, 'blindNil', 5));
      assert.deepEqual(rowsOf(phone), rows);

      await phone.tap('Save bids');
      await phone.tap('Enter Tricks');
      assert.deepEqual(columnsOf(phone), columns);
      const counting = rowsOf(phone);
      await fillRows(phone, game.players.length < 4 ? [6, 7] : [6, 6, 1]);
      assert.deepEqual(rowsOf(phone), counting);
      if (game.mode !== 'teams') return;
      await phone.tap('By team');
      assert.deepEqual(columnsOf(phone), columns);
    },
    { ...holding([game]), platforms: ['ios'] },
  );
}

phoneTest(
  'four rows fit every window, and the switch and the dock’s words keep their places',
  async (phone) => {
    await phone.tap('Enter Bids');
    assert.ok(phone.box('key-0-1').height >= 52);
    for (const name of ['small', 'smallSideways', 'tablet', 'largeSideways']) {
      await phone.turn(name);
      assertAllRowsInView(phone);
      const { width, insets } = phone.laidOut().window;
      const byTeam = phone.box('By team');
      assert.ok(byTeam.width < 100 && byTeam.x + byTeam.width <= width - insets.right - 7);
    }
    assert.ok(phone.box('dock-words').width > 400);
  },
  holding([games.newGame()]),
);

phoneTest(
  'on a small phone, six players are told that rows lie out of view',
  async (phone) => {
    await phone.tap('Enter Tricks');
    await fillRows(phone, [4, 3, 3, 3]);
    await phone.sees('2 more rows below');
    await phone.sees('Ed and Flo took none');
    await phone.tap('key-5-0');
    assert.match(await phone.read('more-rows'), /^↑ \d more rows? above$/);
  },
  {
    ...holding([games.withBids(games.newGame({}, '3 teams'), [2, 2, 2, 2, 2, 'nil'])]),
    window: 'small',
  },
);

phoneTest(
  'on a small phone, the way out of 17 tricks is beside the reason',
  async (phone) => {
    await phone.tap('Enter Tricks');
    await fillRows(phone, [6, 6, 5]);
    await phone.sees('Tricks must total 13\n4 too many\nPlay 17 tricks');
    assert.ok(holds(phone.box('dock-words'), phone.box('adopt-deal')));
  },
  { ...holding([games.withBids(games.newGame({}, '3 players'), [5, 5, 5])]), window: 'small' },
);

phoneTest(
  'a score of many lines is whole on its card, in the room of the old total',
  async (phone) => {
    await phone.tap('Enter Tricks');
    await fillRows(phone, [2, 3, 4, 4]);
    const view = phone.box('side-0');
    const lines = viewsLike(phone, /^line-points$/).map((line) => boxOf(line));
    assert.deepEqual(
      lines.map((line) => holds(view, line)),
      [true, true, true, false],
    );
    // Set at 5, a failed Blind Nil, and its two bags on top of nine.
    assert.match(await phone.read('stake-0'), /−50\n.*\n−200\n.*\n−100\nTotal\n120\s→\s−230$/);
    assert.match(await phone.read('stake-1'), /\+61\nTotal\n0\s→\s61$/);

    await phone.tap('plus-3');
    assert.match(await phone.read('stake-0'), /\n120\n9 bags\n/);
  },
  holding([
    games.withBids(games.play(games.newGame(), { side: 0, points: 120, bags: 9 }), [
      'blindNil',
      3,
      5,
      3,
    ]),
  ]),
);
