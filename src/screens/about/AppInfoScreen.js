/**
 * The version, what happens to the user's data, and the licence notices.
 */

import { displayName } from '../../../app.json';
import { version } from '../../../package.json';
import Screen from '../../components/Screen';
import AppText from '../../design-system/components/AppText';
import Panel from '../../design-system/components/Panel';
import Section from '../../design-system/components/Section';
import LicenceNotices from './LicenceNotices';

export default function AppInfoScreen() {
  const header = (
    <>
      <Panel>
        <AppText preset="headline">{displayName}</AppText>
        <AppText testID="version" tone="muted">{`Version ${version}`}</AppText>
      </Panel>
      <Section title="No data is collected">
        <AppText tone="muted">
          There is no account, advertising or tracking. Your games stay on this device, unless you
          share a result, save a backup or transfer them to a new phone.
        </AppText>
      </Section>
    </>
  );
  return (
    <Screen title="About" isList>
      <LicenceNotices header={header} />
    </Screen>
  );
}
