import Papa from 'papaparse';
import { buildCruiseFixes, buildFix } from '../support/fixBuilders';
import { TEST_CAR } from '../support/testCar';
import { expectOneLineFailure, runScript } from './scriptHarness';

const CRUISE = { speedMs: 25, durationS: 100 };
const FIXES = buildCruiseFixes({ ...CRUISE, startT: 1.8e9 });
const NEXT_DAY_FIXES = buildCruiseFixes({ ...CRUISE, startT: 1.8e9 + 86400 });

function formatGpx(fixes) {
  const points = fixes.map(({ t, lat, lon }) => {
    const time = new Date(t * 1000).toISOString();
    return `<trkpt lat="${lat}" lon="${lon}"><time>${time}</time></trkpt>`;
  });
  return `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`;
}

const FILES = {
  'track.csv': Papa.unparse(FIXES),
  'two-days.csv': Papa.unparse([...FIXES, ...NEXT_DAY_FIXES]),
  'two-days.gpx': formatGpx([...FIXES, ...NEXT_DAY_FIXES]),
  'short.gpx': formatGpx(FIXES.slice(0, 3)),
  'text-cell.csv': Papa.unparse([buildFix({ altM: 'high' })]),
  'inaccurate.csv': Papa.unparse(FIXES.map(fix => ({ ...fix, accuracyM: 50 }))),
  'millis.csv': Papa.unparse(FIXES.map(fix => ({ ...fix, t: fix.t * 1000 }))),
  'car.json': JSON.stringify(TEST_CAR),
  'no-mass.json': JSON.stringify({ ...TEST_CAR, massKg: undefined }),
  'percent.json': JSON.stringify({ ...TEST_CAR, drivetrainEff: 90 }),
  'array.json': JSON.stringify([TEST_CAR]),
  'malformed.json': '{\n"id": car\n}',
};

const runSimulate = commandLine =>
  runScript('simulate', commandLine.split(' '), FILES);

function readPrintedTrips(commandLine) {
  const { status, stdout, stderr } = runSimulate(commandLine);
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  return stdout
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));
}

test('prints the totals and results of a CSV as one JSON line', () => {
  expect(readPrintedTrips('track.csv --vehicle car.json')).toEqual([
    {
      distanceM: 2500,
      durationS: 100,
      stops: 0,
      elevGainM: 0,
      gapDistanceM: 0,
      results: [
        {
          vehicleId: 'test-car',
          energyWh: expect.closeTo(346.1, 1),
          whPerKm: expect.closeTo(138.4, 1),
          batteryPct: expect.closeTo(0.577, 3),
          fullRangeKm: expect.closeTo(433.4, 1),
          insufficient: false,
        },
      ],
    },
  ]);
});

test('defaults to every reference vehicle, most efficient first', () => {
  const [{ results }] = readPrintedTrips('track.csv');

  const consumptions = results.map(result => result.whPerKm);
  expect(consumptions).toHaveLength(27);
  expect(consumptions).toEqual([...consumptions].sort((a, b) => a - b));
});

test('selects a reference vehicle by id', () => {
  const [{ results }] = readPrintedTrips('track.csv --vehicle fiat-500e');

  expect(results).toMatchObject([{ vehicleId: 'fiat-500e' }]);
});

// 346.1 Wh plus 100 s at 5 kW or at 1.95 kW.
test.each([
  ['--outside-c=-10 --heating', 485],
  ['--outside-c=35 --ac', 400.2],
])('applies %s', (options, expectedWh) => {
  const [trip] = readPrintedTrips(`track.csv --vehicle car.json ${options}`);

  expect(trip.results[0].energyWh).toBeCloseTo(expectedWh, 1);
});

test('treats a CSV with an overnight break as one trip', () => {
  expect(readPrintedTrips('two-days.csv')).toMatchObject([
    { distanceM: 5000, durationS: 200 },
  ]);
});

test('prints one line for each drive of a GPX file', () => {
  const expectedTrip = { distanceM: expect.closeTo(2500, 0), durationS: 100 };

  expect(readPrintedTrips('two-days.gpx')).toMatchObject([
    expectedTrip,
    expectedTrip,
  ]);
});

test.each([
  ['--heating', 'Expected one track file, got []. Usage:'],
  ['absent.csv', 'absent.csv: ENOENT'],
  ['text-cell.csv', 'text-cell.csv: Line 2: altM is not a number: "high"'],
  ['inaccurate.csv', '0 of 101 passed'],
  ['millis.csv', 't must be in seconds'],
  ['short.gpx', 'no drive is long enough'],
  ['track.csv --heat', "Unknown option '--heat'"],
  ['track.csv --outside-c -10', '--outside-c=-'],
  ['track.csv --outside-c=', 'must be a number from -30 to 50, got ""'],
  ['track.csv --outside-c=68', 'must be a number from -30 to 50, got "68"'],
  ['track.csv --vehicle tesla', 'Unknown vehicle id "tesla"'],
  ['track.csv --vehicle no-mass.json', 'massKg must be a number'],
  ['track.csv --vehicle percent.json', 'from 0.01 to 1, got 90'],
  ['track.csv --vehicle array.json', 'expected one JSON object'],
  ['track.csv --vehicle malformed.json', 'is not valid JSON'],
])('rejects "%s" with one line', (commandLine, expectedText) => {
  expectOneLineFailure(runSimulate(commandLine), expectedText);
});
