/**
 * Bids or tricks, live or correcting: the sides' cards, over the rows, over the dock. Each part
 * follows the `entry` by itself, so this frame does not render for a tap.
 */

import PropTypes from 'prop-types';
import { useStore } from 'zustand';
import Screen from '../../components/Screen';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import { useRoom } from '../../design-system/room';
import { ZoomContext } from '../../design-system/zoom';
import EntryBody from './EntryBody';
import { dockZoomFor } from './entryMeasures';
import TeamSwitch from './TeamSwitch';
import { EntryContext } from './useEntry';

export default function EntryLayout({ entry, titleOf, dock, children = null }) {
  const title = useStore(entry, ({ round }) => titleOf(round));
  const hasTeams = useStore(entry, ({ game }) => game.mode === 'teams');
  const zoomedDock = (
    <ZoomContext.Provider value={dockZoomFor(useRoom())}>{dock}</ZoomContext.Provider>
  );
  return (
    <EntryContext.Provider value={entry}>
      <CappedTextScale cap="slot">
        <Screen
          title={title}
          action={hasTeams && <TeamSwitch />}
          dock={zoomedDock}
          isFull
          isList
          placesNotices
        >
          <EntryBody />
          {children}
        </Screen>
      </CappedTextScale>
    </EntryContext.Provider>
  );
}

EntryLayout.propTypes = {
  entry: PropTypes.shape({ getState: PropTypes.func }).isRequired,
  titleOf: PropTypes.func.isRequired,
  dock: PropTypes.node.isRequired,
  children: PropTypes.node,
};
