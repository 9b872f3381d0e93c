/**
 * A game's rules, read-only: each rule, and then its example.
 */

import { useRoute } from '@react-navigation/native';
import AppText from '../../design-system/components/AppText';
import Panel from '../../design-system/components/Panel';
import Screen from '../../components/Screen';
import SplitRow from '../../design-system/components/SplitRow';
import { describeRules } from '../../game/text/ruleText';

export default function ViewRulesScreen() {
  const { rules } = useRoute().params;
  return (
    <Screen title="View Rules">
      {describeRules(rules).map(({ label, value, detail, example }) => (
        <Panel key={label} accessible tabIndex={0}>
          <SplitRow label={label} preset="strong" tone="text">
            <AppText>{value}</AppText>
          </SplitRow>
          {detail ? <AppText preset="detail">{detail}</AppText> : null}
          {example ? (
            <AppText preset="detail" tone="muted">
              {example}
            </AppText>
          ) : null}
        </Panel>
      ))}
    </Screen>
  );
}
