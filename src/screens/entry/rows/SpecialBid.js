/**
 * The toggle for Nil, Blind Nil or a blind bid. Given `measures` it stands among the numbers, and
 * otherwise in the name's line. A nil is one player's, so a team's key opens the team instead.
 */

import PropTypes from 'prop-types';
import ConfirmDialog from '../../../design-system/components/ConfirmDialog';
import { openTeam } from '../../../game/moves/entry';
import { LEAST_BLIND_BID } from '../../../game/rules';
import { BID_LABELS } from '../../../game/words';
import { isNil } from '../../../scoring';
import useRearranging from '../useRearranging';
import Key from './Key';
import { measuresShape, rowShape } from './rowShapes';
import SmallKey from './SmallKey';

const TOGGLES = {
  nil: { face: BID_LABELS.nil, id: 'nil' },
  blindNil: { face: BID_LABELS.blindNil, id: 'blind' },
  blind: { face: 'Blind', id: 'blind-bid' },
};

export default function SpecialBid({ row, kind, isOn, most, measures = undefined }) {
  const { rearrange, question } = useRearranging();
  const { face, id } = TOGGLES[kind];
  const own =
    row.isTeam && isNil({ kind })
      ? {
          face: `${face}…`,
          testID: `nil-${row.slug}`,
          accessibilityLabel: `${face}… for one of ${row.name}`,
          onPress: () => rearrange((game) => openTeam(game, row.id)),
        }
      : {
          face,
          testID: `${id}-${row.slug}`,
          accessibilityRole: 'checkbox',
          accessibilityLabel: `${face} for ${row.name}`,
          isChosen: isOn,
          isRepeatable: true,
          onPress: () => row.actions.toggle(kind),
        };
  const props = { ...own, tone: row.tone, disabled: kind === 'blind' && most < LEAST_BLIND_BID };

  return (
    <>
      {measures ? (
        <Key
          {...props}
          height={measures.keyHeight}
          fontSize={Math.round(0.72 * measures.digitSize)}
        />
      ) : (
        <SmallKey {...props} />
      )}
      {question && <ConfirmDialog {...question} />}
    </>
  );
}

SpecialBid.propTypes = {
  row: rowShape.isRequired,
  kind: PropTypes.oneOf(Object.keys(TOGGLES)).isRequired,
  isOn: PropTypes.bool.isRequired,
  most: PropTypes.number.isRequired,
  measures: measuresShape,
};
