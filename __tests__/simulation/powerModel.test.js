import {
  computeConstantLoadW,
  computeTractionPowerW,
} from '../../src/simulation/powerModel';
import { WINTER_CLIMATE } from '../support/fixBuilders';
import { TEST_CAR } from '../support/testCar';

// At 20 m/s the test car has 196.2 N of rolling resistance and 154.56 N of drag.
const LEVEL_STEP = {
  meanSpeedMs: 20,
  accelerationMs2: 0,
  slopeSin: 0,
  slopeCos: 1,
};

test('divides positive wheel power by the drivetrain efficiency', () => {
  // 350.76 N × 20 m/s / 0.9
  expect(computeTractionPowerW(LEVEL_STEP, TEST_CAR)).toBeCloseTo(7794.67);
});

test('adds the force that accelerates the mass', () => {
  const step = { ...LEVEL_STEP, accelerationMs2: 1 };

  // (2,000 + 350.76) N × 20 m/s / 0.9
  expect(computeTractionPowerW(step, TEST_CAR)).toBeCloseTo(52239.11);
});

test('splits the weight into grade force and rolling load on a slope', () => {
  const step = { ...LEVEL_STEP, slopeSin: 0.28, slopeCos: 0.96 };

  // (5,493.6 + 188.352 + 154.56) N × 20 m/s / 0.9
  expect(computeTractionPowerW(step, TEST_CAR)).toBeCloseTo(129700.27);
});

test('multiplies negative wheel power by both efficiencies', () => {
  const step = { ...LEVEL_STEP, accelerationMs2: -1 };

  // (-2,000 + 350.76) N × 20 m/s × 0.9 × 0.7
  expect(computeTractionPowerW(step, TEST_CAR)).toBeCloseTo(-20780.42);
});

test('caps regeneration at 60 kW for 2 t', () => {
  const step = { ...LEVEL_STEP, accelerationMs2: -4 };

  expect(computeTractionPowerW(step, TEST_CAR)).toBe(-60000);
});

test('sums the auxiliary and climate load', () => {
  expect(computeConstantLoadW(TEST_CAR, WINTER_CLIMATE)).toBe(5300);
});
