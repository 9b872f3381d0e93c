/**
 * A row that is one large target: a label, a line about it, and whatever stands `before` and
 * `after` them. Only the label names it, so that it can be called by voice.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { toneShape } from '../propShapes';
import { inRow, space, TOUCH_SIZE } from '../tokens';
import { textPresets } from '../typography';
import AppText from './AppText';
import Tappable from './Tappable';

const LABEL_PADDING = (TOUCH_SIZE - textPresets.strong.lineHeight) / 2;

const styles = StyleSheet.create({
  row: { ...inRow, minHeight: 52, gap: space.sm },
  words: { flex: 1, paddingVertical: LABEL_PADDING },
  label: { paddingVertical: LABEL_PADDING, marginVertical: -LABEL_PADDING },
});

export default function DescribedButton({
  label,
  detail = '',
  tone = undefined,
  before = null,
  after = null,
  testID,
  onPress,
  ...labelProps
}) {
  return (
    <Tappable
      testID={testID}
      accessible={false}
      accessibilityRole="none"
      tabIndex={-1}
      onPress={onPress}
      style={styles.row}
    >
      {before}
      <View style={styles.words}>
        <Tappable accessibilityLabel={label} onPress={onPress} style={styles.label} {...labelProps}>
          <AppText preset="strong" tone={tone}>
            {label}
          </AppText>
        </Tappable>
        {detail !== '' && (
          <AppText preset="detail" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {after}
    </Tappable>
  );
}

DescribedButton.propTypes = {
  label: PropTypes.string.isRequired,
  detail: PropTypes.string,
  tone: toneShape,
  before: PropTypes.node,
  after: PropTypes.node,
  testID: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
};
