export const TEST_CAR = {
  id: 'test-car',
  name: 'Test car',
  kind: 'custom',
  bodyType: 'car',
  massKg: 2000,
  cd: 0.28,
  frontalAreaM2: 2.3,
  crr: 0.01,
  drivetrainEff: 0.9,
  regenEff: 0.7,
  usableBatteryKwh: 60,
  auxKw: 0.3,
};
