import { createFixes, NOW, simulateDrive } from '@test/fixtures';

import { countLinePoints } from './line-simplification';
import { computeDistanceShare, RouteAnalyzer } from './route-analysis';

function analyzePoints(...batches) {
  const analyzer = new RouteAnalyzer();
  batches.forEach((points) => analyzer.addPoints(points));
  return analyzer.getAnalysis();
}

const createParkedRoute = (seconds) =>
  createFixes([
    [0, 37.5],
    [60, 37.51],
    [60 + seconds, 37.5102],
    [120 + seconds, 37.52],
  ]);

it('finds a stop of ten minutes', () => {
  expect(analyzePoints(createParkedRoute(600)).stops).toMatchObject([
    { startedAt: NOW + 60_000, endedAt: NOW + 660_000 },
  ]);
});

it('ignores a shorter stop', () => {
  expect(analyzePoints(createParkedRoute(599)).stops).toEqual([]);
});

it('does not call silence while parked a gap', () => {
  expect(analyzePoints(createParkedRoute(3600)).gaps).toEqual([]);
});

it('draws a gap as its own dashed line', () => {
  const { lines } = analyzePoints(
    createFixes([
      [0, 37.5],
      [15, 37.503],
      [255, 37.548],
      [270, 37.551],
    ]),
  );
  expect(lines.map((line) => line.isEstimated)).toEqual([false, true, false]);
});

it('draws at most 1,000 of 20,000 points', () => {
  const points = simulateDrive({
    durationSeconds: 40_000,
    speedMps: 16,
    intervalSeconds: 2,
  });
  expect(countLinePoints(analyzePoints(points).lines)).toBeLessThanOrEqual(1000);
});

it('gives the same analysis for points added in two batches', () => {
  const points = createParkedRoute(900);
  expect(analyzePoints(points.slice(0, 2), points.slice(2))).toEqual(analyzePoints(points));
});

it('counts the distance under overlapping loads once', () => {
  const legs = [{ startedAt: 0, endedAt: 100, distanceM: 1000 }];
  const spans = [
    { startedAt: 10, endedAt: 50 },
    { startedAt: 30, endedAt: 60 },
  ];
  expect(computeDistanceShare(legs, spans)).toBe(0.5);
});
