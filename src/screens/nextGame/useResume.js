import { useNavigation } from '@react-navigation/native';
import { isActive } from '../../game/gameState';
import { endGame, resumeGame, unscoredWithoutStop } from '../../game/moves/lifecycle';
import { rescore } from '../../game/round/rescore';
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
    const { play, playOn, currentOrLast: current } = store.getState();
    if (isActive(current) && current.id === game.id) return;
    const next = rescore(unscoredWithoutStop(game));
    const warning = resumeText(game, next);
    const needsTable = () => isActive(next) && isActive(store.getState().currentOrLast);
    const reopen = () => {
      if (needsTable()) play(endGame);
      const resumed = playOn(game.id, resumeGame);
      if (isActive(resumed)) showGame(navigation, resumed);
    };
    ask(warning && { warning }, () => ask(needsTable() && {}, reopen));
  };

  return { resume, question };
}
