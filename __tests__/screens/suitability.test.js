import { screen } from '@testing-library/react-native';
import { STORAGE_CORRUPTIONS } from '../../dev/seed/storageCorruptions';
import {
  chooseOption,
  fillField,
  getButton,
  getFigure,
  launchApp,
  moveSlider,
  openTab,
  pressButton,
} from '../support/appDriver';

async function openSuitability(trips, changeStorage) {
  const { services } = await launchApp({ trips });
  await changeStorage?.(services.keyValueStorage);
  await openTab('History');
  await pressButton('Which EV fits?');
}

async function enterCurrentCar(litresPer100Km) {
  await pressButton('What would you save?');
  await fillField('Fuel consumption', litresPer100Km);
  await fillField('Fuel price', '2');
  await fillField('Yearly distance', '10 000');
  await pressButton('Save');
}

test('says how many vehicles cover how many days', async () => {
  await openSuitability([{ energyKwh: 37 }, { daysAgo: 1 }]);
  expect(screen.getByText('27 of 28 vehicles')).toBeOnTheScreen();
  expect(screen.getByText('Based on only 2 days.')).toBeOnTheScreen();
});

test('winter changes the verdict', async () => {
  await openSuitability([{ energyKwh: 45 }]);
  expect(getButton('Test car')).toHaveTextContent(/Covers every day/);
  await chooseOption('Winter');
  expect(getButton('Test car')).toHaveTextContent(/Charging stop on 1 day/);
});

test('a larger reserve makes a day tight', async () => {
  await openSuitability([{ energyKwh: 45 }]);
  await pressButton('Period and reserve');
  await moveSlider('Battery reserve', 30);
  await pressButton('Done');
  expect(getButton('Test car')).toHaveTextContent(/Tight on 1 day/);
});

test('says so when no vehicle fits', async () => {
  await openSuitability([{ durationS: 10800, speedKmh: 190 }]);
  expect(screen.getByText('No vehicle covers every day.')).toBeOnTheScreen();
});

test('opens on a period that has trips', async () => {
  await openSuitability([{ daysAgo: 30 }]);
  expect(getButton('90 days')).toBeOnTheScreen();
});

test('says so when the chosen period has no trips', async () => {
  await openSuitability([{ daysAgo: 200 }]);
  await pressButton('Period and reserve');
  await chooseOption('30 days');
  await pressButton('Done');
  expect(screen.getByText('No trips in this period')).toBeOnTheScreen();
});

test('shows progress while it replays', async () => {
  await openSuitability([{}], storage => storage.failure.setValue('slowReads'));
  expect(screen.getByLabelText('Replay progress')).toBeOnTheScreen();
});

test('reports a trip with unreadable points and ranks on the rest', async () => {
  await openSuitability([{}, { daysAgo: 1 }], STORAGE_CORRUPTIONS.points);
  expect(screen.getByText("1 trip couldn't be read.")).toBeOnTheScreen();
  expect(screen.getByText('Based on only 1 day.')).toBeOnTheScreen();
});

test('a vehicle opens its hardest day', async () => {
  await openSuitability([{ energyKwh: 3 }, { energyKwh: 30, daysAgo: 2 }]);
  await pressButton('Test car');
  expect(screen.getByText('Wednesday 6 January 2027')).toBeOnTheScreen();
  expect(getFigure('Battery used')).toBe('50%');
});

// Charging costs 10,000 km × 138.43 Wh/km / 0.885 × €0.30/kWh = €469.
test.each([
  ['6,5', /Saves €831 a year/],
  ['2', /Costs €69 more a year/],
])(
  'compares a year with a car that uses %s L/100 km',
  async (consumption, expectedPattern) => {
    await openSuitability([{}]);
    await enterCurrentCar(consumption);
    expect(getButton('Test car')).toHaveTextContent(expectedPattern);
  },
);
