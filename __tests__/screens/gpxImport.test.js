import { screen } from '@testing-library/react-native';
import { buildGpxText } from '../../dev/seed/gpxText';
import { selectTrips } from '../../src/store/slices/tripsSlice';
import {
  launchApp,
  openTab,
  pressButton,
  runAction,
} from '../support/appDriver';
import { buildSteadyFixes } from '../support/testTrips';

const GPX_TEXT = buildGpxText([
  {
    name: 'Commute',
    startMillis: Date.UTC(2026, 5, 1, 10),
    fixes: buildSteadyFixes({ durationS: 100 }),
  },
]);

async function openImporter(options) {
  const { services, store } = await launchApp(options);
  await openTab('History');

  async function importText(text) {
    await pressButton(/^Import/);
    await pressButton('Choose file');
    await runAction(() =>
      services.filePicker.pickerSheet.getValue().answerRequest({
        name: 'drive.gpx',
        size: 1000,
        text: async () => text,
      }),
    );
  }

  return { importText, getTrips: () => selectTrips(store.getState()) };
}

test('simulates the file with the selected vehicle and the current settings', async () => {
  const { importText, getTrips } = await openImporter({
    settings: { heating: true, outsideC: -10 },
  });
  await importText(GPX_TEXT);
  expect(screen.getByText('Imported 1 trip')).toBeOnTheScreen();
  expect(getTrips()).toMatchObject([
    {
      name: 'Commute',
      vehicleName: 'Test car',
      energyWh: expect.closeTo(485, 0),
    },
  ]);
});

test('does not add a trip twice', async () => {
  const { importText, getTrips } = await openImporter();
  await importText(GPX_TEXT);
  await pressButton('OK');

  await importText(GPX_TEXT);

  expect(
    screen.getByText(/^Skipped 1 trip already in History/),
  ).toBeOnTheScreen();
  expect(getTrips()).toHaveLength(1);
});

test('saves nothing from a truncated file', async () => {
  const { importText, getTrips } = await openImporter();
  await importText(GPX_TEXT.slice(0, -10));
  expect(screen.getByText(/cut off/)).toBeOnTheScreen();
  expect(getTrips()).toEqual([]);
});

test('saves nothing after Cancel', async () => {
  const { importText, getTrips } = await openImporter();
  let finishReading;
  await importText(new Promise(resolve => (finishReading = resolve)));

  await pressButton('Cancel');
  await runAction(() => finishReading(GPX_TEXT));

  expect(getTrips()).toEqual([]);
});
