/**
 * Each side's total and bags, and where making its bid would take it.
 */

import { entryShape } from '../../components/recordShapes';
import SidePanes from '../../components/scoreboard/SidePanes';
import AppText from '../../design-system/components/AppText';
import { stakeOf } from '../../game/outlook';
import { contractText } from '../../game/text/roundText';
import { countOf, joinParts, totalText } from '../../game/text/words';

export default function BidStakes({ entry: { game, round } }) {
  const factsOf = ({ id }) => joinParts([totalText(game.totals[id]), countOf(game.bags[id], 'bag')]);
  return (
    <SidePanes game={game} factsOf={factsOf}>
      {(side) => {
        const stake = stakeOf(game, side);
        return (
          <AppText preset={stake?.wins ? 'smallLabel' : 'caption'} tone={stake ? 'text' : 'muted'}>
            {stake
              ? `${contractText(side, round)}: ${totalText(stake.total)} if made${stake.wins ? ', wins' : ''}`
              : 'No bid yet'}
          </AppText>
        );
      }}
    </SidePanes>
  );
}

BidStakes.propTypes = { entry: entryShape.isRequired };
