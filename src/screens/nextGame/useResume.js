import { useNavigation } from '@react-navigation/native';
import { isActive } from '../../game/gameState';
import { endGame, resumeGame, withoutStop } from '../../game/moves/lifecycle';
import { judge } from '../../game/round/rescore';
import { resumeText } from '../../game/text/consequenceText';
import useQuestion from '../../hooks/useQuestion';
import { useStoreApi } from '../../store/StoreContext';
import { showGame } from '../gameRoutes';

/** `resume()` reopens a game that the table stopped, after each `question` for a ResumeDialog. */
export default function useResume(game) {
  const navigation = useNavigation();
  const store = useStoreApi();
  const { ask, question } = useQuestion();

  const resume = () => {
    const { play, playOn, game: current } = store.getState();
    if (isActive(current) && current.id === game.id) return;
    const next = judge(withoutStop(game));
    const warning = resumeText(game, next);
    const needsTable = () => isActive(next) && isActive(store.getState().game);
    const reopen = () => {
      if (needsTable()) play(endGame);
      const resumed = playOn(game.id, resumeGame);
      if (isActive(resumed)) showGame(navigation, resumed);
    };
    ask(warning && { warning }, () => ask(needsTable() && {}, reopen));
  };

  return { resume, question };
}
