import { useNavigation } from '@react-navigation/native';
import { isActive } from '../../game/gameState';
import { endGame, resumeGame, withoutStop } from '../../game/moves/lifecycle';
import { judge } from '../../game/round/rescore';
import { consequenceText } from '../../game/text/consequenceText';
import useQuestion from '../../hooks/useQuestion';
import { useStoreApi } from '../../store/StoreContext';
import { showGame } from '../gameRoutes';

/** `resume()` reopens a game that the table stopped, after any `question` for a ResumeDialog. */
export default function useResume(game) {
  const navigation = useNavigation();
  const store = useStoreApi();
  const { ask, question } = useQuestion();

  const resume = () => {
    const { play, playOn } = store.getState();
    const current = () => store.getState().game;
    if (isActive(current()) && current().id === game.id) return;
    const unstopped = withoutStop(game);
    const ending = consequenceText(unstopped, judge(unstopped));
    const mustEndCurrent = () => !ending && isActive(current());
    ask((ending || mustEndCurrent()) && { ending }, () => {
      if (mustEndCurrent()) play(endGame);
      const resumed = playOn(game.id, resumeGame);
      if (resumed === current()) showGame(navigation, resumed);
    });
  };

  return { resume, question };
}
