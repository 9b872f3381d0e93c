/**
 * By player or By team, for the open step. Going back to players asks before it clears a number.
 */

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import ConfirmDialog from '../../design-system/components/ConfirmDialog';
import Segments from '../../design-system/components/Segments';
import { space } from '../../design-system/tokens';

const OPTIONS = [[false, 'By player'], [true, 'By team']];

const styles = StyleSheet.create({ inTitle: { marginRight: space.md } });

export default function TeamSwitch({
  step, isByTeam, wouldClear, onChange,
}) {
  const [isAsking, setIsAsking] = useState(false);
  const choose = (byTeam) => (!byTeam && wouldClear ? setIsAsking(true) : onChange(byTeam));
  return (
    <>
      <Segments label={`Enter ${step}`} options={OPTIONS} value={isByTeam} onChange={choose} style={styles.inTitle} />
      {isAsking && (
        <ConfirmDialog
          title={`Clear the teams’ ${step}?`}
          message="A team’s number cannot be shared out, so each player’s is entered afresh."
          confirmLabel="Clear"
          onConfirm={() => onChange(false)}
          onClosed={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

TeamSwitch.propTypes = {
  step: PropTypes.oneOf(['bids', 'tricks']).isRequired,
  isByTeam: PropTypes.bool.isRequired,
  wouldClear: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};
