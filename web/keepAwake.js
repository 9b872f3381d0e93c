/**
 * The keep-awake library for a browser, where its own hook does nothing.
 */

import { useEffect } from 'react';

function holdWakeLock() {
  let lock = null;

  // A page on plain http has no lock, and a hidden page or a phone saving power is refused one.
  function acquire() {
    lock ??= navigator.wakeLock?.request('screen').then(
      (granted) => {
        granted.addEventListener('release', () => {
          lock = null;
        });
        return granted;
      },
      () => {
        lock = null;
      },
    );
  }

  // Hiding the page releases the lock, and after a refusal a tap is the next chance.
  const chances = ['visibilitychange', 'click'];
  chances.forEach((name) => document.addEventListener(name, acquire, true));
  acquire();

  return () => {
    chances.forEach((name) => document.removeEventListener(name, acquire, true));
    lock?.then((granted) => granted?.release());
  };
}

export function useKeepAwake() {
  useEffect(() => holdWakeLock(), []);
}
