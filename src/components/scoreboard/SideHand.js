/**
 * The well at the foot of a side's card: its bid, or what its last round brought.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import { pointsTone, sideTone } from '../../design-system/palettes';
import { inRow, space } from '../../design-system/tokens';
import { boardLayoutShape, sideCardShape } from '../recordShapes';
import { HAND_PADDING_DOWN } from './boardLayout';
import BoardText from './BoardText';
import NameLine from './NameLine';

const useStyles = themedStyles((palette) => ({
  well: {
    paddingVertical: HAND_PADDING_DOWN,
    borderRadius: space.sm,
    backgroundColor: palette.key,
  },
  bare: { justifyContent: 'center' },
  beside: { ...inRow, gap: space.sm },
  notesBeside: { flex: 1, alignItems: 'flex-end' },
  line: { maxWidth: '100%' },
  figure: { flexShrink: 0 },
}));

export default function SideHand({ card: { hand }, index, layout }) {
  const styles = useStyles();
  const { figure, figureWidth, noteWidths, height, splitsNotes, isBare } = layout.hand;
  const isWide = layout.shape === 'wide';
  const tone = { contract: 'text', waiting: 'muted', last: pointsTone(hand.points) }[hand.kind];
  const lines = splitsNotes || !hand.note ? hand.noteLines : [{ rest: hand.note }];
  const small = { type: layout.detail, width: noteWidths[index], tone: 'muted' };
  const { margins } = layout;
  const frame = {
    height,
    marginHorizontal: margins.well - margins.card,
    paddingHorizontal: margins.hand,
  };
  return (
    <View
      testID={`${hand.kind === 'last' ? 'last' : 'hand'}-${index}`}
      accessible
      style={[styles.well, isWide && styles.beside, isBare && !isWide && styles.bare, frame]}
    >
      <BoardText
        testID={hand.kind === 'contract' ? `contract-${index}` : undefined}
        preset="strong"
        tone={tone}
        type={figure}
        width={figureWidth}
        style={styles.figure}
      >
        {hand.figure}
      </BoardText>
      <View style={isWide && styles.notesBeside}>
        {lines.map(({ name, rest }, at) => {
          const key = `line-${at}`;
          if (name && rest)
            return (
              <NameLine
                key={key}
                name={name}
                rest={rest}
                tone="muted"
                allowFontScaling={false}
                style={layout.detail}
              />
            );
          return (
            <BoardText key={key} {...small} style={styles.line}>
              {name ?? rest}
            </BoardText>
          );
        })}
        {hand.stake && (
          <BoardText {...small} preset="strong" tone={hand.hasReneged ? 'bad' : sideTone(index)}>
            {hand.stake}
          </BoardText>
        )}
      </View>
    </View>
  );
}

SideHand.propTypes = {
  card: sideCardShape.isRequired,
  index: PropTypes.number.isRequired,
  layout: boardLayoutShape.isRequired,
};
