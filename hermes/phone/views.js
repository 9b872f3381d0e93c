/**
 * The native half of Fabric: it keeps the tree that React commits, and sends events to its views.
 * The test lays that tree out, and hands the frames to `frames.js`.
 */

import { after, runTask } from './clock';

const PRIORITY = { default: 0, discrete: 1, continuous: 2, idle: 3 };
const FOCUS_EVENTS = { focus: 'topFocus', blur: 'topBlur' };

/** By tag, each `{ text, start, end }` that a field was told to take. A test reads it as a prop. */
const textCommands = new Map();

const scrollOffsets = new Map();

let isChanged = false;
let roots = [];
let mounted = new Map();
let handleEvent;
let priority = PRIORITY.default;

export const isMounted = (tag) => mounted.has(tag);
export const mountedViews = () => [...mounted.values()];

export function sendEvent(tag, type, payload = {}) {
  if (!mounted.has(tag)) return;
  runTask(() => {
    priority = type === 'topLayout' ? PRIORITY.default : PRIORITY.discrete;
    handleEvent(mounted.get(tag).fiber, type, { target: tag, ...payload });
    priority = PRIORITY.default;
  });
}

const isShown = ({ props }) => props.display !== 'none' && props.activityState !== 0;

const describe = ({ tag, type, props, children }) => ({
  tag,
  type,
  props: textCommands.has(tag) ? { ...props, textCommands: textCommands.get(tag) } : props,
  offset: scrollOffsets.get(tag),
  children: (type === 'RNSScreenStack' ? children.slice(-1) : children)
    .filter(isShown)
    .map(describe),
});

/** The views that are shown, if anything about them has changed since this was last asked. */
export function changedTree() {
  if (!isChanged) return undefined;
  isChanged = false;
  return describe({ type: 'Root', props: {}, children: roots });
}

export function requestLayout() {
  isChanged = true;
}

export function scroll(tag, offset) {
  scrollOffsets.set(tag, offset);
  requestLayout();
}

function mount(newRoots) {
  const visit = (view) => {
    mounted.set(view.tag, view);
    view.children.forEach(visit);
  };
  roots = newRoots;
  mounted = new Map();
  roots.forEach(visit);
  requestLayout();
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
  dispatchCommand({ tag }, command, args) {
    if (command === 'scrollTo') scroll(tag, { x: args[0], y: args[1] });
    if (command === 'setTextAndSelection') {
      const [, text, start, end] = args;
      requestLayout();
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
