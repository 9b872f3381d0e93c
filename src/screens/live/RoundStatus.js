/**
 * The round in progress: who deals, what is dealt or bid, and the ways to change both.
 */

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { gameShape, roundRecordShape } from '../../components/recordShapes';
import NameLine from '../../components/scoreboard/NameLine';
import AppText from '../../design-system/components/AppText';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import Glyph from '../../design-system/components/Glyph';
import MenuSheet from '../../design-system/components/MenuSheet';
import PushButton from '../../design-system/components/PushButton';
import Tappable from '../../design-system/components/Tappable';
import { inRow, space, wrapping } from '../../design-system/tokens';
import { chooseDealer } from '../../game/moves/entry';
import { dealerOf } from '../../game/round/roundShape';
import { dealerLine, dealLines } from '../../game/text/roundText';
import { useAppState } from '../../store/StoreContext';

const styles = StyleSheet.create({
  line: { ...inRow, gap: space.sm },
  words: { ...wrapping, flex: 1, alignContent: 'center', columnGap: space.sm },
  dealer: { ...inRow, maxWidth: '100%' },
});

export default function RoundStatus({ game, round }) {
  const navigation = useNavigation();
  const play = useAppState((state) => state.play);
  const [isChoosing, setIsChoosing] = useState(false);
  const changeBids = () =>
    navigation.isFocused() && navigation.navigate('Entry', { opensOnBids: true });

  return (
    <View testID="round-status" style={styles.line}>
      <CappedTextScale>
        <Tappable
          testID="dealer"
          accessibilityHint="Chooses the dealer"
          onPress={() => setIsChoosing(true)}
          style={styles.words}
        >
          <View style={styles.dealer}>
            <NameLine {...dealerLine(game, round)} preset="label" tone="primary" />
            <Glyph name="chevron-forward" size={14} tone="primary" />
          </View>
          {dealLines(game, round).map(({ name, rest }) =>
            name ? (
              <NameLine key={rest} name={name} rest={rest} preset="detail" tone="muted" />
            ) : (
              <AppText key={rest} preset="detail" tone="muted">
                {rest}
              </AppText>
            ),
          )}
        </Tappable>
      </CappedTextScale>
      {round.state === 'bidsEntered' && round.bids.length > 0 && (
        <PushButton label="Change bids" kind="link" onPress={changeBids} />
      )}
      {isChoosing && (
        <MenuSheet
          title={`Who deals round ${round.index}?`}
          items={game.players.map((player) => ({
            label: player.name,
            isChosen: player === dealerOf(game, round),
            onPress: () => play(chooseDealer, player.id),
          }))}
          onClosed={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

RoundStatus.propTypes = { game: gameShape.isRequired, round: roundRecordShape.isRequired };
