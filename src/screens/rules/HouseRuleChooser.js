/**
 * Chooses one house rule's value: from its options, each with its example, or by typing a number.
 */

import PropTypes from 'prop-types';
import * as z from 'zod/mini';
import FieldDialog from '../../components/forms/FieldDialog';
import { ruleShape } from '../../components/recordShapes';
import AppText from '../../design-system/components/AppText';
import MenuSheet from '../../design-system/components/MenuSheet';
import PushButton from '../../design-system/components/PushButton';
import { readRuleNumber } from '../../game/forms/formValues';
import { ruleWithExample } from '../../game/text/ruleText';
import { totalText } from '../../game/words';
import { wholeNumber } from '../../game/valueSchemas';

const SWITCH_OPTIONS = [
  [false, 'Off'],
  [true, 'On'],
];

export default function HouseRuleChooser({ rule, rules, onChoose, onClosed }) {
  const explain = (value) => ruleWithExample(rule, { ...rules, [rule.key]: value });
  if (!rule.range) {
    const items = (rule.options ?? SWITCH_OPTIONS).map(([value, label]) => ({
      label,
      detail: explain(value),
      isChosen: value === rules[rule.key],
      onPress: () => onChoose(value),
    }));
    return <MenuSheet title={rule.label} items={items} onClosed={onClosed} />;
  }

  const isOn = rules[rule.key] !== rule.initial;
  const [least, most] = rule.range.map(totalText);
  return (
    <FieldDialog
      title={rule.label}
      label={`${rule.unit ?? 'Points'}, from ${least} to ${most}`}
      testID="house-rule-number"
      isNumber
      initial={totalText(isOn ? rules[rule.key] : rule.suggestion)}
      schema={z.pipe(
        z.transform((typed) => readRuleNumber(rule, typed)),
        wholeNumber(...rule.range),
      )}
      onSave={onChoose}
      onClosed={onClosed}
    >
      {(close) =>
        isOn ? (
          <PushButton
            label="Turn off"
            kind="link"
            onPress={() => close(() => onChoose(rule.initial))}
          />
        ) : (
          <AppText
            preset="detail"
            tone="muted"
          >{`For example: ${explain(rule.suggestion)}`}</AppText>
        )
      }
    </FieldDialog>
  );
}

HouseRuleChooser.propTypes = {
  rule: ruleShape.isRequired,
  rules: PropTypes.shape({}).isRequired,
  onChoose: PropTypes.func.isRequired,
  onClosed: PropTypes.func.isRequired,
};
