import { filterFixes } from '../../src/simulation/fixFilter';
import { buildSteps } from '../../src/simulation/motionStep';
import {
  computeAverageSpeedMs,
  computeMotionTotals,
  isShortTrip,
} from '../../src/simulation/motionTotals';
import {
  buildCruiseFixes,
  buildFix,
  buildFixesFromSpeeds,
} from '../support/fixBuilders';

const computeTotals = fixes =>
  computeMotionTotals(buildSteps(filterFixes(fixes)));

describe('elevation', () => {
  test('ignores an altitude that oscillates by 2 m', () => {
    const fixes = buildCruiseFixes({ speedMs: 14, durationS: 600 }).map(
      fix => ({
        ...fix,
        altM: 100 + 2 * Math.sin((2 * Math.PI * fix.t) / 30),
      }),
    );

    expect(computeTotals(fixes)).toMatchObject({ elevGainM: 0, elevLossM: 0 });
  });

  test.each([
    [4.9, 0, 0],
    [5, 5, 0],
    [50, 50, 0],
    [-50, 0, 50],
  ])(
    'counts a change of %d m as gain %d and loss %d',
    (changeM, elevGainM, elevLossM) => {
      const fixes = buildCruiseFixes({ speedMs: 30, durationS: 40 }).map(fix =>
        fix.t < 20 ? fix : { ...fix, altM: fix.altM + changeM },
      );

      expect(computeTotals(fixes)).toMatchObject({ elevGainM, elevLossM });
    },
  );

  test('ignores the height change between segments', () => {
    const cruise = { speedMs: 10, durationS: 20 };
    const fixes = [
      ...buildCruiseFixes(cruise),
      ...buildCruiseFixes({ ...cruise, startT: 4000, startAltM: 900 }),
    ];

    expect(computeTotals(fixes).elevGainM).toBe(0);
  });
});

describe('stops', () => {
  test.each([
    ['2 s at rest', [2, 2, 0, 0, 2], 0],
    ['3 s at rest', [2, 2, 0, 0, 0, 2], 1],
    ['7 s at rest', [2, 2, 0, 0, 0, 0, 0, 0, 0, 2], 1],
    ['3 s at rest twice', [2, 2, 0, 0, 0, 2, 0, 0, 0], 2],
    ['the time before the first movement', [0, 0, 0, 0, 0, 2, 2], 0],
  ])('counts the stops in %s', (_, speedsMs, expected) => {
    expect(computeTotals(buildFixesFromSpeeds(speedsMs)).stops).toBe(expected);
  });

  test.each([
    ['four fixes in 2 s', [1.5, 2, 2.5, 3], 0],
    ['two fixes in 10 s', [6, 11], 1],
    ['one fix after 60 s', [61], 1],
  ])('counts by time for %s at rest', (_, timesS, expected) => {
    const fixes = [
      ...buildFixesFromSpeeds([2, 2]),
      ...timesS.map(t => buildFix({ t, northM: 3 })),
    ];

    expect(computeTotals(fixes).stops).toBe(expected);
  });

  test('does not count a segment that starts at rest', () => {
    const fixes = [
      ...buildFixesFromSpeeds([2, 2]),
      ...buildCruiseFixes({ speedMs: 0, durationS: 10, startT: 4000 }),
    ];

    expect(computeTotals(fixes).stops).toBe(0);
  });
});

test('excludes stationary steps from movingS', () => {
  const fixes = buildFixesFromSpeeds([2, 2, 0, 0, 0, 2]);

  expect(computeTotals(fixes)).toMatchObject({ durationS: 5, movingS: 3 });
});

test.each([
  [{ distanceM: 1000, durationS: 80 }, 12.5],
  [{ distanceM: 0, durationS: 0 }, null],
])('computeAverageSpeedMs(%j) is %j', (totals, expected) => {
  expect(computeAverageSpeedMs(totals)).toBe(expected);
});

test.each([
  [{ distanceM: 99, durationS: 30 }, true],
  [{ distanceM: 100, durationS: 29 }, true],
  [{ distanceM: 100, durationS: 30 }, false],
])('isShortTrip(%j) is %j', (totals, expected) => {
  expect(isShortTrip(totals)).toBe(expected);
});
