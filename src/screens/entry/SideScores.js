/**
 * The itemised score of each side whose counts are all in.
 */

import { StyleSheet, View } from 'react-native';
import ResultLines from '../../components/scoreboard/ResultLines';
import AppText from '../../design-system/components/AppText';
import Panel from '../../design-system/components/Panel';
import { sideTone } from '../../design-system/palettes';
import { space } from '../../design-system/tokens';
import { previewRound } from '../../game/round/roundPreview';
import { isSideEntered } from '../../game/round/roundShape';
import { sidesOf } from '../../game/seating';
import useEntry from './useEntry';

const styles = StyleSheet.create({
  scores: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  score: { flexGrow: 1, flexBasis: '40%', minWidth: 0 },
});

export default function SideScores() {
  const { game, round } = useEntry();
  const results = previewRound(game);
  return (
    <View style={styles.scores}>
      {sidesOf(game).map(
        (side, index) =>
          isSideEntered(side, round, 'tricks') && (
            <Panel key={side.id} testID={`side-${index}`} style={styles.score}>
              <AppText preset="smallLabel" tone={sideTone(index)} numberOfLines={1}>
                {side.name}
              </AppText>
              <ResultLines players={game.players} result={results[side.id]} preset="caption" />
            </Panel>
          ),
      )}
    </View>
  );
}
