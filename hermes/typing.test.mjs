/**
 * What React Native's TextInput tells the native field while a name is typed.
 */

import assert from 'node:assert/strict';
import phoneTest from './support/phoneTest.mjs';

phoneTest('a field’s text is selected once, as it takes the focus', async (phone) => {
  await phone.tap('New Game');
  const name = await phone.read('name-0');
  await phone.type('name-0', 'Ann');
  const { selectTextOnFocus = false, textCommands = [] } = await phone.props('name-0');
  assert.deepEqual(
    [selectTextOnFocus, textCommands.map(({ start, end }) => name.slice(start, end))],
    phone.platform === 'android' ? [false, [name]] : [true, []],
  );
});

// Either would end a Chinese or Japanese keyboard's composition on iOS.
phoneTest('typed text is neither capped nor written back, even when too long', async (phone) => {
  await phone.tap('New Game');
  for (const typed of ['ou ', 'ou yang xiao ming xian sheng', '欧阳小明先生']) {
    await phone.type('name-0', typed);
    const { text, maxLength, textCommands = [] } = await phone.props('name-0');
    const writes = textCommands.filter((command) => command.text !== null);
    assert.deepEqual([text, maxLength, writes], [typed, undefined, []]);
  }
});
