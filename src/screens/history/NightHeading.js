/**
 * Stands over History's game at `index`, if that is the first of its night.
 */

import { StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import { space } from '../../design-system/tokens';
import { nightOf } from '../../game/stats/nights';
import { useAppState } from '../../store/StoreContext';
import { dayText } from '../../utils/dates';

const styles = StyleSheet.create({ heading: { padding: space.xs } });

export default function NightHeading({ index }) {
  const tonight = useAppState(({ now }) => nightOf(now));
  const night = useAppState(({ history: { items } }) => {
    const [above, own] = [index - 1, index].map((at) => items[at] && nightOf(items[at].playedAt));
    return own === above ? undefined : own;
  });
  if (night === undefined) return null;
  return (
    <AppText
      testID="night"
      preset="label"
      tone="muted"
      accessibilityRole="header"
      style={styles.heading}
    >
      {night === tonight ? 'Tonight' : dayText(night)}
    </AppText>
  );
}

NightHeading.propTypes = { index: PropTypes.number.isRequired };
