/**
 * A card that is one large button. Its name, to a screen reader, is all the text on it.
 */

import { themedStyles } from '../appearance';
import { panelLook } from './Panel';
import Tappable from './Tappable';

const useStyles = themedStyles((palette) => ({ panel: panelLook(palette) }));

export default function PanelButton(props) {
  return <Tappable style={useStyles().panel} {...props} />;
}
