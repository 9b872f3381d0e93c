/**
 * Android's back button, for a browser: it closes the overlay that is up, or else the screen.
 */

import { useEffect } from 'react';

const handlers = new Set();
let navigation = null;
let onChange = () => {};

/** Stands in for React Native's. Every mounted react-native-modal holds a handler. */
export const BackHandler = {
  addEventListener(eventName, handler) {
    handlers.add(handler);
    onChange();
    return {
      remove() {
        handlers.delete(handler);
        onChange();
      },
    };
  },
};

/** Stands in for the hook of React Navigation's container, which does nothing in a browser. */
export function useBackButton(container) {
  useEffect(() => {
    navigation = container;
    const unsubscribe = container.current.addListener('state', () => onChange());
    onChange();
    return () => {
      unsubscribe();
      navigation = null;
      onChange();
    };
  }, [container]);
}

const hasScreenBelow = () => Boolean(navigation?.current?.canGoBack());

export const canGoBack = () => handlers.size > 0 || hasScreenBelow();

/** Gives false when the app has nowhere to go back to. */
export function goBack() {
  if ([...handlers].reverse().some((handler) => handler())) return true;
  // As on Android, an overlay that is fading out still takes the press.
  if (document.querySelector('[aria-modal]')) return true;
  if (!hasScreenBelow()) return false;
  navigation.current.goBack();
  return true;
}

/** Calls `listener` whenever `canGoBack` may have changed. */
export function watchBack(listener) {
  onChange = listener;
}
