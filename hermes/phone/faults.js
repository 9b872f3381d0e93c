/**
 * Whatever went wrong in the VM since the test last asked.
 */

export const faults = [];

export const report = (error) => {
  faults.push(error?.stack ?? String(error));
};

export function watchForFaults() {
  const ERROR_LEVEL = 3;
  globalThis.nativeLoggingHook = (message, level) => {
    if (level >= ERROR_LEVEL) report(`console.error: ${message}`);
  };
  // A release bundle does not track these itself.
  globalThis.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (id, error) => report(error),
  });
}
