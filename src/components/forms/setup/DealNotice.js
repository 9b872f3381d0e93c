/**
 * Says that the table cannot be dealt the form's deal, and offers the usual one. It stands in the
 * dock, since the table is chosen at one end of the form and the deal is typed at the other.
 */

import { useWatch } from 'react-hook-form';
import PushButton from '../../../design-system/components/PushButton';
import SplitRow from '../../../design-system/components/SplitRow';
import useAnnouncement from '../../../design-system/useAnnouncement';
import { readSetup } from '../../../game/forms/formValues';
import { dealShortfall } from '../../../game/forms/tableDeal';
import { USUAL_TRICKS } from '../../../game/rules';
import { shortfallText, USUAL_DEAL_OFFER } from '../../../game/text/setupText';
import { formShape } from '../../recordShapes';

export default function DealNotice({ form }) {
  const shortfall = useWatch({
    control: form.control,
    compute: (typed) => dealShortfall(readSetup(typed)),
  });
  const message = shortfall && shortfallText(shortfall);
  useAnnouncement(message);
  return (
    message && (
      <SplitRow label={message} tone="warning">
        <PushButton
          label={USUAL_DEAL_OFFER}
          testID="usual-deal"
          kind="link"
          onPress={() => form.change('rules.tricksPerRound', `${USUAL_TRICKS}`)}
        />
      </SplitRow>
    )
  );
}

DealNotice.propTypes = { form: formShape.isRequired };
