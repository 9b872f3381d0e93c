/**
 * Lays out the tree that React committed with Yoga, set as React Native sets it on a phone.
 */

import Yoga, { Direction, Edge, Errata, Gutter, MeasureMode } from 'yoga-layout';
import { setLines, wordsOf } from './text.mjs';
import { PIXELS_A_POINT } from './windows.mjs';

const config = Yoga.Config.create();
config.setErrata(Errata.All);
config.setPointScaleFactor(PIXELS_A_POINT);

const SWITCH_SIZES = { ios: { width: 63, height: 28 }, android: { width: 47, height: 27 } };

const capitalised = (name) => name[0].toUpperCase() + name.slice(1);
const constantOf = (group, word) =>
  Yoga[`${group}_${word.replace('nowrap', 'no-wrap').replaceAll('-', '_').toUpperCase()}`];

const SETTERS = new Map();
for (const name of `flex flexGrow flexShrink flexBasis aspectRatio width height
  minWidth minHeight maxWidth maxHeight`.split(/\s+/)) {
  SETTERS.set(name, (node, value) => node[`set${capitalised(name)}`](value));
}
for (const [name, group, method = capitalised(name)] of [
  ['flexDirection', 'FLEX_DIRECTION'],
  ['flexWrap', 'WRAP'],
  ['justifyContent', 'JUSTIFY'],
  ['alignItems', 'ALIGN'],
  ['alignSelf', 'ALIGN'],
  ['alignContent', 'ALIGN'],
  ['overflow', 'OVERFLOW'],
  ['display', 'DISPLAY'],
  ['position', 'POSITION_TYPE', 'PositionType'],
]) {
  SETTERS.set(name, (node, word) => node[`set${method}`](constantOf(group, word)));
}
for (const side of ['', ...'Left Top Right Bottom Start End Horizontal Vertical'.split(' ')]) {
  const edge = Edge[side || 'All'];
  SETTERS.set(`margin${side}`, (node, value) => node.setMargin(edge, value));
  SETTERS.set(`padding${side}`, (node, value) => node.setPadding(edge, value));
  SETTERS.set(`border${side}Width`, (node, value) => node.setBorder(edge, value));
  SETTERS.set(side.toLowerCase() || 'inset', (node, value) => node.setPosition(edge, value));
}
SETTERS.delete('horizontal');
for (const [name, gutter] of Object.entries({ gap: 'All', rowGap: 'Row', columnGap: 'Column' })) {
  SETTERS.set(name, (node, value) => node.setGap(Gutter[gutter], value));
}

export const isText = ({ type }) => type === 'RCTText';
export const isField = ({ type }) => /TextInput/.test(type);
export const isSwitch = ({ type }) => /Switch$/.test(type);
export const isModal = ({ type }) => type === 'RCTModalHostView';
export const isScroller = ({ type }) => /ScrollView$/.test(type);
const isLeaf = (view) => isText(view) || isField(view) || view.type.startsWith('RNSVG');

const upToPixel = (size) => Math.ceil(size * PIXELS_A_POINT) / PIXELS_A_POINT;
const linesIn = (view, room) =>
  setLines(view.words, isField(view) ? Infinity : room, view.props.numberOfLines);

function measurerOf(view) {
  const within = (size, offered, mode) =>
    mode === MeasureMode.Undefined ? upToPixel(size) : Math.min(upToPixel(size), offered);
  return (width, widthMode, height, heightMode) => {
    const set = linesIn(view, widthMode === MeasureMode.Undefined ? Infinity : width);
    return {
      width: within(set.width, width, widthMode),
      height: within(set.height, height, heightMode),
    };
  };
}

function nodeOf(view, window) {
  const node = Yoga.Node.create(config);
  const { width, height, platform } = window;
  const style = { ...view.props, ...(isModal(view) && { width, height, position: 'absolute' }) };
  for (const [name, value] of Object.entries(style)) {
    if (value !== null) SETTERS.get(name)?.(node, value);
  }
  if (isSwitch(view)) node.setMeasureFunc(() => SWITCH_SIZES[platform]);
  if (isText(view) || isField(view)) {
    node.setMeasureFunc(measurerOf(Object.assign(view, { words: wordsOf(view, window) })));
  }
  if (!isLeaf(view))
    view.children.forEach((child, at) => node.insertChild(nodeOf(child, window), at));
  return node;
}

/**
 * Gives a view its `layout` in its `parent`, its `frame` in the window with nothing scrolled, and a
 * text its `setting`. A modal has a window of its own.
 */
function place(view, node, parent) {
  const { left: x, top: y, width, height } = node.getComputedLayout();
  const isWindow = !parent || isModal(view);
  const frame = isWindow
    ? { x: 0, y: 0, width, height }
    : { x: parent.frame.x + x, y: parent.frame.y + y, width, height };
  Object.assign(view, { parent: isWindow ? null : parent, frame, layout: { x, y, width, height } });
  if (view.words) {
    const [left, top, right, bottom] = [Edge.Left, Edge.Top, Edge.Right, Edge.Bottom].map(
      (edge) => node.getComputedPadding(edge) + node.getComputedBorder(edge),
    );
    const inner = {
      x: frame.x + left,
      y: frame.y + top,
      width: width - left - right,
      height: height - top - bottom,
    };
    Object.assign(view, { inner, setting: linesIn(view, inner.width) });
  }
  if (!isLeaf(view)) view.children.forEach((child, at) => place(child, node.getChild(at), view));
}

export default function layOut(tree, window) {
  const root = nodeOf(tree, window);
  root.calculateLayout(window.width, window.height, Direction.LTR);
  place(tree, root);
  root.freeRecursive();
  return tree;
}
