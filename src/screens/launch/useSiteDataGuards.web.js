import { useEffect } from 'react';
import { askBeforeLeaving, askToKeepSiteData } from '../../services/browserPage';
import { useAppState } from '../../store/StoreContext';

/** Asks the browser to drop neither the stored games nor a page that holds an unsaved change. */
export default function useSiteDataGuards() {
  const hasGame = useAppState((state) => state.currentOrLast !== null);
  const hasUnsaved = useAppState((state) => state.hasUnsaved);

  useEffect(() => {
    // Firefox puts the question to the user, who until now had nothing to keep.
    if (hasGame) askToKeepSiteData();
  }, [hasGame]);

  useEffect(() => askBeforeLeaving(hasUnsaved), [hasUnsaved]);
}
