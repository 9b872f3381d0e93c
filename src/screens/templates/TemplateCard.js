/**
 * A template in the list, with its actions.
 */

import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { templateShape } from '../../components/recordShapes';
import TemplateSummary from '../../components/TemplateSummary';
import Panel from '../../design-system/components/Panel';
import PushButton from '../../design-system/components/PushButton';
import { inRow, space } from '../../design-system/tokens';

const styles = StyleSheet.create({
  actions: { ...inRow, flexWrap: 'wrap', gap: space.sm, paddingTop: space.xs },
  start: { flexGrow: 1 },
});

export default function TemplateCard({ template, testID, onDelete }) {
  const navigation = useNavigation();
  const open = (screen) => () => navigation.navigate(screen, { template });
  return (
    <Panel testID={testID}>
      <TemplateSummary template={template} />
      <View style={styles.actions}>
        <PushButton
          label="Start game"
          hint={template.name}
          onPress={open('Setup')}
          style={styles.start}
        />
        <PushButton
          label="Edit"
          kind="link"
          hint={template.name}
          onPress={open('TemplateEditor')}
        />
        <PushButton
          label="Delete"
          kind="dangerLink"
          hint={template.name}
          onPress={() => onDelete(template)}
        />
      </View>
    </Panel>
  );
}

TemplateCard.propTypes = {
  template: templateShape.isRequired,
  testID: PropTypes.string.isRequired,
  onDelete: PropTypes.func.isRequired,
};
