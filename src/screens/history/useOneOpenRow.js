import { useEffect, useRef } from 'react';
import { useNavigation } from '@react-navigation/native';

/**
 * Gives a function that a row calls with the ref of its Swipeable as it opens. The row that was
 * open closes then, or when the screen is left.
 */
export default function useOneOpenRow() {
  const navigation = useNavigation();
  const openRow = useRef(null);
  useEffect(
    () => navigation.addListener('blur', () => openRow.current?.current?.close()),
    [navigation],
  );
  return (row) => {
    if (openRow.current !== row) openRow.current?.current?.close();
    openRow.current = row;
  };
}
