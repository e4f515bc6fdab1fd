import { buildGpxText } from '../../dev/seed/gpxText';
import { readGpxDrives } from '../../src/import/gpxDrives';
import { createTimeSlicer } from '../../src/utils/timeSlicer';
import { buildSteadyFixes } from '../support/testTrips';

const START_MILLIS = Date.UTC(2026, 5, 1, 10);
const MINUTE_MILLIS = 60000;
const createTrack = (startMinute, durationS = 60) => ({
  name: 'Commute',
  startMillis: START_MILLIS + startMinute * MINUTE_MILLIS,
  fixes: buildSteadyFixes({ durationS }),
});
const CLEAN_GPX = buildGpxText([createTrack(0)]);

function readText(text) {
  return readGpxDrives(
    { sizeBytes: text.length, readText: async () => text },
    { slicer: createTimeSlicer() },
  );
}

async function countPointsPerDrive(tracks) {
  const { drives } = await readText(buildGpxText(tracks));
  return drives.map(drive => drive.points.length);
}

test('reads the name, start time, position, speed and altitude', async () => {
  const {
    drives: [drive],
  } = await readText(CLEAN_GPX);
  expect(drive).toMatchObject({ name: 'Commute', startMillis: START_MILLIS });
  expect(drive.points[0]).toMatchObject({
    t: 0,
    lat: 47.6,
    lon: 9.4,
    speedMs: 25,
    altM: 2000,
  });
});

test.each([
  [
    'GPX 1.1 speed extensions',
    text =>
      text.replace(
        /<speed>(.*?)<\/speed>/g,
        '<extensions><tpx:TrackPointExtension><tpx:speed>$1</tpx:speed></tpx:TrackPointExtension></extensions>',
      ),
  ],
  ['fractional seconds', text => text.replace(/Z</g, '.000Z<')],
  ['namespace prefixes', text => text.replace(/<(\/?)(?=[a-z])/g, '<$1g:')],
  ['a time offset', text => text.replace(/T10(.+?)Z/g, 'T05$1-05:00')],
  [
    'an offset without a colon',
    text => text.replace(/T10(.+?)Z/g, 'T12$1+0200'),
  ],
  ['times without a zone', text => text.replace(/Z</g, '<')],
  ['a space in place of T', text => text.replace(/T10/g, ' 10')],
  [
    'decimal commas',
    text => text.replace(/(lat="\d+|lon="\d+|>\d+)\./g, '$1,'),
  ],
  ['padded values', text => text.replace(/<(ele|time|speed)>/g, '<$1>\r\n  ')],
  ['a byte order mark and a blank line', text => `\uFEFF\n${text}`],
  ['a CDATA name', text => text.replace('Commute', '<![CDATA[Commute]]>')],
  [
    'a waypoint',
    text =>
      text.replace(
        '<trk>',
        '<wpt lat="1" lon="1"><name>Home</name></wpt><trk>',
      ),
  ],
  [
    'two segments',
    text => text.replace('</trkpt>', '</trkpt></trkseg><trkseg>'),
  ],
])(
  'reads a file with %s as it reads the clean file',
  async (_, transformText) => {
    expect(await readText(transformText(CLEAN_GPX))).toEqual(
      await readText(CLEAN_GPX),
    );
  },
);

test('reads missing speed and elevation as unknown', async () => {
  const { drives } = await readText(
    CLEAN_GPX.replace(/<(ele|speed)>.*?<\/\1>/g, ''),
  );
  expect(drives[0].points[5]).toMatchObject({ speedMs: null, altM: null });
});

test('joins tracks across a break of 30 minutes', async () => {
  expect(await countPointsPerDrive([createTrack(0), createTrack(31)])).toEqual([
    122,
  ]);
});

test('starts a new drive after a longer break, whatever the order of the tracks', async () => {
  expect(
    await countPointsPerDrive([createTrack(32, 90), createTrack(0)]),
  ).toEqual([61, 91]);
});

test('keeps tracks that overlap in time apart', async () => {
  expect(
    await countPointsPerDrive([createTrack(0, 120), createTrack(1)]),
  ).toEqual([121, 61]);
});

test('counts a fragment under 30 s as skipped', async () => {
  expect(await readText(buildGpxText([createTrack(0, 29)]))).toMatchObject({
    drives: [],
    shortFragmentCount: 1,
  });
});

test('counts a point without a time as skipped', async () => {
  expect(
    (await readText(CLEAN_GPX.replace(/<time>.*?<\/time>/, '')))
      .skippedPointCount,
  ).toBe(1);
});

test.each([
  ['an empty file', '', 'not a GPX file'],
  ['plain text', 'Shopping list', 'not a GPX file'],
  ['other XML', '<kml></kml>', 'not a GPX file'],
  ['a truncated file', CLEAN_GPX.slice(0, 3000), 'cut off'],
  [
    'a mismatched tag',
    CLEAN_GPX.replace('</ele>', '</time>'),
    'damaged at line 4',
  ],
  ['a planned route', CLEAN_GPX.replace(/trk/g, 'rte'), 'no recorded track'],
  [
    'a track without times',
    CLEAN_GPX.replace(/<time>.*?<\/time>/g, ''),
    'no readable times',
  ],
  [
    'a track without positions',
    CLEAN_GPX.replace(/lat=".*?"/g, ''),
    'no readable positions',
  ],
])('names the cause for %s', async (_, text, expectedMessage) => {
  await expect(readText(text)).rejects.toThrow(expectedMessage);
});

test('refuses a file over 50 MB without reading it', async () => {
  const file = { sizeBytes: 50e6 + 1, readText: jest.fn() };
  await expect(readGpxDrives(file, {})).rejects.toThrow('larger than 50 MB');
  expect(file.readText).not.toHaveBeenCalled();
});
