/**
 * One player's or team's bid.
 */

import PropTypes from 'prop-types';
import { bidOf, dealerOf } from '../../game/round/roundShape';
import { isPlainZero } from '../../game/text/roundText';
import { BID_LABELS } from '../../game/words';
import { isNil } from '../../scoring';
import BidToggles from './BidToggles';
import EntryRow from './EntryRow';
import useEntry from './useEntry';

export default function BidRow({ rowId, slug, name, sideIndex }) {
  const shown = useEntry(({ game, round }) => {
    const bid = bidOf(round, rowId);
    const dealer = dealerOf(game, round);
    return {
      count: bid?.amount,
      word: bid && isNil(bid) ? BID_LABELS[bid.kind] : undefined,
      tag: [dealer.id, dealer.teamId].includes(rowId) ? 'Dealer' : '',
      warning: isPlainZero(game, bid) ? '0 is not Nil' : '',
    };
  });
  return (
    <EntryRow rowId={rowId} slug={slug} name={name} sideIndex={sideIndex} noun="Bid" {...shown}>
      <BidToggles rowId={rowId} slug={slug} name={name} />
    </EntryRow>
  );
}

BidRow.propTypes = {
  rowId: PropTypes.string.isRequired,
  slug: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  sideIndex: PropTypes.number.isRequired,
};
