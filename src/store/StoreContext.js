import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoreContext = createContext(null);

export const useStoreApi = () => useContext(StoreContext);

export const useAppState = (selector) => useStore(useStoreApi(), selector);
