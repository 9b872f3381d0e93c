/**
 * The standings of the latest night, which open Players. They are read once Games has been drawn,
 * and stand last on it, so they move nothing when they arrive.
 */

import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import Glyph from '../../design-system/components/Glyph';
import Panel from '../../design-system/components/Panel';
import SplitRow from '../../design-system/components/SplitRow';
import Tappable from '../../design-system/components/Tappable';
import { inRow, space } from '../../design-system/tokens';
import { latestNightOf } from '../../game/stats/gameList';
import { nightOf } from '../../game/stats/nights';
import { LATEST_NIGHT } from '../../game/stats/periods';
import { standingsOf } from '../../game/stats/playerFigures';
import { figureCells, ownerName } from '../../game/text/figuresText';
import { useAppState } from '../../store/StoreContext';
import { shortDayText } from '../../utils/dates';
import RankMark from '../players/RankMark';
import usePeriod from '../players/usePeriod';

const MOST_ROWS = 8;

const useStyles = themedStyles((palette) => ({
  heading: { paddingHorizontal: space.xs, paddingVertical: space.xs + 2 },
  panel: { gap: 0, paddingVertical: 0 },
  row: { ...inRow, gap: space.xs, paddingVertical: space.sm + 2 },
  ruled: { borderTopWidth: 1, borderColor: palette.line },
  rank: { minWidth: 28 },
  name: { flex: 1 },
}));

export default function NightStandings() {
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useAppState((state) => state.now);
  const hasNight = useAppState(
    ({ storage }) => latestNightOf(storage.games.entries(), now) !== undefined,
  );
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true));
    return () => clearTimeout(timer);
  }, []);
  const { period, summaries = [] } = usePeriod(LATEST_NIGHT, isDrawn && hasNight);
  const rows = standingsOf(summaries)
    .players.regular.filter(({ rank }) => rank)
    .slice(0, MOST_ROWS);
  if (!hasNight || rows.length === 0) return null;

  const when = period.from === nightOf(now) ? 'tonight' : shortDayText(period.from);
  return (
    <Tappable
      testID="night-standings"
      accessibilityHint="Opens Players"
      onPress={() => navigation.navigate('History', { view: 'players', periodKey: LATEST_NIGHT })}
    >
      <SplitRow label={`Standings, ${when}`} preset="label" style={styles.heading}>
        <Glyph name="chevron-forward" size={14} tone="muted" />
      </SplitRow>
      <Panel style={styles.panel}>
        <CappedTextScale>
          {rows.map((figures, at) => (
            <View
              key={figures.owner}
              testID={`standing-${at}`}
              style={[styles.row, at > 0 && styles.ruled]}
            >
              <RankMark figures={figures} style={styles.rank} />
              <AppText preset="label" numberOfLines={1} style={styles.name}>
                {ownerName(figures)}
              </AppText>
              <AppText preset="detail">{`Won ${figureCells(figures).won}`}</AppText>
            </View>
          ))}
        </CappedTextScale>
      </Panel>
    </Tappable>
  );
}
