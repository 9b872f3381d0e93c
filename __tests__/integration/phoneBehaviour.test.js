import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, TextInput, View } from 'react-native';
import { newGame } from '../support/games';
import { launch, launchWith, press, settle, tap, type } from '../support/phone';

const spoken = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

beforeEach(() => jest.clearAllMocks());

test('End Game’s dialog waits until iOS has dismissed the menu', async () => {
  await launchWith(newGame());
  await press('Game menu', 'End Game');
  expect(screen.getByText('End this game?')).toBeVisible();
});

test('only the edge swipes back', async () => {
  await launchWith(newGame());
  await press('Enter Bids');
  const screens = screen.UNSAFE_root.findAll(({ type: host }) => host === 'RNSScreen');
  expect(screens.at(-1).props.fullScreenSwipeEnabled).toBe('false');
});

test('the entry prompt and a field’s error are spoken', async () => {
  await launchWith(newGame());
  await press('Enter Bids');
  await tap('key-0-4');
  expect(spoken()).toContainEqual(expect.stringMatching(/^Ben to bid/));
  await press('Back', 'Game menu', 'Edit Names');
  await type('name-0', '');
  await settle();
  expect(spoken().at(-1)).toBe('Seat 1 · Team A: Name cannot be empty');
});

test('a backdrop closes its sheet, and is no control to a screen reader', async () => {
  await launchWith(newGame());
  await press('Game menu');
  expect(screen.queryByTestId('backdrop')).toBeNull();
  fireEvent.press(screen.getByTestId('backdrop', { includeHiddenElements: true }));
  await settle();
  expect(screen.queryByText('This game')).toBeNull();
});

test('the template name takes the focus once its dialog is up, and leaves the page behind alone', async () => {
  await launch();
  await press('New Game');
  fireEvent(screen.UNSAFE_getAllByType(ScrollView).at(-1), 'layout', {
    nativeEvent: { layout: { height: 500 } },
  });
  await press('Save as template');
  expect(TextInput.prototype.focus.mock.contexts.at(-1).props.testID).toBe('template-name');
  fireEvent(screen.getByTestId('template-name'), 'focus');
  expect(View.prototype.measureLayout).not.toHaveBeenCalled();
  fireEvent(screen.getByTestId('name-0', { includeHiddenElements: true }), 'focus');
  expect(View.prototype.measureLayout).toHaveBeenCalled();
});
