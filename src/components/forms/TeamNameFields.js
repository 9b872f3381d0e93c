/**
 * A name field for each team, or nothing in individual mode.
 */

import Section from '../../design-system/components/Section';
import TextField from '../../design-system/components/TextField';
import { sideTone } from '../../design-system/palettes';
import { formShape } from '../recordShapes';

export default function TeamNameFields({ form }) {
  const { length } = form.values.teamNames;
  if (length === 0) return null;
  return (
    <Section title="Team names">
      {Array.from({ length }, (_, index) => (
        <TextField
          key={index}
          label={`Team ${index + 1}`}
          labelTone={sideTone(index)}
          testID={`team-name-${index}`}
          {...form.field(`teamNames.${index}`)}
        />
      ))}
    </Section>
  );
}

TeamNameFields.propTypes = { form: formShape.isRequired };
