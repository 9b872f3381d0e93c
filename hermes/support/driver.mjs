/**
 * The hand that holds the phone. A view is named by its testID or its accessibility label.
 */

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { textOf, topModal, viewsIn, viewsNamed, visibleViews } from './screen.mjs';
import startVm from './vm.mjs';

const PRESS_MS = 50;
// Longer than the app ignores a second tap for.
const PAUSE_MS = 600;
// Hermes reports an unhandled rejection after two seconds.
const LAST_FAULTS_MS = 2500;
const NEW_PHONE = { stored: {}, time: Date.UTC(2026, 0, 9, 20) };

const appName = JSON.parse(readFileSync('app.json', 'utf8')).name;

export default function driver(
  platform,
  bundle = readFileSync(`dist/${platform}/index.bundle`, 'utf8'),
) {
  let vm;
  let editCount = 0;
  const tree = () => vm.call('viewTree');
  const wait = (ms = PAUSE_MS) => vm.call('wait', ms);
  const screenText = async () => textOf(visibleViews(await tree())[0]);

  async function find(name) {
    const found = viewsNamed(await tree(), name);
    if (found.length !== 1)
      assert.fail(`${found.length} views are named "${name}" on:\n${await screenText()}`);
    return found[0];
  }

  /** The named view, or the one inside it, whose native type matches. */
  async function control(name, nativeType = /./) {
    const named = await find(name);
    const view = viewsIn(named, named.isTouchable).find(({ type }) => nativeType.test(type));
    assert.ok(view?.isTouchable, `"${name}" has no view like ${nativeType} that a touch can reach`);
    return view;
  }

  async function launch(stored = NEW_PHONE.stored, time = NEW_PHONE.time) {
    vm = startVm();
    await vm.call('launch', { platform, appName, bundle, memory: { stored, time } });
    await wait();
  }

  return {
    platform,
    launch,
    wait,
    screenText,
    read: async (name) => textOf(await find(name)),
    props: async (name) => (await find(name)).props,
    has: async (name) => viewsNamed(await tree(), name).length > 0,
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
      const shown = await screenText();
      assert.ok(shown.includes(words), `"${words}" is not on:\n${shown}`);
    },

    async tap(name, { pause = PAUSE_MS } = {}) {
      const { tag } = await control(name);
      const finger = async () => ({
        identifier: 0,
        target: tag,
        pageX: 100,
        pageY: 100,
        locationX: 10,
        locationY: 10,
        timestamp: await vm.call('uptime'),
      });
      const down = await finger();
      await vm.call('sendEvent', tag, 'topTouchStart', {
        ...down,
        touches: [down],
        changedTouches: [down],
      });
      await wait(PRESS_MS);
      const up = await finger();
      await vm.call('sendEvent', tag, 'topTouchEnd', { ...up, touches: [], changedTouches: [up] });
      await wait(pause);
    },

    /** Replaces a field's text, and leaves the field. */
    async type(name, text) {
      const { tag } = await control(name, /TextInput/);
      editCount += 1;
      await vm.call('sendEvent', tag, 'topFocus');
      await vm.call('sendEvent', tag, 'topChange', { text, eventCount: editCount });
      await wait(PRESS_MS);
      await vm.call('sendEvent', tag, 'topBlur');
      await wait();
    },

    async flip(name) {
      const { tag, props } = await control(name, /Switch$/);
      await vm.call('sendEvent', tag, 'topChange', { value: !(props.on ?? props.value) });
      await wait();
    },

    /** Android's back button, which a modal takes first. */
    async pressBack() {
      const modal = topModal(await tree());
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
