/**
 * A past game in the list. A tap opens it; a swipe to the left shows Delete.
 */

import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { Swipeable } from 'react-native-gesture-handler';
import PropTypes from 'prop-types';
import TotalsList from '../../components/scoreboard/TotalsList';
import { gameShape } from '../../components/recordShapes';
import PanelButton from '../../design-system/components/PanelButton';
import PushButton from '../../design-system/components/PushButton';
import { space } from '../../design-system/tokens';
import PastGameHeading from './PastGameHeading';

const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];

const styles = StyleSheet.create({
  drawer: { width: 112, paddingLeft: space.sm },
  button: { flex: 1 },
});

export default function HistoryRow({ game, testID, onSwipe, onDelete }) {
  const navigation = useNavigation();
  const swipeable = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);

  const open = () => {
    onSwipe(swipeable);
    setIsSwiped(true);
  };
  const askToDelete = () => {
    swipeable.current.close();
    onDelete(game);
  };
  const renderDrawer = () => (
    <View style={styles.drawer}>
      {isSwiped && (
        <PushButton label="Delete" kind="danger" onPress={askToDelete} style={styles.button} />
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderDrawer}
      overshootRight={false}
      onSwipeableOpenStartDrag={open}
      // A short swipe's spring can end, and report a close, in the middle of the next swipe.
      onSwipeableWillOpen={open}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <PanelButton
        testID={testID}
        accessibilityHint="Shows its rounds"
        accessibilityActions={DELETE_ACTION}
        onAccessibilityAction={() => onDelete(game)}
        onPress={() => !isSwiped && navigation.navigate('PastGame', { gameId: game.id })}
      >
        <PastGameHeading game={game} />
        <TotalsList game={game} />
      </PanelButton>
    </Swipeable>
  );
}

HistoryRow.propTypes = {
  game: gameShape.isRequired,
  testID: PropTypes.string.isRequired,
  onSwipe: PropTypes.func.isRequired,
  onDelete: PropTypes.func.isRequired,
};
