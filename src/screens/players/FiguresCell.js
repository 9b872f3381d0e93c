/**
 * Text in a column of Players, whose width is fixed.
 */

import AppText from '../../design-system/components/AppText';
import { MAX_FONT_SCALE } from '../../design-system/typography';

export default function FiguresCell(textProps) {
  return <AppText preset="detail" maxFontSizeMultiplier={MAX_FONT_SCALE.slot} {...textProps} />;
}
