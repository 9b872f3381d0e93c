/**
 * What a side bid in the hand being played, large, with each partner's bid.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import { space, wrapping } from '../../design-system/tokens';
import { linesForNames } from '../../design-system/typography';

const useStyles = themedStyles((palette) => ({
  box: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: space.sm,
    backgroundColor: palette.key,
  },
  inline: { ...wrapping, columnGap: space.sm, paddingVertical: 2 },
  words: { maxWidth: '100%' },
}));

export default function SideContract({ contract, partnerBids, index, isInline }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isInline && styles.inline]}>
      <AppText testID={`contract-${index}`} preset="figure" style={styles.words}>
        {contract}
      </AppText>
      {partnerBids !== '' && (
        <AppText
          preset="detail"
          tone="muted"
          numberOfLines={linesForNames(partnerBids)}
          style={styles.words}
        >
          {partnerBids}
        </AppText>
      )}
    </View>
  );
}

SideContract.propTypes = {
  contract: PropTypes.string.isRequired,
  partnerBids: PropTypes.string.isRequired,
  index: PropTypes.number.isRequired,
  isInline: PropTypes.bool.isRequired,
};
