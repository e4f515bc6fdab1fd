import { screen } from '@testing-library/react-native';
import { STORAGE_CORRUPTIONS } from '../../dev/seed/storageCorruptions';
import {
  advanceTime,
  getButton,
  getFigure,
  launchApp,
  openTab,
  pressButton,
  runAction,
  runTripAction,
} from '../support/appDriver';

async function openHistory(trips) {
  const runtime = await launchApp({ trips });
  await openTab('History');
  return runtime;
}

async function openWeeklySummary(trips) {
  await openHistory(trips);
  await pressButton('Weekly summary');
}

const countPointKeys = entries =>
  [...entries.keys()].filter(key => key.startsWith('points:')).length;

test('lists trips newest first under their days', async () => {
  await openHistory([
    { name: 'Trip A', daysAgo: 1 },
    { name: 'Trip C', hour: 10 },
    { name: 'Trip B' },
  ]);
  const texts = screen
    .getAllByText(/^(Today|Yesterday|Trip .)$/)
    .map(element => element.props.children);
  expect(texts).toEqual(['Today', 'Trip C', 'Trip B', 'Yesterday', 'Trip A']);
});

test('totals each currency apart', async () => {
  await openHistory([
    { energyKwh: 10 },
    { energyKwh: 10, settings: { currency: 'GBP', pricePerKwh: 0.25 } },
  ]);
  expect(['Cost in EUR', 'Cost in GBP'].map(getFigure)).toEqual([
    '€3.00',
    '£2.50',
  ]);
});

test('Undo brings a deleted trip back with its points', async () => {
  await openHistory([{}]);
  await runTripAction('Morning drive', 'delete');

  await pressButton('Undo');
  await advanceTime(10000);

  await runTripAction('Morning drive', 'activate');
  expect(screen.getByText('Where the energy went')).toBeOnTheScreen();
});

test('one Undo brings back two trips deleted in succession', async () => {
  await openHistory([{ name: 'Trip A' }, { name: 'Trip B' }, {}]);
  await runTripAction('Trip A', 'delete');
  await runTripAction('Trip B', 'delete');

  await pressButton('Undo');

  expect(screen.getByText('in 3 trips')).toBeOnTheScreen();
});

test('removes the points of a deleted trip once Undo has expired', async () => {
  const { entries } = await openHistory([{}]);
  expect(countPointKeys(entries)).toBe(2);

  await runTripAction('Morning drive', 'delete');
  await advanceTime(10000);
  await runAction();

  expect(countPointKeys(entries)).toBe(0);
});

test('reports a corrupt trip beside the readable ones', async () => {
  const { services, loadStoredData } = await launchApp({
    trips: [{}, { name: 'School run' }],
  });
  await STORAGE_CORRUPTIONS.trip(services.keyValueStorage);

  await runAction(loadStoredData);

  await openTab('History');
  expect(screen.getByText("1 trip couldn't be read.")).toBeOnTheScreen();
  expect(getButton('School run')).toBeOnTheScreen();
});

test('exports the trips through the share sheet', async () => {
  const { services } = await openHistory([{ name: 'School run' }]);
  await pressButton('Export CSV');
  expect(services.fileSharing.shareSheet.getValue()).toMatchObject({
    fileName: 'kilotrip-trips-2027-01-08.csv',
    content: expect.stringContaining('School run'),
  });
});

test('the weekly summary compares this week with the last', async () => {
  await openWeeklySummary([
    { energyKwh: 4 },
    { energyKwh: 6, daysAgo: 4 },
    { energyKwh: 3, daysAgo: 5 },
  ]);
  expect(getFigure('Energy')).toBe('This week 10.0 kWh; Last week 3.0 kWh');
});

test('the weekly summary names the best and the worst trip', async () => {
  await openWeeklySummary([
    { name: 'Fast', speedKmh: 130 },
    { name: 'Slow', speedKmh: 60 },
  ]);
  expect(getButton(/^Best/)).toHaveTextContent(/Slow/);
  expect(getButton(/^Worst/)).toHaveTextContent(/Fast/);
});

test('a week with one trip has no worst trip', async () => {
  await openWeeklySummary([{}]);
  expect(screen.getAllByText(/^(Best|Worst)/)).toHaveLength(1);
});

test('the weekly summary goes back from an empty week to an earlier one', async () => {
  await openWeeklySummary([{ energyKwh: 3, daysAgo: 7 }]);
  expect(screen.getByText('No trips in this week')).toBeOnTheScreen();
  await pressButton('Earlier week');
  expect(getFigure('Energy')).toBe('Last week 3.0 kWh; Week 52 0.0 kWh');
});

test('the weekly summary skips weeks without trips', async () => {
  await openWeeklySummary([{ daysAgo: 364 }]);
  await pressButton('Earlier week');
  expect(screen.getByText(/week 2 of 2026/)).toBeOnTheScreen();
});
