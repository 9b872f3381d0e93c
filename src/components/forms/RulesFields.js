/**
 * The rules form of setup, the template editor and Update Rules. `offered` limits its numbers.
 */

import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import Section from '../../design-system/components/Section';
import Segments from '../../design-system/components/Segments';
import SwitchRow from '../../design-system/components/SwitchRow';
import TextField from '../../design-system/components/TextField';
import { rulePaths } from '../../game/formValues';
import { hasTarget } from '../../game/rules';
import { PROGRESSIVE_ENDING, validationAdvice } from '../../game/text/ruleText';
import { ROUND_STYLE_LABELS } from '../../game/text/words';
import { formShape } from '../recordShapes';

export default function RulesFields({ form, sideCount, offered = undefined }) {
  const { rules } = form.draft;
  const shownPaths = rulePaths(rules, offered);

  const number = (key, label, testID) => shownPaths.includes(`rules.${key}`) && (
    <TextField label={label} testID={testID} isNumber {...form.field(`rules.${key}`)} />
  );
  const toggle = (key, label) => (
    <SwitchRow
      label={label}
      testID={`rule-${key}`}
      value={rules[key]}
      onChange={form.setterOf(`rules.${key}`)}
    />
  );

  return (
    <>
      <Section title="Round style">
        <Segments
          label="Round style"
          options={Object.entries(ROUND_STYLE_LABELS)}
          value={rules.roundStyle}
          onChange={form.setterOf('rules.roundStyle')}
        />
        {number('targetScore', 'Target score', 'target-score')}
        {!hasTarget(rules) && <AppText preset="detail" tone="muted">{PROGRESSIVE_ENDING}</AppText>}
      </Section>
      <Section title="Nil bids">
        {toggle('allowNil', 'Nil allowed')}
        {number('nilValue', 'Nil value', 'nil-value')}
        {toggle('allowBlindNil', 'Blind Nil allowed')}
        {number('blindNilValue', 'Blind Nil value', 'blind-nil-value')}
      </Section>
      <Section title="Bags and tricks">
        {toggle('bagPenaltyOn', 'Bag penalty')}
        {number('bagLimit', 'Bag limit', 'bag-limit')}
        {number('bagPenaltyPoints', 'Penalty points', 'penalty-points')}
        {toggle('validateTricks', 'Validate tricks total')}
        <AppText preset="detail" tone="muted">{validationAdvice(rules, sideCount)}</AppText>
      </Section>
    </>
  );
}

RulesFields.propTypes = {
  form: formShape.isRequired,
  sideCount: PropTypes.number.isRequired,
  offered: PropTypes.arrayOf(PropTypes.string),
};
