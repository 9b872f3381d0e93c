/**
 * The service worker, and the newer version of the site that it may have stored. No phone bundle
 * imports this.
 */

/* eslint-env browser */

import { registerSW } from 'virtual:pwa-register';
import { createStore } from 'zustand';
import { asksBeforeLeaving } from './browserPage';

/** `take` is null until an update is waiting. */
export const siteUpdate = createStore(() => ({ take: null }));

async function reloadAfter(activateWorker) {
  // Another tab may have taken the update already.
  if ((await navigator.serviceWorker.getRegistration())?.waiting) {
    await new Promise((resolve) => {
      navigator.serviceWorker.addEventListener('controllerchange', resolve, { once: true });
      activateWorker();
    });
  }
  if (!asksBeforeLeaving()) window.location.reload();
}

// An installed site is resumed far more often than it is loaded. Offline, the look fails.
const lookOnReturn = (_, registration) =>
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => {});
  });

export function watchForUpdates() {
  const activateWorker = registerSW({
    onRegisteredSW: lookOnReturn,
    onNeedRefresh: () => siteUpdate.setState({ take: () => reloadAfter(activateWorker) }),
    // The plugin would reload every tab, and only the one that was tapped has asked.
    onNeedReload: () => {},
  });
}
