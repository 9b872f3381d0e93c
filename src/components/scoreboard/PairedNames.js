/**
 * One name or two on one line. Where two do not fit, each is cut short, so neither is lost.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import { styleShape } from '../../design-system/propShapes';
import { inlineName } from '../../game/words';

// A name this short keeps all its letters, and leaves room for its partner's first few.
const SHORT_NAME = 8;

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  whole: { flexShrink: 0 },
  cut: { flexShrink: 1 },
});

export default function PairedNames({ names, style = undefined, ...textProps }) {
  const shown = names.map(inlineName);
  if (names.length < 2 || names[0].length <= SHORT_NAME) {
    return (
      <AppText numberOfLines={1} style={style} {...textProps}>
        {shown.join(' & ')}
      </AppText>
    );
  }
  const [first, second] = shown.map((name, at) => (
    <AppText
      numberOfLines={1}
      {...textProps}
      style={[style, name.length > SHORT_NAME ? styles.cut : styles.whole]}
    >
      {at === 0 ? name : `\u00A0${name}`}
    </AppText>
  ));
  return (
    <View accessible style={styles.line}>
      {first}
      <AppText {...textProps} style={[style, styles.whole]}>
        {'\u00A0&'}
      </AppText>
      {second}
    </View>
  );
}

PairedNames.propTypes = {
  names: PropTypes.arrayOf(PropTypes.string).isRequired,
  style: styleShape,
};
