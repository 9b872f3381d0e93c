/**
 * The fonts and libraries that ship, each opening its notice. `npm run licences` writes the data.
 */

import { useEffect, useState } from 'react';
import AppText from '../../design-system/components/AppText';
import LinkRow from '../../design-system/components/LinkRow';
import Section from '../../design-system/components/Section';
import loadNotices from './loadNotices';
import NoticeSheet from './NoticeSheet';

export default function LicenceNotices() {
  const [notices, setNotices] = useState({ groups: [], texts: [] });
  const [hasFailed, setHasFailed] = useState(false);
  const [opened, setOpened] = useState(null);

  useEffect(() => {
    loadNotices().then(setNotices, () => setHasFailed(true));
  }, []);

  return (
    <>
      {hasFailed && <AppText tone="bad">The licence notices could not be loaded. Reload the page once you are online.</AppText>}
      {notices.groups.map(({ title, works }) => (
        <Section key={title} title={title}>
          {works.map(({ name, licence, textIndex }) => (
            <LinkRow
              key={name}
              testID={`notice-${name}`}
              label={name}
              value={licence}
              accessibilityHint="Shows its licence"
              onPress={() => setOpened({ name, text: notices.texts[textIndex] })}
            />
          ))}
        </Section>
      ))}
      {opened && <NoticeSheet {...opened} onClosed={() => setOpened(null)} />}
    </>
  );
}
