/**
 * Names the template that the form holds, and says when the two have come to differ.
 */

import { StyleSheet, View } from 'react-native';
import { useFormState } from 'react-hook-form';
import { formShape, templateShape } from '../../components/recordShapes';
import AppText from '../../design-system/components/AppText';
import Glyph from '../../design-system/components/Glyph';
import { inRow, space } from '../../design-system/tokens';
import { templateLineText } from '../../game/text/setupText';

const styles = StyleSheet.create({
  line: { ...inRow, gap: space.xs, paddingHorizontal: space.sm },
  words: { flex: 1 },
});

export default function TemplateLine({ form, template }) {
  const { isDirty } = useFormState({ control: form.control });
  return (
    <View style={styles.line}>
      <Glyph name="bookmarks" size={14} tone="muted" />
      <AppText testID="loaded-template" preset="detail" tone="muted" style={styles.words}>
        {templateLineText(template, isDirty)}
      </AppText>
    </View>
  );
}

TemplateLine.propTypes = { form: formShape.isRequired, template: templateShape.isRequired };
