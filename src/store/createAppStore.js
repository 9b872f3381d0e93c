import { createStore } from 'zustand';
import backedUpSlice from './slices/backedUpSlice';
import clockSlice from './slices/clockSlice';
import gameSlice from './slices/gameSlice';
import historySlice from './slices/historySlice';
import storageSlice from './slices/storageSlice';
import templatesSlice from './slices/templatesSlice';
import toastSlice from './slices/toastSlice';

/** `device` is AsyncStorage, or anything with its interface. */
export default function createAppStore(device) {
  return createStore((set, get) => ({
    ...clockSlice(set),
    ...toastSlice(set),
    ...storageSlice(set, get, device),
    ...backedUpSlice(set, get, device),
    ...gameSlice(get),
    ...historySlice(get),
    ...templatesSlice(get),
  }));
}
