/**
 * The page that the site runs in. No phone bundle imports this.
 */

/* eslint-env browser */

const ANSWER_MS = 10000;
const PROBE_KEY = 'spades-score-room';

/** Safari on an iPhone or iPad may not ask. */
export function askBeforeLeaving(shouldAsk) {
  window.onbeforeunload = shouldAsk ? (event) => event.preventDefault() : null;
}

export const asksBeforeLeaving = () => window.onbeforeunload !== null;

/** For a caller that has itself asked about anything unsaved. */
export function reloadPage() {
  askBeforeLeaving(false);
  window.location.reload();
}

/** Whether a reload would bring the site, and not the browser's error page. */
export const canReachSite = () =>
  fetch(window.location.href, { cache: 'reload', signal: AbortSignal.timeout(ANSWER_MS) }).then(
    ({ ok }) => ok,
    () => false,
  );

// A page on plain http has no `storage`.
export const askToKeepSiteData = () => navigator.storage?.persist();

// An iPad calls itself a Macintosh, but no Mac has a touch screen.
export const isIosBrowserTab = () =>
  /iPhone|iPad|Macintosh/.test(navigator.userAgent) &&
  navigator.maxTouchPoints > 0 &&
  !navigator.standalone;

/** Browsers differ in their limit and in how they count, so the only way to know is to try. */
export function hasRoomFor(characters) {
  try {
    localStorage.setItem(PROBE_KEY, ' '.repeat(characters));
    localStorage.removeItem(PROBE_KEY);
    return true;
  } catch {
    return false;
  }
}
