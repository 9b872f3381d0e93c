import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScaleCapContext } from './components/CappedTextScale';

/** How much larger the system makes the text here, for a place that keeps one height. */
export default function useTextScale() {
  return Math.min(useWindowDimensions().fontScale, useContext(ScaleCapContext));
}
