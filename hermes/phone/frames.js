/**
 * What the app learns of its layout. Yoga cannot run in this VM, so a measurement is answered when
 * the test next hands the frames in.
 */

import { runTask } from './clock';
import { isMounted, mountedViews, requestLayout, sendEvent } from './views';

const frames = new Map();
const reported = new Map();
const waiting = [];

function report(tag, type, payload) {
  const text = JSON.stringify(payload);
  if (reported.get(type + tag) === text) return;
  reported.set(type + tag, text);
  sendEvent(tag, type, payload);
}

/** Takes `[tag, x, y, width, height, pageX, pageY]` for each view, and each scroller's position. */
export function setFrames(laidOut, scrolled) {
  laidOut.forEach(([tag, ...frame]) => frames.set(tag, frame));
  mountedViews()
    .filter(({ tag, props }) => props.onLayout && frames.has(tag))
    .forEach(({ tag }) => {
      const [x, y, width, height] = frames.get(tag);
      report(tag, 'topLayout', { layout: { x, y, width, height } });
    });
  scrolled.forEach(([tag, position]) => report(tag, 'topScroll', position));
  waiting.splice(0).forEach(runTask);
}

function whenLaidOut({ tag }, answer) {
  waiting.push(() => frames.has(tag) && answer(...frames.get(tag)));
  requestLayout();
}

const parentOf = (tag) =>
  mountedViews().find(({ children }) => children.some((child) => child.tag === tag));

/** What a ref's methods call. */
export const nativeDom = {
  linkRootNode: () => ({}),
  isConnected: ({ tag }) => isMounted(tag),
  getParentNode: ({ tag }) => parentOf(tag)?.fiber,
  measure: whenLaidOut,
  measureInWindow: (view, done) =>
    whenLaidOut(view, (x, y, width, height, pageX, pageY) => done(pageX, pageY, width, height)),
  measureLayout: (view, ancestor, fail, done) =>
    whenLaidOut(view, (x, y, width, height, pageX, pageY) => {
      const [left, top] = frames.get(ancestor.tag).slice(-2);
      done(pageX - left, pageY - top, width, height);
    }),
  setNativeProps(view, props) {
    Object.assign(view.props, props);
    requestLayout();
  },
};
