import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { endGame } from '../../src/game/moves/lifecycle';
import { BIG_HAND, newGame } from '../support/games';
import {
  enterHand,
  isShown,
  launchWith,
  press,
  relaunch,
  textOf,
  textsOf,
  wait,
} from '../support/phone';

let device;

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  ({ device } = await launchWith(newGame({ targetScore: 100 }), endGame(newGame())));
  await enterHand(BIG_HAND);
  device.failNext(['setItem'], Infinity);
  await press('Finalize');
});

const makeRoom = () => device.failNext([], 0);

async function expectTheWinSaved() {
  expect(isShown('Not saved')).toBe(false);
  await relaunch(device);
  expect(textOf('last-game')).toMatch(/Ann & Cy\p{Co}120/u);
}

test('a win that could not be written says so on every screen, and is retried on a timer', async () => {
  for (const next of ['Back to Games', 'History', 'Templates', 'New template', 'Back', 'Games']) {
    expect(isShown('Not saved')).toBe(true);
    await press(next);
  }
  await wait(60000);
  expect([isShown('Not saved'), textsOf('toast')]).toEqual([true, []]);
  makeRoom();
  await wait(10000);
  await expectTheWinSaved();
});

test('it is retried on going to the background', async () => {
  makeRoom();
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );
  await expectTheWinSaved();
});

test('it is saved as soon as a deleted game makes room', async () => {
  await press('Back to Games', 'History');
  device.beforeCall = () => device.calls.at(-1).method === 'removeItem' && makeRoom();
  fireEvent(screen.getByTestId('history-1'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await press('Delete');
  await expectTheWinSaved();
});
