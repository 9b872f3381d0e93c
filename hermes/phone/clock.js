/**
 * The phone's event loop, on a clock that moves only when the test waits.
 */

import { report } from './faults';

const FRAME_MS = 16;

const timers = new Map();
const microtasks = [];
let lastTimerId = 0;
let now = 0;

export const queueMicrotask = (task) => {
  microtasks.push(task);
};

export function runTask(task) {
  microtasks.unshift(task);
  while (microtasks.length > 0) {
    try {
      microtasks.shift()();
    } catch (error) {
      report(error);
    }
  }
}

export function after(ms, task, { repeats = false } = {}) {
  lastTimerId += 1;
  // Every timer takes some time, so that one which sets itself again cannot hang a wait.
  const delay = Math.max(1, ms || 0);
  timers.set(lastTimerId, { id: lastTimerId, due: now + delay, delay, task, repeats });
  return lastTimerId;
}

export const cancel = (id) => {
  timers.delete(id);
};

const firstDueBy = (end) =>
  [...timers.values()]
    .filter(({ due }) => due <= end)
    .sort((a, b) => a.due - b.due || a.id - b.id)[0];

export function wait(ms) {
  const end = now + ms;
  for (let timer = firstDueBy(end); timer; timer = firstDueBy(end)) {
    now = timer.due;
    if (timer.repeats) timer.due += timer.delay;
    else cancel(timer.id);
    runTask(timer.task);
  }
  now = end;
}

export function startClock(launchTime) {
  now = launchTime;
  const uptime = () => now - launchTime;
  Date.now = () => now;
  Object.assign(globalThis, {
    Date: new Proxy(Date, {
      construct: (RealDate, args) => new RealDate(...(args.length > 0 ? args : [now])),
    }),
    nativePerformanceNow: uptime,
    setImmediate: queueMicrotask,
    setTimeout: (task, ms, ...args) => after(ms, () => task(...args)),
    setInterval: (task, ms, ...args) => after(ms, () => task(...args), { repeats: true }),
    requestAnimationFrame: (task) => after(FRAME_MS, () => task(uptime())),
    clearTimeout: cancel,
    clearInterval: cancel,
    cancelAnimationFrame: cancel,
  });
}
