import { screen } from '@testing-library/react-native';
import { DARK_COLORS } from '../../src/config/palette';
import {
  advanceTime,
  chooseOption,
  fillField,
  getButton,
  getField,
  launchApp,
  openTab,
  pressButton,
  startTrip,
  toggleSwitch,
} from '../support/appDriver';

async function openSettings(options) {
  const { entries, services } = await launchApp(options);
  await openTab('Settings');
  return {
    entries,
    services,
    getStoredSettings: () => JSON.parse(entries.get('settings')),
  };
}

async function enterNumber(rowTitle, label, text) {
  await pressButton(rowTitle);
  await fillField(label, text);
  await pressButton('Save');
}

async function estimateZone(name) {
  await pressButton('Estimate from grid data');
  await chooseOption(name);
}

test('stores a price typed with a decimal comma', async () => {
  const { getStoredSettings } = await openSettings();
  await enterNumber('Price', 'Electricity price', ' 0,42 ');
  expect(getStoredSettings().pricePerKwh).toBe(0.42);
});

test.each([
  ['Grid carbon', '1501', 'Enter 0 to 1,500 g/kWh'],
  ['Outside temperature', '-31', 'Enter −30 to 50 °C'],
])('stores nothing with %s at %s', async (label, text, message) => {
  const { getStoredSettings } = await openSettings();
  const expected = getStoredSettings();
  await enterNumber(label, label, text);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getStoredSettings()).toEqual(expected);
});

test('offers a keyboard with a minus key for the temperature on iOS', async () => {
  await openSettings();
  await pressButton('Outside temperature');
  expect(getField('Outside temperature')).toHaveProp(
    'keyboardType',
    'numbers-and-punctuation',
  );
});

test('switching units back and forth changes no stored value', async () => {
  const { getStoredSettings } = await openSettings({
    settings: { outsideC: 8.3 },
  });
  const expected = getStoredSettings();
  await chooseOption('US');
  await chooseOption('Metric');
  expect(getStoredSettings()).toEqual(expected);
});

test('heating shows the power that it adds', async () => {
  await openSettings({ settings: { outsideC: 8 } });
  await toggleSwitch('Heating');
  expect(screen.getByText('Adds 2.5 kW now')).toBeOnTheScreen();
});

test('applies the dark theme to the app and the system', async () => {
  const { services } = await openSettings();
  await chooseOption('Dark');
  expect(screen.getByText('Electricity')).toHaveStyle({
    color: DARK_COLORS.onSurface,
  });
  expect(services.systemAppearance.getTheme()).toBe('dark');
});

test('keeps the price for a currency of similar value', async () => {
  const { getStoredSettings } = await openSettings();
  await pressButton('Currency');
  await chooseOption('British pound');
  expect(getStoredSettings()).toMatchObject({
    currency: 'GBP',
    pricePerKwh: 0.3,
  });
});

test('asks for a new price for a currency of very different value', async () => {
  const { getStoredSettings } = await openSettings();
  await pressButton('Currency');
  await chooseOption('South Korean won');
  await fillField('Electricity price', '313');
  await pressButton('Save');
  expect(getStoredSettings()).toMatchObject({
    currency: 'KRW',
    pricePerKwh: 313,
  });
});

test('stores a grid estimate and shows its year and source', async () => {
  const { getStoredSettings } = await openSettings();
  await estimateZone('France');
  await advanceTime(1000);
  expect(screen.getByText(/average for 2025, from Ember/)).toBeOnTheScreen();
  expect(getStoredSettings()).toMatchObject({
    carbonGPerKwh: 41,
    carbonZone: 'FR',
  });
});

test.each(['error', 'timeout'])(
  'keeps the carbon value after a grid %s',
  async behavior => {
    const { services, getStoredSettings } = await openSettings({
      settings: { carbonGPerKwh: 400 },
    });
    services.gridIntensityProvider.behavior.setValue(behavior);

    await estimateZone('France');
    await advanceTime(8000);
    expect(screen.getByText("Couldn't estimate")).toBeOnTheScreen();

    await advanceTime(20000);
    expect(getStoredSettings().carbonGPerKwh).toBe(400);
  },
);

test('the grid estimate needs a connection', async () => {
  const { services } = await openSettings();
  services.connectivity.isConnected.setValue(false);
  await pressButton('Estimate from grid data');
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('says that changes apply to the next trip while one is recording', async () => {
  await launchApp();
  await startTrip();
  await pressButton('Minimise trip');
  await openTab('Settings');
  expect(screen.getByText(/apply to the next trip/)).toBeOnTheScreen();
});

test('About states what is not modelled', async () => {
  await openSettings();
  await pressButton('About');
  expect(
    screen.getByText(/Tyres, payload and battery condition are not modelled/),
  ).toBeOnTheScreen();
});

test('deleting all data returns to a fresh install', async () => {
  const { entries } = await openSettings({ trips: [{}] });
  await pressButton('Delete all data');
  await pressButton('Delete all');
  expect(getButton('Try demo')).toBeOnTheScreen();
  expect([...entries.keys()].filter(key => key !== 'trips')).toEqual([]);
});
