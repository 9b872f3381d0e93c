/**
 * When a past game was played, and its mode.
 */

import { gameShape } from '../../components/recordShapes';
import AppText from '../../design-system/components/AppText';
import SplitRow from '../../design-system/components/SplitRow';
import { MODE_LABELS } from '../../game/words';
import { playedText } from '../../utils/dates';

export default function PastGameHeading({ game }) {
  return (
    <SplitRow label={playedText(game)} preset="caption">
      <AppText preset="caption" tone="muted">
        {MODE_LABELS[game.mode]}
      </AppText>
    </SplitRow>
  );
}

PastGameHeading.propTypes = { game: gameShape.isRequired };
