/**
 * How one round was scored, for each side. With `onCorrect`, it offers to correct the round.
 */

import { ScrollView, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import Overlay from '../../design-system/components/Overlay';
import Panel from '../../design-system/components/Panel';
import PushButton from '../../design-system/components/PushButton';
import { sideTone } from '../../design-system/palettes';
import { space } from '../../design-system/tokens';
import { playerById, sidesOf } from '../../game/seating';
import { playerRoundText } from '../../game/text/roundText';
import { countOf, joinParts, totalText } from '../../game/text/words';
import { gameShape, sheetEntryShape } from '../recordShapes';
import ResultLines from './ResultLines';

const styles = StyleSheet.create({ sides: { gap: space.sm } });

export default function RoundBreakdown({
  game, entry: { round, results, totals }, onCorrect = undefined, onClosed,
}) {
  return (
    <Overlay kind="sheet" title={`Round ${round.index}`} onClosed={onClosed}>
      {(close) => (
        <>
          <ScrollView tabIndex={0} contentContainerStyle={styles.sides}>
            {sidesOf(game).map(({ id, name, playerIds }, index) => (
              <Panel key={id} testID={`breakdown-${index}`}>
                <AppText preset="strong" tone={sideTone(index)}>{name}</AppText>
                <AppText preset="detail">
                  {playerIds.map((playerId) => playerRoundText(round, playerById(game, playerId))).join('\n')}
                </AppText>
                <ResultLines players={game.players} result={results[id]} />
                <AppText preset="caption" tone="muted">
                  {joinParts([`Total ${totalText(totals[id])}`, `${countOf(results[id].bagsAfter, 'bag')} held`])}
                </AppText>
              </Panel>
            ))}
          </ScrollView>
          {onCorrect && (
            <PushButton label="Correct round" kind="outline" onPress={() => close(() => onCorrect(round.id))} />
          )}
        </>
      )}
    </Overlay>
  );
}

RoundBreakdown.propTypes = {
  game: gameShape.isRequired,
  entry: sheetEntryShape.isRequired,
  onCorrect: PropTypes.func,
  onClosed: PropTypes.func.isRequired,
};
