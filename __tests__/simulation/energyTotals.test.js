import { computeEnergyTotals } from '../../src/simulation/energyTotals';
import { WINTER_CLIMATE } from '../support/fixBuilders';
import { TEST_CAR } from '../support/testCar';

// Brakes beyond the 60 kW cap for a thousandth of an hour, so 1 kW is 1 Wh.
const BRAKING_STEP = {
  durationS: 3.6,
  meanSpeedMs: 25,
  accelerationMs2: -4,
  slopeSin: 0,
  slopeCos: 1,
};
const totals = computeEnergyTotals([BRAKING_STEP], TEST_CAR, WINTER_CLIMATE);

test('adds the auxiliary and climate load after the regeneration cap', () => {
  expect(totals.energyWh).toBeCloseTo(-60 + 0.3 + 5);
});

test('counts regenWh before the auxiliary and climate load', () => {
  expect(totals.regenWh).toBeCloseTo(60);
});

test('keeps the peak at 0 while the energy is negative', () => {
  expect(totals.peakEnergyWh).toBe(0);
});
