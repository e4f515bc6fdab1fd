import { compareVehicles } from '../../src/simulation/comparison';
import { filterFixes } from '../../src/simulation/fixFilter';
import { buildSteps } from '../../src/simulation/motionStep';
import {
  MILD_CLIMATE,
  WINTER_CLIMATE,
  buildCruiseFixes,
} from '../support/fixBuilders';
import { TEST_CAR } from '../support/testCar';

const LIGHT_CAR = { ...TEST_CAR, id: 'light', massKg: 1200 };
const HEAVY_CAR = { ...TEST_CAR, id: 'heavy', massKg: 3000 };

function compareOnCruise(vehicles, { durationS = 100, ...conditions } = {}) {
  const fixes = buildCruiseFixes({ speedMs: 25, durationS });
  return compareVehicles(buildSteps(filterFixes(fixes)), vehicles, {
    climate: MILD_CLIMATE,
    batteryStartPct: 100,
    pricePerKwh: 0.3,
    ...conditions,
  });
}

const listVehicleIds = results => results.map(result => result.vehicleId);

test('gives the figures of 2.5 km at 25 m/s', () => {
  expect(compareOnCruise([TEST_CAR])).toEqual([
    {
      vehicleId: 'test-car',
      energyWh: expect.closeTo(346.1, 1),
      whPerKm: expect.closeTo(138.4, 1),
      cost: expect.closeTo(0.1038, 4),
      batteryPct: expect.closeTo(0.577, 3),
      fullRangeKm: expect.closeTo(433.4, 1),
      insufficient: false,
    },
  ]);
});

test('raises consumption and lowers range at -10 °C with heating', () => {
  const [result] = compareOnCruise([TEST_CAR], { climate: WINTER_CLIMATE });

  // 485.0 Wh over 2.5 km, from 55.8 kWh.
  expect(result.whPerKm).toBeCloseTo(194, 1);
  expect(result.fullRangeKm).toBeCloseTo(287.7, 1);
});

test('sorts the most efficient vehicle first', () => {
  const results = compareOnCruise([HEAVY_CAR, LIGHT_CAR, TEST_CAR]);

  expect(listVehicleIds(results)).toEqual(['light', 'test-car', 'heavy']);
});

test('keeps the input order for equal consumption', () => {
  const ids = Array.from({ length: 30 }, (_, index) => `car-${30 - index}`);

  const results = compareOnCruise(ids.map(id => ({ ...TEST_CAR, id })));

  expect(listVehicleIds(results)).toEqual(ids);
});

test('sorts a trip that is too short for a consumption', () => {
  const results = compareOnCruise([HEAVY_CAR, LIGHT_CAR], { durationS: 3 });

  expect(results).toMatchObject([
    { vehicleId: 'light', whPerKm: null },
    { vehicleId: 'heavy', whPerKm: null },
  ]);
});

test('tests each battery against the start level', () => {
  const smallBatteryCar = { ...TEST_CAR, id: 'small', usableBatteryKwh: 30 };

  const results = compareOnCruise([TEST_CAR, smallBatteryCar], {
    batteryStartPct: 1,
  });

  expect(results.map(result => result.insufficient)).toEqual([false, true]);
});
