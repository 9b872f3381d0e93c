/**
 * The rules of setup, the template editor and Update Rules: a line for each that `isOffered`.
 */

import PropTypes from 'prop-types';
import { useWatch } from 'react-hook-form';
import Section from '../../design-system/components/Section';
import { applies, RULES } from '../../game/rules';
import { formShape } from '../recordShapes';
import RuleLine from './RuleLine';

// A switch's label says what the number beside it is. A choice shows no label to share.
const CHOICES = RULES.filter((rule) => rule.options).map((rule) => rule.key);
const sharesLine = ({ beside }) => Boolean(beside) && !CHOICES.includes(beside);

export default function RulesFields({ form, isOffered, children = null }) {
  const rules = useWatch({ control: form.control, name: 'rules' });
  const shown = RULES.filter((rule) => isOffered(rule) && applies(rule, rules));
  return (
    <Section>
      {shown
        .filter((rule) => !sharesLine(rule))
        .map((rule) => (
          <RuleLine
            key={rule.key}
            form={form}
            rule={rule}
            number={shown.find((other) => sharesLine(other) && other.beside === rule.key)}
            value={rules[rule.key]}
            note={rule.explain?.(rules)}
          />
        ))}
      {children}
    </Section>
  );
}

RulesFields.propTypes = {
  form: formShape.isRequired,
  isOffered: PropTypes.func.isRequired,
  children: PropTypes.node,
};
