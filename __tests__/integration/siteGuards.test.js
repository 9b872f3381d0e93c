/**
 * What the site asks of the browser, with a stand-in for the page.
 */

import { act, render, renderHook, screen } from '@testing-library/react-native';
import LowRoomNotice from '../../src/components/LowRoomNotice.web';
import useSiteDataGuards from '../../src/screens/launch/useSiteDataGuards.web';
import { asksBeforeLeaving } from '../../src/services/browserPage';
import { guardLongWork, longWorkEnded, unfinishedWork } from '../../src/services/longWork.web';
import createAppStore from '../../src/store/createAppStore';
import { StoreContext } from '../../src/store/StoreContext';
import { setupOf } from '../support/games';
import memoryDevice from '../support/memoryDevice';
import { settled } from '../support/stores';

function webStorage(quota = Infinity) {
  const values = new Map();
  return {
    values,
    getItem: (key) => values.get(key) ?? null,
    removeItem: (key) => values.delete(key),
    setItem(key, text) {
      if (text.length > quota) throw new Error('QuotaExceededError');
      values.set(key, text);
    },
  };
}

describe('site data', () => {
  let device;
  let store;

  const startGame = () =>
    act(async () => {
      store.getState().startGame(setupOf(), { endCurrent: true });
      await settled();
    });

  beforeEach(async () => {
    global.navigator = { storage: { persist: jest.fn() } };
    device = memoryDevice();
    store = createAppStore(device);
    await store.getState().load();
    renderHook(useSiteDataGuards, {
      wrapper: ({ children }) => (
        <StoreContext.Provider value={store}>{children}</StoreContext.Provider>
      ),
    });
  });

  test('the browser is asked to keep it once there is a game, and only then', async () => {
    const { persist } = global.navigator.storage;
    expect(persist).not.toHaveBeenCalled();
    await startGame();
    await startGame();
    expect(persist).toHaveBeenCalledTimes(1);
  });

  test('leaving is questioned for as long as a change is not saved', async () => {
    expect(asksBeforeLeaving()).toBe(false);
    device.failNext(['setItem'], Infinity);
    await startGame();
    const leaving = { preventDefault: jest.fn() };
    global.onbeforeunload(leaving);
    expect([asksBeforeLeaving(), leaving.preventDefault.mock.calls.length]).toEqual([true, 1]);

    device.failNext([], 0);
    await act(() => store.getState().saveUnsaved());
    expect(asksBeforeLeaving()).toBe(false);
  });
});

test.each([
  [149999, true],
  [150000, false],
])('with room for %i characters, a warning is shown: %s', (room, isShown) => {
  global.localStorage = webStorage(room);
  render(<LowRoomNotice />);
  expect(screen.queryByText(/back up, then delete old games/) !== null).toBe(isShown);
  expect(global.localStorage.values.size).toBe(0);
});

describe('long work on a page with no locks', () => {
  beforeEach(() => {
    Object.assign(global, { navigator: {}, sessionStorage: webStorage() });
  });

  test('is noted only while it runs, even if it fails', async () => {
    expect(await guardLongWork('Restoring', async () => unfinishedWork())).toBe('Restoring');
    expect(unfinishedWork()).toBeNull();
    await expect(guardLongWork('Renaming', () => Promise.reject(Error('No')))).rejects.toThrow();
    expect(unfinishedWork()).toBeNull();
  });

  test('keeps no other tab waiting', async () => {
    const onWait = jest.fn();
    await longWorkEnded(onWait);
    expect(onWait).not.toHaveBeenCalled();
  });
});
