/**
 * One rule of a form, as its declaration describes it, with the `number` that shares its line.
 */

import { Pressable, StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import Segments from '../../design-system/components/Segments';
import ToggleSwitch from '../../design-system/components/ToggleSwitch';
import { inRow, space, TOUCH_SIZE } from '../../design-system/tokens';
import { formShape, ruleShape } from '../recordShapes';
import BoundTextBox from './BoundTextBox';
import ErrorLine from './ErrorLine';

const styles = StyleSheet.create({
  line: { ...inRow, minHeight: TOUCH_SIZE, gap: space.sm },
  grow: { flex: 1 },
  captions: { flexDirection: 'row', paddingTop: space.xs },
  caption: { flex: 1, paddingHorizontal: space.sm, textAlign: 'center' },
  label: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});

const testIdOf = (rule) => rule.testID ?? `rule-${rule.key}`;

export default function RuleLine({ form, rule, number = undefined, value = undefined, note = '' }) {
  const typed = rule.range ? rule : number;
  const typedField = typed && { form, path: `rules.${typed.key}`, label: typed.label };
  const isSwitch = !rule.range && !rule.options;
  const change = (next) => form.change(`rules.${rule.key}`, next);
  return (
    <View>
      <View style={styles.line}>
        {rule.options ? (
          <Segments
            label={rule.label}
            options={rule.options}
            value={value}
            onChange={change}
            style={styles.grow}
          />
        ) : (
          // It widens the target of the control beside it, which is what a screen reader meets.
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => (isSwitch ? change(!value) : form.setFocus(typedField.path))}
            style={styles.label}
          >
            <AppText>{rule.label}</AppText>
          </Pressable>
        )}
        {typed && <BoundTextBox isNumber testID={testIdOf(typed)} {...typedField} />}
        {isSwitch && (
          <ToggleSwitch
            label={rule.label}
            testID={testIdOf(rule)}
            value={value}
            onChange={change}
          />
        )}
      </View>
      {rule.captions && (
        <View style={styles.captions}>
          {rule.captions.map((caption) => (
            <AppText key={caption} preset="caption" tone="muted" style={styles.caption}>
              {caption}
            </AppText>
          ))}
        </View>
      )}
      {typed && <ErrorLine {...typedField} />}
      {note !== '' && (
        <AppText preset="detail" tone="muted">
          {note}
        </AppText>
      )}
    </View>
  );
}

RuleLine.propTypes = {
  form: formShape.isRequired,
  rule: ruleShape.isRequired,
  number: ruleShape,
  value: PropTypes.oneOfType([PropTypes.string, PropTypes.number, PropTypes.bool]),
  note: PropTypes.string,
};
