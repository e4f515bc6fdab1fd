import { filterFixes } from '../../src/simulation/fixFilter';
import { buildSteps } from '../../src/simulation/motionStep';
import {
  buildCruiseFixes,
  buildFix,
  buildFixesFromSpeeds,
  overrideFix,
} from '../support/fixBuilders';

const convertToSteps = fixes => buildSteps(filterFixes(fixes));
const listField = (fixes, field) =>
  convertToSteps(fixes).map(step => step[field]);
const listSlopedSteps = fixes =>
  convertToSteps(fixes).filter(step => step.slopeSin !== 0);
const computeGrade = step => step.slopeSin / step.slopeCos;

describe('speed', () => {
  test.each([null, -1, 0])(
    'replaces a speed of %j with the displacement over the last 5 s',
    speedMs => {
      const fixes = buildFixesFromSpeeds([10, 11, 12, 13, 14, 15, 16, 17]);

      const step = convertToSteps(overrideFix(fixes, 7, { speedMs })).at(-1);

      // The mean of a linear change from 12 to 17 m/s.
      expect(step.speedMs).toBeCloseTo(14.5, 1);
    },
  );

  test.each([
    [2.8, 0],
    [3.2, 3.2],
  ])('reads a speed of 0 after %d m in 1 s as %d m/s', (northM, expected) => {
    const [step] = convertToSteps([buildFix(), buildFix({ t: 1, northM })]);

    expect(step.speedMs).toBeCloseTo(expected, 1);
  });

  test('measures displacement from the end of a gap', () => {
    const fixes = [
      buildFix(),
      buildFix({ t: 60 }),
      buildFix({ t: 61, northM: 3, speedMs: null }),
    ];

    expect(convertToSteps(fixes)[1].speedMs).toBeCloseTo(3, 1);
  });

  test.each([
    [40, 4],
    [2, -4],
  ])('limits a change from 20 to %d m/s to %d m/s²', (speedMs, expected) => {
    const fixes = buildFixesFromSpeeds([20, 20, speedMs]);

    expect(convertToSteps(fixes)[1]).toMatchObject({
      accelerationMs2: expected,
      speedMs: 20 + expected,
    });
  });

  test('treats a speed under 1 m/s as 0', () => {
    const fixes = buildFixesFromSpeeds([1, 1, 0.99]);

    expect(listField(fixes, 'speedMs')).toEqual([1, 0]);
  });

  test('takes the distance from the mean speed and the time between fixes', () => {
    const fixes = [
      ...buildFixesFromSpeeds([10, 10]),
      buildFix({ t: 3.5, speedMs: 14, northM: 55 }),
    ];

    expect(convertToSteps(fixes)[1]).toMatchObject({
      durationS: 2.5,
      meanSpeedMs: 12,
      distanceM: 30,
      accelerationMs2: 1.6,
    });
  });
});

describe('altitude', () => {
  // One metre of height a second, from 500 m.
  const climb = buildCruiseFixes({ speedMs: 20, durationS: 30, grade: 0.05 });

  test('averages the last 10 points', () => {
    expect(convertToSteps(climb).at(-1).altitudeM).toBeCloseTo(525.5);
  });

  test('drops points older than 10 s of moving time', () => {
    const fixes = climb.filter(({ t }) => t % 5 === 0);

    expect(convertToSteps(fixes).at(-1).altitudeM).toBeCloseTo(525);
  });

  test.each([null, 0])('treats an altitude of %j as missing', altM => {
    const fixes = buildFixesFromSpeeds([20, 20, 20]).map(fix => ({
      ...fix,
      altM,
    }));

    expect(listField(fixes, 'altitudeM')).toEqual([null, null]);
  });

  test('uses an altitude below sea level', () => {
    const fixes = buildCruiseFixes({
      speedMs: 20,
      durationS: 1,
      startAltM: -4,
    });

    expect(listField(fixes, 'altitudeM')).toEqual([-4]);
  });

  test('sees no slope when the first altitude arrives late', () => {
    const fixes = buildCruiseFixes({ speedMs: 20, durationS: 20 }).map(fix =>
      fix.t < 10 ? { ...fix, altM: null } : fix,
    );

    expect(listSlopedSteps(fixes)).toEqual([]);
  });

  test('ignores altitude drift while stationary', () => {
    const fixes = buildFixesFromSpeeds([2, 2, 0, 0, 0, 2, 2]);

    expect(listSlopedSteps(overrideFix(fixes, 3, { altM: 540 }))).toEqual([]);
  });

  test.each([
    [0.05, 0.05],
    [0.5, 0.2],
    [-0.5, -0.2],
  ])('reads a grade of %d as %d', (grade, expected) => {
    const fixes = buildCruiseFixes({ speedMs: 20, durationS: 20, grade });

    expect(computeGrade(convertToSteps(fixes).at(-1))).toBeCloseTo(expected, 6);
  });
});

describe('gaps', () => {
  test.each([
    [0, 10, false],
    [6.1, 16.1, false],
    [0, 10.001, true],
  ])('from t = %d to t = %d, isGap is %j', (startT, endT, expected) => {
    const fixes = [buildFix({ t: startT }), buildFix({ t: endT })];

    expect(listField(fixes, 'isGap')).toEqual([expected]);
  });

  describe('a tunnel of 1,200 m that climbs 80 m in 60 s', () => {
    const cruise = { speedMs: 25, durationS: 20 };
    const fixes = [
      ...buildCruiseFixes(cruise),
      ...buildCruiseFixes({
        ...cruise,
        startT: 80,
        startNorthM: 1700,
        startAltM: 580,
      }),
    ];

    test('is a straight line at the average speed', () => {
      expect(convertToSteps(fixes)[20]).toMatchObject({
        isGap: true,
        distanceM: expect.closeTo(1200, 0),
        meanSpeedMs: expect.closeTo(20),
      });
    });

    test('causes no slope in or after the gap', () => {
      expect(listSlopedSteps(fixes)).toEqual([]);
    });

    test('causes no acceleration in or after the gap', () => {
      expect(listField(fixes, 'accelerationMs2')).toEqual(Array(41).fill(0));
    });
  });

  describe('a gap slower than 1 m/s after a climb', () => {
    const fixes = [
      ...buildCruiseFixes({ speedMs: 2, durationS: 10, grade: 0.1 }),
      buildFix({ t: 70, northM: 50, altM: 530 }),
    ];

    test('is stationary', () => {
      expect(convertToSteps(fixes).at(-1)).toMatchObject({
        durationS: 60,
        distanceM: 0,
        speedMs: 0,
      });
    });

    test('keeps the altitude window', () => {
      // The mean of 500.2 to 502 m.
      expect(convertToSteps(fixes).at(-1).altitudeM).toBeCloseTo(501.1);
    });
  });
});

describe('a second segment at another speed and altitude', () => {
  const fixes = [
    ...buildCruiseFixes({ speedMs: 5, durationS: 2 }),
    ...buildCruiseFixes({
      speedMs: 30,
      durationS: 2,
      startT: 4000,
      startNorthM: 9000,
      startAltM: 900,
    }),
  ];

  test('has no step from the first segment', () => {
    expect(listField(fixes, 'distanceM')).toEqual([5, 5, 30, 30]);
  });

  test('starts without acceleration', () => {
    expect(listField(fixes, 'accelerationMs2')).toEqual([0, 0, 0, 0]);
  });

  test('starts with an empty altitude window', () => {
    expect(listField(fixes, 'altitudeM')).toEqual([500, 500, 900, 900]);
  });
});
