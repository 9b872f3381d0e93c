/**
 * The steps of a game. Bids and tricks are given in seat order.
 */

import assert from 'node:assert/strict';

const NIL_TOGGLES = { nil: 'nil', blindNil: 'blind' };

/** `values` is a list by seat, or an object with some of the seats. Each must have a key. */
export async function fillRows(phone, values) {
  for (const [seat, value] of Object.entries(values)) {
    await phone.tap(NIL_TOGGLES[value] ? `${NIL_TOGGLES[value]}-${seat}` : `key-${seat}-${value}`);
  }
}

export async function bid(phone, bids) {
  await phone.tap('Enter Bids');
  await fillRows(phone, bids);
  await phone.tap('Save bids');
}

export async function playRound(phone, bids, tricks) {
  await bid(phone, bids);
  await phone.tap('Enter Tricks');
  await fillRows(phone, tricks);
  await phone.tap('Finalize');
}

/** Checks the first number in each of `<prefix>-0`, `<prefix>-1`… */
export async function seesNumbers(phone, prefix, expected) {
  const shown = [];
  for (const index of expected.keys()) {
    const text = await phone.read(`${prefix}-${index}`);
    shown.push(Number(text.replace('−', '-').match(/-?\d+/)?.[0]));
  }
  assert.deepEqual(shown, expected, `${prefix}: ${shown} instead of ${expected}`);
}
