import { fireEvent, screen, within } from '@testing-library/react-native';
import fc from 'fast-check';
import { enterByTeam } from '../../src/game/moves/entry';
import { parseStoredGame } from '../../src/game/stored/storedGame';
import { SEEDED } from '../support/arbitraries';
import { newGame, SHAPES, withBids } from '../support/games';
import { isShown, launchWith, press, shownValues, textsOf, wait } from '../support/phone';

const CONTROLS = /^(key|nil|blind|plus|minus)-/;

const bidding = Object.keys(SHAPES).map((shape) => [shape, newGame({}, shape)]);
const TABLES = [
  ...bidding,
  ...bidding.map(([shape, game]) => [
    `${shape}, counting`,
    withBids(
      game,
      game.players.map(({ seat }) => ['nil', 6][seat] ?? 2),
    ),
  ]),
  ['2 teams by team', enterByTeam(newGame(), true)],
  ['3 teams that may bid blind', newGame({ blindBid: 'made' }, '3 teams')],
  ['4 players who may bid blind', newGame({ blindBid: 'made' }, '4 players')],
  ['3 teams by team, counting', withBids(newGame({}, '3 teams'), [4, 4, 4])],
];

test.each(TABLES)('with %s, no tap changes another row', async (name, game) => {
  const { store } = await launchWith(game);
  await press(isShown('Enter Bids') ? 'Enter Bids' : 'Enter Tricks');
  const taps = fc.sample(fc.noBias(fc.tuple(fc.nat(), fc.nat(), fc.constantFrom(0, 0, 600))), {
    seed: SEEDED.seed + name.length,
    numRuns: 50,
  });

  for (const [rowPick, controlPick, pauseMs] of taps) {
    const rows = screen.getAllByTestId(/^entry-(team-)?\d/);
    const at = rowPick % rows.length;
    const controls = within(rows[at]).getAllByTestId(CONTROLS);
    const control = controls[controlPick % controls.length];
    const { testID, accessibilityState } = control.props;
    const expected = shownValues();
    fireEvent.press(control);
    const asks = isShown('Clear these bids?');
    expect(asks).toBe(testID.startsWith('nil-team') && expected[at] !== '');
    if (asks) await press('Clear');
    await wait(pauseMs);

    const isLiveKey = testID.startsWith('key-') && !accessibilityState.disabled;
    const own = isLiveKey ? testID.split('-').at(-1) : expect.any(String);
    expected.splice(at, 1, ...(testID.startsWith('nil-team') ? ['', ''] : [own]));
    expect(shownValues()).toEqual(expected);
  }
  expect(textsOf('toast')).toEqual([]);
  expect(parseStoredGame(store.getState().currentOrLast)).toEqual(store.getState().currentOrLast);
});
