/**
 * A row's keys, seven to a line. Which keys it has is settled as it appears, so none ever moves.
 */

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import {
  KEYS_A_LINE,
  numberKeysOf,
  rangeOfRow,
  togglesOf,
  tricksLeftFor,
} from '../../../game/round/rowKeys';
import { BID_LABELS } from '../../../game/words';
import { isNil } from '../../../scoring';
import BidKey from './BidKey';
import NumberKey from './NumberKey';
import { KEY_GAP } from './rowLayout';
import useEntry, { useEntryApi } from '../useEntry';

const TOGGLES = {
  nil: { face: BID_LABELS.nil, id: 'nil' },
  blindNil: { face: BID_LABELS.blindNil, id: 'blind' },
  blind: { face: 'Blind', id: 'blind-bid' },
};

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: KEY_GAP } });

export default function RowKeys({
  rowId,
  slug,
  name,
  isTeam,
  isTall,
  count = undefined,
  kind = undefined,
  actions,
}) {
  const entry = useEntryApi();
  const [{ toggles, numbers }] = useState(() => {
    const { game, round } = entry.getState();
    const kinds = togglesOf(game, round, rowId);
    return { toggles: kinds, numbers: numberKeysOf(game, round, rowId, kinds) };
  });
  const { least, most, ringed } = useEntry(({ game, round }) => ({
    ...rangeOfRow(game, round, rowId),
    ringed: tricksLeftFor(game, round, rowId),
  }));

  const toggleKeys = toggles.map((toggled) => {
    const { face, id } = TOGGLES[toggled];
    // A nil is one player's, so a team's key opens the team.
    const props =
      isTeam && isNil({ kind: toggled })
        ? {
            face: `${face}…`,
            testID: `nil-${slug}`,
            spoken: `${face}… for one of ${name}`,
            onPress: actions.openTeam,
          }
        : {
            face,
            testID: `${id}-${slug}`,
            spoken: `${face} for ${name}`,
            isOn: kind === toggled,
            onPress: () => actions.toggle(toggled),
          };
    return <BidKey key={toggled} {...props} />;
  });
  const numberKeys = numbers.map((number) => (
    <NumberKey
      key={number}
      number={number}
      name={name}
      isTall={isTall}
      testID={`key-${slug}-${number}`}
      isFilled={number === count}
      isRinged={number === ringed}
      disabled={number < least || number > most}
      onPick={actions.setNumber}
    />
  ));
  const keys = [...toggleKeys, ...numberKeys];
  return (
    <>
      <View style={styles.line}>{keys.slice(0, KEYS_A_LINE)}</View>
      {keys.length > KEYS_A_LINE && <View style={styles.line}>{keys.slice(KEYS_A_LINE)}</View>}
    </>
  );
}

RowKeys.propTypes = {
  rowId: PropTypes.string.isRequired,
  slug: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  isTeam: PropTypes.bool.isRequired,
  isTall: PropTypes.bool.isRequired,
  count: PropTypes.number,
  kind: PropTypes.string,
  actions: PropTypes.objectOf(PropTypes.func).isRequired,
};
