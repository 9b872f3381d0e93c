/**
 * One player's figures and partnerships, for the period that Players was showing.
 */

import { useRoute } from '@react-navigation/native';
import Screen from '../../components/Screen';
import AppText from '../../design-system/components/AppText';
import Section from '../../design-system/components/Section';
import SplitRow from '../../design-system/components/SplitRow';
import { averageText, outOfText, rateText, ownerName } from '../../game/text/figuresText';
import FiguresTables from './FiguresTables';

function figureRows(figures) {
  return figures.map(([id, label, value]) => (
    <SplitRow key={id} label={label} preset="body">
      <AppText testID={`player-${id}`} preset="smallFigure">
        {value}
      </AppText>
    </SplitRow>
  ));
}

export default function PlayerScreen() {
  const { player, partnerships, period } = useRoute().params;
  const header = (
    <>
      <Section title={period}>
        {figureRows([
          ['games', 'Games finished', player.games],
          ['wins', 'Wins', player.wins],
          ['win-rate', 'Win rate', rateText(player.wins, player.games)],
        ])}
      </Section>
      <Section title="Round by round">
        {figureRows([
          ['rounds', 'Rounds played', player.rounds],
          ['contracts', 'Contracts made', outOfText(player.contractsMade, player.contracts)],
          ['nils', 'Nils made', outOfText(player.nilsMade, player.nils)],
          ['bags', 'Bags a round', averageText(player.bags, player.rounds)],
        ])}
        <AppText preset="caption" tone="muted">
          Partners share their contracts and bags. A game ended early counts for its rounds only.
        </AppText>
      </Section>
    </>
  );
  return (
    <Screen title={ownerName(player)} isList>
      <FiguresTables partnerships={partnerships} header={header} />
    </Screen>
  );
}
