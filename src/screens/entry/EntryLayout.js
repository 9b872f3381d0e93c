/**
 * Bids or tricks, live or correcting. Each part follows the `entry` by itself, so this frame does
 * not render for a tap. Whatever comes and goes lies last, so that no control moves.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { useStore } from 'zustand';
import { storeShape } from '../../components/recordShapes';
import Screen from '../../components/Screen';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import NeverShrinks from '../../design-system/components/NeverShrinks';
import { stepOf } from '../../game/round/roundShape';
import { LOCK_NOTICE } from '../../game/text/ruleText';
import DealOffer from './dock/DealOffer';
import EntryRows from './rows/EntryRows';
import EntryTools from './EntryTools';
import SideScores from './SideScores';
import TeamSwitch from './TeamSwitch';
import { EntryContext } from './useEntry';

export default function EntryLayout({ entry, titleOf, dock, locksRules = false, children = null }) {
  const title = useStore(entry, ({ round }) => titleOf(round));
  const isCounting = useStore(entry, ({ round }) => stepOf(round) === 'tricks');
  const hasTeams = useStore(entry, ({ game }) => game.mode === 'teams');
  const isLastChance = isCounting && locksRules;
  return (
    <EntryContext.Provider value={entry}>
      <CappedTextScale>
        <Screen title={title} action={hasTeams && <TeamSwitch />} dock={dock} isFull>
          <View>
            <EntryRows />
            <EntryTools note={isLastChance ? LOCK_NOTICE : ''} />
          </View>
          {isCounting && (
            <NeverShrinks>
              {isLastChance && <DealOffer />}
              <SideScores />
            </NeverShrinks>
          )}
          {children}
        </Screen>
      </CappedTextScale>
    </EntryContext.Provider>
  );
}

EntryLayout.propTypes = {
  entry: storeShape.isRequired,
  titleOf: PropTypes.func.isRequired,
  dock: PropTypes.node.isRequired,
  locksRules: PropTypes.bool,
  children: PropTypes.node,
};
