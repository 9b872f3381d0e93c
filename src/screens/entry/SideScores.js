/**
 * Each side's itemised score, once the hand adds up.
 */

import { StyleSheet, View } from 'react-native';
import ResultLines from '../../components/roundTable/ResultLines';
import AppText from '../../design-system/components/AppText';
import Panel from '../../design-system/components/Panel';
import { sideTone } from '../../design-system/palettes';
import { space } from '../../design-system/tokens';
import { sidesOf } from '../../game/seating';
import useEntry from './useEntry';

const styles = StyleSheet.create({
  scores: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  score: { flexGrow: 1, flexBasis: '40%', minWidth: 0 },
});

export default function SideScores() {
  const scored = useEntry((view) => view.results && view);
  if (!scored) return null;
  const { game, results } = scored;
  return (
    <View style={styles.scores}>
      {sidesOf(game).map((side, index) => (
        <Panel key={side.id} testID={`side-${index}`} style={styles.score}>
          <AppText preset="smallLabel" tone={sideTone(index)} numberOfLines={1}>
            {side.name}
          </AppText>
          <ResultLines players={game.players} result={results[side.id]} preset="caption" />
        </Panel>
      ))}
    </View>
  );
}
