/**
 * One player's or team's tricks, beside what they bid.
 */

import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import { bidStatus } from '../../game/text/roundText';
import EntryRow from './EntryRow';
import useEntry from './useEntry';

const NIL_TONES = { true: 'good', false: 'bad' };

export default function TrickRow({ rowId, slug, name, sideIndex }) {
  const { count, text, made } = useEntry(({ game, round }) => ({
    count: round.tricks[rowId],
    ...bidStatus(game, round, rowId),
  }));
  return (
    <EntryRow
      rowId={rowId}
      slug={slug}
      name={name}
      sideIndex={sideIndex}
      noun="Tricks"
      count={count}
    >
      {text !== '' && (
        <AppText preset="detail" tone={NIL_TONES[made] ?? 'muted'}>
          {text}
        </AppText>
      )}
    </EntryRow>
  );
}

TrickRow.propTypes = {
  rowId: PropTypes.string.isRequired,
  slug: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  sideIndex: PropTypes.number.isRequired,
};
