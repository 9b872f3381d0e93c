import fc from 'fast-check';
import { openRoundOf } from '../../../src/game/gameState';
import { bidOf, rowsOf, stepOf } from '../../../src/game/round/roundShape';
import { parseStoredGame } from '../../../src/game/stored/storedGame';
import createAppStore from '../../../src/store/createAppStore';
import createRoundEntryStore from '../../../src/store/entry/createRoundEntryStore';
import { anyShape, command, SEEDED } from '../../support/arbitraries';
import { setupOf } from '../../support/games';
import memoryDevice from '../../support/memoryDevice';

const anyTap = fc.oneof(
  command(10, 'key', fc.nat(7)),
  command(3, 'toggle', fc.nat(), fc.constantFrom('nil', 'blindNil')),
  command(3, 'row', fc.nat()),
  command(3, 'step', fc.nat(), fc.constantFrom(-1, 1)),
  command(1, 'clear'),
  command(2, 'enterByTeam', fc.boolean()),
  command(1, 'openTeam', fc.nat()),
  command(3, 'saveBids'),
  command(1, 'reopenBids'),
);

const isNilValue = (value) => typeof value === 'string';

/** The pad's rules, on a plain list of values: where the highlight goes once row `at` is set. */
function nextAfter(values, at, wasEmpty) {
  const below = [...values.keys()].slice(at + 1);
  const empty = [...below, ...values.keys()].find((row) => values[row] === undefined);
  return empty ?? (wasEmpty ? undefined : below.find((row) => !isNilValue(values[row]))) ?? -1;
}

function opening(values) {
  const empty = values.indexOf(undefined);
  return empty >= 0 ? empty : values.findIndex((value) => !isNilValue(value));
}

test('a key, toggle or stepper changes no row but the one highlighted or touched', async () => {
  const anyTaps = fc.array(anyTap, { minLength: 80, maxLength: 80 });
  await fc.assert(
    fc.asyncProperty(anyShape, anyTaps, async (shape, taps) => {
      const store = createAppStore(memoryDevice());
      await store.getState().load();
      store.getState().startGame(setupOf({}, shape));
      const { actions, getState } = createRoundEntryStore(store);

      function look() {
        const { game } = store.getState();
        const round = openRoundOf(game);
        const rows = rowsOf(game, round);
        const valueOf = ({ id }) => {
          const bid = bidOf(round, id);
          if (stepOf(round) === 'tricks') return round.tricks[id];
          return bid?.kind === 'normal' ? bid.amount : bid?.kind;
        };
        const at = rows.findIndex(({ id }) => id === getState().highlightedId);
        return { game, rows, values: rows.map(valueOf), at, step: stepOf(round) };
      }

      for (const [name, pick, extra] of taps) {
        const { game, rows, values, at, step } = look();
        const row = pick % rows.length;
        const withValue = (changed, value) =>
          values.map((old, other) => (other === changed ? value : old));
        const expectRows = (expected, highlighted) =>
          expect(look()).toMatchObject({ values: expected, at: highlighted });

        if (name === 'key') {
          actions.pressKey(pick);
          const expected = withValue(at, pick);
          expectRows(expected, at < 0 ? -1 : nextAfter(expected, at, values[at] === undefined));
        } else if (name === 'row') {
          actions.highlight(rows[row].id);
          expectRows(values, row);
        } else if (name === 'step') {
          actions.step(rows[row].id, extra);
          const from = isNilValue(values[row]) ? 0 : (values[row] ?? 0);
          const isKept = isNilValue(values[row]) && extra < 0;
          expectRows(isKept ? values : withValue(row, Math.min(13, Math.max(0, from + extra))), at);
        } else if (name === 'toggle') {
          if (step === 'bids' && !rows[row].isTeam) {
            actions.toggle(rows[row].id, extra);
            const isOn = values[row] !== extra;
            const expected = withValue(row, isOn ? extra : look().values[row]);
            expect(isNilValue(expected[row])).toBe(isOn);
            expectRows(
              expected,
              isOn && row === at ? nextAfter(expected, at, values[at] === undefined) : at,
            );
          }
        } else if (name === 'openTeam') {
          if (step === 'bids' && rows[row].isTeam) {
            actions.openTeam(rows[row].id);
            expect(look().rows).toHaveLength(rows.length + 1);
          }
        } else {
          actions[name](pick);
          const after = look();
          if (name === 'clear')
            expect(after.values.filter((value) => value !== undefined)).toEqual([]);
          if (after.game !== game) expect(after.at).toBe(opening(after.values));
        }
        expect(parseStoredGame(look().game)).toEqual(look().game);
      }
    }),
    { ...SEEDED, numRuns: 80 },
  );
});
