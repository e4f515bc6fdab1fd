import { buildDynamometerSteps } from '../../scripts/accuracy/driveCycles';
import { calibrateVehicle } from '../../scripts/accuracy/vehicleCalibration';
import { expectOneLineFailure, runScript } from './scriptHarness';

// Constant speeds, so that the expected consumption has a closed form:
// (road load / efficiency + 300 W / speed) / 3.6, in Wh/km.
const STEPS_BY_CYCLE = {
  udds: buildDynamometerSteps(Array(20).fill(10)),
  hwfet: buildDynamometerSteps(Array(20).fill(25)),
  wltc3b: buildDynamometerSteps(Array(20).fill(20)),
};
const CATALOGUE_FIGURES = {
  id: 'example',
  usableBatteryKwh: 60,
  widthMm: 2000,
  heightMm: 1500,
};

// 2,000 kg with a road load of 196.2 N + 0.3864 × v², at efficiency 0.85.
const EPA_FIGURES = {
  ...CATALOGUE_FIGURES,
  testWeightLb: 4409,
  coastALbf: 44.1075,
  coastBLbfPerMph: 0,
  coastCLbfPerMph2: 0.01736,
  uddsAcWhPerKm: 85.078 / 0.885,
  hwfetAcWhPerKm: 146.373 / 0.885,
};

test('recovers the parameters behind EPA figures', () => {
  expect(calibrateVehicle(EPA_FIGURES, STEPS_BY_CYCLE)).toMatchObject({
    dataSource: 'epa',
    massKg: 2000,
    crr: 0.01,
    frontalAreaM2: 2.55,
    cd: 0.253,
    drivetrainEff: 0.85,
    regenEff: 0.9,
    auxKw: 1,
  });
});

test('fits a vehicle without EPA figures to its WLTP range', () => {
  // 144.0 N rolling and 207.0 N drag at efficiency 0.9 use 112.5 Wh/km.
  const figures = {
    ...CATALOGUE_FIGURES,
    kerbMassKg: 1864,
    catalogueCd: 0.3,
    wltpRangeKm: 60000 / 112.5,
  };

  expect(calibrateVehicle(figures, STEPS_BY_CYCLE)).toMatchObject({
    dataSource: 'wltp',
    massKg: 2000,
    crr: 0.00734,
    cd: 0.338,
    drivetrainEff: 0.9,
  });
});

test.each([15, 1500])('rejects an implausible %d Wh/km', whPerKm => {
  const figures = {
    ...EPA_FIGURES,
    uddsAcWhPerKm: whPerKm,
    hwfetAcWhPerKm: whPerKm,
  };

  expect(() => calibrateVehicle(figures, STEPS_BY_CYCLE)).toThrow(
    'example: no drivetrainEff from 0.5 to 0.99',
  );
});

test('keeps speeds under 1 m/s on the dynamometer', () => {
  expect(buildDynamometerSteps([0, 0.5, 2])).toMatchObject([
    { meanSpeedMs: 0.25, accelerationMs2: 0.5 },
    { meanSpeedMs: 1.25, accelerationMs2: 1.5 },
  ]);
});

test('prints the usage without a directory', () => {
  expectOneLineFailure(runScript('calibrate', []), 'CYCLE_DIRECTORY');
});

test.each([
  ['no rows', 't,speedMs\n', 'udds.csv: no data rows'],
  ['a missing column', 't,mph\n0,0', 'data row 1: speedMs is a required'],
  ['an extra cell', 't,speedMs\n0,0\n1,0,5', 'data row 2: Too many fields'],
  ['a missing second', 't,speedMs\n0,0\n2,0', '1 s a row, got t = 2'],
])('rejects a cycle with %s', (_, text, expectedText) => {
  const result = runScript('calibrate', ['.'], { 'udds.csv': text });

  expectOneLineFailure(result, expectedText);
});
