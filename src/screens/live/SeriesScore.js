/**
 * The score of the series that a game belongs to.
 */

import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { gameShape } from '../../components/recordShapes';
import AppText from '../../design-system/components/AppText';
import { seriesText } from '../../game/text/gameText';
import { useAppState } from '../../store/StoreContext';

const styles = StyleSheet.create({ words: { textAlign: 'center' } });

export default function SeriesScore({ game }) {
  const countSeries = useAppState((state) => state.countSeries);
  const [counted, setCounted] = useState(null);

  useEffect(() => {
    countSeries(game).then((wins) => setCounted({ game, wins }));
  }, [game, countSeries]);

  // The line keeps its height while the earlier games are read.
  return (
    <AppText testID="series" preset="strong" style={styles.words}>
      {counted?.game === game ? seriesText(game, counted.wins) : ' '}
    </AppText>
  );
}

SeriesScore.propTypes = { game: gameShape.isRequired };
