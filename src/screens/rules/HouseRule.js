/**
 * One house rule: what it does, its control and, once it is on, an example. What comes and goes
 * lies beneath the control, so that nothing moves under the finger.
 */

import { Pressable, StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import BoundTextBox from '../../components/forms/BoundTextBox';
import ErrorLine from '../../components/forms/ErrorLine';
import { formShape, ruleShape } from '../../components/recordShapes';
import AppText from '../../design-system/components/AppText';
import Segments from '../../design-system/components/Segments';
import SplitRow from '../../design-system/components/SplitRow';
import ToggleSwitch from '../../design-system/components/ToggleSwitch';
import { inRow, space, TOUCH_SIZE } from '../../design-system/tokens';
import { isInUse, optionsAt } from '../../game/rules';
import { ruleConflictText, ruleInForceText } from '../../game/text/ruleText';

const styles = StyleSheet.create({
  rule: { gap: space.sm },
  head: { ...inRow, minHeight: TOUCH_SIZE, gap: space.md },
  words: { flex: 1 },
  // Seven options, at the largest text, need this much of a phone that is 360 wide.
  options: { marginHorizontal: -6 },
  inForce: { gap: space.xs },
});

export default function HouseRule({ form, rule, rules, table, isOn, isMistyped }) {
  const { key, label } = rule;
  const conflict = ruleConflictText(rule, rules);
  const isInForce = isInUse(rule, rules) && !conflict && !isMistyped;
  const { note = '', example = '' } = isInForce ? ruleInForceText(rule, rules, table) : {};
  const options = optionsAt(rule, rules, table);
  const hasSwitch = !options && (!rule.range || Boolean(rule.suggestion));
  const change = (value) => form.change(rule.range ? `rules.isOn.${key}` : `rules.${key}`, value);
  const field = { form, path: `rules.${key}`, label: rule.numberLabel ?? label };
  const words = (
    <>
      <AppText preset="strong">{label}</AppText>
      <AppText preset="detail" tone="muted">
        {rule.explain?.(rules, table)}
      </AppText>
    </>
  );

  return (
    <View testID={`rule-${key}`} style={styles.rule}>
      {hasSwitch ? (
        <View style={styles.head}>
          {/* It widens the target of the switch, which is what a screen reader meets. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => change(!isOn)}
            style={styles.words}
          >
            {words}
          </Pressable>
          <ToggleSwitch label={label} testID={`switch-${key}`} value={isOn} onChange={change} />
        </View>
      ) : (
        <View>{words}</View>
      )}
      {options && (
        <Segments
          label={label}
          options={options}
          value={rules[key]}
          isGrid={options.length === 4}
          onChange={change}
          style={styles.options}
        />
      )}
      {rule.range && isOn && (
        <View>
          <SplitRow label={field.label} preset="body" tone="text">
            <BoundTextBox isNumber testID={`number-${key}`} {...field} />
          </SplitRow>
          <ErrorLine {...field} />
        </View>
      )}
      {conflict && (
        <AppText preset="detail" tone="bad" role="alert">
          {conflict}
        </AppText>
      )}
      {note + example !== '' && (
        <View style={styles.inForce}>
          {note !== '' && (
            <AppText preset="detail" tone="muted">
              {note}
            </AppText>
          )}
          {example !== '' && (
            <AppText testID={`example-${key}`} preset="detail">
              {example}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

HouseRule.propTypes = {
  form: formShape.isRequired,
  rule: ruleShape.isRequired,
  rules: PropTypes.shape({}).isRequired,
  table: PropTypes.shape({ hasPartners: PropTypes.bool, sideCount: PropTypes.number }).isRequired,
  isOn: PropTypes.bool.isRequired,
  isMistyped: PropTypes.bool.isRequired,
};
