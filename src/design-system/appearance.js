/**
 * Light and dark. A style sheet is built once for each, when it is first needed.
 */

import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes } from './palettes';

export const SchemeContext = createContext('light');

export const usePalette = () => palettes[useContext(SchemeContext)];

/** Takes `(palette) => styles`, and gives a hook for the sheet of the current scheme. */
export function themedStyles(stylesFor) {
  const sheets = {};
  return function useStyles() {
    const scheme = useContext(SchemeContext);
    sheets[scheme] ??= StyleSheet.create(stylesFor(palettes[scheme]));
    return sheets[scheme];
  };
}
