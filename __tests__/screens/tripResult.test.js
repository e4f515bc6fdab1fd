import { fireEvent, screen } from '@testing-library/react-native';
import { STORAGE_CORRUPTIONS } from '../../dev/seed/storageCorruptions';
import {
  getButton,
  fillField,
  getFigure,
  launchApp,
  moveSlider,
  openTrip,
  pressButton,
  pressSystemBack,
  runAction,
} from '../support/appDriver';
import { selectTrips } from '../../src/store/slices/tripsSlice';
import { deleteTrip } from '../../src/store/tripThunks';
import { buildSteadyFixes } from '../support/testTrips';

const FIXES = buildSteadyFixes({ durationS: 200 });

async function openResult(trip, options) {
  const runtime = await launchApp({ trips: [trip], ...options });
  await openTrip();
  return runtime;
}

test.each([
  ['net recovered', { durationS: 250, gradePct: -7 }],
  ['Estimate at 20 °C, from 20%', { settings: { batteryStartPct: 20 } }],
  ['Battery insufficient', { settings: { batteryStartPct: 1 } }],
  [
    'Estimate at 8 °C, heating on',
    { settings: { heating: true, outsideC: 8 } },
  ],
  [
    '3.0 km without GPS.',
    {
      fixes: FIXES.map(fix => ({
        ...fix,
        lat: 48 + fix.t * 0.000225,
        lon: 11,
      })).filter(({ t }) => t <= 40 || t >= 160),
    },
  ],
  [
    'No elevation profile',
    { fixes: FIXES.map(fix => ({ ...fix, altM: null })) },
  ],
  ['No route was recorded', { fixes: FIXES.slice(0, 1) }],
])('shows "%s" where it applies', async (text, trip) => {
  await openResult(trip);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('shows battery used and range left', async () => {
  await openResult({ energyKwh: 15 });
  expect(['Battery used', 'Battery left', 'Range left'].map(getFigure)).toEqual(
    ['25%', '75%', '325 km'],
  );
});

test('shows the totals while the points load', async () => {
  const { services } = await launchApp({ trips: [{ energyKwh: 10 }] });
  services.keyValueStorage.failure.setValue('slowReads');
  await openTrip();
  expect(screen.getByLabelText('Loading the route')).toBeOnTheScreen();
  expect(getFigure('Charging cost')).toBe('€3.00');
});

test('keeps the totals when the points are unreadable', async () => {
  const { services } = await launchApp({ trips: [{ energyKwh: 10 }] });
  await STORAGE_CORRUPTIONS.points(services.keyValueStorage);
  await openTrip();
  expect(screen.getByText("Couldn't read this trip's route")).toBeOnTheScreen();
  expect(getFigure('Charging cost')).toBe('€3.00');
});

test('covers the map with the plain route until its tiles load', async () => {
  const TileMap = jest.fn(() => null);
  await openResult(
    {},
    { configureServices: services => Object.assign(services, { TileMap }) },
  );
  expect(screen.getByLabelText('Outline of the route')).toBeOnTheScreen();

  await runAction(TileMap.mock.lastCall[0].onTilesLoaded);

  expect(screen.queryByLabelText('Outline of the route')).toBeNull();
});

test('moving along the elevation profile shows speed, power and battery', async () => {
  await openResult({ energyKwh: 6 });
  await runAction(() =>
    fireEvent(
      screen.getByLabelText(/^Elevation profile/),
      'accessibilityAction',
      { nativeEvent: { actionName: 'increment' } },
    ),
  );
  expect(['Speed', 'Power', 'Battery'].map(getFigure)).toEqual([
    '90 km/h',
    '12.5 kW',
    '99.0%',
  ]);
});

test('the weather slider shows the range at another temperature', async () => {
  await openResult({});
  await moveSlider('Outside temperature', 0);
  // 60 kWh at (12.458 + 4.5) kW and 90 km/h.
  expect(getFigure('Range')).toBe('318 km');
});

test('a new name shows in History', async () => {
  await openResult({});
  await pressButton('Rename');
  await fillField('Trip name', '  School run ');
  await pressButton('Save');
  await pressButton('Back');
  expect(getButton('School run')).toBeOnTheScreen();
});

test('Back keeps a typed name in its dialog', async () => {
  await openResult({});
  await pressButton('Rename');
  await fillField('Trip name', 'School run');
  await pressSystemBack();
  expect(screen.getByDisplayValue('School run')).toBeOnTheScreen();
});

test('refuses an empty name', async () => {
  await openResult({});
  await pressButton('Rename');
  await fillField('Trip name', ' ');
  await pressButton('Save');
  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

test('deletes the trip after a confirmation', async () => {
  await openResult({});
  await pressButton('Delete');
  await pressButton('Delete trip');
  expect(screen.getByText(/No trips yet/)).toBeOnTheScreen();
});

test('says so when the trip was deleted elsewhere', async () => {
  const { store } = await openResult({});
  await runAction(() =>
    store.dispatch(deleteTrip(selectTrips(store.getState())[0].id)),
  );
  expect(screen.getByText('This trip was deleted')).toBeOnTheScreen();
});
