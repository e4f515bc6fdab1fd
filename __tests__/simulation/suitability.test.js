import { CLIMATE_PRESETS } from '../../src/simulation/climateLoad';
import {
  convertPhasesToRows,
  convertRowsToFixes,
} from '../../src/simulation/scriptedTrace';
import {
  assessDays,
  assessVehicle,
  rankAssessments,
} from '../../src/simulation/suitability';
import { selectTrips } from '../../src/store/slices/tripsSlice';
import { replayDrivingDays } from '../../src/trips/drivingDays';
import { createTimeSlicer } from '../../src/utils/timeSlicer';
import { TEST_CAR } from '../support/testCar';
import { createTestRuntime } from '../support/testRuntime';
import { saveTestTrips } from '../support/testTrips';

async function assessTestCar(tripDescriptions, options) {
  const runtime = await createTestRuntime();
  await saveTestTrips(runtime, tripDescriptions);
  const { drivingDays } = await replayDrivingDays(
    selectTrips(runtime.store.getState()),
    {
      vehicles: [TEST_CAR],
      replayCache: new Map(),
      loadPoints: runtime.loadPoints,
      slicer: createTimeSlicer(),
      reportProgress: jest.fn(),
    },
  );
  const parameters = [
    drivingDays,
    TEST_CAR,
    { batteryStartPct: 100, reservePct: 10, ...options },
  ];
  return { ...assessVehicle(...parameters), days: assessDays(...parameters) };
}

const getStatuses = ({ days }) => days.map(day => day.status);

test('two 40 kWh trips on one day need a charging stop in a 60 kWh vehicle', async () => {
  const assessment = await assessTestCar([
    { energyKwh: 40, hour: 6 },
    { energyKwh: 40, hour: 15 },
  ]);
  expect(getStatuses(assessment)).toEqual(['chargingStop']);
});

test('two 40 kWh trips on two days are covered', async () => {
  const assessment = await assessTestCar([
    { energyKwh: 40, daysAgo: 1 },
    { energyKwh: 40 },
  ]);
  expect(getStatuses(assessment)).toEqual(['covered', 'covered']);
});

test('a day that dips into the reserve from the start level is tight', async () => {
  const { hardestDay } = await assessTestCar([{ energyKwh: 27 }], {
    batteryStartPct: 50,
  });
  expect(hardestDay).toMatchObject({
    status: 'tight',
    lowestLevelPct: expect.closeTo(5, 1),
  });
});

test('judges a mountain pass at its summit', async () => {
  const phases = [8, -8].map(gradePct => ({
    durationS: 1200,
    speedKmh: 60,
    gradePct,
  }));
  const fixes = convertRowsToFixes(
    convertPhasesToRows(phases, { startSpeedKmh: 60 }),
  );

  const { hardestDay } = await assessTestCar([{ fixes }], {
    batteryStartPct: 15,
    reservePct: 0,
  });

  expect(hardestDay.energyWh).toBeLessThan(9000);
  expect(hardestDay.status).toBe('chargingStop');
});

test('a full battery stores nothing from a morning descent', async () => {
  const { hardestDay } = await assessTestCar([
    { hour: 6, durationS: 900, gradePct: -7 },
    { hour: 9, energyKwh: 30 },
  ]);
  expect(hardestDay.lowestLevelPct).toBeCloseTo(50, 1);
});

test('winter adds 5 kW of heating and reduces the capacity to 55.8 kWh', async () => {
  const { hardestDay } = await assessTestCar([{ durationS: 3600 }], {
    climateOverride: CLIMATE_PRESETS.winter,
  });
  expect(hardestDay.usedPct).toBeCloseTo(((12.458 + 5) / 55.8) * 100, 1);
});

test("the energy behind yearly figures keeps the trips' own weather", async () => {
  const { recordedEnergyWh } = await assessTestCar([{ durationS: 3600 }], {
    climateOverride: CLIMATE_PRESETS.winter,
  });
  expect(recordedEnergyWh).toBeCloseTo(12458, 0);
});

test('ranks by charging stops, then tight days, then cost', () => {
  const expected = [
    [0, 0, 8],
    [0, 0, 9],
    [0, 2, 5],
    [1, 0, 1],
  ].map(([chargingStopDayCount, tightDayCount, energyWh]) => ({
    chargingStopDayCount,
    tightDayCount,
    energyWh,
  }));
  expect(rankAssessments([...expected].reverse())).toEqual(expected);
});
