/**
 * Whose card it is: the side's name, and its players if that does not say them.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import { sideTone } from '../../design-system/palettes';
import { space } from '../../design-system/tokens';
import useTextScale from '../../design-system/useTextScale';
import { boardLayoutShape, sideCardShape } from '../recordShapes';

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  name: { flexShrink: 1 },
  partners: { flex: 1 },
});

export default function SideCardNames({ card: { name, partners }, index, layout }) {
  const isWide = layout.shape === 'wide';
  const minHeight = layout.headLines * layout.words.lineHeight * useTextScale();
  return (
    <View style={[isWide && styles.line, { minHeight }]}>
      <AppText
        preset="strong"
        tone={sideTone(index)}
        numberOfLines={partners ? 1 : layout.headLines}
        style={[layout.words, isWide && styles.name]}
      >
        {name}
      </AppText>
      {partners !== '' && layout.hasPartners && (
        <AppText numberOfLines={1} style={[layout.detail, isWide && styles.partners]}>
          {partners}
        </AppText>
      )}
    </View>
  );
}

SideCardNames.propTypes = {
  card: sideCardShape.isRequired,
  index: PropTypes.number.isRequired,
  layout: boardLayoutShape.isRequired,
};
