/**
 * A row for each count of the open round, and the score of each side whose counts are all in.
 */

import { StyleSheet, View } from 'react-native';
import { entryShape } from '../../components/recordShapes';
import ResultLines from '../../components/scoreboard/ResultLines';
import AppText from '../../design-system/components/AppText';
import Panel from '../../design-system/components/Panel';
import { sideTone } from '../../design-system/palettes';
import { space } from '../../design-system/tokens';
import { isSideEntered, previewRound } from '../../game/outlook';
import { rowsOf } from '../../game/roundShape';
import { sidesOf } from '../../game/seating';
import { bidStatus } from '../../game/text/roundText';
import EntryRow from './EntryRow';
import { rowProps } from './rowProps';

const NIL_TONES = { true: 'good', false: 'bad' };

const styles = StyleSheet.create({
  scores: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  score: { flexGrow: 1, flexBasis: '40%', minWidth: 0 },
});

export default function TrickRows({ entry }) {
  const { game, round } = entry;
  const results = previewRound(game);
  return (
    <>
      {rowsOf(game, round).map((row) => {
        const { text, made } = bidStatus(game, round, row);
        return (
          <EntryRow key={row.id} noun="Tricks" count={round.tricks[row.id]} {...rowProps(entry, row)}>
            {text !== '' && <AppText preset="detail" tone={NIL_TONES[made] ?? 'muted'}>{text}</AppText>}
          </EntryRow>
        );
      })}
      <View style={styles.scores}>
        {sidesOf(game).map((side, index) => isSideEntered(side, round, 'tricks') && (
          <Panel key={side.id} testID={`side-${index}`} style={styles.score}>
            <AppText preset="smallLabel" tone={sideTone(index)} numberOfLines={1}>{side.name}</AppText>
            <ResultLines players={game.players} result={results[side.id]} preset="caption" />
          </Panel>
        ))}
      </View>
    </>
  );
}

TrickRows.propTypes = { entry: entryShape.isRequired };
