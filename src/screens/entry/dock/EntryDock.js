/**
 * The foot of an entry screen: a line of words with Clear, and the step's buttons.
 */

import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import ActionDock from '../../../design-system/components/ActionDock';
import ConfirmDialog from '../../../design-system/components/ConfirmDialog';
import PushButton from '../../../design-system/components/PushButton';
import { inRow, space } from '../../../design-system/tokens';
import useTextScale from '../../../design-system/useTextScale';
import { ZoomContext } from '../../../design-system/zoom';
import { clearStep, saveBids } from '../../../game/moves/entry';
import { bidsProblem, tricksProblem } from '../../../game/round/roundChecks';
import { bidsItself, stepOf } from '../../../game/round/roundShape';
import { clearQuestion, uncountedQuestion } from '../../../game/text/entryText';
import { WORDS_HEIGHT } from '../entryMeasures';
import useEntry, { useEntryApi } from '../useEntry';
import useRearranging from '../useRearranging';
import EntryStatus from './EntryStatus';
import StepLink from './StepLink';

const styles = StyleSheet.create({ line: { ...inRow, marginRight: -space.xs } });

/** Unless `onSaveBids` makes that move, Save bids goes on to the tricks. */
export default function EntryDock({ finishLabel, onSaveBids = undefined, onFinish }) {
  const { getState, actions } = useEntryApi();
  const { ask, rearrange, question } = useRearranging();
  const minHeight = WORDS_HEIGHT * useTextScale() * useContext(ZoomContext);
  const { isBidding, hasBids, isBlocked, isEmpty } = useEntry(({ game, round }) => ({
    isBidding: stepOf(round) === 'bids',
    hasBids: !bidsItself(game, round),
    isBlocked: Boolean((stepOf(round) === 'bids' ? bidsProblem : tricksProblem)(game, round)),
    isEmpty: !clearQuestion(round),
  }));

  const saveAndCount = () => stepOf(getState().round) === 'bids' && actions.apply(saveBids);
  const askToClear = () => ask(clearQuestion(getState().round), () => actions.apply(clearStep));

  const buttons = isBidding
    ? [
        {
          label: 'Save bids',
          disabled: isBlocked,
          onPress: () => rearrange(saveBids, onSaveBids ?? saveAndCount),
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
      <ActionDock actions={buttons}>
        <View style={[styles.line, { minHeight }]}>
          <EntryStatus />
          <StepLink />
          <PushButton label="Clear" kind="link" disabled={isEmpty} onPress={askToClear} />
        </View>
      </ActionDock>
      {question && <ConfirmDialog {...question} />}
    </>
  );
}

EntryDock.propTypes = {
  finishLabel: PropTypes.string.isRequired,
  onSaveBids: PropTypes.func,
  onFinish: PropTypes.func.isRequired,
};
