/**
 * The person holding the phone. Bids and tricks are given in seat order, or one for each team.
 */

import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import eventually from './eventually.mjs';
import importSource from './source.mjs';
import touchscreenOf from './touchscreen.mjs';

const { default: rowTaps } = await importSource('__tests__/support/rowTaps.js');

export default function scorekeeper(page) {
  const byId = (testId) => page.getByTestId(testId).filter({ visible: true });
  const text = (words) =>
    page.getByText(words, { exact: typeof words === 'string' }).filter({ visible: true });
  const button = (name, scope = page) => scope.getByRole('button', { name, exact: true });
  const dialog = () => page.getByRole('dialog');
  const dialogGone = () => page.locator('[aria-modal]').waitFor({ state: 'detached' });

  const me = {
    page,
    byId,
    text,
    button,
    press: (name) => button(name).tap(),
    tap: (testId) => byId(testId).tap(),
    choose: (name) => page.getByRole('radio', { name, exact: true }).tap(),
    openTab: (name) => byId(`tab-${name.toLowerCase()}`).tap(),
    sees: (words) => text(words).first().waitFor(),
    read: (testId) => byId(testId).innerText(),

    async answer(name) {
      await button(name, dialog()).tap();
      await dialogGone();
    },

    async pick(option) {
      await me.choose(option);
      await dialogGone();
    },

    async menu(item) {
      await me.tap('game-menu');
      await button(item, dialog()).tap();
      await text('This game').waitFor({ state: 'detached' });
    },

    /** Waits until the elements `<prefix>-0`, `<prefix>-1`… read as expected. */
    async seesEach(prefix, expected) {
      const wanted = expected.map((value) => String(value).replace('-', '−'));
      const shown = () => Promise.all(wanted.map((_, index) => me.read(`${prefix}-${index}`)));
      await eventually(async () => assert.deepEqual(await shown(), wanted));
    },

    /** With no `option`, the rule is a switch. */
    setHouseRule: (key, option) =>
      option
        ? byId(`rule-${key}`).getByRole('radio', { name: option, exact: true }).tap()
        : me.tap(`switch-${key}`),

    async start({ choices = [], switches = [], fields = {}, houseRules = [] } = {}) {
      await me.press('New Game');
      for (const choice of choices) await me.choose(choice);
      for (const rule of switches) await me.tap(`rule-${rule}`);
      for (const [testId, value] of Object.entries(fields)) await byId(testId).fill(value);
      if (houseRules.length > 0) await me.press('House rules');
      for (const rule of houseRules) await me.setHouseRule(...rule);
      if (houseRules.length > 0) await me.press('Back');
      await me.press('Start');
      await byId('game-menu').waitFor();
    },

    /** `values` is a list by seat or by team, or an object with some of them. */
    async fillRows(values) {
      const keys = page.locator('[data-testid^="key-"]');
      await keys.first().waitFor();
      const keyIds = await keys.evaluateAll((all) => all.map((key) => key.dataset.testid));
      const prefix = keyIds.every((id) => id.startsWith('key-team')) ? 'team-' : '';
      for (const [row, value] of Object.entries(values)) {
        for (const testId of rowTaps(prefix + row, value, keyIds)) await me.tap(testId);
      }
    },

    async bid(bids) {
      await me.press('Enter Bids');
      await me.fillRows(bids);
      await me.press('Save bids');
    },

    async count(tricks) {
      await me.press('Enter Tricks');
      await me.fillRows(tricks);
    },

    async play(bids, tricks) {
      await me.bid(bids);
      await me.count(tricks);
      await me.press('Finalize');
    },

    /** A real one-finger drag, from the middle of an element. */
    async drag(testId, { dx = 0, dy = 0 }) {
      await byId(testId).scrollIntoViewIfNeeded();
      const box = await byId(testId).boundingBox();
      const touch = await touchscreenOf(page);
      const pointAt = (part) => ({
        x: box.x + box.width / 2 + dx * part,
        y: box.y + box.height / 2 + dy * part,
      });
      await touch('touchStart', pointAt(0));
      for (let step = 1; step <= 12; step += 1) {
        await touch('touchMove', pointAt(step / 12));
        await sleep(16);
      }
      // Resting first prevents a fling, which would swallow the next tap.
      await sleep(150);
      await touch('touchEnd');
    },
  };
  return me;
}
