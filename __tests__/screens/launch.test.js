import { screen } from '@testing-library/react-native';
import { STORAGE_CORRUPTIONS } from '../../dev/seed/storageCorruptions';
import {
  getButton,
  getFigure,
  launchApp,
  pressButton,
  renderApp,
  runAction,
  startTrip,
} from '../support/appDriver';
import { createTestRuntime, relaunchRuntime } from '../support/testRuntime';
import { saveTestTrips } from '../support/testTrips';

async function relaunchWithOneTrip({ corruptStorage, ...options }) {
  const runtime = await createTestRuntime();
  await saveTestTrips(runtime, [{ name: 'School run' }]);
  await runtime.flushWrites();
  await corruptStorage?.(runtime.services.keyValueStorage);
  return renderApp(await relaunchRuntime(runtime, options));
}

test('shows the launch screen while storage is read', async () => {
  const { services, loadStoredData } = await launchApp();
  services.keyValueStorage.failure.setValue('slowReads');
  await runAction(loadStoredData);
  expect(screen.getByLabelText('Kilotrip is opening')).toBeOnTheScreen();
});

test('opens whole after a failed read is retried', async () => {
  const { services } = await relaunchWithOneTrip({
    configureServices: ({ keyValueStorage }) =>
      keyValueStorage.failure.setValue('reads'),
  });
  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();

  services.keyValueStorage.failure.setValue('none');
  await pressButton('Try again');

  expect(getButton('School run')).toBeOnTheScreen();
});

test('repairs a corrupt trip index on request', async () => {
  await relaunchWithOneTrip({ corruptStorage: STORAGE_CORRUPTIONS.tripIndex });
  await pressButton('Repair');
  expect(getButton('School run')).toBeOnTheScreen();
});

test('asks for an update when the data is from a newer release', async () => {
  await relaunchWithOneTrip({
    corruptStorage: STORAGE_CORRUPTIONS.newerSchema,
  });
  expect(screen.getByText('Update Kilotrip')).toBeOnTheScreen();
});

test('keeps recording behind the recovery screen of a render error', async () => {
  const { services, location } = await launchApp();
  await startTrip();
  const logError = jest.spyOn(console, 'error').mockImplementation();
  await runAction(() => services.appLifecycle.isFailing.setValue(true));
  logError.mockRestore();

  await runAction(() => {
    services.appLifecycle.isFailing.setValue(false);
    location.emitCruise({ speedMs: 20, durationS: 100 });
  });
  await pressButton('Reopen Kilotrip');
  await pressButton('Return to trip');

  expect(getFigure('Distance')).toBe('2.0 km');
});

test('keeps recording with one watch while the app is unmounted and remounted', async () => {
  const runtime = await launchApp();
  await startTrip();

  screen.unmount();
  runtime.location.emitCruise({ speedMs: 20, durationS: 100 });
  await renderApp(runtime);

  await pressButton('Return to trip');
  expect(getFigure('Distance')).toBe('2.0 km');
  expect(runtime.location.countWatches()).toBe(1);
});
