/**
 * The History tab: finished and ended games, newest first, or the records of their players.
 */

import { StyleSheet, View } from 'react-native';
import { useNavigation, useRoute } from '@react-navigation/native';
import ManagedRecordList from '../../components/ManagedRecordList';
import Screen from '../../components/Screen';
import ShareButton from '../../components/ShareButton';
import Notice from '../../design-system/components/Notice';
import Segments from '../../design-system/components/Segments';
import { pageColumn, space } from '../../design-system/tokens';
import { standingsMessage, standingsTables } from '../../game/text/figuresText';
import { totalsText } from '../../game/text/gameText';
import { useAppState } from '../../store/StoreContext';
import BackupReminder from '../backup/BackupReminder';
import PlayersView from '../players/PlayersView';
import usePeriod from '../players/usePeriod';
import HistoryMenu from './HistoryMenu';
import HistoryRow from './HistoryRow';
import NightHeading from './NightHeading';
import useOneOpenRow from './useOneOpenRow';

const VIEWS = [
  ['games', 'Games'],
  ['players', 'Players'],
];

const styles = StyleSheet.create({ views: { ...pageColumn, paddingVertical: space.sm } });

export default function HistoryScreen() {
  const deleteGame = useAppState((state) => state.deleteGame);
  const navigation = useNavigation();
  const { view = 'games', periodKey } = useRoute().params ?? {};
  const onSwipe = useOneOpenRow();
  const reading = usePeriod(periodKey, view === 'players');
  const tables = standingsTables(reading.summaries ?? []);
  return (
    <Screen
      title="History"
      isTab
      isList
      action={
        <>
          {view === 'players' && tables.length > 0 && (
            <ShareButton
              noun="standings"
              messageOf={() => standingsMessage(reading.period, tables)}
            />
          )}
          <HistoryMenu />
        </>
      }
    >
      <View style={styles.views}>
        <Segments
          label="Show"
          options={VIEWS}
          value={view}
          onChange={(chosen) => navigation.setParams({ view: chosen })}
        />
      </View>
      {view === 'games' && <BackupReminder />}
      {view === 'players' ? (
        <PlayersView
          reading={reading}
          tables={tables}
          onChoosePeriod={(key) => navigation.setParams({ periodKey: key })}
        />
      ) : (
        <ManagedRecordList
          list="history"
          noun="game"
          empty={
            <Notice
              icon="time"
              title="No games yet"
              detail="Finished and ended games are kept here."
            />
          }
          renderRow={(game, index, askToDelete) => (
            <>
              <NightHeading index={index} />
              <HistoryRow
                game={game}
                testID={`history-${index}`}
                onSwipe={onSwipe}
                onDelete={askToDelete}
              />
            </>
          )}
          deletionText={(game) => `${totalsText(game)}. This cannot be undone.`}
          onDelete={deleteGame}
        />
      )}
    </Screen>
  );
}
