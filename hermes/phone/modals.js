/**
 * Presents and dismisses Modals in each platform's order. Android's goes at once. iOS's stays up
 * until UIKit has dismissed it, and only then gets `onDismiss`, if it is still mounted.
 */

import { after } from './clock';
import { report } from './faults';
import { mountedViews, sendEvent } from './views';

const IOS_DISMISSAL_MS = 50;

const presented = new Set();
const leaving = new Set();

export function requireNoModal(newcomer) {
  if (presented.size > 0) report(new Error(`${newcomer} was presented while a modal was still up`));
}

function present(tag) {
  requireNoModal('A second modal');
  presented.add(tag);
  after(0, () => sendEvent(tag, 'topShow'));
}

function dismissOnIos(tag) {
  if (leaving.has(tag)) return;
  leaving.add(tag);
  after(IOS_DISMISSAL_MS, () => {
    leaving.delete(tag);
    presented.delete(tag);
    sendEvent(tag, 'topDismiss');
  });
}

export function updateModals(platform) {
  const wanted = mountedViews()
    .filter(({ type, props }) => type === 'RCTModalHostView' && props.visible)
    .map(({ tag }) => tag);
  [...presented]
    .filter((tag) => !wanted.includes(tag))
    .forEach((tag) => (platform === 'ios' ? dismissOnIos(tag) : presented.delete(tag)));
  wanted.filter((tag) => !presented.has(tag)).forEach(present);
}
