/**
 * Text on a side's card, which the room sizes: the system's text size is in its measures already.
 */

import AppText from '../../../design-system/components/AppText';

export default function CardText(textProps) {
  return <AppText preset="detail" allowFontScaling={false} {...textProps} />;
}
