/**
 * Bids or tricks, live or correcting. Each part follows the `entry` by itself, so this frame does
 * not render for a tap.
 */

import PropTypes from 'prop-types';
import { useStore } from 'zustand';
import { storeShape } from '../../components/recordShapes';
import Screen from '../../components/Screen';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import { stepOf } from '../../game/round/roundShape';
import EntryRows from './EntryRows';
import SideScores from './SideScores';
import TeamSwitch from './TeamSwitch';
import { EntryContext } from './useEntry';

export default function EntryLayout({ entry, titleOf, dock, children = null }) {
  const title = useStore(entry, ({ round }) => titleOf(round));
  const isCounting = useStore(entry, ({ round }) => stepOf(round) === 'tricks');
  const hasTeams = useStore(entry, ({ game }) => game.mode === 'teams');
  return (
    <EntryContext.Provider value={entry}>
      <CappedTextScale>
        <Screen title={title} action={hasTeams && <TeamSwitch />} dock={dock}>
          <EntryRows />
          {isCounting && <SideScores />}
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
  children: PropTypes.node,
};
