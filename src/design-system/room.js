/**
 * The room that a screen has, and how much of its width a page takes.
 */

import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pageColumn, space } from './tokens';

// An upright phone whose window the keyboard has shortened is wider than high too.
const LEAST_SIDEWAYS_WIDTH = 560;

/** The window, less its notches and system bars. */
export function useRoom() {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return {
    width: width - left - right,
    height: height - top - bottom,
    isSideways: width > height && width >= LEAST_SIDEWAYS_WIDTH,
  };
}

export const FULL_PAGE_MARGIN = space.sm;

export const FullPageContext = createContext(false);

const styles = StyleSheet.create({
  column: pageColumn,
  full: { paddingHorizontal: FULL_PAGE_MARGIN },
});

export const usePageStyle = () => (useContext(FullPageContext) ? styles.full : styles.column);
