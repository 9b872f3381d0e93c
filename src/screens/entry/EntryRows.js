/**
 * A row for each number of the open step, in bidding order.
 */

import { rowsOf, stepOf } from '../../game/round/roundShape';
import BidRow from './BidRow';
import TrickRow from './TrickRow';
import useEntry from './useEntry';

export default function EntryRows() {
  const { game, round } = useEntry();
  const Row = stepOf(round) === 'bids' ? BidRow : TrickRow;
  return rowsOf(game, round).map(({ id, name, seat, sideIndex, isTeam }) => (
    <Row
      key={id}
      rowId={id}
      slug={isTeam ? `team-${sideIndex}` : `${seat}`}
      name={name}
      sideIndex={sideIndex}
    />
  ));
}
