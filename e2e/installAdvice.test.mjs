import assert from 'node:assert/strict';
import { devices } from 'playwright-core';
import auditScreen from './support/auditScreen.mjs';
import { phoneTest } from './support/phoneTest.mjs';

const posingAs = (device) => ({ userAgent: devices[device].userAgent });

async function assertNoAdvice(me) {
  await me.sees('No game in progress');
  assert.equal(await me.byId('install-advice').count(), 0);
}

phoneTest(
  'an iPhone’s browser tab advises installing, on Games only',
  posingAs('iPhone 15'),
  async (me) => {
    assert.match(
      await me.read('install-advice'),
      /^Install before your first game.*seven days.*Add to Home Screen.*by backup/s,
    );
    assert.deepEqual(await auditScreen(me.page, 'install-advice'), []);
    await me.start();
    await me.byId('install-advice').waitFor({ state: 'detached' });
    await me.press('Back');
    assert.match(await me.read('install-advice'), /^Install to keep your games.*by backup/s);
  },
);

phoneTest('so does an iPad’s, which calls itself a Mac', posingAs('Desktop Safari'), (me) =>
  me.sees('Install before your first game'),
);

phoneTest('the installed site gives no such advice', posingAs('iPhone 15'), async (me) => {
  await me.page.addInitScript(() => {
    navigator.standalone = true;
  });
  await me.page.reload();
  await assertNoAdvice(me);
});

phoneTest('nor does Android', posingAs('Pixel 7'), assertNoAdvice);
phoneTest('nor does a Mac', { ...posingAs('Desktop Safari'), hasTouch: false }, assertNoAdvice);
