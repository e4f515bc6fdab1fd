import { computeAxisTicks } from '../../src/components/charts/chartGeometry';

test.each([
  [
    [180, 280],
    [150, 200, 250, 300],
  ],
  [
    [500, 500],
    [500, 510, 520, 530],
  ],
  [
    [-12, 30],
    [-20, 0, 20, 40],
  ],
])('encloses %j in round ticks that span at least 30', (values, expected) => {
  expect(computeAxisTicks(values, 30)).toEqual(expected);
});
