/**
 * The finalized rounds and the adjustments. While the game is live the newest is first, so that it
 * stands just under the totals; a past game reads from its start.
 */

import { useState } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import CappedTextScale from '../../design-system/components/CappedTextScale';
import PushButton from '../../design-system/components/PushButton';
import { sideTone } from '../../design-system/palettes';
import { sheetOf } from '../../game/round/scoreSheet';
import { isActive } from '../../game/gameState';
import { sidesOf } from '../../game/seating';
import { namesOfSide } from '../../game/text/gameText';
import { PROGRESSIVE_ROUNDS } from '../../scoring';
import { gameShape } from '../recordShapes';
import PairedNames from '../scoreboard/PairedNames';
import RoundRow from './RoundRow';
import useTableStyles from './tableStyles';

// Drawing only the latest rows keeps a long game as fast as one of the usual length.
const ROWS_AT_A_TIME = PROGRESSIVE_ROUNDS;

export default function RoundTable({ game, onOpen }) {
  const styles = useTableStyles();
  // Earlier rows stay open until the table grows.
  const [opened, setOpened] = useState({ rowCount: 0, earlierCount: 0 });
  const sheet = sheetOf(game);
  const sides = sidesOf(game);
  const earlierCount = opened.rowCount === sheet.length ? opened.earlierCount : 0;
  const shownCount = ROWS_AT_A_TIME + earlierCount;
  const showEarlier = () => setOpened({ rowCount: sheet.length, earlierCount: shownCount });

  const testIdOf = ({ round, adjustment }) =>
    round ? `round-${round.index}` : `adjustment-${game.adjustments.indexOf(adjustment) + 1}`;
  const rows = [
    sheet.length > shownCount && (
      <PushButton
        key="earlier"
        label="Show earlier rounds"
        kind="link"
        onPress={showEarlier}
        style={styles.row}
      />
    ),
    ...sheet
      .slice(-shownCount)
      .map((entry) => (
        <RoundRow
          key={(entry.round ?? entry.adjustment).id}
          sides={sides}
          entry={entry}
          testID={testIdOf(entry)}
          onOpen={onOpen}
        />
      )),
  ];

  return (
    <View style={styles.frame}>
      <CappedTextScale>
        <View style={styles.columns}>
          <AppText preset="detail" tone="muted" allowFontScaling={false} style={styles.index}>
            #
          </AppText>
          {sides.map((side, index) => (
            <View key={side.id} style={styles.cell}>
              <PairedNames
                names={namesOfSide(game, side).names}
                preset="label"
                tone={sideTone(index)}
                allowFontScaling={sides.length === 2}
              />
            </View>
          ))}
          <View style={styles.chevron} />
        </View>
        {sheet.length === 0 && (
          <AppText preset="detail" tone="muted" style={[styles.row, styles.empty]}>
            No rounds scored
          </AppText>
        )}
        {isActive(game) ? rows.reverse() : rows}
      </CappedTextScale>
    </View>
  );
}

RoundTable.propTypes = { game: gameShape.isRequired, onOpen: PropTypes.func.isRequired };
