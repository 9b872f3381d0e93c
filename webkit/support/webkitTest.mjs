/**
 * WebKitGTK, by WebDriver and with a mouse, on a copy of the built site.
 */

import { join } from 'node:path';
import { after, test } from 'node:test';
import { Builder, By, error } from 'selenium-webdriver';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { DriverService } from 'selenium-webdriver/remote/index.js';
import { serve } from '../../e2e/support/browser.mjs';
import { makeHost } from '../../e2e/support/host.mjs';

const WAIT_MS = 30000;

// A control may be drawn anew, or lie under the shield that follows a press.
const PASSING_ERRORS = [
  error.StaleElementReferenceError,
  error.ElementClickInterceptedError,
  error.ElementNotInteractableError,
];

const port = await findFreePort('127.0.0.1');
const service = new DriverService('WebKitWebDriver', {
  hostname: '127.0.0.1',
  port,
  args: [`--port=${port}`],
  env: { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
});
const driverUrl = await service.start();
after(() => service.kill());

function scorekeeper(driver) {
  /** Waits until `act` succeeds on the element, which no other screen may be covering. */
  function untilElement(testId, wanted, act) {
    const attempt = async () => {
      const [element] = await driver.findElements(
        By.css(`[data-testid="${testId}"]:not([aria-hidden=true] *, [aria-disabled=true])`),
      );
      return element?.isDisplayed().then((isShown) => isShown && act(element));
    };
    const unlessPassing = (problem) => {
      if (!PASSING_ERRORS.some((kind) => problem instanceof kind)) throw problem;
    };
    return driver.wait(() => attempt().catch(unlessPassing), WAIT_MS, `${testId} never ${wanted}`);
  }

  return {
    driver,
    async click(...testIds) {
      for (const testId of testIds)
        await untilElement(testId, 'took a click', (element) => element.click().then(() => true));
    },
    reads: (testId, text) =>
      untilElement(testId, `read ${text}`, async (element) => (await element.getText()) === text),
  };
}

/** `run` gets a fresh browser that has not opened the site yet, and the site's `url` and `folder`. */
export default function webkitTest(name, run) {
  test(name, async (t) => {
    const root = await makeHost();
    const server = await serve(root);
    t.after(server.close);
    const driver = await new Builder().usingServer(driverUrl).forBrowser('MiniBrowser').build();
    t.after(() => driver.quit());
    await run(scorekeeper(driver), { url: `${server.url}spades/`, folder: join(root, 'spades') });
  });
}
