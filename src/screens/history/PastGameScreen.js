/**
 * A game from History, read-only.
 */

import { useRoute } from '@react-navigation/native';
import RoundTable from '../../components/scoreboard/RoundTable';
import Scoreboard from '../../components/scoreboard/Scoreboard';
import Panel from '../../design-system/components/Panel';
import Screen from '../../design-system/components/Screen';
import { useAppState } from '../../store/StoreContext';
import PastGameHeading from './PastGameHeading';

export default function PastGameScreen() {
  const { gameId } = useRoute().params;
  const game = useAppState(({ history }) => history.items.find(({ id }) => id === gameId));
  return (
    <Screen title="Past Game">
      <Panel><PastGameHeading game={game} /></Panel>
      <Scoreboard game={game} />
      <RoundTable game={game} />
    </Screen>
  );
}
