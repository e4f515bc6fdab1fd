import { computeTripResult } from '../../src/simulation/tripResult';
import { MILD_CLIMATE, WINTER_CLIMATE } from '../support/fixBuilders';
import { TEST_CAR } from '../support/testCar';

/** The result of 50 km in the 60 kWh test car. `fields` override the trip's. */
function computeResult({ energyWh = 10000, ...fields } = {}) {
  return computeTripResult({
    distanceM: 50000,
    energyWh,
    peakEnergyWh: Math.max(energyWh, 0),
    vehicleSnapshot: TEST_CAR,
    climate: MILD_CLIMATE,
    batteryStartPct: 100,
    priceSnapshot: 0.3,
    carbonSnapshot: 400,
    ...fields,
  });
}

test('derives every figure of 10 kWh over 50 km', () => {
  expect(computeResult()).toEqual({
    whPerKm: 200,
    batteryPct: expect.closeTo(16.67),
    batteryLevelPct: expect.closeTo(83.33),
    remainingWh: expect.closeTo(50000),
    rangeLeftKm: expect.closeTo(250),
    fullRangeKm: 300,
    insufficient: false,
    cost: 3,
    co2G: 4000,
  });
});

test('applies the start level to the range left but not to the full range', () => {
  expect(computeResult({ batteryStartPct: 50 })).toMatchObject({
    rangeLeftKm: expect.closeTo(100),
    fullRangeKm: 300,
  });
});

describe('with the capacity reduced to 55.8 kWh at -10 °C', () => {
  test('derives the battery figures and both ranges from it', () => {
    expect(computeResult({ climate: WINTER_CLIMATE })).toMatchObject({
      batteryPct: expect.closeTo(17.92),
      remainingWh: expect.closeTo(45800),
      rangeLeftKm: expect.closeTo(229),
      fullRangeKm: expect.closeTo(279),
    });
  });

  test('is insufficient for 58 kWh', () => {
    const result = computeResult({ energyWh: 58000, climate: WINTER_CLIMATE });

    expect(result.insufficient).toBe(true);
  });
});

test.each([
  [30000, false],
  [30001, true],
])(
  'with 30 kWh at the start and a peak of %d Wh, insufficient is %j',
  (peakEnergyWh, expected) => {
    const result = computeResult({ peakEnergyWh, batteryStartPct: 50 });

    expect(result.insufficient).toBe(expected);
  },
);

test('keeps an insufficient battery at 0% after regeneration', () => {
  expect(computeResult({ peakEnergyWh: 61000 })).toMatchObject({
    batteryLevelPct: 0,
    remainingWh: 0,
    rangeLeftKm: 0,
  });
});

test('lets the battery used exceed 100%', () => {
  expect(computeResult({ energyWh: 90000 })).toMatchObject({
    batteryPct: 150,
    batteryLevelPct: 0,
  });
});

test('clamps the battery level to 100%', () => {
  expect(computeResult({ energyWh: -3000 })).toMatchObject({
    batteryLevelPct: 100,
    remainingWh: 60000,
  });
});

test('keeps the sign of negative energy', () => {
  expect(computeResult({ energyWh: -3000 })).toMatchObject({
    whPerKm: -60,
    batteryPct: -5,
    cost: expect.closeTo(-0.9),
    co2G: -1200,
  });
});

test.each([
  [0, null],
  [99, null],
  [100, 200],
])('the consumption of 20 Wh over %d m is %j', (distanceM, expected) => {
  expect(computeResult({ energyWh: 20, distanceM }).whPerKm).toBe(expected);
});

test.each([
  { energyWh: 200, distanceM: 999 },
  { energyWh: 29, distanceM: 1000 },
])('has no range for $energyWh Wh over $distanceM m', totals => {
  expect(computeResult(totals)).toMatchObject({
    rangeLeftKm: null,
    fullRangeKm: null,
  });
});

test('has a range for 30 Wh over 1000 m', () => {
  const result = computeResult({ energyWh: 30, distanceM: 1000 });

  expect(result.fullRangeKm).toBe(2000);
});
