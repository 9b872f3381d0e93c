/**
 * The full text of one licence notice.
 */

import { ScrollView, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import Overlay from '../../design-system/components/Overlay';
import { space } from '../../design-system/tokens';

const styles = StyleSheet.create({ body: { gap: space.sm } });

export default function NoticeSheet({ name, text, onClosed }) {
  return (
    <Overlay kind="sheet" title={name} onClosed={onClosed}>
      {() => (
        <ScrollView testID="notice-text" tabIndex={0} contentContainerStyle={styles.body}>
          {text.split('\n').map((paragraph, index) => (
            // eslint-disable-next-line react/no-array-index-key -- a paragraph may come twice
            <AppText key={index} preset="detail">
              {paragraph}
            </AppText>
          ))}
        </ScrollView>
      )}
    </Overlay>
  );
}

NoticeSheet.propTypes = {
  name: PropTypes.string.isRequired,
  text: PropTypes.string.isRequired,
  onClosed: PropTypes.func.isRequired,
};
