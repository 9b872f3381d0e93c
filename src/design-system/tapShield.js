/**
 * The second half of a double tap would press whatever the first half has put under the finger.
 * So for a moment a shield lies over that spot, and over little else.
 */

import { create } from 'zustand';
import { DOUBLE_TAP_MS } from '../utils/doubleTap';

export const useShieldedSpot = create(() => null);

let timer;

/** A press by keyboard or screen reader has no spot. */
export function shieldSpotOf(pressEvent) {
  const { pageX, pageY } = pressEvent?.nativeEvent ?? {};
  if (!pageX && !pageY) return;
  clearTimeout(timer);
  timer = setTimeout(() => useShieldedSpot.setState(null, true), DOUBLE_TAP_MS);
  useShieldedSpot.setState({ x: pageX, y: pageY }, true);
}

/** A dock's buttons lie where the next screen's do, so a press on one shields the whole dock. */
export const shieldDock = () =>
  useShieldedSpot.setState((spot) => spot && { ...spot, hasDock: true }, true);

export const isJustPressed = () => useShieldedSpot.getState() !== null;
