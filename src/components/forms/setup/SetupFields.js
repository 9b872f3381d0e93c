/**
 * The form of setup and the template editor: the table, its names, and every rule.
 * `children` follow the table's shape, so that one which depends on it moves no control in use.
 */

import PropTypes from 'prop-types';
import { useWatch } from 'react-hook-form';
import Section from '../../../design-system/components/Section';
import { shapeOf } from '../../../game/forms/formValues';
import { seatCount } from '../../../game/seating';
import { formShape } from '../../recordShapes';
import HouseRulesRow from './HouseRulesRow';
import RulesFields from '../RulesFields';
import SeatList from './SeatList';
import TableShapeFields from './TableShapeFields';
import TeamNameFields from '../TeamNameFields';

const isOnTheForm = (rule) => !rule.isHouse;

export default function SetupFields({ form, waitingNames = undefined, children = null }) {
  const { mode, sideCount } = useWatch({ control: form.control, compute: shapeOf });
  const teamCount = mode === 'teams' ? sideCount : 0;
  return (
    <>
      <TableShapeFields form={form} />
      {children}
      <Section>
        <SeatList
          form={form}
          seatCount={seatCount(mode, sideCount)}
          teamCount={teamCount}
          waitingNames={waitingNames}
        />
      </Section>
      <TeamNameFields form={form} teamCount={teamCount} />
      <RulesFields form={form} isOffered={isOnTheForm}>
        <HouseRulesRow form={form} />
      </RulesFields>
    </>
  );
}

SetupFields.propTypes = {
  form: formShape.isRequired,
  waitingNames: PropTypes.arrayOf(PropTypes.string),
  children: PropTypes.node,
};
