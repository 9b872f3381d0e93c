import { createContext, useContext, useEffect } from 'react';

export const NOTHING_TO_REVEAL = () => {};

export const RevealContext = createContext(NOTHING_TO_REVEAL);

/** Keeps a view scrolled into sight while `isWanted`, and looks again when `contentKey` changes. */
export function useReveal(viewRef, isWanted, { contentKey, roomBelow = 0 } = {}) {
  const reveal = useContext(RevealContext);
  useEffect(
    () => (isWanted ? reveal(viewRef.current, roomBelow) : undefined),
    [viewRef, isWanted, contentKey, roomBelow, reveal],
  );
}
