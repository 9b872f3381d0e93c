/**
 * Light and dark. A style sheet is built once for each.
 */

import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes } from './palettes';

export const SchemeContext = createContext('light');

export const usePalette = () => palettes[useContext(SchemeContext)];

/** Takes `(palette) => styles`, and gives a hook for the sheet of the current scheme. */
export function themedStyles(stylesFor) {
  const sheets = {
    light: StyleSheet.create(stylesFor(palettes.light)),
    dark: StyleSheet.create(stylesFor(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useContext(SchemeContext)];
  };
}
