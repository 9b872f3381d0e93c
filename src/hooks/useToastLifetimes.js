import { useEffect } from 'react';
import { announce } from '../design-system/useAnnouncement';

const SHOWN_MS = { news: 4000, error: 7000 };

/** Speaks each toast once and dismisses it in time, whichever screens it is shown on meanwhile. */
export default function useToastLifetimes(store) {
  useEffect(() => {
    const timers = new Map();
    const follow = ({ toasts, dismissToast }) =>
      toasts
        .filter(({ id }) => !timers.has(id))
        .forEach(({ id, text, tone }) => {
          announce(text);
          timers.set(
            id,
            setTimeout(() => dismissToast(id), SHOWN_MS[tone]),
          );
        });
    follow(store.getState());
    const unsubscribe = store.subscribe(follow);
    return () => {
      unsubscribe();
      timers.forEach((timer) => clearTimeout(timer));
    };
  }, [store]);
}
