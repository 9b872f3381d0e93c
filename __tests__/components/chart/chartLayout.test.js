import fc from 'fast-check';
import chartLayout, { CHART_HEIGHT } from '../../../src/components/chart/chartLayout';
import { SEEDED } from '../../support/arbitraries';

const WIDTH = 300;
const lineOf = (totals) => ({ points: [0, ...totals].map((total, round) => ({ round, total })) });
const layoutOf = (sides, target) => chartLayout({ lines: sides.map(lineOf), target, width: WIDTH });

test('a line that ends on the target ends on its level, and half of it is halfway up', () => {
  const {
    paths: [[start, middle, end]],
    levels: [target, zero],
  } = layoutOf(
    [
      [250, 500],
      [10, 20],
    ],
    500,
  );
  expect([target.total, zero.total, start.y, end.y]).toEqual([500, 0, zero.y, target.y]);
  expect(middle).toEqual({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 });
  expect(end.y).toBeLessThan(start.y);
});

test.each([
  [0, []],
  [1, [1]],
  [13, [2, 4, 6, 8, 10, 12]],
  [500, [100, 200, 300, 400, 500]],
])('%i rounds are labelled %j', (count, labels) => {
  const totals = Array(count).fill(10);
  expect(layoutOf([totals, totals], null).rounds.map(({ round }) => round)).toEqual(labels);
});

test('whatever the totals, everything is on the chart and no label covers another', () => {
  const anyTotal = fc.oneof(fc.constantFrom(0, 500, -500), fc.integer({ min: -99999, max: 99999 }));
  const anySides = fc
    .nat(20)
    .chain((count) =>
      fc.array(fc.array(anyTotal, { minLength: count, maxLength: count }), {
        minLength: 2,
        maxLength: 4,
      }),
    );
  fc.assert(
    fc.property(anySides, fc.constantFrom(null, 100, 500), (sides, target) => {
      const { paths, levels } = layoutOf(sides, target);
      expect(
        paths.flat().every(({ x, y }) => x > 0 && x < WIDTH && y > 0 && y < CHART_HEIGHT),
      ).toBe(true);
      const heights = levels.map(({ y }) => y);
      const edges = [-6, ...[...heights].sort((a, b) => a - b), CHART_HEIGHT + 6];
      edges.slice(1).forEach((y, index) => expect(y - edges[index]).toBeGreaterThanOrEqual(12));
    }),
    SEEDED,
  );
});
