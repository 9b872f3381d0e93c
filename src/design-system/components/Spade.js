/**
 * A spade, which neither font has.
 */

import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../appearance';

const OUTLINE =
  'M24 0L5.6 18.4A12.5 12.5 0 0 0 21.6 37.4L15 50H33L26.4 37.4A12.5 12.5 0 0 0 42.4 18.4Z';

export default function Spade() {
  return (
    <Svg width={48} height={50} aria-hidden>
      <Path d={OUTLINE} fill={usePalette().text} />
    </Svg>
  );
}
