/**
 * The rules in force, read-only.
 */

import AppText from '../../design-system/components/AppText';
import Panel from '../../design-system/components/Panel';
import Screen from '../../components/Screen';
import SplitRow from '../../design-system/components/SplitRow';
import { describeRules } from '../../game/text/ruleText';
import useShownGame from '../../hooks/useShownGame';

export default function ViewRulesScreen() {
  const { rules } = useShownGame();
  return (
    <Screen title="View Rules">
      {describeRules(rules).map(({ label, value, detail }) => (
        <Panel key={label} accessible tabIndex={0}>
          <SplitRow label={label} preset="strong" tone="text">
            <AppText>{value}</AppText>
          </SplitRow>
          {detail ? (
            <AppText preset="detail" tone="muted">
              {detail}
            </AppText>
          ) : null}
        </Panel>
      ))}
    </Screen>
  );
}
