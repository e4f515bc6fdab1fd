import { computeHistoryTotals } from '../../src/trips/historyTotals';

const TRIP = {
  distanceM: 50000,
  energyWh: 10000,
  priceSnapshot: 0.3,
  currency: 'EUR',
  carbonSnapshot: 400,
};

test('keeps one cost total for each currency', () => {
  const { costs } = computeHistoryTotals([
    TRIP,
    { ...TRIP, priceSnapshot: 2.5, currency: 'SEK' },
  ]);
  expect(costs).toEqual([
    { currency: 'EUR', amount: 3 },
    { currency: 'SEK', amount: 25 },
  ]);
});

test('weights consumption by distance', () => {
  const trips = [
    { ...TRIP, distanceM: 2000, energyWh: 600 },
    { ...TRIP, distanceM: 98000, energyWh: 14700 },
  ];
  expect(computeHistoryTotals(trips).whPerKm).toBeCloseTo(153);
});

test('subtracts a trip that recovered energy', () => {
  expect(
    computeHistoryTotals([TRIP, { ...TRIP, energyWh: -2000 }]),
  ).toMatchObject({ energyWh: 8000, co2G: 3200 });
});
