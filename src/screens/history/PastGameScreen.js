/**
 * A game from History. Its round table is read-only.
 */

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoute } from '@react-navigation/native';
import RoundBreakdown from '../../components/roundTable/RoundBreakdown';
import RoundTable from '../../components/roundTable/RoundTable';
import ScoreChart from '../../components/chart/ScoreChart';
import GameResult from '../../components/result/GameResult';
import ShareButton from '../../components/ShareButton';
import TableScreen from '../../components/TableScreen';
import { space } from '../../design-system/tokens';
import { isActive } from '../../game/gameState';
import { resultMessage } from '../../game/text/shareText';
import { gameById } from '../../store/slices/gameSlice';
import { useAppState } from '../../store/StoreContext';
import useSeriesText from '../live/useSeriesText';
import PastGameHeading from './PastGameHeading';
import PastGameMenu from './PastGameMenu';

const styles = StyleSheet.create({ when: { paddingHorizontal: space.xs } });

export default function PastGameScreen() {
  const { gameId } = useRoute().params;
  const game = useAppState((state) => gameById(state, gameId));
  const series = useSeriesText(game);
  const [opened, setOpened] = useState(null);
  // It has been resumed, and this screen is leaving.
  if (isActive(game)) return null;
  return (
    <TableScreen
      title="Past Game"
      subtitle={series}
      action={
        <>
          <ShareButton messageOf={() => resultMessage(game, series)} />
          <PastGameMenu game={game} />
        </>
      }
    >
      <View style={styles.when}>
        <PastGameHeading game={game} />
      </View>
      <GameResult game={game} />
      <ScoreChart game={game} />
      <RoundTable game={game} onOpen={setOpened} />
      {opened && <RoundBreakdown game={game} entry={opened} onClosed={() => setOpened(null)} />}
    </TableScreen>
  );
}
