import { createFixFilter, filterFixes } from '../../src/simulation/fixFilter';
import { createTripSimulator } from '../../src/simulation/tripSimulator';
import { computeBatteryResult } from '../../src/simulation/tripResult';
import {
  MILD_CLIMATE,
  WINTER_CLIMATE,
  buildCruiseFixes,
  buildFix,
  buildFixesFromSpeeds,
  overrideFix,
  simulateFixes,
} from '../support/fixBuilders';
import { TEST_CAR } from '../support/testCar';
import { simulateTrip } from '../support/simulateTrip';

const CONDITIONS = {
  vehicle: TEST_CAR,
  climate: MILD_CLIMATE,
  batteryStartPct: 100,
};

// (196.2 N rolling + 241.5 N drag) × 25 m/s / 0.9 + 300 W = 12,458 W.
describe('100 s at 25 m/s', () => {
  const fixes = buildCruiseFixes({ speedMs: 25, durationS: 100 });
  const insertFix = fix => [...fixes.slice(0, 51), fix, ...fixes.slice(51)];

  test.each([
    ['no fault', fixes],
    ['one speed of 0', overrideFix(fixes, 50, { speedMs: 0 })],
    ['one speed of -1', overrideFix(fixes, 50, { speedMs: -1 })],
    ['every speed 0', fixes.map(fix => ({ ...fix, speedMs: 0 }))],
    ['one altitude of 0', overrideFix(fixes, 50, { altM: 0 })],
    ['one position at 0°, 0°', overrideFix(fixes, 50, { lat: 0, lon: 0 })],
    ['a duplicate timestamp', insertFix(fixes[50])],
    ['a backward timestamp', overrideFix(fixes, 50, { t: 45 })],
  ])('gives 2,500 m, 346.1 Wh and no gain with %s', (_, inputFixes) => {
    const { totals } = simulateFixes(inputFixes);

    expect(totals.distanceM).toBeCloseTo(2500, 0);
    expect(totals.energyWh).toBeCloseTo(346.1, 0);
    expect(totals.elevGainM).toBe(0);
  });

  test('stores the power and the cumulative energy with each point', () => {
    const { trackPoints } = simulateFixes(fixes);

    expect(trackPoints[0]).toMatchObject({ powerW: 0, cumWh: 0 });
    expect(trackPoints[50]).toMatchObject({ powerW: 12458, cumWh: 173 });
    expect(trackPoints[100]).toMatchObject({ powerW: 12458, cumWh: 346.1 });
  });

  test('uses 485.0 Wh at -10 °C with heating', () => {
    const { totals } = simulateFixes(fixes, { climate: WINTER_CLIMATE });

    expect(totals.energyWh).toBeCloseTo(485, 1);
  });
});

describe('250 s at 20 m/s down a 6% grade', () => {
  const { trackPoints, totals } = simulateFixes(
    buildCruiseFixes({ speedMs: 20, durationS: 250, grade: -0.06 }),
  );

  test('regenerates 10.1 kW once the altitude is smoothed', () => {
    expect(trackPoints[100].powerW / 1000).toBeCloseTo(-10.1, 1);
  });

  test('has a negative consumption and no range', () => {
    const result = computeBatteryResult(totals, CONDITIONS);

    expect(result.whPerKm).toBeLessThan(0);
    expect(result).toMatchObject({ rangeLeftKm: null, fullRangeKm: null });
  });
});

test('conserves energy from rest to 14 m/s and back in a lossless vehicle', () => {
  const vehicle = {
    ...TEST_CAR,
    cd: 0,
    crr: 0,
    drivetrainEff: 1,
    regenEff: 1,
    auxKw: 0,
  };
  const speedsMs = [0, 0, 2, 4, 6, 8, 10, 12, 14, 12, 10, 8, 6, 4, 2, 0];

  const { totals } = simulateFixes(buildFixesFromSpeeds(speedsMs), { vehicle });

  // ½ × 2,000 kg × (14 m/s)² = 54.44 Wh.
  expect(totals.peakEnergyWh).toBeCloseTo(54.44);
  expect(totals.regenWh).toBeCloseTo(54.44);
  expect(totals.energyWh).toBeCloseTo(0, 9);
});

test('charges only the auxiliary load for 600 s of stationary drift', () => {
  const fixes = Array.from({ length: 601 }, (_, t) =>
    buildFix({ t, speedMs: 0.4, northM: (t % 2) * 5 }),
  );

  expect(simulateFixes(fixes).totals).toMatchObject({
    distanceM: 0,
    energyWh: expect.closeTo(50),
    stops: 0,
  });
});

describe('200 s at 25 m/s with no fix between t = 40 and t = 160', () => {
  const fixes = buildCruiseFixes({ speedMs: 25, durationS: 200 }).filter(
    ({ t }) => t <= 40 || t >= 160,
  );

  test('bridges the gap at the average speed', () => {
    expect(simulateFixes(fixes).totals).toMatchObject({
      distanceM: expect.closeTo(5000, 0),
      energyWh: expect.closeTo(692.1, 0),
      gapDistanceM: expect.closeTo(3000, 0),
      stops: 0,
    });
  });

  test('draws the climate load during the gap', () => {
    const { totals } = simulateFixes(fixes, { climate: WINTER_CLIMATE });

    // 692.1 Wh + 5 kW × 200 s.
    expect(totals.energyWh).toBeCloseTo(969.9, 0);
  });
});

describe('two drives of 1 km around a 600 s pause that moves 5 km', () => {
  function recordTrip() {
    const cruise = { speedMs: 10, durationS: 100 };
    const filter = createFixFilter();
    const simulator = createTripSimulator(TEST_CAR, MILD_CLIMATE);
    const recordFix = fix => simulator.addPoint(filter.filterFix(fix));

    const pointsBefore = buildCruiseFixes(cruise).map(recordFix);
    filter.startSegment(700);
    const pointsAfter = buildCruiseFixes({
      ...cruise,
      startT: 700,
      startNorthM: 6000,
    }).map(recordFix);
    return {
      trackPoints: [...pointsBefore, ...pointsAfter],
      totals: simulator.getTotals(),
    };
  }

  test('records 2 km and 200 s', () => {
    expect(recordTrip().totals).toMatchObject({
      distanceM: 2000,
      durationS: 200,
    });
  });

  test('replays as 2 km and 200 s', () => {
    const { trackPoints } = recordTrip();

    const { totals } = simulateTrip(trackPoints, TEST_CAR, MILD_CLIMATE);

    expect(totals).toMatchObject({ distanceM: 2000, durationS: 200 });
  });
});

test('finds 10 kWh insufficient when a climb uses 12 and the descent returns 4', () => {
  // The climb draws 34.2 kW and the descent returns 10.1 kW.
  const climb = buildCruiseFixes({ speedMs: 20, durationS: 1263, grade: 0.06 });
  const descent = buildCruiseFixes({
    speedMs: 20,
    durationS: 1430,
    grade: -0.06,
    startT: 1263,
    startNorthM: 1263 * 20,
    startAltM: climb.at(-1).altM,
  });
  const vehicle = { ...TEST_CAR, usableBatteryKwh: 10 };

  const { totals } = simulateFixes([...climb, ...descent.slice(1)]);
  const result = computeBatteryResult(totals, { ...CONDITIONS, vehicle });

  expect(totals.peakEnergyWh / 1000).toBeCloseTo(12, 1);
  expect(totals.energyWh / 1000).toBeCloseTo(8, 1);
  expect(result.insufficient).toBe(true);
});

describe('getReading', () => {
  function getLastReading(fixes) {
    const simulator = createTripSimulator(TEST_CAR, MILD_CLIMATE);
    filterFixes(fixes).forEach(simulator.addPoint);
    return simulator.getReading();
  }

  test('returns the speed and power of the last step', () => {
    const fixes = buildFixesFromSpeeds([25, 25]);

    expect(getLastReading(fixes)).toEqual({
      speedMs: 25,
      powerW: expect.closeTo(12458, 0),
    });
  });

  test('returns null at the first point', () => {
    expect(getLastReading([buildFix()])).toBeNull();
  });

  test('returns null after a gap', () => {
    const fixes = [buildFix(), buildFix({ t: 60, northM: 1500 })];

    expect(getLastReading(fixes)).toBeNull();
  });
});
