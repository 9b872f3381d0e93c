/**
 * A name field for each team, side by side.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { sideTone } from '../../design-system/palettes';
import { space } from '../../design-system/tokens';
import { teamLetter } from '../../game/seating';
import { formShape } from '../recordShapes';
import LabelledField from './LabelledField';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  field: { flexGrow: 1, flexBasis: '40%', minWidth: 0 },
});

export default function TeamNameFields({ form, teamCount }) {
  return (
    teamCount > 0 && (
      <View style={styles.line}>
        {Array.from({ length: teamCount }, (_, index) => (
          <LabelledField
            key={index}
            form={form}
            path={`teamNames.${index}`}
            label={`Name of team ${teamLetter(index)}`}
            tone={sideTone(index)}
            testID={`team-name-${index}`}
            style={styles.field}
          />
        ))}
      </View>
    )
  );
}

TeamNameFields.propTypes = { form: formShape.isRequired, teamCount: PropTypes.number.isRequired };
