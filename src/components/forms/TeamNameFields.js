/**
 * A name field for each team.
 */

import PropTypes from 'prop-types';
import Section from '../../design-system/components/Section';
import { formShape } from '../recordShapes';
import TeamNameField from './TeamNameField';

export default function TeamNameFields({ form, teamCount }) {
  return (
    teamCount > 0 && (
      <Section title="Team names">
        {Array.from({ length: teamCount }, (_, index) => (
          <TeamNameField key={index} form={form} index={index} teamCount={teamCount} />
        ))}
      </Section>
    )
  );
}

TeamNameFields.propTypes = { form: formShape.isRequired, teamCount: PropTypes.number.isRequired };
