/**
 * Sends what `messageOf()` gives to the system's share sheet. `noun` says what that is.
 */

import PropTypes from 'prop-types';
import PushButton from '../design-system/components/PushButton';
import { capitalised } from '../game/words';
import { shareText } from '../services/sharing';
import { useAppState } from '../store/StoreContext';

export default function ShareButton({ noun = 'result', messageOf }) {
  const showNews = useAppState((state) => state.showNews);
  const showError = useAppState((state) => state.showError);
  const share = () =>
    shareText(messageOf()).then(
      (outcome) =>
        outcome === 'copied' && showNews(`${capitalised(noun)} copied, to paste into a chat`),
      () => showError(`Could not share the ${noun}`),
    );
  return <PushButton label="Share" kind="link" onPress={share} />;
}

ShareButton.propTypes = { noun: PropTypes.string, messageOf: PropTypes.func.isRequired };
