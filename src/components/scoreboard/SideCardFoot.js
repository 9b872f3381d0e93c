/**
 * Under a side's total: how far it has to go, any warning, and what it bid or that it won.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import { space, wrapping } from '../../design-system/tokens';
import { linesForNames } from '../../design-system/typography';
import { boardLayoutShape, sideCardShape } from '../recordShapes';

const styles = StyleSheet.create({
  line: { ...wrapping, columnGap: space.sm },
  spread: { justifyContent: 'space-between' },
  words: { maxWidth: '100%' },
});

export default function SideCardFoot({ card, index, layout, children = null }) {
  const { toGo, bagWarning, danger, contract, partnerBids, isWinner } = card;
  const line = [styles.line, layout.shape === 'wide' && styles.spread];
  const detail = [layout.detail, styles.words];
  const large = [layout.contract, styles.words];
  return (
    <>
      <View style={line}>
        {children}
        {toGo !== '' && (
          <AppText tone="muted" style={detail}>
            {toGo}
          </AppText>
        )}
        {bagWarning !== '' && (
          <AppText preset="label" tone="warning" style={detail}>
            {bagWarning}
          </AppText>
        )}
        {danger !== '' && (
          <AppText preset="label" tone="bad" style={detail}>
            {danger}
          </AppText>
        )}
      </View>
      {contract !== '' && (
        <View style={line}>
          <AppText testID={`contract-${index}`} preset="figure" style={large}>
            {contract}
          </AppText>
          {partnerBids !== '' && (
            <AppText tone="muted" numberOfLines={linesForNames(partnerBids)} style={detail}>
              {partnerBids}
            </AppText>
          )}
        </View>
      )}
      {isWinner && (
        <AppText testID={`won-${index}`} preset="figure" tone="primary" style={large}>
          Winner
        </AppText>
      )}
    </>
  );
}

SideCardFoot.propTypes = {
  card: sideCardShape.isRequired,
  index: PropTypes.number.isRequired,
  layout: boardLayoutShape.isRequired,
  children: PropTypes.node,
};
