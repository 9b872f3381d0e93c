/**
 * One team's name as the game will show it. The form holds "Team A" until it is typed over, and
 * a link brings that back.
 */

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import { useWatch } from 'react-hook-form';
import PushButton from '../../design-system/components/PushButton';
import { space } from '../../design-system/tokens';
import { usualTeamName } from '../../game/forms/seatNames';
import { defaultTeamNameAt, teamLetter } from '../../game/seating';
import { formShape } from '../recordShapes';
import MarkedNameField from './MarkedNameField';

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginLeft: space.xl } });

export default function TeamNameField({ form, index, teamCount }) {
  const path = `teamNames.${index}`;
  const typed = useWatch({ control: form.control, name: path });
  const usual = usualTeamName(
    useWatch({ control: form.control, name: 'playerNames' }),
    index,
    teamCount,
  );
  const isDefault = typed === defaultTeamNameAt(index);
  // What is being typed stays as typed, or "Team Awesome" would become "Ann & Cy" on the way.
  const [isTyping, setIsTyping] = useState(false);

  const type = (text) => {
    setIsTyping(true);
    form.fill(path, text);
  };

  const restore = () => {
    setIsTyping(false);
    form.fill(path, defaultTeamNameAt(index));
  };

  return (
    <View>
      <MarkedNameField
        form={form}
        path={path}
        label={`Name of team ${teamLetter(index)}`}
        mark={teamLetter(index)}
        sideIndex={index}
        testID={`team-name-${index}`}
        value={isDefault && !isTyping ? usual : typed}
        onChangeText={type}
        onBlur={() => setIsTyping(false)}
      />
      {!isDefault && (
        <PushButton
          label={usual === defaultTeamNameAt(index) ? `Use “${usual}”` : 'Use the players’ names'}
          hint={usual}
          testID={`usual-team-name-${index}`}
          kind="link"
          onPress={restore}
          style={styles.link}
        />
      )}
    </View>
  );
}

TeamNameField.propTypes = {
  form: formShape.isRequired,
  index: PropTypes.number.isRequired,
  teamCount: PropTypes.number.isRequired,
};
