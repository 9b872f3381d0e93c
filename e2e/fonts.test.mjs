/**
 * The cut-down fonts: what a visit fetches, and which font draws each script.
 */

import assert from 'node:assert/strict';
import { games, holding, phoneTest } from './support/phoneTest.mjs';

const { PLAIN_HAND, newGame } = games;

const INTER_NAMES = ['Людмила', 'Ξενοφών', 'Nguyễn Thị Hường', 'Łukasz'];
const OTHER_NAMES = ['فاطمة', '李雷', 'さくら', '민준'];

/** The fonts that draw the first element with this text. */
async function fontsDrawing(me, words) {
  const { page } = me;
  await me
    .text(words)
    .first()
    .evaluate((element) => {
      document.querySelector('[data-probe]')?.removeAttribute('data-probe');
      element.setAttribute('data-probe', '');
    });
  await page.evaluate(() => document.fonts.ready);
  const session = await page.context().newCDPSession(page);
  await session.send('DOM.enable');
  await session.send('CSS.enable');
  const { root } = await session.send('DOM.getDocument');
  const { nodeId } = await session.send('DOM.querySelector', {
    nodeId: root.nodeId,
    selector: '[data-probe]',
  });
  return (await session.send('CSS.getPlatformFontsForNode', { nodeId })).fonts;
}

async function enterBidsAs(me, names) {
  await me.start({ fields: Object.fromEntries(names.map((name, seat) => [`name-${seat}`, name])) });
  await me.press('Enter Bids');
  await me.byId('value-0').waitFor();
}

phoneTest(
  'a round with Latin names fetches under 60 KB of fonts',
  { ...holding(newGame()), serviceWorkers: 'block' },
  async (me) => {
    await me.play(...PLAIN_HAND);
    const sizes = await me.page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .filter(({ name }) => name.endsWith('.woff2'))
        .map(({ decodedBodySize }) => decodedBodySize),
    );
    // The icons are so few that the bundler may put their font in the style sheet.
    assert.ok([2, 3].includes(sizes.length), `${sizes}`);
    assert.ok(sizes.reduce((sum, size) => sum + size) < 60000, `${sizes}`);
  },
);

phoneTest('figures are tabular', holding(newGame()), async (me) => {
  const widths = await me.byId('total-0').evaluate(async (total) => {
    await document.fonts.ready;
    return ['111', '000'].map((digits) => {
      const sample = total.appendChild(
        Object.assign(document.createElement('span'), { textContent: digits }),
      );
      return sample.offsetWidth;
    });
  });
  assert.ok(Math.abs(widths[0] - widths[1]) <= 1, `${widths}`);
});

phoneTest('the tab bar’s filled and outline icons are drawn by the icon font', {}, async (me) => {
  for (const tab of ['games', 'history', 'templates']) {
    const icons = (await me.byId(`tab-${tab}`).textContent()).match(/\p{Co}/gu);
    assert.equal(new Set(icons).size, 2);
    for (const icon of icons) {
      assert.deepEqual(
        (await fontsDrawing(me, icon)).map(({ familyName }) => familyName),
        ['Ionicons'],
      );
    }
  }
});

phoneTest('Cyrillic, Greek, Vietnamese and Polish names are drawn in Inter', {}, async (me) => {
  await enterBidsAs(me, INTER_NAMES);
  for (const name of INTER_NAMES) {
    const fonts = await fontsDrawing(me, name);
    assert.ok(
      fonts.length > 0 && fonts.every(({ isCustomFont }) => isCustomFont),
      JSON.stringify(fonts),
    );
  }
});

phoneTest('Arabic and CJK names are left to the system’s fonts', {}, async (me) => {
  await enterBidsAs(me, OTHER_NAMES);
  const systemHasScripts = await me.page.evaluate((names) => {
    const pen = document.createElement('canvas').getContext('2d');
    const widthOf = (sign) => pen.measureText(sign).width;
    return names.map((name) => widthOf(name[0]) !== widthOf('\u{10FFFD}'));
  }, OTHER_NAMES);
  for (const [index, name] of OTHER_NAMES.entries()) {
    const fonts = await fontsDrawing(me, name);
    assert.ok(fonts.length > 0, name);
    // With no font for a script, the browser draws Inter's empty box.
    if (systemHasScripts[index])
      assert.ok(
        fonts.every(({ isCustomFont }) => !isCustomFont),
        JSON.stringify(fonts),
      );
  }
});
