/**
 * A game from History. Its round table is read-only.
 */

import { useState } from 'react';
import { useRoute } from '@react-navigation/native';
import RoundBreakdown from '../../components/roundTable/RoundBreakdown';
import RoundTable from '../../components/roundTable/RoundTable';
import Scoreboard from '../../components/scoreboard/Scoreboard';
import ScoreChart from '../../components/chart/ScoreChart';
import Screen from '../../components/Screen';
import ShareButton from '../../components/ShareButton';
import AppText from '../../design-system/components/AppText';
import Panel from '../../design-system/components/Panel';
import { isActive } from '../../game/gameState';
import { endReasonText } from '../../game/text/gameText';
import { resultMessage } from '../../game/text/shareText';
import { gameById } from '../../store/slices/gameSlice';
import { useAppState } from '../../store/StoreContext';
import PastGameHeading from './PastGameHeading';
import PastGameMenu from './PastGameMenu';

export default function PastGameScreen() {
  const { gameId } = useRoute().params;
  const game = useAppState((state) => gameById(state, gameId));
  const [opened, setOpened] = useState(null);
  // It has been resumed, and this screen is leaving.
  if (isActive(game)) return null;
  return (
    <Screen
      title="Past Game"
      action={
        <>
          <ShareButton messageOf={() => resultMessage(game)} />
          <PastGameMenu game={game} />
        </>
      }
      isFull
    >
      <Panel>
        <PastGameHeading game={game} />
        <AppText preset="caption" tone="muted">
          {endReasonText(game)}
        </AppText>
      </Panel>
      <Scoreboard game={game} />
      <ScoreChart game={game} />
      <RoundTable game={game} onOpen={setOpened} />
      {opened && <RoundBreakdown game={game} entry={opened} onClosed={() => setOpened(null)} />}
    </Screen>
  );
}
