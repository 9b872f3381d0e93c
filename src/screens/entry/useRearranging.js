import { rearrangingQuestion } from '../../game/text/entryText';
import useQuestion from '../../hooks/useQuestion';
import attempt from '../../store/attempt';
import { useEntryApi } from './useEntry';

/** As `useQuestion`, and `askIfItDrops(move, onConfirm)` asks if that move would drop a number. */
export default function useRearranging() {
  const { getState } = useEntryApi();
  const { ask, question } = useQuestion();
  const askIfItDrops = (move, onConfirm) => {
    const { game } = getState();
    // A move that is refused says so when it is made.
    const next = attempt(
      () => move(game),
      () => {},
    );
    ask(next && rearrangingQuestion(game, next), onConfirm);
  };
  return { ask, askIfItDrops, question };
}
