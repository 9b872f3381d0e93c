/**
 * How the sides stand against each other.
 */

export const pointsBehind = ({ totals }, sideId) =>
  Math.max(...Object.values(totals)) - totals[sideId];

/** How far the best total is above the next: 0 in a tie. */
export function leadMargin({ totals }) {
  const [best, next] = Object.values(totals).sort((a, b) => b - a);
  return best - next;
}
