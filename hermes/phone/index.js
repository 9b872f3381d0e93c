/**
 * The phone around a release bundle. This folder runs inside Hermes, and the test calls `commands`.
 */

import { addBuiltIns } from './builtIns';
import { runTask, startClock, wait } from './clock';
import { faults, report, watchForFaults } from './faults';
import { setFrames } from './frames';
import { updateModals } from './modals';
import { announcements, dimensionsOf, safeAreaOf, fileDevice, nativeModules } from './modules';
import { shareSheet } from './sharing';
import {
  changedTree,
  fabricUIManager,
  mountedViews,
  requestLayout,
  scroll,
  sendEvent,
} from './views';

const ROOT_TAG = 1;

const callableModules = {};
let stored;

const commands = {
  launch({ platform, window, appName, bundle, memory }) {
    stored = new Map(Object.entries(memory.stored));
    addBuiltIns();
    startClock(memory.time);
    watchForFaults();
    Object.assign(globalThis, {
      RN$Bridgeless: true,
      RN$registerCallableModule: (name, load) => {
        callableModules[name] = load;
      },
      RN$LegacyInterop_UIManager_getConstants: () => ({ genericDirectEventTypes: {} }),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
      __nativeComponentRegistry__hasComponent: () => true,
      nativeFabricUIManager: fabricUIManager(() => updateModals(platform)),
      nativeModuleProxy: nativeModules(platform, window, stored),
    });
    runTask(() => {
      // eslint-disable-next-line no-eval -- this VM cannot read a file
      globalThis.eval(`${bundle}\n//# sourceURL=${platform}/index.bundle`);
      globalThis.RN$AppRegistry.runApplication(appName, {
        rootTag: ROOT_TAG,
        initialProps: {},
        fabric: true,
      });
    });
  },
  /** What outlives the process. */
  memory: () => ({ stored: Object.fromEntries(stored), time: Date.now() }),
  sendDeviceEvent: (...event) =>
    runTask(() => callableModules.RCTDeviceEventEmitter().emit(...event)),
  setWindow(window) {
    commands.sendDeviceEvent('didUpdateDimensions', dimensionsOf(window));
    const provider = mountedViews().find(({ type }) => type === 'RNCSafeAreaProvider');
    sendEvent(provider.tag, 'topInsetsChange', safeAreaOf(window));
    requestLayout();
  },
  announcements: () => announcements,
  savedFiles: () => fileDevice.saved,
  temporaryFiles: () => [...fileDevice.appFiles.keys()],
  setFiles: (fields) => {
    Object.assign(fileDevice, fields);
  },
  sharedTexts: () => shareSheet.shared,
  setShareSheet: (fields) => {
    Object.assign(shareSheet, fields);
  },
  uptime: () => globalThis.nativePerformanceNow(),
  sendEvent,
  scroll,
  setFrames,
  changedTree,
  wait,
};

globalThis.answerTest = (command, args) => {
  let value;
  try {
    value = commands[command](...args);
  } catch (error) {
    report(error);
  }
  return JSON.stringify({ value, faults: faults.splice(0) });
};
