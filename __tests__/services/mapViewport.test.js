import { computeViewport } from '../../src/services/mapViewport';

const SIZE = { width: 400, height: 200 };

test('fits a northbound route to three quarters of the height', () => {
  const route = [
    { lat: 59.7, lon: 10 },
    { lat: 60.3, lon: 10 },
  ];

  expect(computeViewport(route, SIZE).region).toEqual({
    latitude: expect.closeTo(60),
    longitude: expect.closeTo(10),
    latitudeDelta: expect.closeTo(0.8),
    // Twice the height, and a degree of longitude is half as long at 60°.
    longitudeDelta: expect.closeTo(3.2),
  });
});

test('centres a route that crosses the antimeridian', () => {
  const route = [
    { lat: 0, lon: 179.9 },
    { lat: 0, lon: -179.5 },
  ];

  expect(computeViewport(route, SIZE).region).toMatchObject({
    longitude: expect.closeTo(-179.8),
    longitudeDelta: expect.closeTo(0.8),
  });
});

test('shows about 445 m around a car that has not moved', () => {
  const position = { lat: 48, lon: 11 };

  const { metresPerPoint } = computeViewport([position, position], SIZE);

  expect(metresPerPoint * SIZE.height).toBeCloseTo(445, 0);
});
