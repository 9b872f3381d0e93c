/**
 * Each side's round score and new total, once its counts are all in.
 */

import { entryShape } from '../../components/recordShapes';
import SidePanes from '../../components/scoreboard/SidePanes';
import AppText from '../../design-system/components/AppText';
import { pointsTone } from '../../design-system/palettes';
import { isSideEntered, previewRound } from '../../game/outlook';
import { contractText } from '../../game/text/roundText';
import {
  countOf, deltaText, joinParts, totalText,
} from '../../game/text/words';

export default function TrickStakes({ entry: { game, round } }) {
  const results = previewRound(game);
  const resultOf = (side) => isSideEntered(side, round, 'tricks') && results[side.id];
  const factsOf = (side) => countOf(resultOf(side) ? results[side.id].bagsAfter : game.bags[side.id], 'bag');
  return (
    <SidePanes game={game} factsOf={factsOf}>
      {(side) => {
        const { delta } = results[side.id];
        const total = game.totals[side.id];
        return resultOf(side) ? (
          <AppText preset="detail">
            <AppText testID="delta" preset="tinyFigure" tone={pointsTone(delta)}>{deltaText(delta)}</AppText>
            {` to ${totalText(total + delta)}`}
          </AppText>
        ) : (
          <AppText preset="detail" tone="muted">{joinParts([`On ${totalText(total)}`, contractText(side, round)])}</AppText>
        );
      }}
    </SidePanes>
  );
}

TrickStakes.propTypes = { entry: entryShape.isRequired };
