import fc from 'fast-check';
import { compareVehicles } from '../../src/simulation/comparison';
import { createFixFilter } from '../../src/simulation/fixFilter';
import { buildSteps } from '../../src/simulation/motionStep';
import { computeBatteryResult } from '../../src/simulation/tripResult';
import { createTripSimulator } from '../../src/simulation/tripSimulator';
import {
  WINTER_CLIMATE,
  buildFix,
  buildFixesFromSpeeds,
  simulateFixes,
} from '../support/fixBuilders';
import { TEST_CAR } from '../support/testCar';
import { simulateTrip } from '../support/simulateTrip';

const RUN_OPTIONS = { seed: 27, numRuns: 300 };
const CONDITIONS = {
  vehicle: TEST_CAR,
  climate: WINTER_CLIMATE,
  batteryStartPct: 80,
  pricePerKwh: 0.3,
};

// fc.double clusters near 0, so uniform values come from integers.
const createUniformArbitrary = (min, max) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map(value => value / 1e4);

const mixArbitraries = (common, rare) =>
  fc.oneof({ arbitrary: common, weight: 9 }, { arbitrary: rare, weight: 1 });

const corruptFieldsArbitrary = fc.dictionary(
  fc.constantFrom('t', 'lat', 'lon', 'speedMs', 'altM', 'accuracyM'),
  fc.oneof(
    fc.double(),
    fc.constantFrom(null, undefined, NaN, Infinity, 0, -0, -1),
  ),
);

// Events are relative to the previous fix, so that most fixes pass the filter.
const eventsArbitrary = fc.array(
  fc.record({
    intervalS: mixArbitraries(
      createUniformArbitrary(0, 3),
      createUniformArbitrary(-100, 2500),
    ),
    travelM: mixArbitraries(
      createUniformArbitrary(0, 40),
      createUniformArbitrary(-500, 500),
    ),
    speedMs: fc.option(createUniformArbitrary(-1, 45)),
    altM: fc.option(createUniformArbitrary(-20, 60)),
    corruptFields: mixArbitraries(fc.constant({}), corruptFieldsArbitrary),
    isResume: mixArbitraries(fc.constant(false), fc.boolean()),
  }),
  { maxLength: 120, size: 'max' },
);

function recordEvents(events) {
  const filter = createFixFilter();
  const simulator = createTripSimulator(TEST_CAR, WINTER_CLIMATE);
  const trackPoints = [];
  let t = 0;
  let northM = 0;
  events.forEach(({ speedMs, altM, ...event }) => {
    t += event.intervalS;
    northM += event.travelM;
    if (event.isResume) {
      filter.startSegment(t);
    }
    const point = filter.filterFix(
      buildFix({ t, northM, speedMs, altM, ...event.corruptFields }),
    );
    if (point) {
      trackPoints.push(simulator.addPoint(point));
    }
  });
  return { trackPoints, totals: simulator.getTotals() };
}

function assertForAnyRecording(assertRecording) {
  fc.assert(
    fc.property(eventsArbitrary, events =>
      assertRecording(recordEvents(events)),
    ),
    RUN_OPTIONS,
  );
}

function listNonFiniteFields(object) {
  return Object.entries(object).filter(
    ([, value]) => typeof value === 'number' && !Number.isFinite(value),
  );
}

test('any fix sequence gives finite totals and results', () => {
  assertForAnyRecording(({ totals }) => {
    const result = computeBatteryResult(totals, CONDITIONS);

    expect(listNonFiniteFields({ ...totals, ...result })).toEqual([]);
  });
});

test('replaying the stored points equals the live result exactly', () => {
  assertForAnyRecording(recording => {
    const storedPoints = JSON.parse(JSON.stringify(recording.trackPoints));

    expect(simulateTrip(storedPoints, TEST_CAR, WINTER_CLIMATE)).toEqual(
      recording,
    );
  });
});

test('the comparison gives the recorded vehicle its live energy exactly', () => {
  assertForAnyRecording(({ trackPoints, totals }) => {
    const steps = buildSteps(trackPoints);

    const [result] = compareVehicles(steps, [TEST_CAR], CONDITIONS);

    expect(result.energyWh).toBe(totals.energyWh);
  });
});

test('no speed trace from rest on a level road creates energy', () => {
  const vehicle = { ...TEST_CAR, cd: 0, crr: 0, auxKw: 0 };
  const speedsArbitrary = fc.array(createUniformArbitrary(0, 45), {
    maxLength: 60,
    size: 'max',
  });

  fc.assert(
    fc.property(speedsArbitrary, speedsMs => {
      const fixes = buildFixesFromSpeeds([0, 0, ...speedsMs]);

      const { totals } = simulateFixes(fixes, { vehicle });

      expect(totals.energyWh).toBeGreaterThanOrEqual(0);
    }),
    RUN_OPTIONS,
  );
});
