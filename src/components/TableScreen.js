/**
 * A screen that the whole table reads. It takes the full width, and on a tablet its type grows.
 */

import { useRoom } from '../design-system/room';
import { ZoomContext, zoomFor } from '../design-system/zoom';
import Screen from './Screen';

export default function TableScreen(screenProps) {
  return (
    <ZoomContext.Provider value={zoomFor(useRoom())}>
      <Screen isFull {...screenProps} />
    </ZoomContext.Provider>
  );
}
