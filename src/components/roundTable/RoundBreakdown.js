/**
 * How one round or adjustment was scored, for each side that it touched. `children` is a function
 * of `close`, for the actions beneath.
 */

import { ScrollView } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import Overlay from '../../design-system/components/Overlay';
import Panel from '../../design-system/components/Panel';
import SplitRow from '../../design-system/components/SplitRow';
import { sideTone } from '../../design-system/palettes';
import { space } from '../../design-system/tokens';
import { dealerOf } from '../../game/round/roundShape';
import { sidesOf } from '../../game/seating';
import { adjustmentTitle, bagsAddedText, enteredText } from '../../game/text/resultText';
import { countOf, deltaText, inlineName, joinParts, totalText } from '../../game/words';
import { gameShape, sheetEntryShape } from '../recordShapes';
import ResultLines from './ResultLines';

const useStyles = themedStyles((palette) => ({
  sides: { gap: space.sm },
  sum: { paddingTop: space.xs, borderTopWidth: 1, borderColor: palette.line },
}));

export default function RoundBreakdown({ game, entry, onClosed, children = undefined }) {
  const styles = useStyles();
  const { round, adjustment, results, totals } = entry;
  return (
    <Overlay
      kind="sheet"
      title={round ? `Round ${round.index}` : adjustmentTitle(adjustment)}
      onClosed={onClosed}
    >
      {(close) => (
        <>
          <ScrollView tabIndex={0} contentContainerStyle={styles.sides}>
            {round && (
              <AppText preset="detail" tone="muted">
                {`${inlineName(dealerOf(game, round).name)} dealt`}
              </AppText>
            )}
            {sidesOf(game).map(
              (side, index) =>
                (round || side.id === adjustment.sideId) && (
                  <Panel key={side.id} testID={`breakdown-${index}`}>
                    <AppText preset="strong" tone={sideTone(index)}>
                      {side.name}
                    </AppText>
                    {round && <AppText preset="detail">{enteredText(game, round, side)}</AppText>}
                    <ResultLines players={game.players} result={results[side.id]} />
                    <SplitRow
                      label={round ? 'Round total' : 'Total change'}
                      preset="label"
                      tone="text"
                      style={styles.sum}
                    >
                      <AppText preset="figure">{deltaText(results[side.id].delta)}</AppText>
                    </SplitRow>
                    <AppText preset="caption" tone="muted">
                      {joinParts([
                        `Game total ${totalText(totals[side.id])}`,
                        results[side.id].bagsAdded !== 0 && bagsAddedText(results[side.id]),
                        `${countOf(results[side.id].bagsAfter, 'bag')} held`,
                      ])}
                    </AppText>
                  </Panel>
                ),
            )}
          </ScrollView>
          {children?.(close)}
        </>
      )}
    </Overlay>
  );
}

RoundBreakdown.propTypes = {
  game: gameShape.isRequired,
  entry: sheetEntryShape.isRequired,
  onClosed: PropTypes.func.isRequired,
  children: PropTypes.func,
};
