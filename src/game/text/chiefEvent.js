/**
 * The one thing that the table will remember of a side's round.
 */

import { TEN_BID } from '../../scoring';
import { playerById } from '../seating';
import { BID_LABELS, inlineName, joinParts } from '../words';

function contractEvent({ made, contract, raisedBy, points }) {
  if (!made) return 'Set';
  if (raisedBy === 'blindBid') return `Made blind ${contract}`;
  return raisedBy && `${contract === TEN_BID ? 'Ten' : `Bid ${contract}`} for ${points}`;
}

function eventOf(game, line) {
  switch (line.type) {
    case 'contract':
      return { what: contractEvent(line) };
    case 'nil':
      return {
        who: inlineName(playerById(game, line.playerId).name),
        what: `${line.made ? 'made' : 'failed'} ${BID_LABELS[line.kind]}`,
      };
    default:
      return { what: line.type === 'penalty' && 'Bag penalty' };
  }
}

function plainText(lines) {
  const [contract, over, firstHand] = ['contract', 'overtricks', 'firstHand'].map((type) =>
    lines.find((line) => line.type === type),
  );
  if (firstHand) return `Took ${firstHand.taken}`;
  return joinParts([`Made ${contract.contract}`, over && `${over.bags} over`], ', ');
}

/** A renege, or else the event that moved the most points. A nil has a `who`. */
export default function chiefEvent(game, { lines }) {
  if (lines.some(({ type }) => type === 'renege')) return { what: 'Reneged' };
  return (
    [...lines]
      .sort((a, b) => Math.abs(b.points) - Math.abs(a.points))
      .map((line) => eventOf(game, line))
      .find(({ what }) => what) ?? { what: plainText(lines) }
  );
}
