/**
 * The house rules of the form beneath it, which is handed each change at once.
 */

import { useEffect } from 'react';
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import Screen from '../../components/Screen';
import ConfirmDialog from '../../design-system/components/ConfirmDialog';
import {
  HOUSE_RULES,
  houseNumberPaths,
  houseNumbersSchema,
  houseRulesForm,
  mistypedRules,
  readHouseNumbers,
  readHouseRules,
} from '../../game/forms/houseRulesForm';
import { applies, inGroups } from '../../game/rules';
import { mistypedQuestion } from '../../game/text/ruleText';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import useSchemaForm from '../../hooks/useSchemaForm';
import HouseRule from './HouseRule';
import RuleGroup from './RuleGroup';

export default function HouseRulesScreen() {
  const navigation = useNavigation();
  const { formKey, rules: before, table } = useRoute().params;
  const form = useSchemaForm({
    initial: houseRulesForm(before),
    read: readHouseNumbers,
    schema: houseNumbersSchema,
    textPaths: houseNumberPaths,
  });
  const typed = useWatch({ control: form.control, name: 'rules' });
  const rules = { ...before, ...readHouseRules(typed, before) };
  const mistyped = mistypedRules(typed);
  const guard = useDiscardGuard(mistyped.length > 0);

  useEffect(
    () =>
      form.subscribe((values) => {
        const houseRules = readHouseRules(values.rules, before);
        navigation.dispatch({ ...CommonActions.setParams({ houseRules }), source: formKey });
      }),
    [form, before, navigation, formKey],
  );

  return (
    <Screen title="House rules">
      {inGroups(HOUSE_RULES.filter((rule) => applies(rule, rules))).map(({ title, members }) => (
        <RuleGroup key={title} title={title}>
          {members.map((rule) => (
            <HouseRule
              key={rule.key}
              form={form}
              rule={rule}
              rules={rules}
              table={table}
              isOn={typed.isOn[rule.key] ?? rules[rule.key] === true}
              isMistyped={mistyped.includes(rule)}
            />
          ))}
        </RuleGroup>
      ))}
      {guard.question && (
        <ConfirmDialog {...mistypedQuestion(mistyped, before)} {...guard.question} />
      )}
    </Screen>
  );
}
