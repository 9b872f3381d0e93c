/**
 * The Templates tab.
 */

import { useNavigation } from '@react-navigation/native';
import ManagedRecordList from '../../components/ManagedRecordList';
import Screen from '../../components/Screen';
import Notice from '../../design-system/components/Notice';
import PushButton from '../../design-system/components/PushButton';
import { inlineName, NO_TEMPLATES } from '../../game/words';
import { useAppState } from '../../store/StoreContext';
import TemplateCard from './TemplateCard';

export default function TemplatesScreen() {
  const navigation = useNavigation();
  const deleteTemplate = useAppState((state) => state.deleteTemplate);
  return (
    <Screen
      title="Templates"
      isTab
      isList
      action={
        <PushButton
          label="New template"
          kind="link"
          onPress={() => navigation.navigate('TemplateEditor')}
        />
      }
    >
      <ManagedRecordList
        list="templates"
        noun="template"
        empty={
          <Notice
            icon="bookmarks"
            title={NO_TEMPLATES}
            detail="A template keeps the names, seats and rules."
          />
        }
        renderRow={(template, index, askToDelete) => (
          <TemplateCard template={template} testID={`template-${index}`} onDelete={askToDelete} />
        )}
        deletionText={({ name }) =>
          `“${inlineName(name)}” will be gone for good. Games started from it stay as they are.`
        }
        onDelete={deleteTemplate}
      />
    </Screen>
  );
}
