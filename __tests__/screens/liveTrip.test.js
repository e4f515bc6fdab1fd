import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getButton,
  getFigure,
  launchApp,
  openTab,
  pressButton,
  pressSystemBack,
  runAction,
  startTrip,
} from '../support/appDriver';

async function openLiveTrip(options) {
  const { services, location } = await launchApp(options);
  await startTrip();
  const emitCruise = cruise =>
    runAction(() =>
      location.emitCruise({ speedMs: 25, durationS: 100, ...cruise }),
    );
  return { services, location, emitCruise };
}

test('shows every figure of a steady drive', async () => {
  const { emitCruise } = await openLiveTrip();

  await emitCruise();

  const labels = [
    'Power',
    'km/h',
    'kWh/100 km',
    'Distance',
    'Time',
    'Average',
    'Climbed',
    'Descended',
    'Stops',
  ];
  expect(labels.map(getFigure)).toEqual([
    '12 kW',
    '90',
    '13.8',
    '2.5 km',
    '1:40',
    '90 km/h',
    '0 m',
    '0 m',
    '0',
  ]);
  expect(screen.getByText('59.7 kWh left')).toBeOnTheScreen();
});

test('marks a descent with "R" and "net recovered"', async () => {
  const { emitCruise } = await openLiveTrip();
  await emitCruise({ speedMs: 20, gradePct: -6 });
  expect(screen.getByText('R')).toBeOnTheScreen();
  expect(getFigure('kWh net recovered')).toMatch(/^−0\.2/);
});

test('keeps simulating with an insufficient battery', async () => {
  const { emitCruise } = await openLiveTrip({
    settings: { batteryStartPct: 1 },
  });
  await emitCruise({ durationS: 400 });
  expect(screen.getByText('Battery insufficient')).toBeOnTheScreen();
  expect(screen.getByText('0% battery')).toBeOnTheScreen();
  expect(getFigure('kWh used')).toBe('1.4');
});

test.each([
  ['weak', 'Weak GPS'],
  ['lost', 'No GPS'],
])('shows dashes while the signal is %s', async (signal, status) => {
  const { emitCruise, location } = await openLiveTrip();
  await emitCruise();

  location.signal.setValue(signal);
  await emitCruise({ durationS: 12 });

  expect(screen.getByText(status)).toBeOnTheScreen();
  expect(['km/h', 'Power'].map(getFigure)).toEqual(['–', 'no reading']);
});

test('explains a first fix that never comes', async () => {
  const { services } = await openLiveTrip();
  await runAction(() => services.clock.advanceSeconds(40));
  expect(screen.getByText('No GPS signal.')).toBeOnTheScreen();
});

test('pauses and resumes', async () => {
  const { emitCruise } = await openLiveTrip();
  await emitCruise();

  await pressButton('Pause');
  await emitCruise();
  await pressButton('Resume');
  await emitCruise();

  expect(getFigure('Distance')).toBe('5.0 km');
});

test('pauses with an explanation when permission is revoked', async () => {
  const { emitCruise, services } = await openLiveTrip();
  services.locationPermission.status.setValue('requestable');
  await emitCruise({ durationS: 1 });
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(
    screen.getByText('Location permission was turned off.'),
  ).toBeOnTheScreen();
});

test('shows the write failure banner until a retry succeeds', async () => {
  const { emitCruise, services } = await openLiveTrip();
  services.keyValueStorage.failure.setValue('writes');
  await emitCruise();
  expect(screen.getByText("Couldn't save. Retrying.")).toBeOnTheScreen();

  services.keyValueStorage.failure.setValue('none');
  await advanceTime(5000);

  expect(screen.queryByText("Couldn't save. Retrying.")).toBeNull();
});

test('says that denied notifications do not stop the recording', async () => {
  await openLiveTrip({
    configureServices: services =>
      services.recordingNotification.isAllowed.setValue(false),
  });
  expect(screen.getByText('Notifications are off.')).toBeOnTheScreen();
});

test('keeps the screen awake only while it is shown', async () => {
  const { services } = await openLiveTrip();
  expect(services.screenWakeLock.isScreenKeptAwake()).toBe(true);
  await pressButton('Minimise trip');
  expect(services.screenWakeLock.isScreenKeptAwake()).toBe(false);
});

test('keeps a short trip on request', async () => {
  const { emitCruise } = await openLiveTrip();
  await emitCruise({ speedMs: 3, durationS: 20 });
  await pressButton('Stop');
  await pressButton('Keep');
  expect(getButton('Compare')).toBeOnTheScreen();
});

test('discards a short trip on request', async () => {
  await openLiveTrip();
  await pressButton('Stop');
  await pressButton('Discard');
  await openTab('History');
  expect(screen.getByText(/No trips yet/)).toBeOnTheScreen();
});

test('records nothing while the discard offer is open', async () => {
  const { emitCruise } = await openLiveTrip();
  await pressButton('Stop');
  await emitCruise();
  await pressButton('Keep');
  expect(screen.getByText('0.0 km · 0 s')).toBeOnTheScreen();
});

test('goes on recording when Back dismisses the discard offer', async () => {
  const { emitCruise } = await openLiveTrip();
  await pressButton('Stop');
  await pressSystemBack();
  await emitCruise();
  expect(getFigure('Distance')).toBe('2.5 km');
});

test('Back while Stop is saving leads to Drive with the trip saved', async () => {
  const { emitCruise, services } = await openLiveTrip();
  await emitCruise();
  services.recordingNotification.hideNotification = () =>
    new Promise(resolve => setTimeout(resolve, 2000));

  await pressButton('Stop');
  await pressSystemBack();
  await advanceTime(2000);

  expect(getButton('Start')).toBeEnabled();
  expect(screen.getByText('Last trip')).toBeOnTheScreen();
});
