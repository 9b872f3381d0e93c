/**
 * Setup's Load template and Save as template, with what each must ask first. `loaded` is the
 * template that the form was last filled from or saved as.
 */

import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { useFormState } from 'react-hook-form';
import DiscardDialog from '../../components/dialogs/DiscardDialog';
import FieldDialog from '../../components/forms/FieldDialog';
import { formShape, templateShape } from '../../components/recordShapes';
import ReplaceTemplateDialog from '../../components/dialogs/ReplaceTemplateDialog';
import PushButton from '../../design-system/components/PushButton';
import { space, wrapping } from '../../design-system/tokens';
import { readSetup, setupForm } from '../../game/forms/formValues';
import { templateNameSchema } from '../../game/valueSchemas';
import { useStoreApi } from '../../store/StoreContext';
import LoadTemplateSheet from './LoadTemplateSheet';

const styles = StyleSheet.create({
  line: { ...wrapping, justifyContent: 'space-between', marginVertical: -space.sm },
});

export default function TemplateActions({ form, loaded = undefined, onLoaded }) {
  const store = useStoreApi();
  const { isDirty } = useFormState({ control: form.control });
  const [name, setName] = useState(loaded?.name ?? '');
  const [overlay, setOverlay] = useState(null);
  const onClosed = () => setOverlay(null);
  const open = (kind, template) => {
    Keyboard.dismiss();
    setOverlay({ kind, template });
  };

  const load = (template) => {
    form.reset(setupForm(template));
    setName(template.name);
    onLoaded(template);
  };

  const save = (newName, replaces) => {
    const { saveTemplate, showNews } = store.getState();
    const saved = saveTemplate({ ...readSetup(form.getValues()), name: newName }, replaces);
    if (!saved) return;
    form.reset(form.getValues());
    onLoaded(saved);
    showNews('Template saved');
  };

  const askToSave = async (newName) => {
    setName(newName);
    const namesake = await store.getState().findTemplateNamed(newName, loaded);
    if (namesake) open('replace', namesake);
    else save(newName);
  };

  return (
    <View style={styles.line}>
      <PushButton label="Load template" kind="link" onPress={() => open('load')} />
      <PushButton
        label="Save as template"
        kind="link"
        onPress={() => form.submit(() => open('name'))}
      />
      {overlay?.kind === 'load' && (
        <LoadTemplateSheet
          onPick={(template) => (isDirty ? open('discard', template) : load(template))}
          onClosed={onClosed}
        />
      )}
      {overlay?.kind === 'discard' && (
        <DiscardDialog onConfirm={() => load(overlay.template)} onClosed={onClosed} />
      )}
      {overlay?.kind === 'name' && (
        <FieldDialog
          title="Name this template"
          label="Template name"
          testID="template-name"
          initial={name}
          schema={templateNameSchema}
          onSave={askToSave}
          onClosed={onClosed}
        />
      )}
      {overlay?.kind === 'replace' && (
        <ReplaceTemplateDialog
          template={overlay.template}
          onConfirm={() => save(name, overlay.template)}
          onClosed={onClosed}
        />
      )}
    </View>
  );
}

TemplateActions.propTypes = {
  form: formShape.isRequired,
  loaded: templateShape,
  onLoaded: PropTypes.func.isRequired,
};
