import { updateRules, unscoredWithRules } from '../game/moves/ruleChange';
import { rescore } from '../game/round/rescore';
import { ruleChangeWarning } from '../game/text/ruleChangeText';
import unlessRefused from '../store/unlessRefused';
import { useStoreApi } from '../store/StoreContext';
import useQuestion from './useQuestion';

/**
 * `request(changes, onChanged)` updates the live game's rules. If that would clear a number or
 * end the game, it first gives a `question` for a ConfirmDialog; and otherwise `plainQuestion`.
 */
export default function useRuleChange(plainQuestion) {
  const store = useStoreApi();
  const { ask, question } = useQuestion();

  const request = (changes, onChanged) => {
    const { currentOrLast: game, play, showError } = store.getState();
    const changed = unlessRefused(() => rescore(unscoredWithRules(game, changes)), showError);
    if (!changed) return;
    ask(ruleChangeWarning(game, changed) || plainQuestion, () => {
      const updated = play(updateRules, changes);
      if (updated) onChanged?.(updated);
    });
  };

  return { request, question };
}
