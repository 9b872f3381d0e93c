/**
 * The special bids that one row may make. A team's nil is one player's, so it opens the team.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import Chip from '../../design-system/components/Chip';
import { space, wrapping } from '../../design-system/tokens';
import { offerFor } from '../../game/round/roundChecks';
import { bidOf } from '../../game/round/roundShape';
import { BID_LABELS } from '../../game/words';
import useEntry, { useEntryActions } from './useEntry';

const styles = StyleSheet.create({
  toggles: { ...wrapping, gap: space.xs },
  note: { flexShrink: 1 },
});

export default function BidToggles({ rowId, slug, name }) {
  const actions = useEntryActions();
  const { isTeam, kind, nil, blindNil, blind, withheld } = useEntry(({ game, round }) => ({
    isTeam: round.joined.bids.includes(rowId),
    kind: bidOf(round, rowId)?.kind ?? 'normal',
    ...offerFor(game, round, rowId),
  }));
  const toggle = (toggled, label, testID) => (
    <Chip
      label={label}
      testID={`${testID}-${slug}`}
      accessibilityRole="checkbox"
      accessibilityLabel={`${label} for ${name}`}
      isOn={kind === toggled}
      onPress={() => actions.toggle(rowId, toggled)}
    />
  );
  return (
    <View style={styles.toggles}>
      {isTeam && (nil || blindNil) && (
        <Chip
          label={`${nil ? BID_LABELS.nil : BID_LABELS.blindNil}…`}
          testID={`nil-${slug}`}
          accessibilityLabel={`Call a nil for ${name}`}
          accessibilityHint="Opens its two players"
          onPress={() => actions.openTeam(rowId)}
        />
      )}
      {!isTeam && nil && toggle('nil', BID_LABELS.nil, 'nil')}
      {!isTeam && blindNil && toggle('blindNil', BID_LABELS.blindNil, 'blind')}
      {blind && toggle('blind', 'Blind bid', 'blind-bid')}
      {withheld !== '' && (
        <AppText preset="caption" tone="muted" style={styles.note}>
          {withheld}
        </AppText>
      )}
    </View>
  );
}

BidToggles.propTypes = {
  rowId: PropTypes.string.isRequired,
  slug: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
};
