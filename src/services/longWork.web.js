/**
 * Restore and Rename write many records, and each write has the site's other tabs reload. A launch
 * among those writes would tidy storage, and so reload the tab that is at work.
 */

/* eslint-env browser */

const KEY = 'spades-score-long-work';

// A page on plain http has no locks.
const withLock = (options, work) => navigator.locks?.request(KEY, options, work) ?? work(true);

/** The title of this tab's long work. Straight after a launch, it is work that a reload stopped. */
export const unfinishedWork = () => sessionStorage.getItem(KEY);

export const forgetUnfinishedWork = () => sessionStorage.removeItem(KEY);

/** Also for a question between two steps, which no other tab need wait for. Gives its undoing. */
export function noteLongWork(title) {
  sessionStorage.setItem(KEY, title);
  return forgetUnfinishedWork;
}

export function guardLongWork(title, work) {
  const forget = noteLongWork(title);
  return withLock({ mode: 'shared' }, work).finally(forget);
}

/** Resolves once no tab is at long work. `onWait` is called if one is now. */
export async function longWorkEnded(onWait) {
  if (await withLock({ ifAvailable: true }, Boolean)) return;
  onWait();
  await withLock({}, () => {});
}
