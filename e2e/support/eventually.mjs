import pRetry from 'p-retry';

export const PATIENCE_MS = 30000;

/** Runs `check` until it stops throwing. A fixed wait is too short on a busy machine. */
export default function eventually(check) {
  return pRetry(check, { retries: Infinity, factor: 1, minTimeout: 50, maxRetryTime: PATIENCE_MS });
}
