import Papa from 'papaparse';
import { listExceededLimits } from '../../scripts/accuracy/errorSummary';
import { buildCruiseFixes } from '../support/fixBuilders';
import { TEST_CAR } from '../support/testCar';
import { expectOneLineFailure, runScript } from './scriptHarness';

const CRUISE_CSV = Papa.unparse(
  buildCruiseFixes({ speedMs: 25, durationS: 100 }),
);

describe('with 100 s at 25 m/s in place of every cycle and trip', () => {
  const result = runScript('validate', ['.'], {
    'cycles/udds.csv': CRUISE_CSV,
    'cycles/hwfet.csv': CRUISE_CSV,
    'cycles/us06.csv': CRUISE_CSV,
    'cycles/wltc3b.csv': CRUISE_CSV,
    'measured/mild.csv': CRUISE_CSV,
    'measured/cold.csv': CRUISE_CSV,
    'bmw-i3.json': JSON.stringify(TEST_CAR),
    'test-car.json': JSON.stringify(TEST_CAR),
    'road-tests.csv': 'id,speedKmh,dcWhPerKm\nfiat-500e,90,150',
    'measured-trips.csv': [
      'file,outsideC,heating,measuredWh',
      'mild.csv,20,false,400',
      'cold.csv,-10,true,450',
    ].join('\n'),
  });

  test('reports two EPA cycles for each of 23 vehicles', () => {
    expect(result.stdout).toContain('EPA cycles (n = 46)');
  });

  test('reports a road test at the road auxiliary load', () => {
    // ((142.29 + 300.58) N / 0.901 + 1 kW / 25 m/s) / 3.6 = 147.65 Wh/km.
    expect(result.stdout).toContain('worst -1.57% (fiat-500e at 90 km/h)');
  });

  test('reports the error, bias and worst case of the measured trips', () => {
    // 346.07 / 400 is -13.48%, and 484.96 / 450 is +7.77%.
    expect(result.stdout).toContain(
      'Measured trips (n = 2): mean absolute error 10.63%, bias -2.86%, worst -13.48% (mild.csv)',
    );
  });

  test('fails and names a missed target', () => {
    // 346.07 Wh against the 3,589 Wh of WLTC 3b.
    expectOneLineFailure(result, 'Eclipse SUMO worstPct is -90.36, limit 1');
  });
});

test('accepts errors up to their limits in either direction', () => {
  const summary = { meanAbsolutePct: 5.5, biasPct: -4, worstPct: 40 };

  expect(
    listExceededLimits(summary, { meanAbsolutePct: 5.5, biasPct: 4 }),
  ).toEqual([]);
});

test('names a missing data file', () => {
  expectOneLineFailure(runScript('validate', ['.']), 'udds.csv: ENOENT');
});
