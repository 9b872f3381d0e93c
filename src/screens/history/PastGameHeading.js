/**
 * How a past game ended, its mode, and when it was played.
 */

import { gameShape } from '../../components/recordShapes';
import AppText from '../../design-system/components/AppText';
import SplitRow from '../../design-system/components/SplitRow';
import { outcomeText } from '../../game/text/gameText';
import { MODE_LABELS } from '../../game/words';
import { playedText } from '../../utils/dates';

export default function PastGameHeading({ game }) {
  return (
    <>
      <SplitRow label={outcomeText(game)} preset="strong" tone="text">
        <AppText preset="detail" tone="muted">
          {MODE_LABELS[game.mode]}
        </AppText>
      </SplitRow>
      <AppText preset="caption" tone="muted">
        {playedText(game)}
      </AppText>
    </>
  );
}

PastGameHeading.propTypes = { game: gameShape.isRequired };
