/**
 * About, and a licence notice.
 */

import layoutTest from '../layoutTest.mjs';

layoutTest('about', async (phone, check) => {
  await phone.tap('tab-history');
  await phone.tap('history-menu');
  await phone.tap('About');
  await check('list');
  await phone.tap('notice-Inter');
  await check('notice');
});
