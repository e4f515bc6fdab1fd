import { createFixFilter, filterFixes } from '../../src/simulation/fixFilter';
import { buildCruiseFixes, buildFix } from '../support/fixBuilders';

const listSegmentIndexes = points => points.map(point => point.segmentIndex);

test('rounds time, position, speed and altitude', () => {
  const fix = {
    t: 1.23456,
    lat: 48.12345678,
    lon: -11.98765432,
    speedMs: 13.456,
    altM: 512.345,
    accuracyM: 4.26,
  };

  expect(filterFixes([fix])).toEqual([
    {
      t: 1.235,
      lat: 48.123457,
      lon: -11.987654,
      speedMs: 13.46,
      altM: 512.3,
      accuracyM: 4.3,
      segmentIndex: 0,
    },
  ]);
});

test('keeps speed and altitude unsmoothed', () => {
  const fixes = [buildFix(), buildFix({ t: 1, speedMs: 40, altM: 900 })];

  expect(filterFixes(fixes)[1]).toMatchObject({ speedMs: 40, altM: 900 });
});

test.each([
  ['speedMs', NaN],
  ['speedMs', 101],
  ['altM', Infinity],
  ['altM', 10001],
])('stores a %s of %d as unknown', (field, value) => {
  const [point] = filterFixes([buildFix({ [field]: value })]);

  expect(point[field]).toBeNull();
});

test.each([0, 30, null])('accepts an accuracy of %j', accuracyM => {
  expect(filterFixes([buildFix({ accuracyM })])).toHaveLength(1);
});

test.each([
  ['accuracyM', 30.01],
  ['accuracyM', -1],
  ['t', null],
  ['lat', null],
  ['lat', 90.1],
  ['lon', NaN],
  ['lon', -180.1],
])('drops a fix whose %s is %p', (field, value) => {
  expect(filterFixes([buildFix({ [field]: value })])).toEqual([]);
});

test.each([
  { t: 0.5, northM: 0 },
  { t: 1, northM: 99 },
  { t: 2, northM: 169 },
])('accepts a fix $t s and $northM m after the previous one', fields => {
  expect(filterFixes([buildFix(), buildFix(fields)])).toHaveLength(2);
});

test.each([
  { t: -1, northM: 0 },
  { t: 0, northM: 0 },
  { t: 0.499, northM: 0 },
  { t: 1, northM: 101 },
  { t: 2, northM: 171 },
])('drops a fix $t s and $northM m after the previous one', fields => {
  expect(filterFixes([buildFix(), buildFix(fields)])).toHaveLength(1);
});

test('accepts an interval of 0.5 s that floating-point subtraction shortens', () => {
  const fixes = [buildFix({ t: 3.6 }), buildFix({ t: 4.1 })];

  expect(filterFixes(fixes)).toHaveLength(2);
});

test('accepts a drive across the antimeridian', () => {
  const fixes = [
    buildFix({ lon: 179.9999 }),
    buildFix({ t: 1, lon: -179.9999 }),
  ];

  expect(filterFixes(fixes)).toHaveLength(2);
});

test('drops a fix that predates Start or Resume', () => {
  const { filterFix, startSegment } = createFixFilter();
  startSegment(100);

  expect(filterFix(buildFix({ t: 99.9 }))).toBeNull();
  expect(filterFix(buildFix({ t: 100 }))).not.toBeNull();
});

describe('segments', () => {
  test('numbers from firstSegmentIndex', () => {
    const { filterFix, startSegment } = createFixFilter(3);
    startSegment(0);

    expect(filterFix(buildFix()).segmentIndex).toBe(3);
  });

  test('starts one at Resume', () => {
    const { filterFix, startSegment } = createFixFilter();
    filterFix(buildFix());

    startSegment(1);

    expect(filterFix(buildFix({ t: 1 })).segmentIndex).toBe(1);
  });

  test('starts one after more than 30 minutes without a fix', () => {
    const fixes = [0, 1800, 3601].map(t => buildFix({ t }));

    expect(listSegmentIndexes(filterFixes(fixes))).toEqual([0, 0, 1]);
  });

  test.each([
    ['time', { t: 3600 }],
    ['distance', { t: -1, northM: 50000 }],
  ])('starts one on the tenth consecutive %s rejection', (_, firstFields) => {
    const cruise = buildCruiseFixes({ speedMs: 10, durationS: 10 });

    expect(filterFixes([buildFix(firstFields), ...cruise])).toMatchObject([
      { segmentIndex: 0 },
      { t: 9, segmentIndex: 1 },
      { t: 10, segmentIndex: 1 },
    ]);
  });

  test('resets the rejection count at an accepted fix', () => {
    const fixes = buildCruiseFixes({ speedMs: 10, durationS: 20 }).map(fix =>
      fix.t % 10 === 0 ? fix : { ...fix, lat: 0 },
    );

    expect(listSegmentIndexes(filterFixes(fixes))).toEqual([0, 0, 0]);
  });

  test('does not count inaccurate fixes as rejections', () => {
    const fixes = buildCruiseFixes({ speedMs: 10, durationS: 20 }).map(fix =>
      fix.t % 20 === 0 ? fix : { ...fix, accuracyM: 80 },
    );

    expect(listSegmentIndexes(filterFixes(fixes))).toEqual([0, 0]);
  });

  test('downsamples a 25 Hz logger within one segment', () => {
    const fixes = Array.from({ length: 27 }, (_, index) =>
      buildFix({ t: index / 25, northM: index, speedMs: 25 }),
    );

    expect(filterFixes(fixes)).toMatchObject([
      { t: 0, segmentIndex: 0 },
      { t: 0.52, segmentIndex: 0 },
      { t: 1.04, segmentIndex: 0 },
    ]);
  });
});
