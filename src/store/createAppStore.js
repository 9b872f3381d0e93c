import { createStore } from 'zustand';
import gameSlice from './gameSlice';
import librarySlice from './librarySlice';
import shelfSlice from './shelfSlice';
import toastSlice from './toastSlice';

/** `device` is AsyncStorage, or anything with its interface. */
export default function createAppStore(device) {
  return createStore((set, get) => ({
    ...toastSlice(set),
    ...shelfSlice(set, get, device),
    ...gameSlice(set, get),
    ...librarySlice(set, get),
  }));
}
