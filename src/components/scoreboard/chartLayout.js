/**
 * Where everything on the score chart goes, in points from its top left corner.
 */

import { totalText } from '../../game/words';

export const CHART_HEIGHT = 160;
export const LABEL_SIZE = 12;
export const LABEL_GAP = 6;

const LABEL_HEIGHT = 16;
const DIGIT_WIDTH = 8;
const TAG_WIDTH = 24;
const TOP = LABEL_HEIGHT / 2;
const BOTTOM = CHART_HEIGHT - LABEL_HEIGHT * 1.5;
const MOST_ROUND_LABELS = 7;
const ROUND_STEPS = [1, 2, 5, 10, 20, 50, 100];

/** Moves labels apart until none overlaps, keeping their order and staying beside the plot. */
function spreadOut(wanted) {
  const downwards = [...wanted.keys()].sort((a, b) => wanted[a] - wanted[b]);
  const placed = [];
  let above = -Infinity;
  downwards.forEach((index, position) => {
    const lowest = BOTTOM - (downwards.length - 1 - position) * LABEL_HEIGHT;
    above = Math.min(lowest, Math.max(wanted[index], above + LABEL_HEIGHT));
    placed[index] = above;
  });
  return placed;
}

function labelledRounds(roundCount) {
  const step = ROUND_STEPS.find((one) => roundCount / one <= MOST_ROUND_LABELS);
  return Array.from({ length: Math.floor(roundCount / step) }, (_, index) => (index + 1) * step);
}

export default function chartLayout({ lines, target, width }) {
  const totals = lines.flatMap(({ points }) => points.map(({ total }) => total));
  const least = Math.min(...totals);
  const most = Math.max(...totals, target ?? 0);
  const roundCount = lines[0].points.at(-1).round;
  const left = Math.max(totalText(least).length, totalText(most).length) * DIGIT_WIDTH + LABEL_GAP;
  const right = width - TAG_WIDTH;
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
    tagHeights: spreadOut(paths.map((path) => path.at(-1).y)),
    rounds: labelledRounds(roundCount).map((round) => ({ round, x: xOf(round) })),
    roundsHeight: CHART_HEIGHT - LABEL_HEIGHT / 2,
  };
}
