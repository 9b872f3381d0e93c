/**
 * Where a game is about to start: says that the browser's storage is nearly full.
 */

import { useState } from 'react';
import AppText from '../design-system/components/AppText';
import Panel from '../design-system/components/Panel';
import { hasRoomFor } from '../services/browserPage';

// In characters: some fifteen games, or one of 100 rounds.
const ENOUGH_ROOM = 150000;

export default function LowRoomNotice() {
  const [hasRoom] = useState(() => hasRoomFor(ENOUGH_ROOM));
  if (hasRoom) return null;
  return (
    <Panel testID="low-room">
      <AppText preset="strong" tone="bad" accessibilityRole="header">
        This browser is nearly full
      </AppText>
      <AppText preset="detail">In History, back up, then delete old games.</AppText>
    </Panel>
  );
}
