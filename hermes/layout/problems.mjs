/**
 * What is wrong with a laid-out screen.
 */

import { isField, isScroller, isSwitch, isText } from './layOut.mjs';
import reach, { ancestorsOf, holds, labelOf, overlaps, safeAreaOf, SLACK } from './reach.mjs';

const TOUCH_SIZE = 44;
const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'adjustable'];
const KEY = /^key-/;
const LEAST_LETTERS_OF_A_NAME = 2;
// A longer word, such as an address, may have to be broken, and one with "…" is a name.
const ORDINARY_WORD = /^[^ \n…-]{1,13}(?=$|[ \n-])/;
const PIXEL = 0.34;

const isControl = (view) =>
  CONTROL_ROLES.includes(view.props.role ?? view.props.accessibilityRole) ||
  isField(view) ||
  isSwitch(view);

const sizeOf = ({ frame }) => `${Math.round(frame.width)}×${Math.round(frame.height)}`;
const scrollerOf = (view) => ancestorsOf(view).find(isScroller);

function controlProblem(view, window) {
  const isSmall = Math.min(view.frame.width, view.frame.height) < TOUCH_SIZE - PIXEL;
  // The platform sizes a switch.
  return isSmall && !isSwitch(view) ? `is only ${sizeOf(view)}` : reach(view, window).problem;
}

/** The box of a text's lines, which can be smaller or larger than the view's. */
function inkOf({ inner, setting, props }) {
  const width = Math.max(...setting.lines.map((line) => line.width));
  const share = { center: 0.5, right: 1 }[props.textAlign] ?? 0;
  return { x: inner.x + share * (inner.width - width), y: inner.y, width, height: setting.height };
}

/** Only what a user typed, one of the `names`, may end in "…" or be broken between lines. */
function textProblem(view, window, names) {
  const { text, cutAt, brokenAt } = view.setting;
  const ownWords = names.reduce(
    (rest, name) => rest.replaceAll(name, ' '.repeat(name.length)),
    text,
  );
  const hasOwnWords = (part) => /[\p{L}\p{N}]/u.test(part);
  if (
    cutAt < LEAST_LETTERS_OF_A_NAME ||
    (cutAt !== undefined && hasOwnWords(ownWords.slice(cutAt)))
  )
    return `is cut to "${text.slice(0, cutAt)}…"`;
  const isOrdinary = (at) => hasOwnWords(ORDINARY_WORD.exec(ownWords.slice(at))?.[0] ?? '');
  if (cutAt === undefined && brokenAt.some(isOrdinary))
    return 'is broken inside a word or a number';

  const ink = inkOf(view);
  if (!holds(view.inner, ink)) return `is clipped at ${sizeOf(view)}`;
  const ancestors = ancestorsOf(view);
  const scroller = ancestors.findIndex(isScroller);
  const around = scroller < 0 ? ancestors : ancestors.slice(0, scroller);
  const spilled = around.find(
    ({ frame, props }) => props.display !== 'contents' && !holds(frame, ink),
  );
  if (spilled) return `spills out of ${labelOf(spilled)}`;
  return scroller < 0 && !holds(safeAreaOf(window), ink) && 'lies under an inset';
}

function overlapsAmong(views, boxOf) {
  const placed = views.map((view) => ({ view, box: boxOf(view), scroller: scrollerOf(view) }));
  return placed.flatMap((one, at) =>
    placed
      .slice(at + 1)
      .filter((other) => other.scroller === one.scroller && overlaps(one.box, other.box))
      .filter((other) => !ancestorsOf(other.view).includes(one.view))
      .map((other) => `${labelOf(one.view)} overlaps ${labelOf(other.view)}`),
  );
}

/** A line of keys is whatever controls stand beside a number key. */
function unevenKeys(controls) {
  const lines = new Set(
    controls.filter(({ props }) => KEY.test(props.testID)).map(({ parent }) => parent),
  );
  return [...lines].flatMap((line) => {
    const widths = line.children.filter(isControl).map(({ frame }) => frame.width);
    const [least, most] = [Math.min(...widths), Math.max(...widths)];
    return most - least > SLACK
      ? `the keys of ${labelOf(line)} are ${Math.round(least)} to ${Math.round(most)} wide`
      : [];
  });
}

/** `views` are those in front. */
export default function problemsOf(views, window, names) {
  const controls = views.filter((view) => view.frame && isControl(view));
  const texts = views.filter((view) => isText(view) && view.setting?.text.trim());
  const each = (some, problemOf) =>
    some.flatMap((view) => {
      const problem = problemOf(view, window, names);
      return problem ? `${labelOf(view)} ${problem}` : [];
    });
  // The tab bar draws each icon twice, and fades one out.
  const words = texts.filter(({ props }) => props.fontFamily !== 'Ionicons');
  return [
    ...each(controls, controlProblem),
    ...overlapsAmong(controls, ({ frame }) => frame),
    ...unevenKeys(controls),
    ...each(words, textProblem),
    ...overlapsAmong(words, inkOf),
  ];
}
