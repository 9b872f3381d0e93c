/**
 * How a backup or a restore ended.
 */

import { ScrollView, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import Overlay from '../../design-system/components/Overlay';
import PushButton from '../../design-system/components/PushButton';
import { space } from '../../design-system/tokens';

const styles = StyleSheet.create({ body: { gap: space.sm, paddingBottom: space.sm } });

export default function ReportDialog({ title, lines, onClosed }) {
  return (
    <Overlay kind="dialog" title={title} onClosed={onClosed}>
      {(close) => (
        <>
          <ScrollView testID="work-report" contentContainerStyle={styles.body}>
            {lines.map((line) => (
              <AppText key={line}>{line}</AppText>
            ))}
          </ScrollView>
          <PushButton label="Done" onPress={close} />
        </>
      )}
    </Overlay>
  );
}

ReportDialog.propTypes = {
  title: PropTypes.string.isRequired,
  lines: PropTypes.arrayOf(PropTypes.string).isRequired,
  onClosed: PropTypes.func.isRequired,
};
