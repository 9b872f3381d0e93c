/**
 * Players, in History: the standings of players and of pairs, for one period.
 */

import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import Chip from '../../design-system/components/Chip';
import Notice from '../../design-system/components/Notice';
import PushButton from '../../design-system/components/PushButton';
import SplitRow from '../../design-system/components/SplitRow';
import { space, wrapping } from '../../design-system/tokens';
import { countOf } from '../../game/words';
import { useAppState } from '../../store/StoreContext';
import CountingNotice from './CountingNotice';
import FiguresTables from './FiguresTables';
import { tablesShape } from './figuresTable';

const styles = StyleSheet.create({ periods: { ...wrapping, gap: space.xs } });

function emptyNotice({ summaries, progress }, hasGames) {
  if (!summaries) return progress === undefined ? null : <CountingNotice progress={progress} />;
  return hasGames && summaries.length === 0 ? (
    <Notice icon="people" title="No games in this period" detail="Choose another period." />
  ) : (
    <Notice
      icon="people"
      title="No players yet"
      detail="Name the players when you start a game, and their wins are counted here."
    />
  );
}

export default function PlayersView({ reading, tables, onChoosePeriod }) {
  const navigation = useNavigation();
  const { items, damagedCount, unreadableCount } = useAppState((state) => state.history);
  const { retryUnreadable } = useAppState((state) => state.historyActions);
  const periodKey = reading.period?.key;
  const skippedCount = damagedCount + unreadableCount;

  const header = (
    <>
      <View accessibilityRole="radiogroup" accessibilityLabel="Period" style={styles.periods}>
        <CappedTextScale>
          {reading.periods.map(({ key, label }) => (
            <Chip
              key={key}
              testID={`period-${key}`}
              accessibilityRole="radio"
              label={label}
              isOn={key === periodKey}
              onPress={() => onChoosePeriod(key)}
            />
          ))}
        </CappedTextScale>
      </View>
      {reading.summaries && skippedCount > 0 && (
        <SplitRow
          label={`Not counted: ${countOf(skippedCount, 'saved game')} that could not be read`}
        >
          {unreadableCount > 0 && (
            <PushButton label="Try again" kind="link" onPress={retryUnreadable} />
          )}
        </SplitRow>
      )}
    </>
  );

  return (
    <FiguresTables
      tables={tables}
      header={header}
      empty={emptyNotice(reading, items.length > 0)}
      onOpen={({ names }) => navigation.navigate('Player', { name: names[0], periodKey })}
    />
  );
}

const periodShape = PropTypes.shape({ key: PropTypes.string, label: PropTypes.string });

PlayersView.propTypes = {
  reading: PropTypes.shape({
    periods: PropTypes.arrayOf(periodShape),
    period: periodShape,
    summaries: PropTypes.arrayOf(PropTypes.shape({})),
  }).isRequired,
  tables: tablesShape.isRequired,
  onChoosePeriod: PropTypes.func.isRequired,
};
