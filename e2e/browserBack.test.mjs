/**
 * The browser's Back, from each kind of screen. Every phone came from a blank page.
 */

import assert from 'node:assert/strict';
import { games, holding, phoneTest } from './support/phoneTest.mjs';

const { BIG_HAND, PLAIN_HAND, newGame, play } = games;

// Longer than an overlay's fade, and than the page takes to return to its resting entry.
const REST_MS = 450;

const rest = (me) => me.page.waitForTimeout(REST_MS);
const seesButton = (me, name) => me.button(name).waitFor();
const overlay = (me) => me.page.locator('[aria-modal]');

async function back(me) {
  await rest(me);
  await me.page.goBack();
}

async function backCloses(me) {
  await overlay(me).waitFor();
  await back(me);
  await overlay(me).waitFor({ state: 'detached' });
}

async function backLeaves(me) {
  await me.byId('tab-games').waitFor();
  await back(me);
  await me.page.waitForURL('about:blank');
}

async function quickBacks(me, count) {
  await rest(me);
  for (let done = 0; done < count; done += 1) await me.page.goBack();
}

async function typeInSetup(me) {
  await me.press('New Game');
  await me.byId('name-0').fill('Maya');
}

phoneTest('Back leaves from the tabs', {}, backLeaves);

phoneTest('Back from another tab goes to Games, as on Android', {}, async (me) => {
  await me.openTab('History');
  await back(me);
  await me.page.getByRole('tab', { name: 'Games', selected: true }).waitFor();
  await backLeaves(me);
});

phoneTest('Back closes a sheet, a dialog, entry and the game, one a press', {}, async (me) => {
  await me.start();
  await me.tap('game-menu');
  await backCloses(me);
  await me.menu('End Game');
  await backCloses(me);
  await me.press('Enter Bids');
  await me.byId('value-0').waitFor();
  await back(me);
  await seesButton(me, 'Enter Bids');
  await back(me);
  await backLeaves(me);
});

phoneTest('Back asks before discarding, however often it is pressed', {}, async (me) => {
  await typeInSetup(me);
  for (let asked = 0; asked < 4; asked += 1) {
    await back(me);
    await me.sees('Discard changes?');
    await backCloses(me);
  }
  assert.equal(await me.byId('name-0').inputValue(), 'Maya');
  await back(me);
  await me.answer('Discard');
  await backLeaves(me);
});

phoneTest('a burst of Backs loses no typed text', {}, async (me) => {
  await typeInSetup(me);
  await quickBacks(me, 5);
  await rest(me);
  assert.equal(await me.byId('name-0').inputValue(), 'Maya');
});

phoneTest('quick Backs each count', holding(newGame()), async (me) => {
  await me.press('Enter Bids');
  await quickBacks(me, 2);
  await backLeaves(me);
});

phoneTest('a Back that comes just as the tabs appear leaves', holding(newGame()), async (me) => {
  await me.press('Enter Bids');
  await rest(me);
  await me.page.evaluate(() => {
    let presses = 0;
    const press = () => {
      presses += 1;
      if (presses <= 3) window.history.back();
    };
    window.addEventListener('popstate', press);
    press();
  });
  await me.page.waitForURL('about:blank');
});

phoneTest(
  'neither Back nor Forward reaches a finalized round’s entry',
  holding(newGame()),
  async (me) => {
    await me.play(...PLAIN_HAND);
    await back(me);
    await me.byId('active-game').waitFor();
    await rest(me);
    await me.page.goForward();
    await rest(me);
    assert.equal(await me.byId('value-0').count(), 0);
    await backLeaves(me);
  },
);

phoneTest(
  'Back from Game Over goes to the tabs',
  holding(newGame({ targetScore: 100 })),
  async (me) => {
    await me.play(...BIG_HAND);
    await me.sees('Game Over');
    await back(me);
    await backLeaves(me);
  },
);

phoneTest(
  'Back from a past game goes to History',
  holding(play(newGame({ targetScore: 100 }), BIG_HAND)),
  async (me) => {
    await me.openTab('History');
    await me.tap('history-0');
    await seesButton(me, 'Back');
    await back(me);
    await me.page.getByRole('tab', { name: 'History', selected: true }).waitFor();
  },
);

phoneTest('a launch into a game has the tabs behind it', holding(newGame()), async (me) => {
  await seesButton(me, 'Enter Bids');
  await back(me);
  await backLeaves(me);
});

// Escape is the close request of a desktop, as the back gesture is of Android.
phoneTest('a close request before any tap goes to the tabs', holding(newGame()), async (me) => {
  await seesButton(me, 'Enter Bids');
  await rest(me);
  await me.page.keyboard.press('Escape');
  await backLeaves(me);
});

phoneTest('a reload in a game adds no press', holding(newGame()), async (me) => {
  await me.press('Enter Bids');
  await rest(me);
  await me.page.reload();
  await seesButton(me, 'Enter Bids');
  await back(me);
  await backLeaves(me);
});

phoneTest('a reload that lands on the tabs leaves no dead press', {}, async (me) => {
  await me.press('New Game');
  await rest(me);
  await me.page.reload();
  await backLeaves(me);
});

phoneTest('the app’s own Back leaves no dead press', {}, async (me) => {
  await me.press('New Game');
  await me.press('Back');
  await backLeaves(me);
});

phoneTest('Back adds no history entry, which would have Chrome skip them all', {}, async (me) => {
  await typeInSetup(me);
  await rest(me);
  const entryKeys = () => me.page.evaluate(() => window.navigation.entries().map(({ key }) => key));
  const before = await entryKeys();
  await back(me);
  await backCloses(me);
  await rest(me);
  assert.deepEqual(await entryKeys(), before);
});
