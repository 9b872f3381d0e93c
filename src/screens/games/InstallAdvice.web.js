/**
 * In a browser tab on an iPhone or iPad: why and how to install the site.
 */

import AppText from '../../design-system/components/AppText';
import Panel from '../../design-system/components/Panel';
import { isIosBrowserTab } from '../../services/browserPage';
import { useAppState } from '../../store/StoreContext';

export default function InstallAdvice() {
  const hasGame = useAppState((state) => state.currentOrLast !== null);
  if (!isIosBrowserTab()) return null;
  return (
    <Panel testID="install-advice">
      <AppText preset="strong" accessibilityRole="header">
        {hasGame ? 'Install to keep your games' : 'Install before your first game'}
      </AppText>
      <AppText preset="detail">
        This browser may delete your games after seven days without a visit. Tap its Share button,
        then Add to Home Screen.
      </AppText>
      <AppText preset="detail" tone="muted">
        Games played here move only by backup. In History’s menu, Back up here, then Restore in the
        installed app.
      </AppText>
    </Panel>
  );
}
