// Setup as Winners stay opens it: with the losers' seats empty.

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import HomeTabs from '../../src/navigation/HomeTabs';
import { setupOf } from '../support/games';
import { launch, press, settle, textOf, type } from '../support/phone';

async function openSetupWith(playerNames, shape) {
  const launched = await launch();
  const { navigation } = screen.UNSAFE_getByType(HomeTabs).props;
  const template = { ...setupOf({}, shape), playerNames };
  act(() =>
    navigation.navigate('Setup', { template, waitingNames: setupOf({}, '3 teams').playerNames }),
  );
  await settle();
  TextInput.prototype.focus.mockClear();
  return launched;
}

const seatNames = () => screen.getAllByTestId(/^name-/).map(({ props }) => props.value);

const namingSeat = () =>
  screen.getAllByTestId(/^seat-row-/).findIndex((row) => within(row).queryByTestId('recent-names'));

const fieldsInError = () =>
  screen.queryAllByHintText('Name cannot be empty').map(({ props }) => props.testID);

const focused = () => TextInput.prototype.focus.mock.contexts.map(({ props }) => props.testID);

test('two taps fill the empty seats, with no error and no keyboard', async () => {
  const { store } = await openSetupWith(['Ann', '', 'Cy', '']);
  expect([seatNames(), namingSeat(), fieldsInError()]).toEqual([['Ann', '', 'Cy', ''], 1, []]);
  expect(textOf('recent-names')).toBe('BenDiEdFlo');
  expect(screen.queryByTestId('loaded-template')).toBeNull();
  await press('Ed');
  expect([namingSeat(), fieldsInError()]).toEqual([3, []]);
  await press('Flo');
  expect([namingSeat(), focused()]).toEqual([-1, []]);
  await press('Start');
  expect(store.getState().currentOrLast.players.map(({ name }) => name)).toEqual([
    'Ann',
    'Ed',
    'Cy',
    'Flo',
  ]);
});

test('a picked name is a change to the form, which Back asks about', async () => {
  await openSetupWith(['Ann', '', 'Cy', '']);
  await press('Ed', 'Back');
  expect(screen.getByText('Discard changes?')).toBeVisible();
  await press('Cancel');
  expect(seatNames()).toEqual(['Ann', 'Ed', 'Cy', '']);
});

test('a pick passes over winners who never typed their names', async () => {
  await openSetupWith(['', 'Player 2', '', 'Player 4']);
  await press('Ed', 'Flo');
  expect([seatNames(), namingSeat()]).toEqual([['Ed', 'Player 2', 'Flo', 'Player 4'], -1]);
});

test('a pick while typing takes the keyboard round to an earlier empty seat', async () => {
  await openSetupWith(['Ann', '', '', 'Di', '', ''], '3 teams');
  fireEvent(screen.getByTestId('name-5'), 'focus');
  await type('name-5', 'f');
  await press('Flo');
  expect([namingSeat(), focused(), fieldsInError()]).toEqual([1, ['name-1'], []]);
});

test('an empty seat has an error only once it is edited, or Start is tapped', async () => {
  await openSetupWith(['Ann', '', 'Cy', '']);
  await press('3 teams', '2 teams', 'Progressive');
  expect(fieldsInError()).toEqual([]);
  await type('name-1', 'E');
  await type('name-1', '');
  fireEvent(screen.getByTestId('seat-handle-1'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await settle();
  expect(fieldsInError()).toEqual(['name-0']);
  await press('Start');
  expect([fieldsInError(), focused()]).toEqual([['name-0', 'name-3'], ['name-0']]);
  await press('Ed');
  expect(fieldsInError()).toEqual(['name-3']);
});
