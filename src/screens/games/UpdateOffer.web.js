/**
 * Offers the newer version of the site that is waiting.
 */

import { useStore } from 'zustand';
import Panel from '../../design-system/components/Panel';
import PushButton from '../../design-system/components/PushButton';
import SplitRow from '../../design-system/components/SplitRow';
import { siteUpdate } from '../../services/siteUpdate';
import { useAppState } from '../../store/StoreContext';

export default function UpdateOffer() {
  const take = useStore(siteUpdate, (update) => update.take);
  const hasUnsaved = useAppState((state) => state.hasUnsaved);
  if (!take) return null;
  return (
    <Panel testID="update-offer">
      <SplitRow
        tone="text"
        label={`A new version is ready. ${hasUnsaved ? 'Your changes must be saved first.' : 'Your games are kept.'}`}
      >
        <PushButton label="Update" kind="outline" disabled={hasUnsaved} onPress={take} />
      </SplitRow>
    </Panel>
  );
}
