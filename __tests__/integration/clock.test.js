import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { isShown, launchWith, press, settle } from '../support/phone';
import { A_WINS, gameOf } from '../support/players';

async function comeToTheFront(time) {
  jest.setSystemTime(time);
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );
  await settle();
}

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  jest.setSystemTime(new Date(2026, 11, 31, 21, 40));
  await launchWith(gameOf(['Ann', 'Ben', 'Cy', 'Di'], [A_WINS]));
});

test('the last game is no longer today’s when the app comes back three days on', async () => {
  expect(isShown('Today, 9:40 PM')).toBe(true);
  await comeToTheFront(new Date(2027, 0, 3, 12));
  expect(isShown('Thursday, 9:40 PM')).toBe(true);
});

test('Players learns of the new year when the app comes back', async () => {
  await press('History', 'Players');
  expect(isShown('No games in this period')).toBe(false);
  await comeToTheFront(new Date(2027, 0, 1, 12));
  await press('This year');
  expect(isShown('No games in this period')).toBe(true);
});
