/**
 * The foot of an entry screen: the step's buttons, under its `children`.
 */

import PropTypes from 'prop-types';
import ActionDock from '../../../design-system/components/ActionDock';
import ConfirmDialog from '../../../design-system/components/ConfirmDialog';
import { saveBids } from '../../../game/moves/entry';
import { bidsProblem, tricksProblem } from '../../../game/round/roundChecks';
import { bidsItself, stepOf } from '../../../game/round/roundShape';
import { uncountedQuestion } from '../../../game/text/entryText';
import useEntry, { useEntryApi } from '../useEntry';
import useRearranging from '../useRearranging';

export default function EntryDock({ finishLabel, onSaveBids = undefined, onFinish, children }) {
  const { getState, actions } = useEntryApi();
  const { ask, askIfItDrops, question } = useRearranging();
  const { isBidding, hasBids, isBlocked } = useEntry(({ game, round }) => ({
    isBidding: stepOf(round) === 'bids',
    hasBids: !bidsItself(game, round),
    isBlocked: Boolean((stepOf(round) === 'bids' ? bidsProblem : tricksProblem)(game, round)),
  }));

  const saveAndCount = () => stepOf(getState().round) === 'bids' && actions.apply(saveBids);

  const buttons = isBidding
    ? [
        {
          label: 'Save bids',
          disabled: isBlocked,
          onPress: () => askIfItDrops(saveBids, onSaveBids ?? saveAndCount),
        },
      ]
    : [
        ...(hasBids
          ? [{ label: 'Back to bids', kind: 'outline', onPress: actions.backToBids }]
          : []),
        {
          label: finishLabel,
          disabled: isBlocked,
          onPress: () => ask(uncountedQuestion(getState()), onFinish),
        },
      ];

  return (
    <>
      <ActionDock actions={buttons}>{children}</ActionDock>
      {question && <ConfirmDialog {...question} />}
    </>
  );
}

EntryDock.propTypes = {
  finishLabel: PropTypes.string.isRequired,
  onSaveBids: PropTypes.func,
  onFinish: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};
