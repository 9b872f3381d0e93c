/**
 * The game in progress at a glance. The whole card resumes it.
 */

import PropTypes from 'prop-types';
import TotalsList from '../../components/scoreboard/TotalsList';
import { gameShape } from '../../components/recordShapes';
import AppText from '../../design-system/components/AppText';
import Glyph from '../../design-system/components/Glyph';
import PanelButton from '../../design-system/components/PanelButton';
import SplitRow from '../../design-system/components/SplitRow';
import { roundTitle } from '../../game/text/gameText';
import { ruleSummary } from '../../game/text/ruleText';

export default function ActiveGameCard({ game, onResume }) {
  return (
    <PanelButton testID="active-game" accessibilityHint="Opens the game" onPress={onResume}>
      <SplitRow label={`In progress · ${roundTitle(game)}`}>
        <AppText preset="strong" tone="primary">
          Resume
        </AppText>
        <Glyph name="chevron-forward" size={18} tone="primary" />
      </SplitRow>
      <TotalsList game={game} />
      <AppText preset="caption" tone="muted">
        {ruleSummary(game.rules)}
      </AppText>
    </PanelButton>
  );
}

ActiveGameCard.propTypes = { game: gameShape.isRequired, onResume: PropTypes.func.isRequired };
