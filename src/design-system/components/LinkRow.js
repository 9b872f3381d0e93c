/**
 * A setting that opens to be changed, with its value.
 */

import { StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { space } from '../tokens';
import AppText from './AppText';
import DescribedButton from './DescribedButton';
import Glyph from './Glyph';

const styles = StyleSheet.create({
  value: { maxWidth: '40%', marginRight: -space.xs, textAlign: 'right' },
});

export default function LinkRow({ value, ...buttonProps }) {
  const after = (
    <>
      <AppText preset="label" tone="primary" style={styles.value}>
        {value}
      </AppText>
      <Glyph name="chevron-forward" size={16} tone="primary" />
    </>
  );
  return <DescribedButton accessibilityHint={value} after={after} {...buttonProps} />;
}

LinkRow.propTypes = { value: PropTypes.string.isRequired };
