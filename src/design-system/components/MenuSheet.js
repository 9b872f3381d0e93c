/**
 * A sheet of actions, or of choices when its items have `isChosen`. An item acts once the sheet
 * has gone.
 */

import { ScrollView, StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { toneShape } from '../propShapes';
import { inRow, space } from '../tokens';
import AppText from './AppText';
import Glyph from './Glyph';
import Overlay from './Overlay';
import Tappable from './Tappable';

const CHOICE_ICONS = { true: 'radio-button-on', false: 'radio-button-off' };

const styles = StyleSheet.create({
  item: {
    ...inRow, minHeight: 52, gap: space.lg, paddingVertical: space.xs,
  },
  words: { flex: 1 },
});

export default function MenuSheet({ title, items, onClosed }) {
  return (
    <Overlay kind="sheet" title={title} onClosed={onClosed}>
      {(close) => (
        <ScrollView>
          {items.map(({
            label, detail, icon, tone, isChosen, onPress,
          }, index) => (
            <Tappable
              // eslint-disable-next-line react/no-array-index-key -- two players may share a name
              key={index}
              testID={`menu-${index}`}
              accessibilityRole={isChosen === undefined ? 'button' : 'radio'}
              accessibilityLabel={label}
              accessibilityHint={detail}
              aria-checked={isChosen}
              onPress={() => close(onPress)}
              style={styles.item}
            >
              <Glyph name={icon ?? CHOICE_ICONS[isChosen]} tone={isChosen ? 'primary' : tone} />
              <View style={styles.words}>
                <AppText preset="strong" tone={tone}>{label}</AppText>
                {detail ? <AppText preset="detail" tone="muted">{detail}</AppText> : null}
              </View>
            </Tappable>
          ))}
        </ScrollView>
      )}
    </Overlay>
  );
}

MenuSheet.propTypes = {
  title: PropTypes.string.isRequired,
  items: PropTypes.arrayOf(PropTypes.shape({
    label: PropTypes.string.isRequired,
    detail: PropTypes.string,
    icon: PropTypes.string,
    tone: toneShape,
    isChosen: PropTypes.bool,
    onPress: PropTypes.func.isRequired,
  })).isRequired,
  onClosed: PropTypes.func.isRequired,
};
