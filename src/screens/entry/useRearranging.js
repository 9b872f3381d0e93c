import { rearrangingQuestion } from '../../game/text/entryText';
import useQuestion from '../../hooks/useQuestion';
import unlessRefused from '../../store/unlessRefused';
import { useEntryApi } from './useEntry';

/** As `useQuestion`, and `rearrange(move, make)` first asks if that move would drop a number. */
export default function useRearranging() {
  const { getState, actions } = useEntryApi();
  const { ask, question } = useQuestion();
  const rearrange = (move, make) => {
    const { game } = getState();
    // A move that is refused says so when it is made.
    const next = unlessRefused(
      () => move(game),
      () => {},
    );
    ask(next && rearrangingQuestion(game, next), () => (make ?? actions.play)(move));
  };
  return { ask, rearrange, question };
}
