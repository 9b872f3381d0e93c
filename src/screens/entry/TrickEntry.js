/**
 * The tricks of `game`'s open round, with a preview of its score. `ending` says what finishing
 * will do to the game.
 */

import PropTypes from 'prop-types';
import ResultLines from '../../components/scoreboard/ResultLines';
import SideGrid from '../../components/scoreboard/SideGrid';
import { gameShape, storeShape } from '../../components/recordShapes';
import AppText from '../../design-system/components/AppText';
import {
  previewRound, tricksCounted, tricksLeftFor, tricksProblem,
} from '../../game/entry';
import { openRoundOf } from '../../game/progress';
import { playerById } from '../../game/seating';
import { bidStatus, contractText, outOfHand } from '../../game/text/roundText';
import { inlineName } from '../../game/text/words';
import EntryLayout from './EntryLayout';
import useEntryCursor from './useEntryCursor';

const NIL_TONES = { true: 'good', false: 'bad' };

const hasTricks = (round, playerId) => round.tricks[playerId] !== undefined;

export default function TrickEntry({
  title, game, store, finishLabel, onFinish, ending, hintLink = null, children = null,
}) {
  const { setTricks, stepTricks, reopenBids } = store.getState();
  const round = openRoundOf(game);
  const cursor = useEntryCursor(store, hasTricks);
  const problem = tricksProblem(game, round);
  const results = previewRound(game);

  const rowPropsOf = ({ id }) => {
    const { text, made } = bidStatus(round, id);
    return { count: round.tricks[id], note: text, noteTone: NIL_TONES[made] };
  };

  // Until it could be finalized, a side with nothing entered is not shown as set.
  const isPending = (side) => problem && !side.playerIds.some((id) => hasTricks(round, id));

  const taker = inlineName(playerById(game, cursor.playerId).name);
  return (
    <EntryLayout
      title={`${title} · Tricks`}
      game={game}
      cursor={cursor}
      noun="Tricks"
      rowPropsOf={rowPropsOf}
      setCount={setTricks}
      stepCount={stepTricks}
      prompt={`${taker} took… (${outOfHand(tricksCounted(round))} counted)`}
      hint={problem ?? ending}
      hintLink={problem && hintLink}
      ringed={tricksLeftFor(game, cursor.playerId)}
      actions={[
        { label: 'Back to bids', kind: 'outline', onPress: reopenBids },
        { label: finishLabel, disabled: Boolean(problem), onPress: onFinish },
      ]}
    >
      <SideGrid game={game}>
        {(side, tone) => (
          <>
            <AppText preset="strong" tone={tone}>{side.name}</AppText>
            {isPending(side)
              ? <AppText preset="caption" tone="muted">{`Contract: ${contractText(side, round)}`}</AppText>
              : <ResultLines players={game.players} result={results[side.id]} preset="caption" />}
          </>
        )}
      </SideGrid>
      {children}
    </EntryLayout>
  );
}

TrickEntry.propTypes = {
  title: PropTypes.string.isRequired,
  game: gameShape.isRequired,
  store: storeShape.isRequired,
  finishLabel: PropTypes.string.isRequired,
  onFinish: PropTypes.func.isRequired,
  ending: PropTypes.string.isRequired,
  hintLink: PropTypes.node,
  children: PropTypes.node,
};
