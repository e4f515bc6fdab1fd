import {
  createRecordingRuntime,
  driveSeconds,
  finishTrip,
  getLiveTrip,
  rejectCalls,
} from '../support/runtimeDriver';
import { flushPromises } from '../support/testRuntime';

const getContent = ({ services }) =>
  services.recordingNotification.content.getValue();

// 1,000 s at 25 m/s and 12,458 W use 3.46 kWh, 5.8% of the 60 kWh battery.
test.each([
  ['metric', '25.0 km · 3.5 kWh · 94% battery'],
  ['us', '15.5 mi · 3.5 kWh · 94% battery'],
])(
  'shows distance, energy and battery level in %s units',
  async (units, body) => {
    const runtime = await createRecordingRuntime({
      durationS: 1000,
      settings: { units },
    });

    expect(getContent(runtime)).toEqual({
      title: 'Recording · Test car',
      body,
    });
  },
);

test('says when the trip is paused', async () => {
  const runtime = await createRecordingRuntime({ durationS: 10 });

  await runtime.recorder.pauseRecording();
  await flushPromises();

  expect(getContent(runtime).title).toBe('Paused · Test car');
});

test('is updated once for a burst of fixes', async () => {
  const runtime = await createRecordingRuntime({ durationS: 10 });
  runtime.location.signal.setValue('delayed');
  await driveSeconds(runtime, 300);
  const showNotification = jest.spyOn(
    runtime.services.recordingNotification,
    'showNotification',
  );

  runtime.location.signal.setValue('good');
  await flushPromises();

  expect(showNotification).toHaveBeenCalledTimes(1);
});

test('is not shown again by an update that is queued behind Stop', async () => {
  const runtime = await createRecordingRuntime({ durationS: 10 });

  await Promise.all([
    runtime.recorder.stopRecording(),
    driveSeconds(runtime, 10),
  ]);

  expect(getContent(runtime)).toBeNull();
});

test('a denied notification permission is reported and the trip records', async () => {
  const runtime = await createRecordingRuntime({
    durationS: 10,
    configureServices: services =>
      services.recordingNotification.isAllowed.setValue(false),
  });

  expect(getLiveTrip(runtime)).toMatchObject({
    isNotificationHidden: true,
    totals: { distanceM: 250 },
  });
});

test('a failed update is reported and the trip records', async () => {
  const runtime = await createRecordingRuntime({ durationS: 10 });
  rejectCalls(runtime.services.recordingNotification, 'showNotification');

  await driveSeconds(runtime, 10);

  expect(getLiveTrip(runtime)).toMatchObject({
    isNotificationHidden: true,
    pauseReason: null,
  });
});

describe('a failure to hide it', () => {
  test('does not fail Stop', async () => {
    const runtime = await createRecordingRuntime({ durationS: 10 });
    rejectCalls(runtime.services.recordingNotification, 'hideNotification');

    expect(await finishTrip(runtime)).toMatchObject({ distanceM: 250 });
    expect(getLiveTrip(runtime).trip).toBeNull();
  });

  test('does not fail the pause for a revoked permission', async () => {
    const runtime = await createRecordingRuntime({ durationS: 10 });
    rejectCalls(runtime.services.recordingNotification, 'hideNotification');

    runtime.services.locationPermission.status.setValue('blocked');
    await runtime.recorder.verifyPermission();

    expect(getLiveTrip(runtime).pauseReason).toBe('permission');
  });
});
