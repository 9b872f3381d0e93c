/**
 * How long work ended. `children` are actions that follow from it.
 */

import { ScrollView, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import Overlay from '../../design-system/components/Overlay';
import PushButton from '../../design-system/components/PushButton';
import { space } from '../../design-system/tokens';

const styles = StyleSheet.create({ body: { gap: space.sm, paddingBottom: space.sm } });

export default function ReportDialog({
  title,
  lines,
  closeLabel = 'Done',
  onTryAgain = undefined,
  onClosed,
  children = null,
}) {
  return (
    <Overlay kind="dialog" title={title} onClosed={onClosed}>
      {(close) => (
        <>
          <ScrollView testID="work-report" contentContainerStyle={styles.body}>
            {lines.map((line) => (
              <AppText key={line}>{line}</AppText>
            ))}
          </ScrollView>
          {children}
          {onTryAgain && <PushButton label="Try again" onPress={() => close(onTryAgain)} />}
          <PushButton
            label={closeLabel}
            kind={children || onTryAgain ? 'outline' : 'primary'}
            onPress={() => close()}
          />
        </>
      )}
    </Overlay>
  );
}

ReportDialog.propTypes = {
  title: PropTypes.string.isRequired,
  lines: PropTypes.arrayOf(PropTypes.string).isRequired,
  closeLabel: PropTypes.string,
  onTryAgain: PropTypes.func,
  onClosed: PropTypes.func.isRequired,
  children: PropTypes.node,
};
