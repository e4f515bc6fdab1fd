import { screen } from '@testing-library/react-native';
import {
  chooseOption,
  fillField,
  getButton,
  getField,
  getFigure,
  launchApp,
  openTab,
  openTrip,
  pressButton,
  renderApp,
} from '../support/appDriver';
import { TEST_CAR } from '../support/testCar';
import { launchRuntime } from '../support/testRuntime';

async function openVehicles(options) {
  const { store } = await launchApp(options);
  await openTab('Vehicles');
  return { getCustomVehicles: () => store.getState().customVehicles };
}

async function editTestCar() {
  await pressButton(/^Test car/);
  await pressButton('Edit or delete');
}

async function deleteTestCar() {
  await editTestCar();
  await pressButton('Delete');
  await pressButton('Delete vehicle');
}

test('a fresh install has no custom vehicles', async () => {
  await renderApp(await launchRuntime());
  await pressButton('Skip');
  await openTab('Vehicles');
  expect(screen.getByText('No custom vehicles yet')).toBeOnTheScreen();
});

test.each([
  ['citroen', /Citroën/],
  [' vW id4', /ID\.4/],
])('the search %j finds one vehicle', async (query, expectedPattern) => {
  await openVehicles();
  await fillField('Search 28 vehicles', query);
  expect(getButton(/kWh · about/)).toHaveTextContent(expectedPattern);
});

test('says so when no vehicle matches', async () => {
  await openVehicles();
  await fillField('Search 28 vehicles', 'zeppelin');
  expect(screen.getByText('No vehicle matches')).toBeOnTheScreen();
});

test('Drive and the range table agree on the mixed range', async () => {
  await launchApp();
  const rangeText = getFigure('Est. range');
  await openTab('Vehicles');
  await pressButton(/^Test car/);
  expect(getFigure('Mixed')).toContain(`Mild, 20 °C ${rangeText}`);
});

test('copies the figures of a reference vehicle', async () => {
  const { getCustomVehicles } = await openVehicles();
  await pressButton(/^BMW i4/);
  await pressButton('Copy as a custom vehicle');
  await pressButton('Save');
  expect(getCustomVehicles()[1]).toMatchObject({
    name: 'BMW i4 copy',
    kind: 'custom',
    massKg: 2268,
    crr: 0.00691,
  });
});

test('a body type fills only the untouched fields', async () => {
  await openVehicles();
  await pressButton('New custom');
  await fillField('Mass', '3100');

  await chooseOption('Van');

  expect(getField('Mass')).toHaveDisplayValue('3100');
  expect(getField('Frontal area')).toHaveDisplayValue('4.2');
});

test.each([
  ['Mass', '260', 'Enter 500 to 10,000 kg'],
  ['Usable battery', '251', 'Enter 10 to 250 kWh'],
  ['Drivetrain efficiency', '100', 'Enter 50 to 99 %'],
  ['Regeneration', '91', 'Enter 0 to 90 %'],
])('saves nothing with %s at %s', async (label, text, message) => {
  const { getCustomVehicles } = await openVehicles();
  await editTestCar();

  await fillField(label, text);
  await pressButton('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getCustomVehicles()).toEqual([TEST_CAR]);
});

test('saving in US units changes no unedited figure', async () => {
  const { getCustomVehicles } = await openVehicles({ region: 'US' });
  await editTestCar();
  await fillField('Name', 'Renamed');
  await pressButton('Save');
  expect(getCustomVehicles()).toMatchObject([{ ...TEST_CAR, name: 'Renamed' }]);
});

test('Back discards changes only after asking', async () => {
  await openVehicles();
  await pressButton('New custom');
  await fillField('Name', 'Van');

  await pressButton('Back');
  await pressButton('Discard');

  expect(getButton('New custom')).toBeOnTheScreen();
});

test('deleting the selected vehicle selects the first reference vehicle', async () => {
  await openVehicles();
  await deleteTestCar();
  expect(getButton(/selected$/)).toHaveTextContent(/Tesla Model 3/);
});

test('a trip keeps the name of a deleted vehicle', async () => {
  await openVehicles({ trips: [{}] });
  await deleteTestCar();
  await openTrip();
  expect(screen.getByText('Test car')).toBeOnTheScreen();
});
