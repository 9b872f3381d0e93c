/**
 * A row for each bid of the open round.
 */

import { entryShape } from '../../components/recordShapes';
import { offerFor } from '../../game/roundChecks';
import { bidOf, dealerOf, rowsOf } from '../../game/roundShape';
import { isPlainZero } from '../../game/text/roundText';
import { BID_LABELS } from '../../game/text/words';
import { isNil } from '../../scoring';
import BidToggles from './BidToggles';
import EntryRow from './EntryRow';
import { rowProps, slugOf } from './rowProps';

export default function BidRows({ entry }) {
  const { game, round, actions } = entry;
  const dealer = dealerOf(game, round);
  return rowsOf(game, round).map((row) => {
    const bid = bidOf(round, row.id);
    return (
      <EntryRow
        key={row.id}
        noun="Bid"
        count={bid?.amount}
        word={bid && isNil(bid) ? BID_LABELS[bid.kind] : undefined}
        tag={[dealer.id, dealer.teamId].includes(row.id) ? 'Dealer' : ''}
        warning={isPlainZero(game, bid) ? '0 is not Nil' : ''}
        {...rowProps(entry, row)}
      >
        <BidToggles
          rowId={row.id}
          slug={slugOf(row)}
          name={row.name}
          isTeam={row.isTeam}
          kind={bid?.kind}
          actions={actions}
          {...offerFor(game, round, row.id)}
        />
      </EntryRow>
    );
  });
}

BidRows.propTypes = { entry: entryShape.isRequired };
