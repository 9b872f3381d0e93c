/**
 * The score chart in words, for those who cannot see it.
 */

import { countOf, inlineName, joinParts, totalText } from '../words';

const pointText = ({ round, total }) =>
  `${totalText(total)} ${round === 0 ? 'before round 1' : `after round ${round}`}`;

function lineSummary({ name, points }) {
  const totals = points.map(({ total }) => total);
  const turn = (word, total) =>
    total !== 0 && total !== totals.at(-1) && `${word} ${pointText(points[totals.indexOf(total)])}`;
  return joinParts(
    [
      `${inlineName(name)} ended on ${totalText(totals.at(-1))}`,
      turn('highest', Math.max(...totals)),
      turn('lowest', Math.min(...totals)),
    ],
    ', ',
  );
}

function leadText(lines) {
  let leader;
  let last;
  let changes = 0;
  lines[0].points.forEach(({ round }, at) => {
    const [first, second] = [...lines].sort((a, b) => b.points[at].total - a.points[at].total);
    if (first === leader || first.points[at].total === second.points[at].total) return;
    if (leader) changes += 1;
    leader = first;
    last = round;
  });
  if (!leader) return 'No side led alone';
  return changes === 0
    ? `Only ${inlineName(leader.name)} led`
    : `The lead changed ${countOf(changes, 'time')}, last to ${inlineName(leader.name)} in round ${Math.max(1, last)}`;
}

export const chartText = (lines, target) =>
  joinParts(
    [
      `Running totals over ${countOf(lines[0].points.at(-1).round, 'round')}`,
      target && `Target ${target}`,
      ...lines.map(lineSummary),
      leadText(lines),
    ],
    '. ',
  );
