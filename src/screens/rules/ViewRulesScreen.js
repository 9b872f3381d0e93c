/**
 * The rules of the game in the route, read-only: each rule, and then its example.
 */

import { StyleSheet, View } from 'react-native';
import { useRoute } from '@react-navigation/native';
import AppText from '../../design-system/components/AppText';
import Screen from '../../components/Screen';
import SplitRow from '../../design-system/components/SplitRow';
import { space } from '../../design-system/tokens';
import { tableOf } from '../../game/rules';
import { sidesOf } from '../../game/seating';
import { describeRules } from '../../game/text/ruleText';
import RuleGroup from './RuleGroup';

const styles = StyleSheet.create({ rule: { gap: space.xs } });

export default function ViewRulesScreen() {
  const { game } = useRoute().params;
  const table = tableOf(game.mode, sidesOf(game).length);
  return (
    <Screen title="View Rules">
      {describeRules(game.rules, table).map(({ title, members }) => (
        <RuleGroup key={title} title={title}>
          {members.map(({ label, value, detail, example }) => (
            <View key={label} accessible tabIndex={0} style={styles.rule}>
              <SplitRow label={label} preset="strong" tone="text">
                <AppText>{value}</AppText>
              </SplitRow>
              {detail ? (
                <AppText preset="detail" tone="muted">
                  {detail}
                </AppText>
              ) : null}
              {example ? <AppText preset="detail">{example}</AppText> : null}
            </View>
          ))}
        </RuleGroup>
      ))}
    </Screen>
  );
}
