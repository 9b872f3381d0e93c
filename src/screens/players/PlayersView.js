/**
 * Players, in History: each player's and partnership's figures, this year or for all time.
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
import { partnershipsOf, rankFigures, yearOf } from '../../game/stats/playerFigures';
import { countOf } from '../../game/words';
import { useAppState } from '../../store/StoreContext';
import CountingNotice from './CountingNotice';
import FiguresTables from './FiguresTables';
import usePlayerFigures from './usePlayerFigures';

const PERIODS = { year: 'This year', all: 'All time' };

const styles = StyleSheet.create({ periods: { ...wrapping, gap: space.sm } });

function emptyNotice(rows, progress) {
  if (!rows) return progress === null ? null : <CountingNotice progress={progress} />;
  return rows.length > 0 ? (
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
  const { rows, progress, skippedCount, canRetry } = usePlayerFigures();
  const thisYear = useAppState((state) => yearOf(state.now));
  const [period, setPeriod] = useState('year');
  const { players, partnerships } = rankFigures(rows ?? [], period === 'year' && thisYear);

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
      {rows && skippedCount > 0 && (
        <SplitRow
          label={`Not counted: ${countOf(skippedCount, 'saved game')} that could not be read`}
        >
          {canRetry && <PushButton label="Try again" kind="link" onPress={retryUnreadable} />}
        </SplitRow>
      )}
    </>
  );

  return (
    <FiguresTables
      players={players}
      partnerships={partnerships}
      header={header}
      empty={emptyNotice(rows, progress)}
      onOpen={open}
    />
  );
}
