/**
 * Where everything on the score chart goes, in points from its top left corner.
 */

import { totalText } from '../../game/words';

export const CHART_HEIGHT = 160;
export const LABEL_SIZE = 13;
export const LABEL_GAP = 6;

const LABEL_HEIGHT = 16;
const DIGIT_WIDTH = 8.5;
const ROUND_WORD_WIDTH = 40;
const TOP = LABEL_HEIGHT / 2;
const BOTTOM = CHART_HEIGHT - LABEL_HEIGHT * 1.5;
const MOST_ROUND_LABELS = 7;
const ROUND_STEPS = [1, 2, 5, 10, 20, 50, 100];

function labelledRounds(roundCount) {
  const step = ROUND_STEPS.find((one) => roundCount / one <= MOST_ROUND_LABELS);
  return Array.from({ length: Math.floor(roundCount / step) }, (_, index) => (index + 1) * step);
}

export default function chartLayout({ lines, target, width }) {
  const totals = lines.flatMap(({ points }) => points.map(({ total }) => total));
  const least = Math.min(...totals);
  const most = Math.max(...totals, target ?? 0);
  const roundCount = lines[0].points.at(-1).round;
  const levelWidths = [least, most].map((total) => totalText(total).length * DIGIT_WIDTH);
  const left = Math.max(ROUND_WORD_WIDTH, ...levelWidths) + LABEL_GAP;
  const right = width - 1.5 * DIGIT_WIDTH;
  const xOf = (round) => left + ((right - left) * round) / (roundCount || 1);
  const yOf = (total) => BOTTOM - ((BOTTOM - TOP) * (total - least)) / (most - least || 1);

  // In order of importance: one that would overlap an earlier one is left out.
  const levels = [];
  [target ?? 0, 0, least, most].forEach((total) => {
    const y = yOf(total);
    if (levels.every((level) => Math.abs(level.y - y) >= LABEL_HEIGHT)) levels.push({ total, y });
  });

  const paths = lines.map(({ points }) =>
    points.map(({ round, total }) => ({ x: xOf(round), y: yOf(total) })),
  );
  return {
    left,
    right,
    levels,
    paths,
    rounds: labelledRounds(roundCount).map((round) => ({ round, x: xOf(round) })),
    roundsHeight: CHART_HEIGHT - LABEL_HEIGHT / 2,
  };
}
