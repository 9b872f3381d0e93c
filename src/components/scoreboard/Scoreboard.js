/**
 * Every side's total and bags, as large as the screen allows.
 */

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import { PAGE_WIDTH, space } from '../../design-system/tokens';
import { sidesOf } from '../../game/seating';
import { totalText } from '../../game/words';
import { gameShape } from '../recordShapes';
import SideScore from './SideScore';

// The width of one of Inter Bold's tabular figures, in ems, rounded up.
const FIGURE_WIDTH = 0.68;

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: space.sm },
  rows: { gap: space.xs },
});

export default function Scoreboard({ game }) {
  const { width, height } = useWindowDimensions();
  const sides = sidesOf(game);
  const isRow = sides.length > 2;

  const halfPage = (Math.min(width, PAGE_WIDTH) - 2 * space.lg - space.sm) / 2 - 2 * (space.md + 1);
  const longest = Math.max(3, ...sides.map(({ id }) => totalText(game.totals[id]).length));
  const totalSize = Math.floor(
    Math.min((halfPage * (isRow ? 0.8 : 1)) / (longest * FIGURE_WIDTH), height / (isRow ? 18 : 11)),
  );

  return (
    <View style={isRow ? styles.rows : styles.cards}>
      <CappedTextScale>
        {sides.map((side, index) => (
          <SideScore
            key={side.id}
            game={game}
            side={side}
            index={index}
            isRow={isRow}
            totalSize={totalSize}
          />
        ))}
      </CappedTextScale>
    </View>
  );
}

Scoreboard.propTypes = { game: gameShape.isRequired };
