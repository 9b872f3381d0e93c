/**
 * A checkbox that takes the last game's rules, if they were not the defaults. Unticking it brings
 * back what the form held. The last deal is among them only while the table is of the same size.
 */

import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useWatch } from 'react-hook-form';
import { formShape, gameShape } from '../../components/recordShapes';
import DescribedButton from '../../design-system/components/DescribedButton';
import Glyph from '../../design-system/components/Glyph';
import Panel from '../../design-system/components/Panel';
import { space } from '../../design-system/tokens';
import differingRules from '../../game/forms/differingRules';
import { readSetup, rulesForm } from '../../game/forms/formValues';
import { rulesToPassOn } from '../../game/forms/tableDeal';
import { DEFAULT_RULES } from '../../game/rules';
import { unusualRulesText } from '../../game/text/setupText';

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });

export default function LastRulesOffer({ form, lastGame }) {
  const { offered, isTaken } = useWatch({
    control: form.control,
    compute(typed) {
      const setup = readSetup(typed);
      const rules = rulesToPassOn(lastGame, setup);
      return {
        offered: rules,
        isTaken: differingRules({ ...setup.rules, ...rules }, setup.rules).length === 0,
      };
    },
  });
  const [before, setBefore] = useState(null);
  const unusual = unusualRulesText({ ...DEFAULT_RULES, ...offered });

  // The table may be chosen after the box is ticked.
  const deal = offered.tricksPerRound;
  useEffect(() => {
    if (before) form.change('rules.tricksPerRound', `${deal ?? before.tricksPerRound}`);
  }, [form, before, deal]);

  const toggle = () => {
    const held = { ...form.getValues('rules') };
    const next = isTaken
      ? (before ?? rulesForm(DEFAULT_RULES))
      : rulesForm({ ...DEFAULT_RULES, ...offered });
    setBefore(isTaken ? null : held);
    form.change('rules', deal ? next : { ...next, tricksPerRound: held.tricksPerRound });
  };

  return (
    unusual !== '' && (
      <Panel style={styles.card}>
        <DescribedButton
          testID="last-rules"
          label="Use last game’s rules"
          detail={unusual}
          accessibilityRole="checkbox"
          accessibilityHint={unusual}
          aria-checked={isTaken}
          before={<Glyph name={isTaken ? 'checkbox' : 'square-outline'} tone="primary" />}
          onPress={toggle}
        />
      </Panel>
    )
  );
}

LastRulesOffer.propTypes = { form: formShape.isRequired, lastGame: gameShape.isRequired };
