/**
 * New Game: from the defaults, or prefilled from the template or the last game in the route.
 * Winners stay also hands over the `waitingNames` for its empty seats.
 */

import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useNavigation, useRoute } from '@react-navigation/native';
import EndGameDialog from '../../components/dialogs/EndGameDialog';
import DealNotice from '../../components/forms/setup/DealNotice';
import FormScreen from '../../components/forms/FormScreen';
import SetupFields from '../../components/forms/setup/SetupFields';
import LowRoomNotice from '../../components/LowRoomNotice';
import { readSetup, setupForm, setupPaths } from '../../game/forms/formValues';
import { isActive } from '../../game/gameState';
import { setupSchema } from '../../game/stored/setupSchemas';
import useSchemaForm from '../../hooks/useSchemaForm';
import { useStoreApi } from '../../store/StoreContext';
import { showGame } from '../gameRoutes';
import LastRulesOffer from './LastRulesOffer';
import TemplateActions from './TemplateActions';
import TemplateLine from './TemplateLine';

export default function SetupScreen() {
  const navigation = useNavigation();
  const { template, carried, waitingNames } = useRoute().params ?? {};
  const store = useStoreApi();
  const form = useSchemaForm({
    initial: setupForm(template),
    read: readSetup,
    schema: setupSchema,
    textPaths: setupPaths,
  });
  // A rematch comes as a template too, but not as a stored one.
  const [loaded, setLoaded] = useState(template?.id ? template : undefined);
  const [lastGame] = useState(store.getState().currentOrLast);
  const [pending, setPending] = useState(null);

  const askToStart = (setup, leave) => {
    const endCurrent = isActive(store.getState().currentOrLast);
    const start = () => {
      const game = store.getState().startGame(setup, { endCurrent, carried });
      if (game) leave(() => showGame(navigation, game));
    };
    Keyboard.dismiss();
    if (endCurrent) setPending({ start });
    else start();
  };

  return (
    <FormScreen
      title="New Game"
      form={form}
      saveLabel="Start"
      onSave={askToStart}
      preview={<DealNotice form={form} />}
    >
      <LowRoomNotice />
      <TemplateActions form={form} loaded={loaded} onLoaded={setLoaded} />
      {loaded && <TemplateLine form={form} template={loaded} />}
      <SetupFields form={form} waitingNames={waitingNames}>
        {lastGame && !template && !loaded && <LastRulesOffer form={form} lastGame={lastGame} />}
      </SetupFields>
      {pending && (
        <EndGameDialog
          title="End the current game first?"
          onConfirm={pending.start}
          onClosed={() => setPending(null)}
        />
      )}
    </FormScreen>
  );
}
