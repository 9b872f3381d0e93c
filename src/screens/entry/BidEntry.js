/**
 * The bids of `game`'s open round. `store` holds that game and its entry actions.
 */

import { useCallback, useMemo, useRef } from 'react';
import PropTypes from 'prop-types';
import SideGrid from '../../components/scoreboard/SideGrid';
import { gameShape, storeShape } from '../../components/recordShapes';
import AppText from '../../design-system/components/AppText';
import { bidOf, bidsProblem } from '../../game/entry';
import { openRoundOf } from '../../game/progress';
import { allowedNilKinds } from '../../game/rules';
import { dealerOf, playerById } from '../../game/seating';
import { contractText, outOfHand, overbidText } from '../../game/text/roundText';
import { inlineName, joinParts, totalText } from '../../game/text/words';
import { contractOf, isNil } from '../../scoring';
import { tick } from '../../services/haptics';
import EntryLayout from './EntryLayout';
import useEntryCursor from './useEntryCursor';

export default function BidEntry({
  title, game, store, onSaved = () => {},
}) {
  const { setBid, stepBid, saveBids } = store.getState();
  const round = openRoundOf(game);
  const cursor = useEntryCursor(store, bidOf);
  const { moveTo, moveOnFrom } = cursor;
  const nilKinds = useMemo(() => allowedNilKinds(game.rules), [game.rules]);
  const bidsBeforeNil = useRef({}).current;
  const problem = bidsProblem(game, round);

  const setAmount = useCallback((playerId, amount) => setBid(playerId, { kind: 'normal', amount }), [setBid]);

  const toggleNil = useCallback((playerId, kind) => {
    const bid = bidOf(openRoundOf(store.getState().game), playerId);
    tick();
    if (bid?.kind === kind) {
      setBid(playerId, bidsBeforeNil[playerId]);
      moveTo(playerId);
      return;
    }
    if (!bid || !isNil(bid)) bidsBeforeNil[playerId] = bid;
    if (setBid(playerId, { kind, amount: 0 })) moveOnFrom(playerId);
  }, [store, setBid, bidsBeforeNil, moveTo, moveOnFrom]);

  const rowPropsOf = (player) => {
    const bid = bidOf(round, player.id);
    const isPlainZero = bid?.amount === 0 && !isNil(bid) && nilKinds.length > 0;
    return {
      count: bid?.amount,
      kind: bid?.kind,
      tag: joinParts([player === dealerOf(game, round) && 'Dealer', isPlainZero && '0 is not Nil']),
      nilKinds,
      onToggle: toggleNil,
    };
  };

  const bidder = inlineName(playerById(game, cursor.playerId).name);
  return (
    <EntryLayout
      title={`${title} · Bids`}
      game={game}
      cursor={cursor}
      noun="Bid"
      rowPropsOf={rowPropsOf}
      setCount={setAmount}
      stepCount={stepBid}
      prompt={`${bidder} bids… (${outOfHand(contractOf(round.bids))} bid so far)`}
      hint={problem}
      actions={[{ label: 'Save bids', disabled: Boolean(problem), onPress: () => saveBids() && onSaved() }]}
    >
      <SideGrid game={game}>
        {(side, tone) => (
          <>
            <AppText preset="detail" tone={tone}>
              {joinParts([inlineName(side.name), totalText(game.totals[side.id])])}
            </AppText>
            <AppText preset="strong">{contractText(side, round)}</AppText>
            {overbidText(side, round) !== '' && (
              <AppText preset="label" tone="warning">{overbidText(side, round)}</AppText>
            )}
          </>
        )}
      </SideGrid>
    </EntryLayout>
  );
}

BidEntry.propTypes = {
  title: PropTypes.string.isRequired,
  game: gameShape.isRequired,
  store: storeShape.isRequired,
  onSaved: PropTypes.func,
};
