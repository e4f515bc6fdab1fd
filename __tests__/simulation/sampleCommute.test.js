import referenceVehicles from '../../src/data/referenceVehicles.json';
import script from '../../src/data/sampleCommute.json';
import { computeEnergyTotals } from '../../src/simulation/energyTotals';
import { computeMotionTotals } from '../../src/simulation/motionTotals';
import {
  buildDrivingProfiles,
  buildSampleCommute,
} from '../../src/simulation/sampleCommute';
import { MILD_CLIMATE } from '../support/fixBuilders';

const LENGTHS_KM = Array.from({ length: 183 }, (_, index) => 18 + index);

const buildCommute = lengthKm => buildSampleCommute(script, lengthKm * 1000);
const listSpeedsKmh = steps => steps.map(step => step.speedMs * 3.6);

describe('at every length from 18 to 200 km', () => {
  const findMaxMagnitude = (steps, field) =>
    steps.reduce((max, step) => Math.max(max, Math.abs(step[field])), 0);
  const summaries = LENGTHS_KM.map(lengthKm => {
    const { steps } = buildCommute(lengthKm);
    return {
      lengthKm,
      errorM: Math.abs(computeMotionTotals(steps).distanceM - lengthKm * 1000),
      maxAccelerationMs2: findMaxMagnitude(steps, 'accelerationMs2'),
      maxSlopeSin: findMaxMagnitude(steps, 'slopeSin'),
    };
  });

  test('the distance equals the length to one decimal', () => {
    expect(summaries.filter(({ errorM }) => errorM >= 50)).toEqual([]);
  });

  test('the speed is continuous', () => {
    expect(
      summaries.filter(summary => summary.maxAccelerationMs2 > 2.5),
    ).toEqual([]);
  });

  test('the altitude is continuous', () => {
    expect(summaries.filter(summary => summary.maxSlopeSin > 0.08)).toEqual([]);
  });
});

test('stretches only the highway', () => {
  const [short, long] = [18, 200].map(lengthKm => {
    const { steps, highwayStartIndex, hillStartIndex } = buildCommute(lengthKm);
    return {
      citySteps: steps.slice(0, highwayStartIndex),
      hillStepCount: steps.length - hillStartIndex,
    };
  });

  expect(long).toEqual(short);
});

test('marks a city with five stops, a highway without any and a hill', () => {
  const { steps, highwayStartIndex, hillStartIndex } = buildCommute(40);

  const city = computeMotionTotals(steps.slice(0, highwayStartIndex));
  const highway = computeMotionTotals(
    steps.slice(highwayStartIndex, hillStartIndex),
  );
  const hill = computeMotionTotals(steps.slice(hillStartIndex));

  expect(city.stops).toBe(5);
  expect(highway.stops).toBe(0);
  expect(hill.elevGainM).toBeGreaterThan(80);
});

test('roughly doubles the energy of every vehicle from 20 to 40 km', () => {
  const commutes = [20, 40].map(buildCommute);

  const ratios = referenceVehicles.map(vehicle => {
    const [shortWh, longWh] = commutes.map(
      ({ steps }) => computeEnergyTotals(steps, vehicle, MILD_CLIMATE).energyWh,
    );
    return longWh / shortWh;
  });

  expect(Math.min(...ratios)).toBeGreaterThan(2);
  expect(Math.max(...ratios)).toBeLessThan(2.3);
});

describe('buildDrivingProfiles', () => {
  const { city, mixed, highway } = buildDrivingProfiles(script);

  test('drives the city at up to 60 km/h', () => {
    expect(Math.max(...listSpeedsKmh(city))).toBeCloseTo(60, 1);
  });

  test('drives the highway at 100 km/h or more from its first step', () => {
    expect(Math.min(...listSpeedsKmh(highway))).toBeCloseTo(100, 1);
  });

  test('starts and ends the mixed profile at rest', () => {
    expect([mixed[0].speedMs, mixed.at(-1).speedMs]).toEqual([0, 0]);
  });
});
