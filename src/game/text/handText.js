/**
 * The last row of each side's card: its bid while a hand is played, and else its last round.
 * A hand has a large `figure`, and a `note` that a narrow card may draw as its `noteLines`, each a
 * `name` that can be cut short, a `rest` that cannot, or both.
 */

import { bidsOfSide, rowIdOf } from '../../scoring';
import { openRoundOf } from '../gameState';
import { stepOf } from '../round/roundShape';
import { sheetOf } from '../round/scoreSheet';
import { possibleWinnersOf, winsIfMade } from '../round/stakes';
import { playerById, sidesOf } from '../seating';
import { afterName, bidText, deltaText, inlineName, joinParts } from '../words';
import chiefEvent from './chiefEvent';
import { contractText } from './roundText';

const plainNote = (note) => ({ note, noteLines: [{ rest: note }] });

/** Each partner's own bid. A side that is one row has none. */
function partnerBidsNote(game, side, round) {
  const noteLines = bidsOfSide(side, round.bids)
    .filter((bid) => rowIdOf(bid) !== side.id)
    .map((bid) => {
      const { name } = playerById(game, bid.playerId);
      return { name: inlineName(name), rest: afterName(name, 'bid', bidText(bid)) };
    });
  return { note: noteLines.map(({ name, rest }) => `${name} ${rest}`).join(', '), noteLines };
}

function handsInPlay(game, round) {
  const hasBids = round.bids.length > 0;
  const possibleWinners = possibleWinnersOf(game);
  const stakeOf = (side) => {
    if (round.renegedSideId === side.id) return { stake: 'Reneged', hasReneged: true };
    if (!possibleWinners.includes(side.id)) return {};
    return { stake: hasBids && winsIfMade(game, side) ? 'Wins if made' : 'Can win this hand' };
  };
  return sidesOf(game).map((side) => ({
    ...(hasBids
      ? {
          kind: 'contract',
          figure: contractText(side, round),
          ...partnerBidsNote(game, side, round),
        }
      : { kind: 'waiting', figure: 'No bids', ...plainNote('10 points a trick') }),
    ...stakeOf(side),
  }));
}

function handScored(game, result) {
  const { who, what } = chiefEvent(game, result);
  return {
    kind: 'last',
    points: result.delta,
    figure: deltaText(result.delta),
    note: joinParts([who, what], ' '),
    noteLines: [who && { name: who }, { rest: what }].filter(Boolean),
  };
}

/** One for each side. Bids count only once they are saved, so half of them is never a contract. */
export default function handsOf(game) {
  const round = openRoundOf(game);
  if (round && stepOf(round) === 'tricks') return handsInPlay(game, round);
  const last = sheetOf(game)
    .filter((entry) => entry.round)
    .at(-1);
  return sidesOf(game).map(({ id }) =>
    last
      ? handScored(game, last.results[id])
      : { kind: 'waiting', figure: '–', ...plainNote('Waiting for bids') },
  );
}
