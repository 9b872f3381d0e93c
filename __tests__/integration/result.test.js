import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createGame, endGame } from '../../src/game/moves/lifecycle';
import { BIG_HAND, BOTH_SET, newGame, PLAIN_HAND, play, setupOf } from '../support/games';
import { isShown, launchWith, press, tap, textsOf } from '../support/phone';

const chartWords = () => screen.getByTestId('score-chart').props.accessibilityLabel;

async function openLast(game) {
  await launchWith(game);
  await tap('last-game');
}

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
    await openLast(endGame(newGame()));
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

  test('sends the winner, the sides with the highest first, and the rounds', async () => {
    await openLast(
      play(newGame({ targetScore: 100 }), [
        [1, 6, 2, 6],
        [0, 7, 0, 6],
      ]),
    );
    await press('Share');
    expect(sheet.mock.calls).toEqual([
      [
        {
          message:
            'Spades: Ben & Di win\nBen & Di: 121\nAnn & Cy: −30\nAfter 1 round · Reached 100 points\n\nAfter round 1: Ben & Di 121, Ann & Cy −30',
        },
      ],
    ]);
    expect(textsOf('toast')).toEqual([]);
  });

  test('sends a past game that was ended early, and says when it cannot', async () => {
    await launchWith(
      endGame(
        play(newGame({}, '2 players'), [
          [6, 7],
          [6, 7],
        ]),
      ),
    );
    await press('History');
    await tap('history-0');
    sheet.mockRejectedValue(new Error('No activity'));
    await press('Share');
    expect(sheet).toHaveBeenCalledWith({
      message:
        'Spades: Ended early\nBen: 70\nAnn: 60\nAfter 1 round\n\nAfter round 1: Ben 70, Ann 60',
    });
    expect(isShown('Could not share the result')).toBe(true);
  });
});
