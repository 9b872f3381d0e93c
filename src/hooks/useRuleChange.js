import { useState } from 'react';
import ConfirmDialog from '../design-system/components/ConfirmDialog';
import { judge } from '../game/round/rescore';
import { updateRules, withRules } from '../game/moves/ruleChange';
import { ruleChangeWarning } from '../game/text/ruleText';
import attempt from '../store/attempt';
import { useStoreApi } from '../store/StoreContext';

/**
 * `request(changes, onChanged)` updates the live game's rules. It asks first if that would clear a
 * number or end the game.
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

  return {
    request,
    dialog: question && <ConfirmDialog {...question} onClosed={() => setQuestion(null)} />,
  };
}
