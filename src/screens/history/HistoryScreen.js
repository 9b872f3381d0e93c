/**
 * The History tab: finished and ended games, newest first.
 */

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ManagedRecordList from '../../components/ManagedRecordList';
import Screen from '../../components/Screen';
import Notice from '../../design-system/components/Notice';
import { totalsText } from '../../game/text/gameText';
import { useAppState } from '../../store/StoreContext';
import HistoryRow from './HistoryRow';

export default function HistoryScreen() {
  const deleteGame = useAppState((state) => state.deleteGame);
  return (
    <GestureHandlerRootView>
      <Screen title="History" isTab isList>
        <ManagedRecordList
          list="history"
          noun="game"
          empty={<Notice icon="time" title="No games yet" detail="Finished and ended games are kept here." />}
          renderRow={(game, index, askToDelete) => (
            <HistoryRow game={game} testID={`history-${index}`} onDelete={askToDelete} />
          )}
          deletionText={(game) => `${totalsText(game)}. This cannot be undone.`}
          onDelete={deleteGame}
        />
      </Screen>
    </GestureHandlerRootView>
  );
}
