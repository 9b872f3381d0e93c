/**
 * Drives the real App as its user does. Bids and tricks are given in seat order.
 */

import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions, Modal } from 'react-native';
import App from '../../App';
import createAppStore from '../../src/store/createAppStore';
import { storedWith } from './games';
import { dismissEveryModal } from './IosModal';
import memoryDevice from './memoryDevice';
import rowTaps from './rowTaps';

jest.useFakeTimers();

export function resize(width, height, fontScale = 1) {
  const window = { width, height, fontScale, scale: 3 };
  act(() => Dimensions.set({ window, screen: window }));
}

beforeEach(() => resize(390, 844));

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Long enough for storage and for an overlay to open or close, but not for a toast to leave. */
export async function settle() {
  for (let step = 0; step < 3; step += 1) await wait(200);
}

export async function launch(device = memoryDevice()) {
  dismissEveryModal();
  const store = createAppStore(device);
  store.getState().load();
  render(<App store={store} />);
  await settle();
  return { device, store };
}

export const launchWith = (...games) => launch(memoryDevice(storedWith(games)));

export function relaunch(device) {
  screen.unmount();
  return launch(device);
}

/** The control of that name in the overlay that is up, or else on the screen. */
export function button(name) {
  const overlay = screen.UNSAFE_queryByType(Modal);
  return (overlay ? within(overlay) : screen).getByLabelText(name);
}

export async function press(...names) {
  for (const name of names) {
    fireEvent.press(button(name));
    await settle();
  }
}

export async function tap(...testIds) {
  for (const testId of testIds) fireEvent.press(screen.getByTestId(testId));
  await settle();
}

export async function type(testId, text) {
  fireEvent.changeText(screen.getByTestId(testId), text);
  await wait(0);
}

export async function flip(...ruleKeys) {
  for (const key of ruleKeys) {
    const toggle = screen.getByTestId(`rule-${key}`);
    fireEvent(toggle, 'valueChange', !toggle.props.value);
    await wait(0);
  }
}

export const valueOf = (testId) => screen.getByTestId(testId).props.value;

const flatten = (node) =>
  typeof node === 'string' ? node.replaceAll('\u00A0', ' ') : node.children.map(flatten).join('');

export const textOf = (testId) => flatten(screen.getByTestId(testId));

export const textsOf = (testId) => screen.queryAllByTestId(testId).map(flatten);

const textsBySide = (pattern) =>
  screen
    .queryAllByTestId(pattern)
    .sort((a, b) => a.props.testID.localeCompare(b.props.testID))
    .map(flatten);

export const shownTotals = () => textsBySide(/^total-\d/);

export const shownBags = () => textsBySide(/^bags-\d/).map((text) => parseInt(text, 10));

export const shownValues = () => textsOf(/^value-/);

export const isShown = (text) => screen.queryAllByText(text).length > 0;

export const seatsInRowOrder = () =>
  screen.getAllByTestId(/^entry-\d/).map(({ props }) => Number(props.testID.slice(-1)));

export const testIdsOf = (pattern) =>
  screen.queryAllByTestId(pattern).map(({ props }) => props.testID);

/** `values` is a list by seat, or an object with some of the seats. */
export const fillRows = (values) =>
  tap(
    ...Object.entries(values).flatMap(([seat, value]) => rowTaps(seat, value, testIdsOf(/^key-/))),
  );

/** Presses that all arrive before the next render. */
export const burst = (...elements) =>
  act(() => elements.forEach((element) => fireEvent.press(element)));

export async function enterBids(bids) {
  await press('Enter Bids');
  await fillRows(bids);
  await press('Save bids');
}

export async function enterHand([bids, tricks]) {
  await enterBids(bids);
  await press('Enter Tricks');
  await fillRows(tricks);
}

export async function playHand(hand) {
  await enterHand(hand);
  await press('Finalize');
}

export const openMenuItem = (item) => press('Game menu', item);

export const startDefaultGame = async () => {
  const launched = await launch();
  await press('New Game', 'Start');
  return launched;
};
