import fc from 'fast-check';
import { reseated, seatOrderFor } from '../../../src/game/forms/reseating';
import { SEEDED } from '../../support/arbitraries';

const NAMES = ['Ann', 'Ben', 'Cy', 'Di', 'Ed', 'Flo'];
const UNNAMED = NAMES.map((_, seat) => `Player ${seat + 1}`);

/** Setup's two controls, and the names that it shows. A tap is a mode, or a number of sides. */
function tableOf() {
  const sideCounts = { teams: 2, individual: 4 };
  let mode = 'teams';
  let names = UNNAMED;
  const shape = () => ({ mode, sideCount: sideCounts[mode] });
  const shown = () => names.slice(0, sideCounts[mode] * (mode === 'teams' ? 2 : 1));
  return {
    shown,
    type(typed) {
      names = names.map((name, seat) => (seat < shown().length && typed[seat]) || name);
    },
    tap(...choices) {
      for (const choice of choices) {
        const before = shape();
        if (typeof choice === 'string') mode = choice;
        else if (mode === 'individual' || choice < 4) sideCounts[mode] = choice;
        const order = seatOrderFor(names, before, shape());
        if (order) names = reseated(names, order);
      }
    },
  };
}

const namedIn = (names) => names.filter((name) => NAMES.includes(name));

const anyPath = fc.array(fc.constantFrom('teams', 'individual', 2, 3, 4), {
  maxLength: 12,
  size: 'max',
});

test('any path through modes and sizes keeps the typed names, in order', () => {
  const anySeats = fc.array(fc.boolean(), { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(anyPath, anySeats, anyPath, (first, isTyped, path) => {
      const table = tableOf();
      table.tap(...first);
      table.type(NAMES.map((name, seat) => isTyped[seat] && name));
      const typed = namedIn(table.shown());
      for (const choice of [...path, 'teams', 3]) {
        table.tap(choice);
        const shown = table.shown();
        const named = namedIn(shown);
        expect(named).toEqual(typed.filter((name) => named.includes(name)));
        if (shown.length >= 4) expect(named).toHaveLength(Math.min(typed.length, shown.length));
        expect(shown.filter((name, seat) => name !== UNNAMED[seat])).toEqual(named);
      }
    }),
    { ...SEEDED, numRuns: 500 },
  );
});

test.each([
  [[], 4, [3, 'individual'], ['Ann', 'Ben', 'Cy', 'Di']],
  [[], 4, [3, 'individual', 3], ['Ann', 'Ben', 'Cy']],
  [[], 4, [3, 'individual', 'teams'], ['Ann', 'Ben', 'Player 3', 'Cy', 'Di', 'Player 6']],
  [[3], 4, [2], ['Ann', 'Ben', 'Cy', 'Di']],
  [[3], 6, ['individual'], ['Ann', 'Ben', 'Cy', 'Di']],
  [[3], 6, [2], ['Ann', 'Ben', 'Di', 'Ed']],
])('after %j, %i names and %j give %j', (first, count, path, shown) => {
  const table = tableOf();
  table.tap(...first);
  table.type(NAMES.slice(0, count));
  table.tap(...path);
  expect(table.shown()).toEqual(shown);
});

test('a third team that alone has names stays together at two teams', () => {
  const table = tableOf();
  table.tap(3);
  table.type({ 2: 'Cy', 5: 'Flo' });
  table.tap(2);
  expect(table.shown()).toEqual(['Player 1', 'Cy', 'Player 3', 'Flo']);
});
