/**
 * Pick a winner: the table names one side, or shares the win.
 */

import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import Chip from '../../design-system/components/Chip';
import Overlay from '../../design-system/components/Overlay';
import PushButton from '../../design-system/components/PushButton';
import { sideTone } from '../../design-system/palettes';
import { space, wrapping } from '../../design-system/tokens';
import { hasScores, openRoundOf } from '../../game/gameState';
import { sidesOf } from '../../game/seating';
import { unscoredRoundText } from '../../game/text/consequenceText';
import { totalText } from '../../game/words';
import { leadersOf } from '../../scoring';
import { gameShape } from '../recordShapes';
import WinnerChoice from './WinnerChoice';

const styles = StyleSheet.create({
  body: { gap: space.xs },
  sharers: { ...wrapping, gap: space.xs },
});

/** The leaders, unless the totals say nothing yet, or leave out a hand that was played. */
function firstAnswerOf(game) {
  const isCounting = Object.keys(openRoundOf(game)?.tricks ?? {}).length > 0;
  const ids = hasScores(game) && !isCounting ? leadersOf(game) : [];
  return { ids, isShared: ids.length > 1 };
}

export default function WinnerSheet({ game, onFinish, onClosed }) {
  const sides = sidesOf(game);
  const [{ ids, isShared }, setAnswer] = useState(firstAnswerOf(game));
  const shareAmong = (some) => setAnswer({ ids: some, isShared: true });
  const toggle = (id) =>
    shareAmong(ids.includes(id) ? ids.filter((one) => one !== id) : [...ids, id]);
  const unscored = unscoredRoundText(game);
  return (
    <Overlay kind="sheet" title="Who won?" onClosed={onClosed}>
      {(close) => (
        <>
          <ScrollView contentContainerStyle={styles.body}>
            {unscored !== '' && (
              <AppText preset="detail" tone="muted">
                {unscored}
              </AppText>
            )}
            <View accessibilityRole="radiogroup" accessibilityLabel="Winner">
              {sides.map(({ id, name }, index) => (
                <WinnerChoice
                  key={id}
                  testID={`winner-${index}`}
                  label={name}
                  tone={sideTone(index)}
                  total={totalText(game.totals[id])}
                  isChosen={!isShared && ids.includes(id)}
                  onPress={() => setAnswer({ ids: [id], isShared: false })}
                />
              ))}
              <WinnerChoice
                testID="share-the-win"
                label="Share the win"
                accessibilityLabel="Share the win"
                isChosen={isShared}
                onPress={() => isShared || shareAmong(sides.map(({ id }) => id))}
              />
            </View>
            {isShared && sides.length > 2 && (
              <>
                <AppText preset="detail" tone="muted">
                  Between two or more of these:
                </AppText>
                <View style={styles.sharers}>
                  {sides.map(({ id, name }, index) => (
                    <Chip
                      key={id}
                      testID={`sharer-${index}`}
                      accessibilityRole="checkbox"
                      label={name}
                      isOn={ids.includes(id)}
                      onPress={() => toggle(id)}
                    />
                  ))}
                </View>
              </>
            )}
          </ScrollView>
          <PushButton
            label="Finish"
            disabled={ids.length < (isShared ? 2 : 1)}
            onPress={() => close(() => onFinish(ids))}
          />
        </>
      )}
    </Overlay>
  );
}

WinnerSheet.propTypes = {
  game: gameShape.isRequired,
  onFinish: PropTypes.func.isRequired,
  onClosed: PropTypes.func.isRequired,
};
