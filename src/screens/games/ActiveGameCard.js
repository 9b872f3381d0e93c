/**
 * The game in progress at a glance. The whole card resumes it.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { gameShape } from '../../components/recordShapes';
import TotalsList from '../../components/scoreboard/TotalsList';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import Glyph from '../../design-system/components/Glyph';
import PanelButton from '../../design-system/components/PanelButton';
import SplitRow from '../../design-system/components/SplitRow';
import { space } from '../../design-system/tokens';
import { leadText, roundTitle } from '../../game/text/gameText';
import { ruleSummary } from '../../game/text/ruleText';

const useStyles = themedStyles((palette) => ({
  foot: { gap: 2, paddingTop: space.sm, borderTopWidth: 1, borderColor: palette.line },
}));

export default function ActiveGameCard({ game, onResume }) {
  return (
    <PanelButton testID="active-game" accessibilityHint="Opens the game" onPress={onResume}>
      <SplitRow label={`In progress · ${roundTitle(game)}`} preset="label">
        <Glyph name="chevron-forward" size={14} tone="muted" />
      </SplitRow>
      <TotalsList game={game} isLarge />
      <View style={useStyles().foot}>
        <AppText preset="label">{leadText(game)}</AppText>
        <AppText preset="caption" tone="muted">
          {ruleSummary(game.rules)}
        </AppText>
      </View>
    </PanelButton>
  );
}

ActiveGameCard.propTypes = { game: gameShape.isRequired, onResume: PropTypes.func.isRequired };
