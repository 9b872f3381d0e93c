/**
 * Sends a past game's result to the system's share sheet.
 */

import PushButton from '../design-system/components/PushButton';
import { resultMessage } from '../game/text/shareText';
import { shareText } from '../services/sharing';
import { useAppState } from '../store/StoreContext';
import { gameShape } from './recordShapes';

export default function ShareButton({ game }) {
  const showNews = useAppState((state) => state.showNews);
  const showError = useAppState((state) => state.showError);
  const share = () =>
    shareText(resultMessage(game)).then(
      (outcome) => outcome === 'copied' && showNews('Result copied. Paste it into a chat.'),
      () => showError('Could not share the result'),
    );
  return <PushButton label="Share" kind="link" onPress={share} />;
}

ShareButton.propTypes = { game: gameShape.isRequired };
