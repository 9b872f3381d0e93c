/**
 * The fonts and libraries that ship, each opening its notice. `npm run licences` writes the data.
 */

import { useDeferredValue, useState } from 'react';
import LinkRow from '../../design-system/components/LinkRow';
import Section from '../../design-system/components/Section';
import notices from './notices.json';
import NoticeSheet from './NoticeSheet';

export default function LicenceNotices() {
  const [opened, setOpened] = useState(null);
  // The long lists lie below the screen's foot, so they are drawn after it has opened.
  const groupCount = useDeferredValue(notices.groups.length, 1);
  return (
    <>
      {notices.groups.slice(0, groupCount).map(({ title, works }) => (
        <Section key={title} title={title}>
          {works.map(({ name, licence, textIndex }) => (
            <LinkRow
              key={name}
              testID={`notice-${name}`}
              label={name}
              value={licence}
              onPress={() => setOpened({ name, text: notices.texts[textIndex] })}
            />
          ))}
        </Section>
      ))}
      {opened && <NoticeSheet {...opened} onClosed={() => setOpened(null)} />}
    </>
  );
}
