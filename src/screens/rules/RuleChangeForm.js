/**
 * Setup's rules, limited to what may change before the lock.
 */

import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import * as z from 'zod/mini';
import FormScreen from '../../components/forms/FormScreen';
import RulesFields from '../../components/forms/RulesFields';
import { gameShape } from '../../components/recordShapes';
import AppText from '../../design-system/components/AppText';
import ConfirmDialog from '../../design-system/components/ConfirmDialog';
import { readRules, rulePaths, rulesForm } from '../../game/forms/formValues';
import { rulesSchema } from '../../game/rules';
import { LOCK_NOTICE } from '../../game/text/ruleText';
import useRuleChange from '../../hooks/useRuleChange';
import useSchemaForm from '../../hooks/useSchemaForm';
import { leaveAfterMove } from '../gameRoutes';

const schema = z.object({ rules: rulesSchema });

const isUpdatable = (rule) => rule.isUpdatable;

export default function RuleChangeForm({ title, game }) {
  const navigation = useNavigation();
  const ruleChange = useRuleChange();
  const form = useSchemaForm({
    initial: { rules: rulesForm(game.rules) },
    read: ({ rules }) => ({ rules: readRules(rules) }),
    schema,
    textPaths: ({ rules }) => rulePaths(rules, isUpdatable),
  });
  const save = ({ rules }, leave) =>
    ruleChange.request(rules, (updated) => leave(() => leaveAfterMove(navigation, game, updated)));

  return (
    <FormScreen title={title} form={form} onSave={save}>
      <AppText preset="detail" tone="muted">
        {LOCK_NOTICE}
      </AppText>
      <RulesFields form={form} isOffered={isUpdatable} />
      {ruleChange.question && <ConfirmDialog {...ruleChange.question} />}
    </FormScreen>
  );
}

RuleChangeForm.propTypes = { title: PropTypes.string.isRequired, game: gameShape.isRequired };
