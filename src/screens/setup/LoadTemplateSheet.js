/**
 * Picks a template to fill setup with.
 */

import { StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import PagedRecordList from '../../components/PagedRecordList';
import TemplateSummary from '../../components/TemplateSummary';
import AppText from '../../design-system/components/AppText';
import Overlay from '../../design-system/components/Overlay';
import PanelButton from '../../design-system/components/PanelButton';
import { NO_TEMPLATES } from '../../game/words';

const styles = StyleSheet.create({ flush: { paddingHorizontal: 0, paddingVertical: 0 } });

export default function LoadTemplateSheet({ onPick, onClosed }) {
  return (
    <Overlay kind="sheet" title="Choose a template" onClosed={onClosed}>
      {(close) => (
        <PagedRecordList
          list="templates"
          contentStyle={styles.flush}
          empty={<AppText tone="muted">{NO_TEMPLATES}</AppText>}
          renderItem={({ item, index }) => (
            <PanelButton
              testID={`pick-template-${index}`}
              accessibilityHint="Fills in the setup"
              onPress={() => close(() => onPick(item))}
            >
              <TemplateSummary template={item} />
            </PanelButton>
          )}
        />
      )}
    </Overlay>
  );
}

LoadTemplateSheet.propTypes = {
  onPick: PropTypes.func.isRequired,
  onClosed: PropTypes.func.isRequired,
};
