/**
 * Whether a finger can get to a view: what must be scrolled, and what a touch there would hit.
 */

import { isModal, isScroller } from './layOut.mjs';

// Yoga rounds each edge to a pixel.
export const SLACK = 1;
const AXES = [
  ['x', 'width'],
  ['y', 'height'],
];

export const ancestorsOf = ({ parent }) => (parent ? [parent, ...ancestorsOf(parent)] : []);

export const holds = (outer, inner) =>
  AXES.every(
    ([start, size]) =>
      inner[start] >= outer[start] - SLACK &&
      inner[start] + inner[size] <= outer[start] + outer[size] + SLACK,
  );

export const overlaps = (a, b) =>
  AXES.every(
    ([start, size]) =>
      Math.min(a[start] + a[size], b[start] + b[size]) - Math.max(a[start], b[start]) > SLACK,
  );

export const safeAreaOf = ({ width, height, insets: { top, right, bottom, left } }) => ({
  x: left,
  y: top,
  width: width - left - right,
  height: height - top - bottom,
});

const axisOf = (scroller) => AXES[scroller.props.flexDirection === 'row' ? 0 : 1];

/** `wanted`, or as near to it as the scroller's content allows. */
function offsetOf(scroller, wanted = scroller.offset) {
  const [start, size] = axisOf(scroller);
  const most = Math.max(0, scroller.children[0].frame[size] - scroller.frame[size]);
  return { x: 0, y: 0, [start]: Math.max(0, Math.min(most, wanted?.[start] ?? 0)) };
}

const shifted = (frame, by) => ({ ...frame, x: frame.x - by.x, y: frame.y - by.y });

/** Where a view is now, or would be after these `scrolls`, a Map of scroller to offset. */
export const boxOf = (view, scrolls) =>
  ancestorsOf(view)
    .filter(isScroller)
    .reduce((box, one) => shifted(box, offsetOf(one, scrolls?.get(one))), view.frame);

/** The least scrolling that shows the view, and the `box` of it that is then in sight. */
function scrollTo(view) {
  const scrolls = new Map();
  let box = view.frame;
  for (const scroller of ancestorsOf(view).filter(isScroller)) {
    const [start, size] = axisOf(scroller);
    // A card may be higher than a turned phone, and is then tapped on a part of it.
    const part = Math.min(box[size], Math.max(44, scroller.frame[size]));
    const toStart = box[start] - scroller.frame[start];
    const toEnd = toStart + part - scroller.frame[size];
    const wanted = Math.min(toStart, Math.max(toEnd, offsetOf(scroller)[start]));
    const offset = offsetOf(scroller, { [start]: wanted });
    const last = offsetOf(scroller, { [start]: Infinity })[start];
    scrolls.set(scroller, offset);
    const isPastTheEnd = toStart + box[size] > last + scroller.frame[size] + SLACK;
    box = shifted({ ...box, [size]: part }, offset);
    if (isPastTheEnd || !holds(scroller.frame, box)) return { scrolls };
  }
  return { scrolls, box };
}

/** The view in front at a point, as each platform finds a touch's target. */
export function viewAt(view, point, scrolls) {
  const { pointerEvents, overflow, display } = view.props;
  if (!view.frame || display === 'none' || pointerEvents === 'none') return undefined;
  const isInside = AXES.every(
    ([start, size]) =>
      point[start] >= view.frame[start] && point[start] < view.frame[start] + view.frame[size],
  );
  if (!isInside && (overflow === 'hidden' || isScroller(view))) return undefined;
  const by = isScroller(view) ? offsetOf(view, scrolls?.get(view)) : { x: 0, y: 0 };
  const inFrontFirst = view.children
    .filter((child) => pointerEvents !== 'box-only' && !isModal(child))
    .sort((a, b) => (a.props.zIndex ?? 0) - (b.props.zIndex ?? 0))
    .reverse();
  for (const child of inFrontFirst) {
    const hit = viewAt(child, { x: point.x + by.x, y: point.y + by.y }, scrolls);
    if (hit) return hit;
  }
  return isInside && pointerEvents !== 'box-none' ? view : undefined;
}

export function labelOf(view) {
  const { testID, accessibilityLabel } = view.props;
  const label = testID ?? accessibilityLabel ?? view.setting?.text;
  if (label !== undefined) return `"${label}"`;
  return view.parent ? labelOf(view.parent) : 'a view';
}

/** The `scrolls` that bring the view under a finger and the `point` to touch, or the `problem`. */
export default function reach(view, window) {
  const { scrolls, box } = scrollTo(view);
  if (!box) return { problem: 'cannot be scrolled to' };
  if (!holds(safeAreaOf(window), box)) return { problem: 'lies under an inset or off the screen' };
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const hit = viewAt(ancestorsOf(view).at(-1), point, scrolls);
  if (hit && [hit, ...ancestorsOf(hit)].includes(view)) return { scrolls, point };
  return { problem: hit ? `lies under ${labelOf(hit)}` : 'takes no touch' };
}
