import { computeDistanceM, movePosition } from '../../src/simulation/geodesy';

// A great circle on a sphere with a radius of 6,371 km is 40,030,174 m long.
test.each([
  [
    'one degree of latitude',
    { lat: 48, lon: 11 },
    { lat: 49, lon: 11 },
    111195,
  ],
  [
    '0.01° of longitude at 60° S',
    { lat: -60, lon: 0 },
    { lat: -60, lon: 0.01 },
    556,
  ],
  ['antipodes', { lat: 0, lon: -90 }, { lat: 0, lon: 90 }, 20015087],
])('measures %s', (_, from, to, expectedM) => {
  expect(computeDistanceM(from, to)).toBeCloseTo(expectedM, 0);
});

test.each([
  ['north', 0, 60.001, 10],
  ['east', Math.PI / 2, 60, 10.002],
])('moves a position 111.2 m %s', (_, headingRad, lat, lon) => {
  expect(movePosition({ lat: 60, lon: 10 }, 111.195, headingRad)).toEqual({
    lat: expect.closeTo(lat, 7),
    lon: expect.closeTo(lon, 7),
  });
});
