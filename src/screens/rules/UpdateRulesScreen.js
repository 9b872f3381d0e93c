/**
 * The rules form until a round is finalized, and the lock from then on.
 */

import Notice from '../../design-system/components/Notice';
import Screen from '../../components/Screen';
import { RULES_LOCKED } from '../../game/moves/ruleChange';
import useShownGame from '../../hooks/useShownGame';
import { areRulesLocked } from '../../scoring';
import RuleChangeForm from './RuleChangeForm';

const TITLE = 'Update Rules';

export default function UpdateRulesScreen() {
  const game = useShownGame();
  if (!areRulesLocked(game.rounds)) return <RuleChangeForm title={TITLE} game={game} />;
  return (
    <Screen title={TITLE}>
      <Notice
        icon="lock-closed"
        title={RULES_LOCKED}
        detail="Every round of a game is scored by the same rules."
      />
    </Screen>
  );
}
