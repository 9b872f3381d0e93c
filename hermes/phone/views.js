/**
 * The native half of Fabric: it keeps the tree that React commits, and sends events to its views.
 * Nothing is laid out: every view measures as the whole screen.
 */

import { after, runTask } from './clock';

export const SCREEN = { x: 0, y: 0, width: 390, height: 844 };

const PRIORITY = { default: 0, discrete: 1, continuous: 2, idle: 3 };
const FOCUS_EVENTS = { focus: 'topFocus', blur: 'topBlur' };

/** By tag, each `{ text, start, end }` that a field was told to take. A test reads it as a prop. */
const textCommands = new Map();

let roots = [];
let mounted = new Map();
let handleEvent;
let priority = PRIORITY.default;

export const mountedViews = () => [...mounted.values()];

export function sendEvent(tag, type, payload = {}) {
  if (!mounted.has(tag)) return;
  runTask(() => {
    priority = type === 'topLayout' ? PRIORITY.default : PRIORITY.discrete;
    handleEvent(mounted.get(tag).fiber, type, { target: tag, ...payload });
    priority = PRIORITY.default;
  });
}

const describe = ({ tag, type, props, children }) => ({
  tag,
  type,
  props: { ...props, textCommands: textCommands.get(tag) },
  children: children.map(describe),
});

export const viewTree = () => describe({ type: 'Root', props: {}, children: roots });

function mount(newRoots) {
  const before = mounted;
  const visit = (view) => {
    mounted.set(view.tag, view);
    if (view.props.onLayout && !before.has(view.tag)) {
      after(0, () => sendEvent(view.tag, 'topLayout', { layout: SCREEN }));
    }
    view.children.forEach(visit);
  };
  roots = newRoots;
  mounted = new Map();
  roots.forEach(visit);
}

const clone = (view, props, children) => ({
  ...view,
  props: { ...view.props, ...props },
  children,
});

export const fabricUIManager = (onCommit) => ({
  createNode: (tag, type, rootTag, props, fiber) => ({
    tag,
    type,
    props: props ?? {},
    fiber,
    children: [],
  }),
  cloneNodeWithNewProps: (view, props) => clone(view, props, view.children),
  cloneNodeWithNewChildren: (view) => clone(view, {}, []),
  cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, props, []),
  appendChild: (parent, child) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (set, child) => set.push(child),
  completeRoot(rootTag, set) {
    mount(set);
    onCommit();
  },
  registerEventHandler(handler) {
    handleEvent = handler;
  },
  dispatchCommand({ tag }, command, [, text, start, end]) {
    if (command === 'setTextAndSelection') {
      textCommands.set(tag, [...(textCommands.get(tag) ?? []), { text, start, end }]);
    }
    if (FOCUS_EVENTS[command]) after(0, () => sendEvent(tag, FOCUS_EVENTS[command]));
  },
  findShadowNodeByTag_DEPRECATED: (tag) => mounted.get(tag),
  setIsJSResponder() {},
  sendAccessibilityEvent() {},
  configureNextLayoutAnimation() {},
  unstable_DefaultEventPriority: PRIORITY.default,
  unstable_DiscreteEventPriority: PRIORITY.discrete,
  unstable_ContinuousEventPriority: PRIORITY.continuous,
  unstable_IdleEventPriority: PRIORITY.idle,
  unstable_getCurrentEventPriority: () => priority,
});

/** What a ref's methods call. */
export const nativeDom = {
  linkRootNode: () => ({}),
  isConnected: ({ tag }) => mounted.has(tag),
  getParentNode: ({ tag }) =>
    mountedViews().find(({ children }) => children.some((child) => child.tag === tag))?.fiber,
  measure: (view, done) => done(0, 0, SCREEN.width, SCREEN.height, 0, 0),
  measureInWindow: (view, done) => done(0, 0, SCREEN.width, SCREEN.height),
  measureLayout: (view, ancestor, fail, done) => done(0, 0, SCREEN.width, SCREEN.height),
  setNativeProps: (view, props) => Object.assign(view.props, props),
};
