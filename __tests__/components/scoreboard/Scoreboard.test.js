import { act, render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Scoreboard from '../../../src/components/scoreboard/Scoreboard';
import { markRenege, setBid } from '../../../src/game/moves/entry';
import { renameAll } from '../../../src/game/moves/lifecycle';
import { newGame, play, SHAPES, sideIdAt, toBid, withBids } from '../../support/games';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Each row's own height, from the top. The hand's well has one height, whatever is in it. */
function rowsOf(node) {
  if (typeof node === 'string') return [];
  const { height, minHeight, lineHeight } = StyleSheet.flatten(node.props.style) ?? {};
  const own = typeof node.type === 'string' && (height ?? minHeight ?? lineHeight);
  return own ? [own] : node.children.flatMap(rowsOf);
}

function statesOf(shape) {
  const plain = newGame({ renege: 'lose', setLimit: 2, losingScore: -500 }, shape);
  const start = renameAll(plain, {
    playerNames: SHAPES[shape].playerNames,
    teamNames: SHAPES[shape].teamNames.map((name, index) => (index ? name : 'The Smiths')),
  });
  const perSeat = (first, second, rest) =>
    start.players.map((_, seat) => [first, second][seat] ?? rest);
  const bids = perSeat('blindNil', 1, 1);
  const scored = play(start, { side: 1, points: 470 }, [perSeat(13, 1, 0), perSeat(12, 1, 0)], {
    side: 0,
    points: -300,
    bags: 9,
  });
  const inPlay = withBids(scored, bids);
  return [
    start,
    scored,
    setBid(scored, scored.players[0].id, toBid(4)),
    inPlay,
    markRenege(inPlay, sideIdAt(inPlay, 0)),
  ];
}

test.each(Object.keys(SHAPES))(
  'the cards of %s have level rows in every state of a round',
  (shape) => {
    for (const [width, height] of [
      [360, 640],
      [852, 393],
    ]) {
      act(() => Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } }));
      for (const game of statesOf(shape)) {
        render(
          <SafeAreaInsetsContext.Provider value={NO_INSETS}>
            <Scoreboard game={game} />
          </SafeAreaInsetsContext.Provider>,
        );
        const [first, ...others] = screen.getAllByTestId(/^score-/).map(rowsOf);
        expect(first.length).toBeGreaterThanOrEqual(6);
        others.forEach((rows) => expect(rows).toEqual(first));
      }
    }
  },
);
