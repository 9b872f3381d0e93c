/**
 * The fonts and libraries that ship, each opening its notice. `npm run licences` writes the data.
 */

import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import DescribedButton from '../../design-system/components/DescribedButton';
import Glyph from '../../design-system/components/Glyph';
import { pageColumn, space } from '../../design-system/tokens';
import notices from './notices.json';
import NoticeSheet from './NoticeSheet';

const SECTIONS = notices.groups.map(({ title, works }) => ({ title, data: works }));
// Enough to fill an upright tablet.
const FIRST_ROWS = 18;

const styles = StyleSheet.create({
  column: { ...pageColumn, paddingVertical: space.sm },
  header: { gap: space.sm },
  heading: { paddingTop: space.lg },
});

export default function LicenceNotices({ header }) {
  const [opened, setOpened] = useState(null);
  return (
    <>
      <SectionList
        testID="notices"
        sections={SECTIONS}
        keyExtractor={({ name }) => name}
        initialNumToRender={FIRST_ROWS}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.column}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        renderSectionHeader={({ section }) => (
          <AppText preset="label" tone="muted" accessibilityRole="header" style={styles.heading}>
            {section.title}
          </AppText>
        )}
        renderItem={({ item: { name, licence, textIndex } }) => (
          <DescribedButton
            testID={`notice-${name}`}
            label={name}
            detail={licence}
            accessibilityHint={licence}
            after={<Glyph name="chevron-forward" size={16} tone="muted" />}
            onPress={() => setOpened({ name, text: notices.texts[textIndex] })}
          />
        )}
      />
      {opened && <NoticeSheet {...opened} onClosed={() => setOpened(null)} />}
    </>
  );
}

LicenceNotices.propTypes = { header: PropTypes.element.isRequired };
