/**
 * The native modules of each platform. One that is not listed is missing, as is a method, so a
 * call that the app has not made before fails until it is added here.
 */

import { BASE64 } from './bytes';
import { after, cancel, queueMicrotask } from './clock';
import { report } from './faults';
import { emptyDevice, fileModules } from './files';
import { nativeDom } from './frames';
import { requireNoModal } from './modals';
import { ActionSheetManager, ShareModule } from './sharing';
import storageModule from './storage';

const ANIMATION_MS = 200;

export const announcements = [];
export const fileDevice = emptyDevice();

const ignoring = (names) => Object.fromEntries(names.split(/\s+/).map((name) => [name, () => {}]));
const constants = (values) => ({ ...values, getConstants: () => values });
const emitter = ignoring('addListener removeListeners');
const announce = (words) => {
  announcements.push(words);
};
const answerNo = (done) => done(false);

function getRandomBase64(byteCount) {
  const digits = Array.from(
    { length: Math.ceil((byteCount * 4) / 3) },
    () => BASE64[Math.floor(Math.random() * BASE64.length)],
  );
  return digits.join('').padEnd(Math.ceil(byteCount / 3) * 4, '=');
}

const animated = {
  ...emitter,
  ...ignoring(`startOperationBatch finishOperationBatch createAnimatedNode dropAnimatedNode getValue
    updateAnimatedNodeConfig connectAnimatedNodes disconnectAnimatedNodes stopAnimation
    setAnimatedNodeValue setAnimatedNodeOffset flattenAnimatedNodeOffset extractAnimatedNodeOffset
    connectAnimatedNodeToView disconnectAnimatedNodeFromView restoreDefaultValues
    addAnimatedEventToView removeAnimatedEventFromView
    startListeningToAnimatedNodeValue stopListeningToAnimatedNodeValue`),
  startAnimatingNode: (id, node, { toValue }, done) =>
    after(ANIMATION_MS, () => done({ finished: true, value: toValue })),
};

const reactNative = {
  AppState: {
    ...emitter,
    ...constants({ initialAppState: 'active' }),
    getCurrentAppState: (done) => done({ app_state: 'active' }),
  },
  Appearance: { ...emitter, getColorScheme: () => 'light' },
  ExceptionsManager: { reportException: ({ message }) => report(message) },
  ImageLoader: {},
  NativeDOMCxx: nativeDom,
  NativeIdleCallbacksCxx: {
    requestIdleCallback: (task) =>
      after(0, () => task({ didTimeout: false, timeRemaining: () => 50 })),
    cancelIdleCallback: cancel,
  },
  NativeMicrotasksCxx: { queueMicrotask },
  // A flag with no answer takes its default.
  NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => undefined }),
  SourceCode: constants({ scriptURL: 'file:///app/index.bundle' }),
};

const libraries = {
  ReactNativeKCKeepAwake: ignoring('activate deactivate'),
  RNGestureHandlerModule: {
    install: () => true,
    ...ignoring(`createGestureHandler attachGestureHandler updateGestureHandler dropGestureHandler
      flushOperations handleSetJSResponder handleClearJSResponder`),
  },
  RNGetRandomValues: { getRandomBase64 },
  RNHapticFeedback: ignoring('trigger'),
  RNSModule: {},
  RNSVGRenderableModule: {},
  RNSVGSvgViewModule: {},
};

const reactNativeVersion = { major: 0, minor: 86, patch: 3 };

const platforms = {
  android: {
    AccessibilityInfo: {
      announceForAccessibility: announce,
      isReduceMotionEnabled: answerNo,
      isTouchExplorationEnabled: answerNo,
    },
    DeviceEventManager: ignoring('invokeDefaultBackPressHandler'),
    IntentAndroid: { getInitialURL: () => Promise.resolve(null) },
    NativeAnimatedModule: animated,
    PlatformConstants: constants({ reactNativeVersion, Version: 36, uiMode: 'normal' }),
    RNSVGSoundModule: ignoring('playTouchSound'),
    ShareModule,
    SoundManager: ignoring('playTouchSound'),
  },
  ios: {
    AccessibilityManager: {
      announceForAccessibility: announce,
      announceForAccessibilityWithOptions: announce,
      getCurrentReduceMotionState: answerNo,
      getCurrentVoiceOverState: answerNo,
    },
    ActionSheetManager,
    KeyboardObserver: emitter,
    LinkingManager: { ...emitter, getInitialURL: () => Promise.resolve(null) },
    NativeAnimatedTurboModule: animated,
    PlatformConstants: constants({
      reactNativeVersion,
      osVersion: '27.0',
      interfaceIdiom: 'phone',
    }),
  },
};

export const dimensionsOf = ({ width, height, scale, fontScale }) => {
  const display = { width, height, scale, fontScale };
  return { window: display, screen: display };
};

export const safeAreaOf = ({ width, height, insets }) => ({
  frame: { x: 0, y: 0, width, height },
  insets,
});

const windowModules = (window) => ({
  DeviceInfo: constants({ Dimensions: dimensionsOf(window) }),
  RNCSafeAreaContext: constants({ initialWindowMetrics: safeAreaOf(window) }),
  StatusBarManager: {
    ...emitter,
    ...constants({ HEIGHT: window.insets.top, DEFAULT_BACKGROUND_COLOR: 0 }),
    ...ignoring('setStyle setHidden setColor setTranslucent setNetworkActivityIndicatorVisible'),
  },
});

export const nativeModules = (platform, window, stored) => ({
  ...windowModules(window),
  ...reactNative,
  ...libraries,
  ...fileModules(fileDevice, () => platform, requireNoModal),
  ...platforms[platform],
  RNCAsyncStorage: storageModule(stored),
});
