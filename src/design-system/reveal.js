import {
  createContext, useContext, useEffect, useRef,
} from 'react';

export const NOTHING_TO_REVEAL = () => {};

export const RevealContext = createContext(NOTHING_TO_REVEAL);

/** A ref for a view that the screen keeps scrolled into sight while `isWanted`. */
export function useReveal(isWanted, contentKey) {
  const reveal = useContext(RevealContext);
  const ref = useRef(null);
  useEffect(() => (isWanted ? reveal(ref.current) : undefined), [isWanted, contentKey, reveal]);
  return ref;
}
