/**
 * Under the cards: who leads, and when the game started.
 */

import { StyleSheet, View } from 'react-native';
import { gameShape } from '../../components/recordShapes';
import AppText from '../../design-system/components/AppText';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import { space, wrapping } from '../../design-system/tokens';
import { leadText } from '../../game/text/gameText';
import { useAppState } from '../../store/StoreContext';
import { timeText } from '../../utils/dates';

const styles = StyleSheet.create({
  line: {
    ...wrapping,
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.xs,
  },
  words: { maxWidth: '100%' },
});

export default function LeadLine({ game }) {
  const now = useAppState((state) => state.now);
  return (
    <View style={styles.line}>
      <CappedTextScale>
        <AppText testID="lead" preset="label" style={styles.words}>
          {leadText(game)}
        </AppText>
        <AppText testID="started" preset="detail" tone="muted" style={styles.words}>
          {`Started ${timeText(game.createdAt, now)}`}
        </AppText>
      </CappedTextScale>
    </View>
  );
}

LeadLine.propTypes = { game: gameShape.isRequired };
