import { createStore } from 'zustand';
import gameSlice from './gameSlice';
import historySlice from './historySlice';
import launchSlice from './launchSlice';
import templatesSlice from './templatesSlice';
import toastSlice from './toastSlice';

/** `device` is AsyncStorage, or anything with its interface. */
export default function createAppStore(device) {
  return createStore((set, get) => ({
    ...toastSlice(set),
    ...launchSlice(set, get, device),
    ...gameSlice(get),
    ...historySlice(get, device),
    ...templatesSlice(get),
  }));
}
