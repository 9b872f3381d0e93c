/**
 * localStorage, which holds the games and is shared with every other page of the origin.
 */

import { asksBeforeLeaving } from '../src/services/browserPage';
import { longWorkEnded, unfinishedWork } from '../src/services/longWork.web';
import { isOurKey, VERSION_KEY } from '../src/services/storage/keys';

export function isSiteDataBlocked() {
  try {
    localStorage.getItem(VERSION_KEY);
    return false;
  } catch {
    return true;
  }
}

const ourData = () =>
  JSON.stringify(
    Object.keys(localStorage)
      .filter(isOurKey)
      .sort()
      .map((key) => [key, localStorage.getItem(key)]),
  );

const shownAgain = () =>
  new Promise((resolve) => {
    document.addEventListener('visibilitychange', resolve, { once: true });
  });

let isWaiting = false;

async function startAfresh() {
  if (isWaiting) return;
  isWaiting = true;
  // Until the new page arrives, a tap would save the outdated game. But a user who is asked
  // may choose to stay.
  document.body.inert = !asksBeforeLeaving();
  // A hidden tab waits, or it would reload at every tap in the other.
  if (document.hidden) await shownAgain();
  // This tab's own work stops at once, since it would go on from outdated games.
  const notice = document.getElementById('other-tab-at-work');
  if (!unfinishedWork()) await longWorkEnded(() => notice.showModal());
  notice.close();
  isWaiting = false;
  window.location.reload();
}

/** Reloads when another tab has changed our data, so that this one never saves over it. */
export function followOtherTabs() {
  window.addEventListener('storage', ({ storageArea, key }) => {
    const wasCleared = key === null;
    if (storageArea === localStorage && (wasCleared || isOurKey(key))) startAfresh();
  });

  // A page in the back/forward cache may miss those events.
  let dataWhenLeft;
  window.addEventListener('pagehide', ({ persisted }) => {
    if (persisted) dataWhenLeft = ourData();
  });
  window.addEventListener('pageshow', ({ persisted }) => {
    if (persisted && ourData() !== dataWhenLeft) startAfresh();
  });
}
