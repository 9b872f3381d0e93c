/**
 * A side in three lines, for when the rows leave room for no more.
 */

import { StyleSheet, View } from 'react-native';
import { sideTone } from '../../../design-system/palettes';
import { space } from '../../../design-system/tokens';
import { ZoomContext } from '../../../design-system/zoom';
import { cardMeasuresShape, stakeCardShape } from './cardShapes';
import CardText from './CardText';

const PLAIN = { preset: 'caption', numberOfLines: 1 };
const BOLD = { ...PLAIN, preset: 'smallLabel' };

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'center' },
  name: { paddingRight: space.sm },
  inset: { paddingLeft: space.xs },
});

export default function BriefCard({ card, measures: { isNarrow, briefZoom } }) {
  const { index, name, total, bags, isNearPenalty, brief, score } = card;
  const bagsText = (
    <CardText {...(isNearPenalty ? BOLD : PLAIN)} tone={isNearPenalty ? 'warning' : 'muted'}>
      {bags}
    </CardText>
  );
  const narrow = score ? (
    <>
      <CardText {...BOLD}>{score.words[0]}</CardText>
      <CardText {...PLAIN}>{score.words[1]}</CardText>
    </>
  ) : (
    <>
      <CardText {...BOLD}>{total}</CardText>
      {bagsText}
    </>
  );

  return (
    <View testID={`stake-${index}`} accessible style={[styles.card, !isNarrow && styles.inset]}>
      <ZoomContext.Provider value={briefZoom}>
        <CardText {...BOLD} tone={sideTone(index)} style={styles.name}>
          {name}
        </CardText>
        {isNarrow ? (
          narrow
        ) : (
          <>
            <CardText {...BOLD}>
              {total} · {bagsText}
            </CardText>
            <CardText {...PLAIN} tone={score ? 'text' : 'muted'}>
              {score?.words.join(' ') ?? brief}
            </CardText>
          </>
        )}
      </ZoomContext.Provider>
    </View>
  );
}

BriefCard.propTypes = { card: stakeCardShape.isRequired, measures: cardMeasuresShape.isRequired };
