/**
 * Players, in History: each player's and partnership's record, this year or for all time.
 */

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import Chip from '../../design-system/components/Chip';
import Notice from '../../design-system/components/Notice';
import PushButton from '../../design-system/components/PushButton';
import SplitRow from '../../design-system/components/SplitRow';
import { space, wrapping } from '../../design-system/tokens';
import { timestamp } from '../../game/idsAndClock';
import { partnershipsOf, rankRecords, yearOf } from '../../game/stats/playerRecords';
import { countOf } from '../../game/words';
import { useAppState } from '../../store/StoreContext';
import CountingNotice from './CountingNotice';
import RecordTables from './RecordTables';
import usePlayerFigures from './usePlayerFigures';

const PERIODS = { year: 'This year', all: 'All time' };

const styles = StyleSheet.create({ periods: { ...wrapping, gap: space.sm } });

function emptyNotice(records, progress) {
  if (!records) return progress === null ? null : <CountingNotice progress={progress} />;
  return records.length > 0 ? (
    <Notice icon="people" title="No games this year" detail="Choose All time for earlier years." />
  ) : (
    <Notice
      icon="people"
      title="No players yet"
      detail="Name the players when you start a game, and their records are kept here."
    />
  );
}

export default function PlayersView() {
  const navigation = useNavigation();
  const { retryUnreadable } = useAppState((state) => state.historyActions);
  const { records, progress, skippedCount, canRetry } = usePlayerFigures();
  const [period, setPeriod] = useState('year');
  const { players, partnerships } = rankRecords(
    records ?? [],
    period === 'year' && yearOf(timestamp()),
  );

  const open = (player) =>
    navigation.navigate('Player', {
      player,
      partnerships: partnershipsOf(player, partnerships),
      period: PERIODS[period],
    });

  const header = (
    <>
      <View accessibilityRole="radiogroup" accessibilityLabel="Period" style={styles.periods}>
        <CappedTextScale>
          {Object.entries(PERIODS).map(([one, label]) => (
            <Chip
              key={one}
              testID={`period-${one}`}
              accessibilityRole="radio"
              label={label}
              isOn={one === period}
              onPress={() => setPeriod(one)}
            />
          ))}
        </CappedTextScale>
      </View>
      {records && skippedCount > 0 && (
        <SplitRow
          label={`Not counted: ${countOf(skippedCount, 'saved game')} that could not be read`}
        >
          {canRetry && <PushButton label="Try again" kind="link" onPress={retryUnreadable} />}
        </SplitRow>
      )}
    </>
  );

  return (
    <RecordTables
      players={players}
      partnerships={partnerships}
      header={header}
      empty={emptyNotice(records, progress)}
      onOpen={open}
    />
  );
}
