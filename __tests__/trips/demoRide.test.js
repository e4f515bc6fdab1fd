import referenceVehicles from '../../src/data/referenceVehicles.json';
import { CLIMATE_PRESETS } from '../../src/simulation/climateLoad';
import { buildDemoFrames } from '../../src/trips/demoRide';

test.each(referenceVehicles)(
  '$name regenerates on the whole descent with heating at −10 °C',
  vehicle => {
    const descent = buildDemoFrames({
      vehicle,
      climate: CLIMATE_PRESETS.winter,
    }).filter(frame => frame.phase === 'descent');
    expect(descent.map(frame => frame.reading.powerW < 0)).toEqual(
      Array(8).fill(true),
    );
  },
);

test('plays 30 seconds in four phases', () => {
  const phases = buildDemoFrames({
    vehicle: referenceVehicles[0],
    climate: CLIMATE_PRESETS.mild,
  }).map(frame => frame.phase);
  expect(phases).toHaveLength(30);
  expect([...new Set(phases)]).toEqual([
    'pullingAway',
    'cruising',
    'hill',
    'descent',
  ]);
});
