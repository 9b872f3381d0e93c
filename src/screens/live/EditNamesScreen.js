/**
 * Renames the teams and players of the live game.
 */

import FormScreen from '../../components/forms/FormScreen';
import PlayerNameField from '../../components/forms/PlayerNameField';
import TeamNameFields from '../../components/forms/TeamNameFields';
import Section from '../../design-system/components/Section';
import { namePaths } from '../../game/formValues';
import { namesOf } from '../../game/lifecycle';
import { namesSchema } from '../../game/setup';
import useForm from '../../hooks/useForm';
import { useStoreApi } from '../../store/StoreContext';

export default function EditNamesScreen() {
  const { game, renameAll } = useStoreApi().getState();
  const form = useForm({ initial: () => namesOf(game), schema: namesSchema, textPaths: namePaths });
  return (
    <FormScreen title="Edit Names" form={form} onSave={renameAll} disabled={!form.isValid}>
      <TeamNameFields form={form} />
      <Section title="Players">
        {game.players.map(({ id, seat }) => <PlayerNameField key={id} form={form} seat={seat} />)}
      </Section>
    </FormScreen>
  );
}
