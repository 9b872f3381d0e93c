import { tricksInRound } from '../../game/roundShape';

/** A row's part in its testIDs. */
export const slugOf = (row) => (row.isTeam ? `team-${row.sideIndex}` : `${row.seat}`);

/** What a row of bids and a row of tricks have in common. */
export const rowProps = ({
  game, round, highlightedId, actions,
}, row) => ({
  rowId: row.id,
  slug: slugOf(row),
  name: row.name,
  sideIndex: row.sideIndex,
  isHighlighted: row.id === highlightedId,
  most: tricksInRound(game, round),
  actions,
});
