import { computeYearlySavings } from '../../src/simulation/yearlySavings';

const OPTIONS = {
  pricePerKwh: 0.3,
  carbonGPerKwh: 400,
  currentCar: {
    fuelType: 'petrol',
    litresPer100Km: 7,
    pricePerLitre: 2,
    yearlyDistanceKm: 10000,
  },
};
// 1,770 kWh a year from the battery is 2,000 kWh from the wall.
const DRIVING = { distanceM: 100000, recordedEnergyWh: 17700 };

test('includes charging losses in the electric figures', () => {
  expect(computeYearlySavings(DRIVING, OPTIONS).electric).toEqual({
    cost: expect.closeTo(600),
    co2G: expect.closeTo(800000),
  });
});

test('subtracts the electric figures from those of 700 litres of petrol', () => {
  expect(computeYearlySavings(DRIVING, OPTIONS).savings).toEqual({
    cost: expect.closeTo(800),
    co2G: expect.closeTo(700 * 2353 - 800000),
  });
});

test('does not extend a net descent to a year', () => {
  expect(
    computeYearlySavings({ ...DRIVING, recordedEnergyWh: -500 }, OPTIONS),
  ).toBeNull();
});
