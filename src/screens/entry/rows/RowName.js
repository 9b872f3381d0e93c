/**
 * Whose row it is, and a word about it, which goes under a long name.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { usePalette } from '../../../design-system/appearance';
import AppText from '../../../design-system/components/AppText';
import { toneShape } from '../../../design-system/propShapes';
import { space, wrapping } from '../../../design-system/tokens';

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5, marginLeft: space.sm, marginRight: space.xs + 2 },
  about: { ...wrapping, flex: 1, columnGap: space.xs + 2 },
  tight: { paddingLeft: 2 },
  words: { maxWidth: '100%' },
});

/** Where it `isTight`, the name itself takes the side's colour. */
export default function RowName({ name, tone, tag, isTight }) {
  const backgroundColor = usePalette()[tone];
  return (
    <>
      {!isTight && <View style={[styles.dot, { backgroundColor }]} />}
      <View style={[styles.about, isTight && styles.tight]}>
        <AppText
          preset="rowName"
          tone={isTight ? tone : 'text'}
          numberOfLines={1}
          allowFontScaling={!isTight}
          style={styles.words}
        >
          {name}
        </AppText>
        {tag !== '' && (
          <AppText
            preset="caption"
            tone="muted"
            numberOfLines={1}
            allowFontScaling={!isTight}
            style={styles.words}
          >
            {tag}
          </AppText>
        )}
      </View>
    </>
  );
}

RowName.propTypes = {
  name: PropTypes.string.isRequired,
  tone: toneShape.isRequired,
  tag: PropTypes.string.isRequired,
  isTight: PropTypes.bool.isRequired,
};
