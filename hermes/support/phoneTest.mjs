/**
 * Runs a scenario once on each platform's release bundle, on a new phone.
 */

import { describe, test } from 'node:test';
import driver from './driver.mjs';

const TIMEOUT_MS = 180000;

export default function phoneTest(
  title,
  scenario,
  { stored, time, window, platforms = ['android', 'ios'] } = {},
) {
  describe(title, { concurrency: true }, () => {
    for (const platform of platforms) {
      test(platform, { timeout: TIMEOUT_MS }, async (context) => {
        const phone = driver(platform, window);
        context.after(phone.kill);
        await phone.launch(stored, time);
        await scenario(phone);
        await phone.settle();
      });
    }
  });
}
