/**
 * The hand that holds the phone. A view is named by its testID or its accessibility label.
 * The hand scrolls to it, and refuses to touch what a finger could not reach.
 */

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import layOut, { isField, isScroller, isSwitch } from '../layout/layOut.mjs';
import reach, { boxOf, viewAt } from '../layout/reach.mjs';
import { windowOf } from '../layout/windows.mjs';
import { textOf, topModal, viewsIn, viewsNamed, visibleViews } from './screen.mjs';
import startVm from './vm.mjs';

const PRESS_MS = 50;
// Longer than the app ignores a second tap for.
const PAUSE_MS = 600;
// Hermes reports an unhandled rejection after two seconds.
const LAST_FAULTS_MS = 2500;
const LAYOUT_EVERY_MS = 100;
const MOST_LAYOUTS_IN_A_ROW = 10;
const NEW_PHONE = { stored: {}, time: Date.UTC(2026, 0, 9, 20) };

const appName = JSON.parse(readFileSync('app.json', 'utf8')).name;

function frameOf(view) {
  const { x, y } = boxOf(view);
  return [view.tag, ...Object.values(view.layout), x, y];
}

const positionOf = ({ tag, offset, layout, children }) => [
  tag,
  { contentOffset: offset, layoutMeasurement: layout, contentSize: children[0].layout },
];

export default function driver(platform, windowName = 'large') {
  const bundle = readFileSync(`dist/${platform}/index.bundle`, 'utf8');
  let window = windowOf(platform, windowName);
  let vm;
  let tree;
  let editCount = 0;

  const screenText = () => textOf(visibleViews(tree)[0]);

  /** The app may answer its frames with another tree. */
  async function catchUp(layoutsLeft = MOST_LAYOUTS_IN_A_ROW) {
    const changed = await vm.call('changedTree');
    if (!changed) return;
    assert.ok(layoutsLeft > 0, 'The layout never comes to rest');
    tree = layOut(changed, window);
    const views = viewsIn(tree).filter(({ tag, frame }) => tag && frame);
    const scrolled = views.filter((view) => isScroller(view) && view.offset);
    await vm.call('setFrames', views.map(frameOf), scrolled.map(positionOf));
    await catchUp(layoutsLeft - 1);
  }

  async function wait(ms = PAUSE_MS) {
    for (let left = ms; left > 0; left -= LAYOUT_EVERY_MS) {
      await vm.call('wait', Math.min(left, LAYOUT_EVERY_MS));
      await catchUp();
    }
  }

  function find(name, within) {
    const found = viewsNamed(within ? find(within) : tree, name);
    if (found.length !== 1)
      assert.fail(`${found.length} views are named "${name}" on:\n${screenText()}`);
    return found[0];
  }

  /** Scrolls to the named view, or to the one inside it that `isWanted`, and gives its middle. */
  async function scrollTo(name, isWanted = () => true, within = undefined) {
    const view = viewsIn(find(name, within)).find(isWanted);
    const { problem, scrolls, point } = reach(view, window);
    assert.ok(!problem, `"${name}" ${problem} in the ${window.name} window`);
    for (const [{ tag, offset: now = { x: 0, y: 0 } }, offset] of scrolls) {
      if (offset.x !== now.x || offset.y !== now.y) await vm.call('scroll', tag, offset);
    }
    await catchUp();
    return { ...view, point };
  }

  /** A touch goes to whatever is in front at that point. */
  async function tapAt({ x, y }, { pause = PAUSE_MS } = {}) {
    const { tag } = viewAt(visibleViews(tree)[0], { x, y });
    const finger = async () => ({
      identifier: 0,
      target: tag,
      pageX: x,
      pageY: y,
      locationX: 0,
      locationY: 0,
      timestamp: await vm.call('uptime'),
    });
    const down = await finger();
    await vm.call('sendEvent', tag, 'topTouchStart', {
      ...down,
      touches: [down],
      changedTouches: [down],
    });
    await vm.call('wait', PRESS_MS);
    const up = await finger();
    await vm.call('sendEvent', tag, 'topTouchEnd', { ...up, touches: [], changedTouches: [up] });
    await wait(pause);
  }

  async function launch(stored = NEW_PHONE.stored, time = NEW_PHONE.time) {
    vm = startVm();
    await vm.call('launch', { platform, window, appName, bundle, memory: { stored, time } });
    await wait();
  }

  return {
    platform,
    launch,
    wait,
    screenText,
    laidOut: () => ({ tree, window }),
    /** Where the view is in the window, as things are scrolled now. */
    box: (name) => boxOf(find(name)),
    read: async (name) => textOf(find(name)),
    props: async (name) => find(name).props,
    has: async (name) => viewsNamed(tree, name).length > 0,
    stored: async () => (await vm.call('memory')).stored,
    announcements: () => vm.call('announcements'),
    savedFiles: () => vm.call('savedFiles'),
    temporaryFiles: () => vm.call('temporaryFiles'),
    sharedTexts: () => vm.call('sharedTexts'),
    /** Call these before the tap that opens the dialog. They hold until changed, or a relaunch. */
    willPick: (file) => vm.call('setFiles', { toPick: file }),
    willCancelSave: (cancelsSave = true) => vm.call('setFiles', { cancelsSave }),
    willDismissShare: (isDismissed = true) => vm.call('setShareSheet', { isDismissed }),
    settle: () => wait(LAST_FAULTS_MS),
    kill: () => vm?.kill(),

    async sees(words) {
      const shown = screenText();
      assert.ok(shown.includes(words), `"${words}" is not on:\n${shown}`);
    },

    tapAt,

    /** Gives the point that it touched. */
    async tap(name, { within, ...timing } = {}) {
      const { point } = await scrollTo(name, undefined, within);
      await tapAt(point, timing);
      return point;
    },

    /** Turns or resizes the phone to one of `layout/windows.mjs`, and sets its text size. */
    async turn(name, fontScale) {
      window = windowOf(platform, name, fontScale);
      await vm.call('setWindow', window);
      await wait(LAYOUT_EVERY_MS);
    },

    /** Replaces a field's text, and leaves the field. */
    async type(name, text) {
      const { tag } = await scrollTo(name, isField);
      editCount += 1;
      await vm.call('sendEvent', tag, 'topFocus');
      await vm.call('sendEvent', tag, 'topChange', { text, eventCount: editCount });
      await wait(PRESS_MS);
      await vm.call('sendEvent', tag, 'topBlur');
      await wait();
    },

    async flip(name) {
      const { tag, props } = await scrollTo(name, isSwitch);
      await vm.call('sendEvent', tag, 'topChange', { value: !(props.on ?? props.value) });
      await wait();
    },

    /** Android's back button, which a modal takes first. */
    async pressBack() {
      const modal = topModal(tree);
      await (modal
        ? vm.call('sendEvent', modal.tag, 'topRequestClose')
        : vm.call('sendDeviceEvent', 'hardwareBackPress'));
      await wait();
    },

    /** Kills the app, and starts a new VM with only what was stored. */
    async relaunch() {
      const { stored, time } = await vm.call('memory');
      await wait(LAST_FAULTS_MS);
      vm.kill();
      await launch(stored, time);
    },
  };
}
