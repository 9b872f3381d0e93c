/**
 * The house rules of the form beneath it, which is handed each change at once.
 */

import { useState } from 'react';
import { View } from 'react-native';
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import Screen from '../../components/Screen';
import { themedStyles } from '../../design-system/appearance';
import AppText from '../../design-system/components/AppText';
import LinkRow from '../../design-system/components/LinkRow';
import Panel from '../../design-system/components/Panel';
import { space } from '../../design-system/tokens';
import { applies, RULES } from '../../game/rules';
import { ruleValueText, ruleWithExample } from '../../game/text/ruleText';
import HouseRuleChooser from './HouseRuleChooser';

const useStyles = themedStyles((palette) => ({
  list: { gap: 0, paddingVertical: 0 },
  item: { paddingVertical: space.xs },
  ruled: { borderTopWidth: 1, borderColor: palette.line },
}));

export default function HouseRulesScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formKey, rules } = useRoute().params;
  const [opened, setOpened] = useState(null);

  const choose = (key, value) => {
    const houseRules = { [key]: value };
    navigation.setParams({ rules: { ...rules, ...houseRules } });
    navigation.dispatch({ ...CommonActions.setParams({ houseRules }), source: formKey });
  };

  return (
    <Screen title="House rules">
      <Panel style={styles.list}>
        {RULES.filter((rule) => rule.isHouse && applies(rule, rules)).map((rule, index) => (
          <View key={rule.key} style={[styles.item, index > 0 && styles.ruled]}>
            <LinkRow
              testID={`rule-${rule.key}`}
              label={rule.label}
              detail={ruleWithExample(rule, rules)}
              value={ruleValueText(rule, rules[rule.key])}
              onPress={() => setOpened(rule)}
            />
            {Object.values(rule.conflict?.(rules) ?? {}).map((message) => (
              <AppText key={message} preset="detail" tone="bad" role="alert">
                {message}
              </AppText>
            ))}
          </View>
        ))}
      </Panel>
      {opened && (
        <HouseRuleChooser
          rule={opened}
          rules={rules}
          onChoose={(value) => choose(opened.key, value)}
          onClosed={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}
