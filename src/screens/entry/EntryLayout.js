/**
 * Bids or tricks, live or correcting: the rows, and above the docked pad what is at stake.
 * `ending` says what finishing will do to the game, and `offer` is a way out of a wrong count.
 */

import { useState } from 'react';
import PropTypes from 'prop-types';
import { entryShape } from '../../components/recordShapes';
import Screen from '../../components/Screen';
import ActionDock from '../../design-system/components/ActionDock';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import ConfirmDialog from '../../design-system/components/ConfirmDialog';
import { rangeOfRow } from '../../game/entry';
import { tricksLeftFor } from '../../game/outlook';
import { bidsProblem, tricksProblem } from '../../game/roundChecks';
import { bidsItself, emptyRowsOf, stepOf } from '../../game/roundShape';
import { partingClears } from '../../game/teamRows';
import { hintOf, promptText } from '../../game/text/roundText';
import { listNames } from '../../game/text/words';
import BidRows from './BidRows';
import EntryPrompt from './EntryPrompt';
import NumberPad from './NumberPad';
import TeamSwitch from './TeamSwitch';
import TrickRows from './TrickRows';

export default function EntryLayout({
  title, entry, stakes, ending = '', offer = null, finishLabel, onSaveBids, onReopenBids, onFinish,
  children = null,
}) {
  const {
    game, round, highlightedId, actions,
  } = entry;
  const step = stepOf(round);
  const hint = hintOf(game, round, highlightedId);
  const [uncounted, setUncounted] = useState(null);

  // With validation on, the counts add up, so a row with none can only have taken none.
  const finish = () => {
    const rows = game.rules.validateTricks ? [] : emptyRowsOf(game, actions.latestRound());
    if (rows.length > 0) setUncounted(rows);
    else onFinish();
  };

  const buttons = step === 'bids'
    ? [{ label: 'Save bids', disabled: Boolean(bidsProblem(game, round)), onPress: onSaveBids }]
    : [
      ...(bidsItself(game, round) ? [] : [{ label: 'Back to bids', kind: 'outline', onPress: onReopenBids }]),
      { label: finishLabel, disabled: Boolean(tricksProblem(game, round)), onPress: finish },
    ];

  const dock = (
    <ActionDock actions={buttons}>
      {offer}
      {stakes}
      <EntryPrompt
        {...promptText(game, round, highlightedId)}
        hint={hint.text || ending}
        hintTone={(hint.isWrong && 'warning') || (hint.text ? 'muted' : 'text')}
        onClear={actions.clear}
      />
      <NumberPad
        {...rangeOfRow(game, highlightedId)}
        ringed={step === 'tricks' ? tricksLeftFor(game, highlightedId) : undefined}
        isIdle={!highlightedId}
        onPress={actions.pressKey}
      />
    </ActionDock>
  );

  const teamSwitch = game.mode === 'teams' && (
    <TeamSwitch
      step={step}
      isByTeam={game.byTeam[step] || round.joined[step].length > 0}
      wouldClear={partingClears(round, step)}
      onChange={actions.enterByTeam}
    />
  );

  return (
    <CappedTextScale>
      <Screen title={title} action={teamSwitch} dock={dock}>
        {step === 'bids' ? <BidRows entry={entry} /> : <TrickRows entry={entry} />}
        {children}
        {uncounted && (
          <ConfirmDialog
            title="Score them as 0?"
            message={`No tricks were entered for ${listNames(uncounted)}.`}
            confirmLabel="Score as 0"
            onConfirm={onFinish}
            onClosed={() => setUncounted(null)}
          />
        )}
      </Screen>
    </CappedTextScale>
  );
}

EntryLayout.propTypes = {
  title: PropTypes.string.isRequired,
  entry: entryShape.isRequired,
  stakes: PropTypes.node.isRequired,
  ending: PropTypes.string,
  offer: PropTypes.node,
  finishLabel: PropTypes.string.isRequired,
  onSaveBids: PropTypes.func.isRequired,
  onReopenBids: PropTypes.func.isRequired,
  onFinish: PropTypes.func.isRequired,
  children: PropTypes.node,
};
