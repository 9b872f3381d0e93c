/**
 * Each side's running total, round by round, with the target. With nothing scored there is none.
 */

import { useContext } from 'react';
import { G, Line, Svg } from 'react-native-svg';
import { usePalette } from '../../design-system/appearance';
import Panel from '../../design-system/components/Panel';
import { FULL_PAGE_MARGIN, useRoom } from '../../design-system/room';
import { space } from '../../design-system/tokens';
import { ZoomContext } from '../../design-system/zoom';
import { hasTarget } from '../../game/rules';
import chartLinesOf from '../../game/stats/chartLines';
import { chartText } from '../../game/text/chartText';
import { totalText } from '../../game/words';
import { gameShape } from '../recordShapes';
import chartLayout, { CHART_HEIGHT, LABEL_GAP } from './chartLayout';
import ScoreChartKey from './ScoreChartKey';
import ScoreChartLabel from './ScoreChartLabel';
import ScoreChartLine from './ScoreChartLine';

export default function ScoreChart({ game }) {
  const palette = usePalette();
  const zoom = useContext(ZoomContext);
  const width = (useRoom().width - 2 * (FULL_PAGE_MARGIN + space.md + 1)) / zoom;
  const lines = chartLinesOf(game);
  if (lines[0].points.length === 1) return null;

  const target = hasTarget(game.rules) ? game.rules.targetScore : null;
  const { left, right, levels, paths, rounds, roundsHeight } = chartLayout({
    lines,
    target,
    width,
  });
  const targetLook = { testID: 'chart-target', stroke: palette.muted, strokeDasharray: [2, 2] };
  const lookAt = (total) => (total === target ? targetLook : { stroke: palette.line });

  return (
    <Panel
      testID="score-chart"
      accessible
      accessibilityRole="image"
      accessibilityLabel={chartText(lines, target)}
    >
      <Svg width="100%" height={CHART_HEIGHT * zoom} viewBox={`0 0 ${width} ${CHART_HEIGHT}`}>
        {levels.map(({ total, y }) => (
          <G key={total}>
            <Line x1={left} x2={right} y1={y} y2={y} {...lookAt(total)} />
            <ScoreChartLabel text={totalText(total)} x={left - LABEL_GAP} y={y} anchor="end" />
          </G>
        ))}
        {rounds.map(({ round, x }) => (
          <ScoreChartLabel key={round} text={`${round}`} x={x} y={roundsHeight} anchor="middle" />
        ))}
        <ScoreChartLabel text="Round" x={0} y={roundsHeight} anchor="start" />
        {[...lines]
          .sort((a, b) => b.place - a.place)
          .map((line) => (
            <ScoreChartLine
              key={line.id}
              testID={`chart-line-${line.index}`}
              line={line}
              path={paths[line.index]}
            />
          ))}
      </Svg>
      <ScoreChartKey lines={lines} />
    </Panel>
  );
}

ScoreChart.propTypes = { game: gameShape.isRequired };
