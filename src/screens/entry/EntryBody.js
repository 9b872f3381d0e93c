/**
 * The rows, standing on the dock, and whatever there is room for above them.
 */

import { StyleSheet, View } from 'react-native';
import Notices from '../../components/Notices';
import AppText from '../../design-system/components/AppText';
import { useRoom } from '../../design-system/room';
import useTextScale from '../../design-system/useTextScale';
import { rowsOf, stepOf } from '../../game/round/roundShape';
import { keyLinesOf, togglesOf } from '../../game/round/rowKeys';
import { storedSidesOf } from '../../game/seating';
import { blindNoteOf } from '../../game/text/entryText';
import { LOCK_NOTICE } from '../../game/text/ruleText';
import StakeCards from './cards/StakeCards';
import entryMeasures, { isTablet, NOTE_HEIGHT } from './entryMeasures';
import EntryRows from './rows/EntryRows';
import useEntry, { useEntryApi } from './useEntry';

// With less above the rows, a notice there would push them from under the finger.
const ROOM_FOR_NOTICES = 130;

const styles = StyleSheet.create({
  top: { justifyContent: 'flex-end', overflow: 'hidden' },
  giving: { flex: 1 },
  note: { height: NOTE_HEIGHT, paddingTop: 4, textAlign: 'center' },
});

export default function EntryBody() {
  const { corrected } = useEntryApi();
  const room = useRoom();
  const scale = useTextScale();
  const rowIds = useEntry(({ game, round }) => rowsOf(game, round).map(({ id }) => id));
  const keyLines = useEntry(({ game, round }) =>
    rowsOf(game, round).map((row) => keyLinesOf(game, row, isTablet(room))),
  );
  const { step, note, ...table } = useEntry(({ game, round }) => ({
    step: stepOf(round),
    sideCount: storedSidesOf(game).length,
    mostToggles: togglesOf(game, round, rowsOf(game, round)[0].id).besideName.length,
    note:
      stepOf(round) === 'tricks' && round.index === 1 && !corrected
        ? LOCK_NOTICE
        : blindNoteOf(game, round),
  }));
  const { topHeight, cardsHeight, showsNote, rows } = entryMeasures(room, {
    ...table,
    keyLines,
    scale,
    hasNote: note !== '',
  });
  const hasRoomForNotices = topHeight >= ROOM_FOR_NOTICES;

  return (
    <>
      <View style={[styles.top, hasRoomForNotices ? styles.giving : { height: topHeight }]}>
        {cardsHeight > 0 && <StakeCards width={room.width} height={cardsHeight} />}
        {hasRoomForNotices && <Notices />}
        {showsNote && (
          <AppText
            testID="entry-note"
            preset="caption"
            tone="muted"
            allowFontScaling={false}
            style={styles.note}
          >
            {note}
          </AppText>
        )}
      </View>
      <EntryRows key={step} step={step} rowIds={rowIds} keyLines={keyLines} measures={rows} />
      {!hasRoomForNotices && <Notices />}
    </>
  );
}
