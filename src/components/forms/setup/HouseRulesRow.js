/**
 * Opens the house rules. That screen hands each change back as this route's `houseRules`.
 */

import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import LinkRow from '../../../design-system/components/LinkRow';
import { readRules, shapeOf } from '../../../game/forms/formValues';
import { houseRulesInUse, tableOf } from '../../../game/rules';
import { formShape } from '../../recordShapes';

export default function HouseRulesRow({ form }) {
  const navigation = useNavigation();
  const { key: formKey, params } = useRoute();
  const count = useWatch({
    control: form.control,
    compute: ({ rules }) => houseRulesInUse(rules).length,
  });

  const chosen = params?.houseRules;
  useEffect(() => {
    if (chosen) form.change('rules', { ...form.getValues('rules'), ...chosen });
  }, [chosen, form]);

  const open = () => {
    Keyboard.dismiss();
    const { mode, sideCount } = shapeOf(form.getValues());
    // The examples need numbers, so one that is half typed gives way to its starting value.
    navigation.navigate('HouseRules', {
      formKey,
      rules: readRules(form.getValues('rules'), () => false),
      table: tableOf(mode, sideCount),
    });
  };
  return (
    <LinkRow
      testID="house-rules"
      label="House rules"
      value={count > 0 ? `${count} in use` : 'None'}
      onPress={open}
    />
  );
}

HouseRulesRow.propTypes = { form: formShape.isRequired };
