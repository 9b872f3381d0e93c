/**
 * The Templates tab.
 */

import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import PagedRecordList from '../../components/PagedRecordList';
import ConfirmDialog from '../../design-system/components/ConfirmDialog';
import Notice from '../../design-system/components/Notice';
import PushButton from '../../design-system/components/PushButton';
import Screen from '../../design-system/components/Screen';
import { inlineName, NO_TEMPLATES } from '../../game/text/words';
import { useStoreApi } from '../../store/StoreContext';
import TemplateCard from './TemplateCard';

export default function TemplatesScreen() {
  const navigation = useNavigation();
  const { deleteTemplate } = useStoreApi().getState();
  const [doomed, setDoomed] = useState(null);
  return (
    <Screen
      title="Templates"
      isTab
      isList
      action={<PushButton label="New template" kind="link" onPress={() => navigation.navigate('TemplateEditor')} />}
    >
      <PagedRecordList
        shelf="templates"
        empty={<Notice icon="bookmarks" title={NO_TEMPLATES} detail="A template keeps the names, seats and rules." />}
        renderItem={({ item, index }) => (
          <TemplateCard template={item} testID={`template-${index}`} onDelete={setDoomed} />
        )}
      />
      {doomed && (
        <ConfirmDialog
          title="Delete this template?"
          message={`“${inlineName(doomed.name)}” will be gone for good. Games started from it stay as they are.`}
          confirmLabel="Delete"
          onConfirm={() => deleteTemplate(doomed.id)}
          onClosed={() => setDoomed(null)}
        />
      )}
    </Screen>
  );
}
