/**
 * The last game played. The card opens its Game Over.
 */

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { gameShape } from '../../components/recordShapes';
import TotalsList from '../../components/scoreboard/TotalsList';
import AppText from '../../design-system/components/AppText';
import Glyph from '../../design-system/components/Glyph';
import Panel from '../../design-system/components/Panel';
import PushButton from '../../design-system/components/PushButton';
import SplitRow from '../../design-system/components/SplitRow';
import Tappable from '../../design-system/components/Tappable';
import { space, wrapping } from '../../design-system/tokens';
import { wasStopped } from '../../game/gameState';
import { useAppState } from '../../store/StoreContext';
import { recentTimeText } from '../../utils/dates';
import RematchSheet from '../nextGame/RematchSheet';
import ResumeDialog from '../nextGame/ResumeDialog';
import useResume from '../nextGame/useResume';

const styles = StyleSheet.create({
  summary: { gap: space.xs },
  actions: { ...wrapping, gap: space.sm, paddingTop: space.xs },
  grow: { flexGrow: 1 },
});

export default function LastGameCard({ game }) {
  const navigation = useNavigation();
  const now = useAppState((state) => state.now);
  const { resume, question } = useResume(game);
  const [isChoosing, setIsChoosing] = useState(false);
  const rematch = () => setIsChoosing(true);
  return (
    <Panel>
      <Tappable
        testID="last-game"
        accessibilityHint="Opens its result"
        onPress={() => navigation.navigate('GameOver')}
        style={styles.summary}
      >
        <SplitRow label="Last game" preset="label">
          <AppText preset="detail" tone="muted">
            {recentTimeText(game.playedAt, now)}
          </AppText>
          <Glyph name="chevron-forward" size={14} tone="muted" />
        </SplitRow>
        <TotalsList game={game} />
      </Tappable>
      <View style={styles.actions}>
        {wasStopped(game) && (
          <PushButton label="Resume" kind="outline" onPress={resume} style={styles.grow} />
        )}
        <PushButton label="Rematch" kind="outline" onPress={rematch} style={styles.grow} />
      </View>
      {isChoosing && <RematchSheet game={game} onClosed={() => setIsChoosing(false)} />}
      {question && <ResumeDialog {...question} />}
    </Panel>
  );
}

LastGameCard.propTypes = { game: gameShape.isRequired };
