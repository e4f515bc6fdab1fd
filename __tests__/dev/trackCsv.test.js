import { parseTrackCsv } from '../../dev/trackCsv';

const HEADER = 't,lat,lon,speedMs,altM,accuracyM';
const ROW = '1234,48.125,-11.5,12.5,1500.5,4';
const FIX = {
  t: 1234,
  lat: 48.125,
  lon: -11.5,
  speedMs: 12.5,
  altM: 1500.5,
  accuracyM: 4,
};

test.each([
  ['commas', `${HEADER}\n${ROW}\n`],
  ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
  [
    'semicolons and decimal commas',
    `${HEADER}\n${ROW}\n`.replaceAll(',', ';').replaceAll('.', ','),
  ],
  ['grouping commas', `${HEADER}\n"1,234",48.125,-11.5,12.5,"1,500.5",4`],
  [
    'grouping points',
    't;lat;lon;speedMs;altM;accuracyM\n1.234;48,125;-11,5;12,5;1.500,5;4',
  ],
  ['exponents', `${HEADER}\n1.234E+3,48.125,-11.5,125e-1,1500.5,4`],
  ['a byte-order mark', `\ufeff${HEADER}\n${ROW}`],
  ['mixed line ends and blank rows', `${HEADER}\r\n\r,,,,,\n${ROW}\r\n`],
  ['spaces around cells', `${HEADER}\n${ROW}`.replaceAll(',', ' , ')],
  ['another header spelling', `T,LAT,Lon,speed_ms,Alt M,accuracy-m\n${ROW}`],
  ['a title above the header', `Morning drive\n\n${HEADER}\n${ROW}`],
  [
    'reordered and extra columns',
    'note,lon,lat,t,accuracyM,altM,speedMs\n"a, b",-11.5,48.125,1234,4,1500.5,12.5',
  ],
])('reads a file with %s', (_, text) => {
  expect(parseTrackCsv(text)).toEqual([FIX]);
});

test.each(['0,48,11,,,', '0,48,11', '0,48,11,NaN,null,N/A'])(
  'reads the unknown values in "%s" as null',
  row => {
    expect(parseTrackCsv(`${HEADER}\n${row}`)).toEqual([
      { t: 0, lat: 48, lon: 11, speedMs: null, altM: null, accuracyM: null },
    ]);
  },
);

test.each([
  ['an empty file', '', 'The CSV has no data rows'],
  ['a header alone', HEADER, 'The CSV has no data rows'],
  [
    'a missing column',
    `${HEADER.replace('speedMs', 'speedKmh')}\n${ROW}`,
    'Line 1: the header has no column "speedMs"',
  ],
  [
    'text in a number column',
    `Title\n${HEADER}\n\n0,48,11,fast,500,4`,
    'Line 4: speedMs is not a number: "fast"',
  ],
  [
    'unquoted decimal commas',
    `${HEADER}\n0,48,125,11,5,12,500,4`,
    'Line 2: 8 cells, but the header has 6',
  ],
  [
    'an unterminated quote',
    `${HEADER}\n${ROW}\n"${ROW}`,
    'Line 3: Quoted field unterminated',
  ],
])('rejects %s', (_, text, expectedMessage) => {
  expect(() => parseTrackCsv(text)).toThrow(expectedMessage);
});
