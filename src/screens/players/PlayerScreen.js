/**
 * One player's figures, partners and opponents, for the period that Players was showing.
 */

import { StyleSheet, View } from 'react-native';
import { useNavigation, useRoute } from '@react-navigation/native';
import Screen from '../../components/Screen';
import AppText from '../../design-system/components/AppText';
import Section from '../../design-system/components/Section';
import SplitRow from '../../design-system/components/SplitRow';
import { space } from '../../design-system/tokens';
import { nameKeyOf } from '../../game/seating';
import { figuresOfPlayer } from '../../game/stats/playerFigures';
import {
  averageScoreText,
  averageText,
  longestStreakText,
  outOfText,
  rateText,
  withRows,
} from '../../game/text/figuresText';
import FiguresTables from './FiguresTables';
import RenameButton from './RenameButton';
import usePeriod from './usePeriod';

const styles = StyleSheet.create({ sections: { gap: space.sm, paddingTop: space.sm } });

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
  const navigation = useNavigation();
  const { name, periodKey } = useRoute().params;
  const { period, summaries = [] } = usePeriod(periodKey);
  const { player, partners, opponents } = figuresOfPlayer(summaries, nameKeyOf(name));
  const tables = withRows([
    { title: 'With', kind: 'partner', rows: partners },
    { title: 'Against', kind: 'opponent', rows: opponents },
  ]);
  const header = player && (
    <View style={styles.sections}>
      <Section title={period.label}>
        {figureRows([
          ['games', 'Games finished', player.games],
          ['wins', 'Wins', player.wins],
          ['win-rate', 'Win rate', rateText(player.wins, player.games)],
          ['streak', 'Longest winning streak', longestStreakText(player)],
          ['score', 'Average final score', averageScoreText(player)],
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
    </View>
  );
  return (
    <Screen
      title={name}
      action={<RenameButton name={name} onRenamed={(to) => navigation.setParams({ name: to })} />}
      isList
    >
      <FiguresTables tables={tables} header={header} />
    </Screen>
  );
}
