import { useState } from 'react';
import { judge } from '../game/round/rescore';
import { updateRules, withRules } from '../game/moves/ruleChange';
import { ruleChangeWarning } from '../game/text/ruleText';
import attempt from '../store/attempt';
import { useStoreApi } from '../store/StoreContext';

/**
 * `request(changes, onChanged)` updates the live game's rules. If that would clear a number or
 * end the game, it first gives a `question` for a ConfirmDialog.
 */
export default function useRuleChange() {
  const store = useStoreApi();
  const [question, setQuestion] = useState(null);

  const request = (changes, onChanged) => {
    const { game, play, showError } = store.getState();
    const changed = attempt(() => judge(withRules(game, changes)), showError);
    if (!changed) return;
    const onConfirm = () => {
      const updated = play(updateRules, changes);
      if (updated) onChanged?.(updated);
    };
    const warning = ruleChangeWarning(game, changed);
    if (warning) setQuestion({ ...warning, onConfirm });
    else onConfirm();
  };

  return { request, question: question && { ...question, onClosed: () => setQuestion(null) } };
}
