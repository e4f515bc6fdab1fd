import { computeDistanceM } from '../../src/simulation/geodesy';
import {
  computePhasesDistanceM,
  convertPhasesToRows,
  convertRowsToFixes,
} from '../../src/simulation/scriptedTrace';

const PHASES = [
  { durationS: 2, speedKmh: 18 },
  { durationS: 1, speedKmh: 18, gradePct: 10 },
];
const ROWS = [
  { speedMs: 0, altM: 100 },
  { speedMs: 2.5, altM: 100 },
  { speedMs: 5, altM: 100 },
  { speedMs: 5, altM: 100.5 },
];

test('expands phases into one row a second', () => {
  expect(convertPhasesToRows(PHASES, { startAltM: 100 })).toEqual(ROWS);
});

test('measures the distance of phases', () => {
  expect(computePhasesDistanceM(PHASES, 0)).toBeCloseTo(10);
});

test('spaces fixes by the distance that their speeds cover', () => {
  const fixes = convertRowsToFixes(ROWS);

  expect(computeDistanceM(fixes[0], fixes[1])).toBeCloseTo(1.25);
  expect(computeDistanceM(fixes[2], fixes[3])).toBeCloseTo(5);
});
