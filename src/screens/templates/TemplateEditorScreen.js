/**
 * Creates a template, or edits the one in the route, on setup's own form.
 */

import { useRoute } from '@react-navigation/native';
import DealNotice from '../../components/forms/DealNotice';
import FormScreen from '../../components/forms/FormScreen';
import LabelledField from '../../components/forms/LabelledField';
import SetupFields from '../../components/forms/SetupFields';
import Panel from '../../design-system/components/Panel';
import { readSetup, setupForm, setupPaths } from '../../game/forms/formValues';
import { namedSetupSchema } from '../../game/stored/setupSchemas';
import useSchemaForm from '../../hooks/useSchemaForm';
import { useAppState } from '../../store/StoreContext';

export default function TemplateEditorScreen() {
  const template = useRoute().params?.template;
  const saveTemplate = useAppState((state) => state.saveTemplate);
  const form = useSchemaForm({
    initial: setupForm(template),
    read: readSetup,
    schema: namedSetupSchema,
    textPaths: (setup) => ['name', ...setupPaths(setup)],
  });
  return (
    <FormScreen
      title={template ? 'Edit Template' : 'New Template'}
      form={form}
      preview={<DealNotice form={form} />}
      onSave={(setup, leave) => saveTemplate(setup, template) && leave()}
    >
      <Panel>
        <LabelledField form={form} path="name" label="Template name" testID="template-name" />
      </Panel>
      <SetupFields form={form} />
    </FormScreen>
  );
}
