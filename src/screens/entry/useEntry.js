import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

/** Holds what `createRoundEntryStore` made: for the live round, or for a correction. */
export const EntryContext = createContext(null);

const whole = (state) => state;

/**
 * Follows the part of `{ game, round, results }` that `pick` gives, so that a tap renders
 * only what it changes.
 */
export default function useEntry(pick = whole) {
  return useStore(useContext(EntryContext), useShallow(pick));
}

/** For a tap, which goes by `getState()` and `actions`. A correction has the `corrected` game too. */
export const useEntryApi = () => useContext(EntryContext);
