/**
 * The rounded card that groups content.
 */

import { View } from 'react-native';
import { themedStyles } from '../appearance';
import { styleShape } from '../propShapes';
import { RADIUS, space } from '../tokens';

export const panelLook = (palette) => ({
  gap: space.xs,
  padding: space.md,
  borderRadius: RADIUS,
  borderWidth: 1,
  borderColor: palette.line,
  backgroundColor: palette.card,
});

const useStyles = themedStyles((palette) => ({ panel: panelLook(palette) }));

export default function Panel({ style = undefined, ...viewProps }) {
  return <View style={[useStyles().panel, style]} {...viewProps} />;
}

Panel.propTypes = { style: styleShape };
