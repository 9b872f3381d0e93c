/**
 * Renames the teams and players of the game in the route.
 */

import { useRoute } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import FormScreen from '../../components/forms/FormScreen';
import PlayerNameField from '../../components/forms/PlayerNameField';
import TeamNameFields from '../../components/forms/TeamNameFields';
import Section from '../../design-system/components/Section';
import { namePaths } from '../../game/forms/formValues';
import { namesOf, renameAll } from '../../game/moves/lifecycle';
import { namesSchema } from '../../game/stored/setupSchemas';
import useSchemaForm from '../../hooks/useSchemaForm';
import { useAppState } from '../../store/StoreContext';

export default function EditNamesScreen() {
  const { game } = useRoute().params;
  const playOn = useAppState((state) => state.playOn);
  const form = useSchemaForm({ initial: namesOf(game), schema: namesSchema, textPaths: namePaths });
  const isValid = useWatch({
    control: form.control,
    compute: (names) => namesSchema.safeParse(names).success,
  });
  const teamCount = game.teams.length;
  return (
    <FormScreen
      title="Edit Names"
      form={form}
      onSave={(names, leave) => playOn(game.id, renameAll, names) && leave()}
      disabled={!isValid}
    >
      <Section title="Players">
        {game.players.map(({ id, seat }) => (
          <PlayerNameField key={id} form={form} seat={seat} teamCount={teamCount} />
        ))}
      </Section>
      <TeamNameFields form={form} teamCount={teamCount} />
    </FormScreen>
  );
}
