/**
 * The fonts and libraries that ship, each opening its notice. `npm run licences` writes the data.
 */

import { useState } from 'react';
import LinkRow from '../../design-system/components/LinkRow';
import Section from '../../design-system/components/Section';
import notices from './notices.json';
import NoticeSheet from './NoticeSheet';

export default function LicenceNotices() {
  const [opened, setOpened] = useState(null);
  return (
    <>
      {notices.groups.map(({ title, works }) => (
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
