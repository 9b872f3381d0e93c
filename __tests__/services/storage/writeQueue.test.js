import createWriteQueue from '../../../src/services/storage/writeQueue';
import memoryDevice, { WRITES } from '../../support/memoryDevice';
import { settled } from '../../support/stores';

jest.useFakeTimers();

let device;
let queue;

beforeEach(() => {
  device = memoryDevice();
  queue = createWriteQueue(device, { onFailure: () => {}, onUnsaved: () => {} });
});

async function failToWrite(value) {
  device.failNext(WRITES, 2);
  queue.write('key', value);
  await settled();
}

test('a value that changes while it is being written is written again', async () => {
  queue.write('key', 'first');
  queue.write('key', 'second');
  await settled();
  expect(device.record('key')).toBe('second');
});

test('a value that waits for its retry does not overwrite a later one', async () => {
  await failToWrite('old');
  expect(await queue.tryWrite('key', 'new')).toBe(true);
  await queue.flush();
  expect(device.record('key')).toBe('new');
});

test('it keeps waiting if the later one failed too', async () => {
  await failToWrite('old');
  device.failNext(WRITES);
  expect(await queue.tryWrite('key', 'new')).toBe(false);
  await queue.flush();
  expect(device.record('key')).toBe('old');
});

test('a change made during a single attempt outlasts it', async () => {
  const attempt = queue.tryWrite('key', 'restored');
  queue.write('other', 1);
  queue.write('key', 'played');
  await attempt;
  await queue.flush();
  expect(device.record('key')).toBe('played');
});
