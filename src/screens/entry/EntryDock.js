/**
 * The foot of an entry screen: what is at stake, the prompt, the pad and the step's buttons.
 */

import { useContext, useState } from 'react';
import PropTypes from 'prop-types';
import ActionDock from '../../design-system/components/ActionDock';
import ConfirmDialog from '../../design-system/components/ConfirmDialog';
import { bidsProblem, tricksProblem } from '../../game/round/roundChecks';
import { bidsItself, emptyRowsOf, stepOf } from '../../game/round/roundShape';
import { listNames } from '../../game/words';
import EntryPrompt from './EntryPrompt';
import NumberPad from './NumberPad';
import useEntry, { EntryContext } from './useEntry';

export default function EntryDock({
  endingOf,
  finishLabel,
  onSaveBids,
  onReopenBids,
  onFinish,
  children,
}) {
  const entry = useContext(EntryContext);
  const { isBidding, hasBids, isBlocked } = useEntry(({ game, round }) => ({
    isBidding: stepOf(round) === 'bids',
    hasBids: !bidsItself(game, round),
    isBlocked: Boolean((stepOf(round) === 'bids' ? bidsProblem : tricksProblem)(game, round)),
  }));
  const [uncounted, setUncounted] = useState(null);

  // With validation on, the counts add up, so a row with none can only have taken none.
  const finish = () => {
    const { game, round } = entry.getState();
    const rows = game.rules.validateTricks ? [] : emptyRowsOf(game, round);
    if (rows.length > 0) setUncounted(rows);
    else onFinish();
  };

  const buttons = isBidding
    ? [{ label: 'Save bids', disabled: isBlocked, onPress: onSaveBids }]
    : [
        ...(hasBids ? [{ label: 'Back to bids', kind: 'outline', onPress: onReopenBids }] : []),
        { label: finishLabel, disabled: isBlocked, onPress: finish },
      ];

  return (
    <>
      <ActionDock actions={buttons}>
        {children}
        <EntryPrompt endingOf={endingOf} />
        <NumberPad />
      </ActionDock>
      {uncounted && (
        <ConfirmDialog
          title="Score them as 0?"
          message={`No tricks were entered for ${listNames(uncounted)}.`}
          confirmLabel="Score as 0"
          onConfirm={onFinish}
          onClosed={() => setUncounted(null)}
        />
      )}
    </>
  );
}

EntryDock.propTypes = {
  endingOf: PropTypes.func.isRequired,
  finishLabel: PropTypes.string.isRequired,
  onSaveBids: PropTypes.func.isRequired,
  onReopenBids: PropTypes.func.isRequired,
  onFinish: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};
