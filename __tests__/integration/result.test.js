import { screen, within } from '@testing-library/react-native';
import { Share, StyleSheet } from 'react-native';
import { palettes } from '../../src/design-system/palettes';
import { createGame, endGame, finishGame } from '../../src/game/moves/lifecycle';
import {
  BIG_HAND,
  BOTH_SET,
  newGame,
  PLAIN_HAND,
  play,
  setupOf,
  withBids,
  datedAt,
} from '../support/games';
import {
  isShown,
  launchWith,
  openMenuItem,
  press,
  resize,
  shownTotals,
  tap,
  testIdsOf,
  textOf,
  textsOf,
  type,
} from '../support/phone';

const chartWords = () => screen.getByTestId('score-chart').props.accessibilityLabel;

async function openLast(game) {
  await launchWith(game);
  await tap('last-game');
}

const B_TAKES_ALL = [
  ['nil', 6, 2, 6],
  [0, 7, 0, 6],
];
const lineOf = (side) => screen.getByTestId(`chart-line-${side}`).props;

describe('the result', () => {
  test('fills the winner’s card with its own colour, and gives it the strong line', async () => {
    await openLast(play(newGame({ targetScore: 100 }), B_TAKES_ALL));
    expect(screen.getByTestId('winner-card')).toHaveStyle({
      backgroundColor: palettes.light.side1,
    });
    expect([testIdsOf(/^total-/), shownTotals()]).toEqual([
      ['total-1', 'total-0'],
      ['80', '121'],
    ]);
    expect(textsOf('highlight')).toEqual(['Ann made Nil in round 1']);
    expect([lineOf(1).strokeDasharray, lineOf(0).strokeDasharray]).toEqual([undefined, [7, 4]]);
    expect(lineOf(1).strokeWidth).toBeGreaterThan(lineOf(0).strokeWidth);
  });

  test('fills a card for each side that shares the win, and none if it ended early', async () => {
    const game = play(newGame({}, '4 players'), PLAIN_HAND);
    await openLast(finishGame(game, [game.players[1].id, game.players[2].id]));
    const fills = screen.getAllByTestId('winner-card');
    expect(fills).toHaveLength(2);
    expect(fills[0]).toHaveStyle({ backgroundColor: palettes.light.side2 });
    expect(fills[1]).toHaveStyle({ backgroundColor: palettes.light.side1 });
    expect(testIdsOf(/^total-/)).toEqual(['total-2', 'total-1', 'total-0', 'total-3']);
    screen.unmount();
    await openLast(endGame(game));
    expect([textOf('winner'), testIdsOf('winner-card')]).toEqual(['Ended early', []]);
    expect(shownTotals()).toEqual(['40', '20', '31', '30']);
  });

  test('names a side in larger type only where its row has the height', async () => {
    await openLast(endGame(play(newGame({}, '4 players'), PLAIN_HAND)));
    const sizeOfName = () =>
      StyleSheet.flatten(within(screen.getByTestId('result')).getByText('Ann').props.style)
        .fontSize;
    const upright = sizeOfName();
    resize(640, 360);
    expect([upright, sizeOfName()]).toEqual([19, 16]);
  });

  test('opened by Correct scores, puts the rounds straight under the totals', async () => {
    await launchWith(play(newGame({ targetScore: 100 }), B_TAKES_ALL));
    await press('History');
    await tap('history-0');
    const parts = () => testIdsOf(/^(highlight|score-chart|round-1)$/);
    expect(parts()).toEqual(['highlight', 'score-chart', 'round-1']);
    await press('Past game menu', 'Correct scores');
    expect([parts(), isShown('Tap a round to correct it')]).toEqual([['round-1'], true]);
    await press('Back to Games');
    expect(isShown('No game in progress')).toBe(true);
  });

  test('guesses no verb for a team’s own name, which its ⋯ menu can change', async () => {
    await openLast(play(newGame({ targetScore: 100 }), BIG_HAND));
    await tap('game-menu');
    expect(textsOf(/^menu-/)).toEqual(['Edit Names', 'View Rules'].map(expect.stringContaining));
    await press('Close');
    await openMenuItem('Edit Names');
    await type('team-name-0', 'The Smiths');
    await press('Save');
    expect(textOf('winner')).toBe('The Smiths won');
  });
});

describe('the score chart', () => {
  test('tells the game in words, on Game Over and in History', async () => {
    await openLast(
      play(newGame({ targetScore: 100 }), BOTH_SET, { side: 1, points: 30 }, BIG_HAND, BIG_HAND),
    );
    const words =
      'Running totals over 3 rounds. Target 100. Ann & Cy ended on 100, lowest −140 after round 1. ' +
      'Ben & Di ended on −90, lowest −140 after round 1. The lead changed 1 time, last to Ann & Cy in round 2';
    expect([chartWords(), textsOf(/^chart-key/)]).toEqual([words, ['Ann & Cy', 'Ben & Di']]);
    await press('Back to Games', 'History');
    await tap('history-0');
    expect(chartWords()).toBe(words);
  });

  test('names four sides, dashes each its own way, and has no target in Progressive', async () => {
    const setup = {
      ...setupOf({ roundStyle: 'progressive' }, '4 players'),
      playerNames: ['Ann', 'al', 'Cy', 'Di'],
    };
    await openLast(endGame(play(createGame(setup), PLAIN_HAND)));
    expect(textsOf(/^chart-key/)).toEqual(['Ann', 'al', 'Cy', 'Di']);
    const dashes = screen
      .getAllByTestId(/^chart-line/)
      .map(({ props }) => `${props.strokeDasharray}`);
    expect([new Set(dashes).size, screen.queryByTestId('chart-target')]).toEqual([4, null]);
  });

  test('is left out when nothing was scored', async () => {
    await openLast(endGame(withBids(newGame(), [3, 3, 3, 3])));
    expect([isShown('Game Over'), screen.queryByTestId('score-chart')]).toEqual([true, null]);
  });

  test('shows adjustments made before any round', async () => {
    await openLast(endGame(play(newGame(), { side: 1, points: 40 })));
    expect(chartWords()).toBe(
      'Running totals over 0 rounds. Target 500. Ann & Cy ended on 0. Ben & Di ended on 40. Only Ben & Di led',
    );
  });
});

describe('Share', () => {
  const sheet = jest.spyOn(Share, 'share');
  beforeEach(() => sheet.mockReset().mockResolvedValue({ action: Share.sharedAction }));

  const on = (hour, game) => datedAt(new Date(2026, 2, 14, hour).toISOString(), game);

  test('sends the result, its date, the series and the highlights', async () => {
    await launchWith(
      ...[21, 20].map((hour) => on(hour, play(newGame({ targetScore: 100 }), B_TAKES_ALL))),
    );
    await tap('last-game');
    await press('Share');
    expect(sheet.mock.lastCall[0].message.split('\n')).toEqual([
      'Spades: Ben & Di win',
      'Ben & Di: 121',
      'Ann & Cy: 80',
      'After 1 round · Reached 100 points',
      'Saturday, Mar 14, 2026',
      'Game 2. Ben & Di lead 2–0',
      '',
      'Ann made Nil in round 1',
    ]);
    expect(textsOf('toast')).toEqual([]);
  });

  test('sends a past game that was ended early, and says when it cannot', async () => {
    await launchWith(
      on(
        20,
        endGame(
          play(newGame({}, '2 players'), [
            [6, 7],
            [6, 7],
          ]),
        ),
      ),
    );
    await press('History');
    await tap('history-0');
    sheet.mockRejectedValue(new Error('No activity'));
    await press('Share');
    expect(sheet).toHaveBeenCalledWith({
      message: 'Spades: Ended early\nBen: 70\nAnn: 60\nAfter 1 round\nSaturday, Mar 14, 2026',
    });
    expect(isShown('Could not share the result')).toBe(true);
  });
});
