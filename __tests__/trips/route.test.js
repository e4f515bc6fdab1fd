import { filterFixes } from '../../src/simulation/fixFilter';
import { projectRoute } from '../../src/trips/routeProjection';
import { sampleRoute, splitRouteIntoLines } from '../../src/trips/routeSampler';
import { buildSteadyFixes } from '../support/testTrips';

test('reduces a 10-hour track to at most 500 coordinates that reach its end', () => {
  const points = filterFixes(buildSteadyFixes({ durationS: 36000 }));
  const route = sampleRoute(points);
  expect(route.length).toBeLessThanOrEqual(500);
  expect(route.at(-1).lon).toBe(points.at(-1).lon);
});

test('leaves a wrong first position out of the route', () => {
  const [firstFix, ...fixes] = buildSteadyFixes({ durationS: 60 });
  const route = sampleRoute(
    filterFixes([{ ...firstFix, lat: 0, lon: 0 }, ...fixes]),
  );
  expect(Math.min(...route.map(({ lat }) => lat))).toBeGreaterThan(47);
});

test('draws no line across a pause', () => {
  const route = [0, 0, 1, 1].map((segmentIndex, lat) => ({
    lat,
    segmentIndex,
    isRegenerating: false,
  }));
  const lines = splitRouteIntoLines(route);
  expect(lines.map(line => line.coordinates.map(({ lat }) => lat))).toEqual([
    [0, 1],
    [2, 3],
  ]);
});

test('projects a route across the antimeridian from west to east', () => {
  const [start, end] = projectRoute(
    [
      { lat: 0, lon: 179.99 },
      { lat: 0, lon: -179.99 },
    ],
    { width: 100, height: 100, padding: 10 },
  );
  expect([start.x, end.x]).toEqual([expect.closeTo(10), expect.closeTo(90)]);
});
