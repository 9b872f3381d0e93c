/**
 * The round in progress: who deals, and the bids once they are in.
 */

import { gameShape } from '../../components/recordShapes';
import AppText from '../../design-system/components/AppText';
import Panel from '../../design-system/components/Panel';
import { roundStatusText } from '../../game/text/roundText';

export default function RoundStatus({ game }) {
  const { heading, detail } = roundStatusText(game);
  return (
    <Panel testID="round-status">
      <AppText preset="strong">{heading}</AppText>
      <AppText preset="detail" tone="muted">{detail}</AppText>
    </Panel>
  );
}

RoundStatus.propTypes = { game: gameShape.isRequired };
