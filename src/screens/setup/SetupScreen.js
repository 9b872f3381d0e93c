/**
 * New Game: from the defaults, or prefilled from the template in the route.
 */

import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useNavigation, useRoute } from '@react-navigation/native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import EndGameDialog from '../../components/EndGameDialog';
import SetupFields from '../../components/forms/SetupFields';
import ActionDock from '../../design-system/components/ActionDock';
import PushButton from '../../design-system/components/PushButton';
import Screen from '../../design-system/components/Screen';
import { draftSetup, readSetup, setupPaths } from '../../game/formValues';
import { isActive } from '../../game/progress';
import { setupSchema } from '../../game/setup';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import useForm from '../../hooks/useForm';
import { stackFor } from '../../navigation/gameRoutes';
import { useStoreApi } from '../../store/StoreContext';
import LoadTemplateSheet from './LoadTemplateSheet';
import TemplateNameDialog from './TemplateNameDialog';

const styles = StyleSheet.create({
  templateActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});

export default function SetupScreen() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const store = useStoreApi();
  const form = useForm({
    initial: () => draftSetup(params?.template),
    read: readSetup,
    schema: setupSchema,
    textPaths: setupPaths,
  });
  const guard = useDiscardGuard(form.hasTypedText);
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const open = (name) => {
    Keyboard.dismiss();
    setOverlay(name);
  };

  const start = (options) => {
    const game = store.getState().startGame(form.values, options);
    if (!game) return;
    guard.release();
    navigation.reset(stackFor(game));
  };
  const askToStart = () => form.submit(() => (isActive(store.getState().game) ? open('endCurrent') : start()));

  const saveTemplate = (name) => {
    const { saveTemplate: save, showNews } = store.getState();
    if (!save({ ...form.values, name })) return;
    form.reset(form.draft);
    showNews('Template saved');
  };

  return (
    <GestureHandlerRootView>
      <Screen title="New Game" dock={<ActionDock actions={[{ label: 'Start', onPress: askToStart }]} />}>
        <View style={styles.templateActions}>
          <PushButton label="Load template" kind="link" onPress={() => open('load')} />
          <PushButton label="Save as template" kind="link" onPress={() => form.submit(() => open('name'))} />
        </View>
        <SetupFields form={form} />
        {overlay === 'load' && (
          <LoadTemplateSheet
            onPick={(template) => form.reset(draftSetup(template))}
            onClosed={closeOverlay}
          />
        )}
        {overlay === 'name' && <TemplateNameDialog onSave={saveTemplate} onClosed={closeOverlay} />}
        {overlay === 'endCurrent' && (
          <EndGameDialog
            title="End the current game first?"
            onConfirm={() => start({ endCurrent: true })}
            onClosed={closeOverlay}
          />
        )}
        {guard.dialog}
      </Screen>
    </GestureHandlerRootView>
  );
}
