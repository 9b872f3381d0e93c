/**
 * The form of setup and the template editor: mode, sides, names and every rule.
 */

import AppText from '../../design-system/components/AppText';
import Section from '../../design-system/components/Section';
import Segments from '../../design-system/components/Segments';
import { SIDE_COUNTS } from '../../game/seating';
import { MODE_LABELS } from '../../game/text/words';
import { formShape } from '../recordShapes';
import RulesFields from './RulesFields';
import SeatList from './SeatList';
import TeamNameFields from './TeamNameFields';

export default function SetupFields({ form }) {
  const { mode, sideCounts } = form.draft;
  const sideNoun = mode === 'teams' ? 'teams' : 'players';
  return (
    <>
      <Section title="Mode">
        <Segments
          label="Mode"
          options={Object.entries(MODE_LABELS)}
          value={mode}
          onChange={form.setterOf('mode')}
        />
        <Segments
          label={`Number of ${sideNoun}`}
          options={SIDE_COUNTS[mode].map((count) => [count, `${count} ${sideNoun}`])}
          value={sideCounts[mode]}
          onChange={form.setterOf(`sideCounts.${mode}`)}
        />
      </Section>
      <TeamNameFields form={form} />
      <Section title="Players">
        <AppText preset="detail" tone="muted">
          {`Drag a handle to change seats. ${mode === 'teams' ? 'Partners sit opposite. ' : ''}The last seat deals first.`}
        </AppText>
        <SeatList form={form} />
      </Section>
      <RulesFields form={form} sideCount={sideCounts[mode]} />
    </>
  );
}

SetupFields.propTypes = { form: formShape.isRequired };
