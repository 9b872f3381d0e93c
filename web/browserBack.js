/**
 * Turns the browser's Back into the app's.
 *
 * History entries stand for no screen, so none can lead to an outdated one. While the app can go
 * back, the page rests on the last of a few spare entries, and each step down is one press.
 * Otherwise it rests on its first entry, from which Back leaves.
 *
 * Chrome skips all of a page's entries once it adds one without a fresh gesture. So the spares
 * are added once, after a tap, and from then on the page only travels between them.
 */

import { canGoBack, goBack, watchBack } from './appBack';

// Enough for a burst of presses that outruns the trip back up.
const SPARE_ENTRIES = 6;
// A press that meets a trip can cancel it, so the trip up waits for a pause between presses.
const PAUSE_MS = 250;
const LOST_TRIP_MS = 600;

const { history } = window;
const currentEntry = () => history.state?.spare ?? 0;

let entry = currentEntry();
let lastEntry = entry;
let destination = null;
let hasFreshGesture = false;
let isLeaving = false;
let timer;

function addEntriesUpTo(wanted) {
  while (entry < wanted) {
    entry += 1;
    history.pushState({ spare: entry }, '');
  }
  lastEntry = entry;
}

/** Adds the entries that are missing, and gives the one to rest on. */
function restingEntry() {
  if (!canGoBack()) return 0;
  if (hasFreshGesture && lastEntry < SPARE_ENTRIES) addEntriesUpTo(SPARE_ENTRIES);
  // A launch straight into a game has had no tap. This entry serves a browser that skips none.
  if (lastEntry === 0) addEntriesUpTo(1);
  return lastEntry;
}

function realignEntries() {
  clearTimeout(timer);
  const wanted = restingEntry();
  destination = wanted === entry ? null : wanted;
  if (destination !== null) {
    history.go(destination - entry);
    timer = setTimeout(realignEntries, LOST_TRIP_MS);
  } else if (isLeaving) {
    isLeaving = false;
    if (entry === 0) history.back();
  }
}

function settleAfter(ms) {
  if (destination !== null) return;
  clearTimeout(timer);
  timer = setTimeout(realignEntries, ms);
}

function settleSoon() {
  const canWait = !hasFreshGesture && entry > 1 && canGoBack();
  settleAfter(canWait ? PAUSE_MS : 0);
}

function onTravel() {
  const from = entry;
  entry = currentEntry();
  lastEntry = Math.max(lastEntry, entry);
  hasFreshGesture = false;
  if (entry === destination) destination = null;
  else if (entry < from) isLeaving = !goBack();
  settleSoon();
}

function onGesture() {
  hasFreshGesture = true;
  settleSoon();
}

// While the page was away, a visit to another may have replaced the entries above this one.
function onReturn() {
  entry = currentEntry();
  lastEntry = entry;
  destination = null;
  hasFreshGesture = false;
  isLeaving = false;
  settleAfter(PAUSE_MS);
}

/** Chrome on Android grants a page one back gesture before any tap, as a close request. */
function catchBackBeforeFirstTap() {
  const watcher = new window.CloseWatcher();
  watcher.onclose = goBack;
  const stop = () => watcher.destroy();
  ['click', 'popstate'].forEach((name) =>
    window.addEventListener(name, stop, { capture: true, once: true }),
  );
}

export default function followBrowserBack() {
  let isLaunching = true;
  watchBack(() => {
    if (isLaunching && canGoBack() && window.CloseWatcher) catchBackBeforeFirstTap();
    isLaunching = false;
    settleSoon();
  });
  window.addEventListener('popstate', onTravel);
  window.addEventListener('pageshow', ({ persisted }) => persisted && onReturn());
  window.addEventListener('click', onGesture, { capture: true });
  // A reload may land on a spare entry, and on a screen that has no navigator to report.
  settleAfter(PAUSE_MS);
}
