/**
 * Creates a template, or edits the one in the route, on setup's own form.
 */

import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useNavigation, useRoute } from '@react-navigation/native';
import DealNotice from '../../components/forms/setup/DealNotice';
import FormScreen from '../../components/forms/FormScreen';
import LabelledField from '../../components/forms/LabelledField';
import SetupFields from '../../components/forms/setup/SetupFields';
import ReplaceTemplateDialog from '../../components/dialogs/ReplaceTemplateDialog';
import Panel from '../../design-system/components/Panel';
import { readSetup, setupForm, setupPaths } from '../../game/forms/formValues';
import { namedSetupSchema } from '../../game/stored/setupSchemas';
import useSchemaForm from '../../hooks/useSchemaForm';
import { useStoreApi } from '../../store/StoreContext';

export default function TemplateEditorScreen() {
  const template = useRoute().params?.template;
  const navigation = useNavigation();
  const { saveTemplate, findTemplateNamed, deleteTemplate } = useStoreApi().getState();
  const form = useSchemaForm({
    initial: setupForm(template),
    read: readSetup,
    schema: namedSetupSchema,
    textPaths: (typed) => ['name', ...setupPaths(typed)],
  });
  const [clash, setClash] = useState(null);

  const askToSave = async (setup, leave) => {
    const namesake = await findTemplateNamed(setup.name, template);
    if (!navigation.isFocused()) return;
    if (!namesake || namesake === template) {
      if (saveTemplate(setup, template)) leave();
      return;
    }
    const replace = () => {
      if (!saveTemplate(setup, template ?? namesake)) return;
      if (template) deleteTemplate(namesake.id);
      leave();
    };
    Keyboard.dismiss();
    setClash({ template: namesake, onConfirm: replace });
  };

  return (
    <FormScreen
      title={template ? 'Edit Template' : 'New Template'}
      form={form}
      preview={<DealNotice form={form} />}
      onSave={askToSave}
    >
      <Panel>
        <LabelledField form={form} path="name" label="Template name" testID="template-name" />
      </Panel>
      <SetupFields form={form} />
      {clash && <ReplaceTemplateDialog {...clash} onClosed={() => setClash(null)} />}
    </FormScreen>
  );
}
