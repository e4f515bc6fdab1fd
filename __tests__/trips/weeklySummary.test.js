import { createTimestamp, getTripDayKey } from '../../src/trips/tripTime';
import { getWeekStartKey, summarizeWeek } from '../../src/trips/weeklySummary';

function createTrip(dayKey, distanceM, energyWh) {
  return {
    startedAt: `${dayKey}T08:00:00.000+01:00`,
    distanceM,
    energyWh,
    priceSnapshot: 0.3,
    carbonSnapshot: 400,
    currency: 'EUR',
  };
}

test('a timestamp holds the local day and the exact instant', () => {
  const startMillis = new Date(2027, 0, 4, 0, 30).getTime();
  const startedAt = createTimestamp(startMillis);
  expect([getTripDayKey({ startedAt }), Date.parse(startedAt)]).toEqual([
    '2027-01-04',
    startMillis,
  ]);
});

// 2027-01-03T22:30Z, 2027-01-03T23:30Z and 2026-10-25T22:30Z, as recorded in Berlin.
test.each([
  ['2027-01-03T23:30:00.000+01:00', 2026, 53],
  ['2027-01-04T00:30:00.000+01:00', 2027, 1],
  ['2026-10-25T23:30:00.000+01:00', 2026, 43],
])('a trip started at %s is in %d-W%d', (startedAt, isoWeekYear, isoWeek) => {
  const trip = { ...createTrip('', 5000, 800), startedAt };
  const week = summarizeWeek([trip], getWeekStartKey(getTripDayKey(trip)));
  expect(week).toMatchObject({
    isoWeekYear,
    isoWeek,
    totals: { tripCount: 1 },
  });
});

test('sums the energy of each day from Monday to Sunday', () => {
  const trips = [
    '2027-01-03',
    '2027-01-04',
    '2027-01-04',
    '2027-01-10',
    '2027-01-11',
  ].map(dayKey => createTrip(dayKey, 5000, 1000));
  const { days } = summarizeWeek(trips, '2027-01-04');
  expect(days.map(day => day.energyWh)).toEqual([2000, 0, 0, 0, 0, 0, 1000]);
});

test('ranks only trips of at least 1 km', () => {
  const bestTrip = createTrip('2027-01-05', 10000, 1200);
  const worstTrip = createTrip('2027-01-06', 1000, 200);
  const week = summarizeWeek(
    [worstTrip, createTrip('2027-01-07', 900, 900), bestTrip],
    '2027-01-04',
  );
  expect(week).toMatchObject({ bestTrip, worstTrip });
});
