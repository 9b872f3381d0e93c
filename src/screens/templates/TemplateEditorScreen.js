/**
 * Creates a template, or edits the one in the route, on setup's own form.
 */

import { useRoute } from '@react-navigation/native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import FormScreen from '../../components/forms/FormScreen';
import SetupFields from '../../components/forms/SetupFields';
import Panel from '../../design-system/components/Panel';
import TextField from '../../design-system/components/TextField';
import { draftSetup, readSetup, setupPaths } from '../../game/formValues';
import { namedSetupSchema } from '../../game/setup';
import useForm from '../../hooks/useForm';
import { useStoreApi } from '../../store/StoreContext';

export default function TemplateEditorScreen() {
  const template = useRoute().params?.template;
  const { saveTemplate } = useStoreApi().getState();
  const form = useForm({
    initial: () => draftSetup(template),
    read: readSetup,
    schema: namedSetupSchema,
    textPaths: (setup) => ['name', ...setupPaths(setup)],
  });
  return (
    <GestureHandlerRootView>
      <FormScreen
        title={template ? 'Edit Template' : 'New Template'}
        form={form}
        onSave={(setup) => saveTemplate(setup, template?.id)}
      >
        <Panel><TextField label="Template name" testID="template-name" {...form.field('name')} /></Panel>
        <SetupFields form={form} />
      </FormScreen>
    </GestureHandlerRootView>
  );
}
