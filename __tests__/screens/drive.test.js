import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getButton,
  getFigure,
  launchApp,
  openTab,
  pressButton,
  renderApp,
  runAction,
  startTrip,
} from '../support/appDriver';
import { createTestRuntime, relaunchRuntime } from '../support/testRuntime';

async function relaunchDuringTrip(options) {
  const runtime = await createTestRuntime();
  await runtime.recorder.startRecording();
  runtime.location.emitCruise({ speedMs: 20, durationS: 100 });
  await runtime.recorder.pauseRecording();
  return renderApp(await relaunchRuntime(runtime, options));
}

test('summarizes the climate settings', async () => {
  await launchApp({ settings: { heating: true, outsideC: 8 } });
  expect(
    screen.getByText('Heating on · AC off · adds 2.5 kW'),
  ).toBeOnTheScreen();
});

test.each([
  ['approximate', 'Precise location is off', 'prompt'],
  ['blocked', 'Location is off for Kilotrip', 'appSettings'],
])(
  'explains %s location and offers the fix',
  async (permission, title, expectedDialog) => {
    const { services } = await launchApp({ permission });
    expect(screen.getByText(title)).toBeOnTheScreen();
    await pressButton('Grant location');
    expect(services.locationPermission.systemDialog.getValue().kind).toBe(
      expectedDialog,
    );
  },
);

test('disables Start once a trip has shown that location is switched off', async () => {
  const { location } = await launchApp();
  location.signal.setValue('switchedOff');
  await startTrip();

  await pressButton('Stop');
  await pressButton('Discard');

  expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
  expect(getButton('Start')).toBeDisabled();
});

test('shows the safety reminder on the first Start of a day', async () => {
  await launchApp({ settings: { safetyReminderDayKey: '2027-01-07' } });
  await pressButton('Start');
  expect(screen.getByText('Before you set off')).toBeOnTheScreen();
});

test('skips the safety reminder on the second Start of a day', async () => {
  await launchApp();
  await startTrip();
  await pressButton('Stop');
  await pressButton('Discard');

  await pressButton('Start');

  expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
});

test('says so when recording cannot start', async () => {
  const { services } = await launchApp();
  jest
    .spyOn(services.recordingNotification, 'showNotification')
    .mockRejectedValue(new Error('Service refused'));
  await startTrip();
  expect(screen.getByText(/Couldn't start recording/)).toBeOnTheScreen();
});

test.each(['Drive', 'History', 'Vehicles', 'Settings'])(
  'returns to the trip from the %s tab',
  async tabName => {
    await launchApp();
    await startTrip();
    await pressButton('Minimise trip');
    await openTab(tabName);

    await pressButton('Return to trip');

    expect(getButton('Stop')).toBeOnTheScreen();
  },
);

test('the notification opens the live trip', async () => {
  const { services } = await launchApp();
  await startTrip();
  await pressButton('Minimise trip');
  await openTab('Settings');

  await runAction(services.recordingNotification.pressNotification);

  expect(getButton('Stop')).toBeOnTheScreen();
});

test('resumes a restored trip', async () => {
  await relaunchDuringTrip();
  await pressButton('Resume');
  expect(getFigure('Distance')).toBe('2.0 km');
});

test('saves a restored trip', async () => {
  await relaunchDuringTrip();
  await pressButton('Save');
  expect(screen.getByText('2.0 km · 2 min')).toBeOnTheScreen();
});

test('discards a restored trip after a confirmation', async () => {
  await relaunchDuringTrip();
  await pressButton('Discard');
  await pressButton('Discard trip');
  expect(getButton('Start')).toBeEnabled();
});

test('asks for location before a restored trip can resume', async () => {
  await relaunchDuringTrip({ permission: 'approximate' });
  expect(getButton('Resume')).toBeDisabled();
  expect(getButton('Grant location')).toBeOnTheScreen();
});

test('a fix re-renders no tab', async () => {
  const { location, commitListener } = await launchApp();
  await startTrip();
  await pressButton('Minimise trip');
  for (const tabName of ['History', 'Vehicles', 'Settings']) {
    await openTab(tabName);
  }
  await advanceTime(5000);
  commitListener.mockClear();

  await runAction(() => location.emitCruise({ speedMs: 20, durationS: 10 }));

  expect(commitListener).not.toHaveBeenCalled();
});
