/**
 * Setup's rules form, limited to what may change before the lock.
 */

import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import * as z from 'zod/mini';
import RulesFields from '../../components/forms/RulesFields';
import { gameShape } from '../../components/recordShapes';
import ActionDock from '../../design-system/components/ActionDock';
import AppText from '../../design-system/components/AppText';
import ConfirmDialog from '../../design-system/components/ConfirmDialog';
import Screen from '../../design-system/components/Screen';
import { draftRules, readRules, rulePaths } from '../../game/formValues';
import { bidsDisallowedBy } from '../../game/ruleChange';
import { rulesSchema, UPDATABLE_RULES } from '../../game/rules';
import { playerById, sidesOf } from '../../game/seating';
import { LOCK_NOTICE } from '../../game/text/ruleText';
import { listNames } from '../../game/text/words';
import useForm from '../../hooks/useForm';
import { useStoreApi } from '../../store/StoreContext';

const schema = z.object({ rules: rulesSchema });

export default function RuleChangeForm({ title, game }) {
  const navigation = useNavigation();
  const { updateRules } = useStoreApi().getState();
  const [isAsking, setIsAsking] = useState(false);
  const form = useForm({
    initial: () => ({ rules: draftRules(game.rules) }),
    read: (draft) => ({ rules: readRules(draft.rules) }),
    schema,
    textPaths: ({ rules }) => rulePaths(rules, UPDATABLE_RULES),
  });
  const { rules } = form.values;
  const rebidders = bidsDisallowedBy(game, rules).map((bid) => playerById(game, bid.playerId));

  const save = () => updateRules(rules) && navigation.goBack();
  const askToSave = () => form.submit(() => (rebidders.length > 0 ? setIsAsking(true) : save()));

  return (
    <Screen title={title} dock={<ActionDock actions={[{ label: 'Save', onPress: askToSave }]} />}>
      <AppText preset="detail" tone="muted">{LOCK_NOTICE}</AppText>
      <RulesFields form={form} sideCount={sidesOf(game).length} offered={UPDATABLE_RULES} />
      {isAsking && (
        <ConfirmDialog
          title="Clear these bids?"
          message={`The new rules do not allow what ${listNames(rebidders)} bid. Round 1 goes back to bidding; other bids stay.`}
          confirmLabel="Clear bids"
          onConfirm={save}
          onClosed={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
}

RuleChangeForm.propTypes = {
  title: PropTypes.string.isRequired,
  game: gameShape.isRequired,
};
