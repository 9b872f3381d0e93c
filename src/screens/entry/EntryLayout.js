/**
 * What bids and tricks share: a row for each player in bidding order, and the docked pad.
 * `setCount` and `stepCount` must be stable, or every row renders on every tap.
 */

import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { gameShape } from '../../components/recordShapes';
import ActionDock from '../../design-system/components/ActionDock';
import AppText from '../../design-system/components/AppText';
import Screen from '../../design-system/components/Screen';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import { sideTone } from '../../design-system/palettes';
import { inRow } from '../../design-system/tokens';
import useAnnouncement from '../../design-system/useAnnouncement';
import { openRoundOf } from '../../game/progress';
import { biddingOrder, sideIndexOfSeat, sidesOf } from '../../game/seating';
import { tick } from '../../services/haptics';
import EntryRow from './EntryRow';
import NumberPad from './NumberPad';

const styles = StyleSheet.create({
  prompt: inRow,
  words: { flex: 1, gap: 2 },
});

export default function EntryLayout({
  title, game, cursor, noun, rowPropsOf, setCount, stepCount,
  prompt, hint = '', hintLink = null, ringed = undefined, actions, children,
}) {
  const { latestPlayerId, moveTo, moveOnFrom } = cursor;
  const sideCount = sidesOf(game).length;
  useAnnouncement(prompt);
  useAnnouncement(hint);

  const pressPad = useCallback((count) => {
    const playerId = latestPlayerId();
    tick();
    if (setCount(playerId, count)) moveOnFrom(playerId);
  }, [latestPlayerId, setCount, moveOnFrom]);

  const pressStepper = useCallback((playerId, step) => {
    tick();
    stepCount(playerId, step);
    moveTo(playerId);
  }, [stepCount, moveTo]);

  const dock = (
    <ActionDock actions={actions}>
      <View style={styles.prompt}>
        <View role="status" style={styles.words}>
          <AppText testID="entry-prompt" preset="detail">{prompt}</AppText>
          {hint !== '' && (
            <AppText testID="entry-hint" preset="label" tone="warning">{hint}</AppText>
          )}
        </View>
        {hintLink}
      </View>
      <NumberPad ringed={ringed} onPress={pressPad} />
    </ActionDock>
  );

  return (
    <CappedTextScale>
      <Screen title={title} dock={dock}>
        {biddingOrder(game, openRoundOf(game)).map((player) => (
          <EntryRow
            key={player.id}
            playerId={player.id}
            seat={player.seat}
            name={player.name}
            tone={sideTone(sideIndexOfSeat(player.seat, sideCount))}
            noun={noun}
            isHighlighted={player.id === cursor.playerId}
            onSelect={moveTo}
            onStep={pressStepper}
            {...rowPropsOf(player)}
          />
        ))}
        {children}
      </Screen>
    </CappedTextScale>
  );
}

EntryLayout.propTypes = {
  title: PropTypes.string.isRequired,
  game: gameShape.isRequired,
  cursor: PropTypes.shape({
    playerId: PropTypes.string,
    latestPlayerId: PropTypes.func,
    moveTo: PropTypes.func,
    moveOnFrom: PropTypes.func,
  }).isRequired,
  noun: PropTypes.string.isRequired,
  rowPropsOf: PropTypes.func.isRequired,
  setCount: PropTypes.func.isRequired,
  stepCount: PropTypes.func.isRequired,
  prompt: PropTypes.string.isRequired,
  hint: PropTypes.string,
  hintLink: PropTypes.node,
  ringed: PropTypes.number,
  actions: PropTypes.arrayOf(PropTypes.shape({ label: PropTypes.string })).isRequired,
  children: PropTypes.node.isRequired,
};
