/**
 * The History tab: finished and ended games, newest first.
 */

import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import PagedRecordList from '../../components/PagedRecordList';
import ConfirmDialog from '../../design-system/components/ConfirmDialog';
import Notice from '../../design-system/components/Notice';
import Screen from '../../design-system/components/Screen';
import { totalsText } from '../../game/text/gameText';
import { useStoreApi } from '../../store/StoreContext';
import HistoryRow from './HistoryRow';

export default function HistoryScreen() {
  const { deleteGame } = useStoreApi().getState();
  const [doomed, setDoomed] = useState(null);
  return (
    <GestureHandlerRootView>
      <Screen title="History" isTab isList>
        <PagedRecordList
          shelf="history"
          empty={<Notice icon="time" title="No games yet" detail="Finished and ended games are kept here." />}
          renderItem={({ item, index }) => (
            <HistoryRow game={item} testID={`history-${index}`} onDelete={setDoomed} />
          )}
        />
        {doomed && (
          <ConfirmDialog
            title="Delete this game?"
            message={`${totalsText(doomed)}. This cannot be undone.`}
            confirmLabel="Delete"
            onConfirm={() => deleteGame(doomed.id)}
            onClosed={() => setDoomed(null)}
          />
        )}
      </Screen>
    </GestureHandlerRootView>
  );
}
