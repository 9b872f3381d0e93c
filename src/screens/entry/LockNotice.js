/**
 * Round 1's last chance to change the rules, with the way there once its count is wrong.
 */

import { useNavigation } from '@react-navigation/native';
import AppText from '../../design-system/components/AppText';
import PushButton from '../../design-system/components/PushButton';
import { stepOf } from '../../game/round/roundShape';
import { hintOf } from '../../game/text/roundText';
import { LOCK_NOTICE } from '../../game/text/ruleText';
import { areRulesLocked } from '../../scoring';
import useEntry from './useEntry';

export default function LockNotice() {
  const navigation = useNavigation();
  const isDue = useEntry(
    ({ game, round }) => stepOf(round) === 'tricks' && !areRulesLocked(game.rounds),
  );
  const isMiscounted = useEntry(({ game, round }) => isDue && hintOf(game, round, null).isWrong);
  return (
    isDue && (
      <>
        <AppText preset="detail" tone="muted">
          {LOCK_NOTICE}
        </AppText>
        {isMiscounted && (
          <PushButton
            label="Update Rules"
            kind="link"
            onPress={() => navigation.navigate('UpdateRules')}
          />
        )}
      </>
    )
  );
}
