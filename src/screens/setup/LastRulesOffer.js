/**
 * Takes the last game's rules with one tap, if they were not the defaults. It keeps its place once
 * they are taken, so that changing a rule far below does not move the form.
 */

import { StyleSheet } from 'react-native';
import { useWatch } from 'react-hook-form';
import { formShape } from '../../components/recordShapes';
import DescribedButton from '../../design-system/components/DescribedButton';
import Glyph from '../../design-system/components/Glyph';
import Panel from '../../design-system/components/Panel';
import { space } from '../../design-system/tokens';
import differingRules from '../../game/forms/differingRules';
import { readRules, rulesForm } from '../../game/forms/formValues';
import { DEFAULT_RULES } from '../../game/rules';
import { lastRulesLabel, unusualRulesText } from '../../game/text/setupText';
import { useAppState } from '../../store/StoreContext';

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });

export default function LastRulesOffer({ form }) {
  const lastRules = useAppState((state) => state.game?.rules ?? DEFAULT_RULES);
  const isTaken = useWatch({
    control: form.control,
    name: 'rules',
    compute: (typed) => differingRules(lastRules, readRules(typed)).length === 0,
  });
  const unusual = unusualRulesText(lastRules);
  const tone = isTaken ? 'text' : 'primary';
  return (
    unusual !== '' && (
      <Panel style={styles.card}>
        <DescribedButton
          testID="last-rules"
          label={lastRulesLabel(isTaken)}
          detail={unusual}
          accessibilityHint={unusual}
          tone={tone}
          before={<Glyph name={isTaken ? 'checkmark' : 'repeat'} tone={tone} />}
          onPress={() => form.change('rules', rulesForm(lastRules))}
        />
      </Panel>
    )
  );
}

LastRulesOffer.propTypes = { form: formShape.isRequired };
