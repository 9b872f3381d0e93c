/**
 * Finish now: the table names who won. The leaders start chosen.
 */

import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import Glyph from '../../design-system/components/Glyph';
import Overlay from '../../design-system/components/Overlay';
import PushButton from '../../design-system/components/PushButton';
import Tappable from '../../design-system/components/Tappable';
import { sideTone } from '../../design-system/palettes';
import { inRow, space } from '../../design-system/tokens';
import { sidesOf } from '../../game/seating';
import { outcomeText } from '../../game/text/gameText';
import { totalText } from '../../game/words';
import { leadersOf } from '../../scoring';
import { gameShape } from '../recordShapes';

const styles = StyleSheet.create({ side: { ...inRow, gap: space.sm }, name: { flex: 1 } });

export default function FinishSheet({ game, onFinish, onClosed }) {
  const [chosen, setChosen] = useState(leadersOf(game));
  const toggle = (id) =>
    setChosen((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  const outcome = chosen.length > 0 && outcomeText({ ...game, winnerSideIds: chosen });
  return (
    <Overlay kind="sheet" title="Who won?" onClosed={onClosed}>
      {(close) => (
        <>
          <ScrollView>
            {sidesOf(game).map(({ id, name }, index) => (
              <Tappable
                key={id}
                testID={`winner-${index}`}
                accessibilityRole="checkbox"
                aria-checked={chosen.includes(id)}
                onPress={() => toggle(id)}
                style={styles.side}
              >
                <Glyph name={chosen.includes(id) ? 'checkbox' : 'square-outline'} tone="primary" />
                <AppText
                  preset="strong"
                  tone={sideTone(index)}
                  numberOfLines={2}
                  style={styles.name}
                >
                  {name}
                </AppText>
                <AppText preset="figure">{totalText(game.totals[id])}</AppText>
              </Tappable>
            ))}
          </ScrollView>
          <AppText
            testID="finish-outcome"
            preset="detail"
            tone="muted"
            role="status"
            numberOfLines={1}
          >
            {outcome ? `${outcome}.` : 'Choose at least one side.'}
          </AppText>
          <PushButton
            label="Finish"
            disabled={!outcome}
            onPress={() => close(() => onFinish(chosen))}
          />
        </>
      )}
    </Overlay>
  );
}

FinishSheet.propTypes = {
  game: gameShape.isRequired,
  onFinish: PropTypes.func.isRequired,
  onClosed: PropTypes.func.isRequired,
};
