import {
  customVehicleDeleted,
  customVehicleSaved,
} from '../../src/store/slices/customVehiclesSlice';
import { settingsChanged } from '../../src/store/slices/settingsSlice';
import {
  createRecordingRuntime,
  createSavedRecording,
  driveSeconds,
  finishTrip,
  getFinishedTrips,
} from '../support/runtimeDriver';
import { TEST_CAR } from '../support/testCar';
import { relaunchRuntime } from '../support/testRuntime';

describe.each([
  [
    'editing the vehicle',
    customVehicleSaved({ ...TEST_CAR, name: 'Loaded car', massKg: 4000 }),
  ],
  ['deleting the vehicle', customVehicleDeleted(TEST_CAR.id)],
  ['changing the climate', settingsChanged({ heating: true, outsideC: -10 })],
  ['changing the start level', settingsChanged({ batteryStartPct: 40 })],
])('%s mid-trip', (_, action) => {
  const expectedTrip = {
    vehicleName: 'Test car',
    vehicleSnapshot: TEST_CAR,
    climate: { heating: false, ac: false, outsideC: 20 },
    batteryStartPct: 100,
    energyWh: expect.closeTo(346.1, 1),
  };

  test('leaves the conditions of Start', async () => {
    const runtime = await createRecordingRuntime({ durationS: 50 });

    runtime.store.dispatch(action);
    await driveSeconds(runtime, 50);

    expect(await finishTrip(runtime)).toMatchObject(expectedTrip);
  });

  test('leaves the conditions of Start after a kill', async () => {
    const killed = await createSavedRecording({ durationS: 50 });
    killed.store.dispatch(action);
    await killed.flushWrites();

    const runtime = await relaunchRuntime(killed);
    await runtime.recorder.resumeRecording();
    await driveSeconds(runtime, 50);

    expect(await finishTrip(runtime)).toMatchObject(expectedTrip);
  });
});

test('price, currency and carbon are fixed at Stop', async () => {
  const runtime = await createRecordingRuntime({ durationS: 50 });
  const { dispatch } = runtime.store;

  dispatch(
    settingsChanged({ pricePerKwh: 2.5, currency: 'SEK', carbonGPerKwh: 35 }),
  );
  await runtime.recorder.stopRecording();
  dispatch(
    settingsChanged({ pricePerKwh: 0.2, currency: 'USD', carbonGPerKwh: 384 }),
  );
  await runtime.flushWrites();

  expect(getFinishedTrips(await relaunchRuntime(runtime))).toMatchObject([
    { priceSnapshot: 2.5, currency: 'SEK', carbonSnapshot: 35 },
  ]);
});
