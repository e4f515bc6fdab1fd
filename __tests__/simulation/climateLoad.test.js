import {
  CLIMATE_PRESETS,
  computeCapacityKwh,
  computeClimateLoadW,
} from '../../src/simulation/climateLoad';
import { TEST_CAR } from '../support/testCar';

test.each([
  [30, 0],
  [18, 0],
  [10, 2000],
  [-2, 5000],
  [-30, 5000],
])('heating at %d °C draws %d W', (outsideC, expected) => {
  const climate = { outsideC, heating: true, ac: false };

  expect(computeClimateLoadW(climate)).toBe(expected);
});

test.each([
  [0, 0],
  [22, 0],
  [30, 1200],
  [42, 3000],
  [50, 3000],
])('AC at %d °C draws %d W', (outsideC, expected) => {
  const climate = { outsideC, heating: false, ac: true };

  expect(computeClimateLoadW(climate)).toBe(expected);
});

test.each([-10, 35])(
  'draws nothing at %d °C with heating and AC off',
  outsideC => {
    expect(computeClimateLoadW({ outsideC, heating: false, ac: false })).toBe(
      0,
    );
  },
);

test.each([
  ['winter', 5000],
  ['mild', 0],
  ['summer', 1950],
])('the %s preset draws %d W', (presetName, expected) => {
  expect(computeClimateLoadW(CLIMATE_PRESETS[presetName])).toBe(expected);
});

test.each([
  [20, 60],
  [0, 60],
  [-10, 55.8],
  [-30, 48],
])('a 60 kWh battery at %d °C holds %d kWh', (outsideC, expected) => {
  expect(computeCapacityKwh(TEST_CAR, { outsideC })).toBeCloseTo(expected, 9);
});
