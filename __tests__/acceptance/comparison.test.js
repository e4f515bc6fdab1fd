import { screen } from '@testing-library/react-native';
import {
  chooseOption,
  fillField,
  getButton,
  getComparisonRows,
  launchApp,
  openTab,
  openTrip,
  pressButton,
} from '../support/appDriver';

test('7. Comparison order and selection', async () => {
  await launchApp({ trips: [{ energyKwh: 3 }] });
  await openTrip();

  await pressButton('Compare');

  const rows = getComparisonRows();
  const consumptions = rows.map(row => row.consumption);
  expect(rows).toHaveLength(28);
  expect(consumptions).toEqual([...consumptions].sort((a, b) => a - b));

  await pressButton(/^3\. /);
  await pressButton('Back');
  await openTab('Drive');
  expect(screen.getByRole('heading', { name: rows[2].name })).toBeOnTheScreen();
});

test('8. Heating effect', async () => {
  await launchApp({ trips: [{ energyKwh: 3 }] });
  await openTrip();
  await pressButton('Compare');
  const mildRows = getComparisonRows();

  await chooseOption('Winter');

  expect(screen.getByText(/−10 °C, heating on/)).toBeOnTheScreen();
  getComparisonRows().forEach(winterRow => {
    const mildRow = mildRows.find(row => row.name === winterRow.name);
    expect(winterRow.consumption).toBeGreaterThan(mildRow.consumption);
    expect(winterRow.range).toBeLessThan(mildRow.range);
  });
});

test('9. Custom vehicle', async () => {
  await launchApp({ trips: [{ energyKwh: 10 }] });
  await openTab('Vehicles');

  await pressButton('New custom');
  await chooseOption('Van');
  await fillField('Name', 'Delivery van');
  await fillField('Usable battery', '75');
  await pressButton('Save');
  await pressButton('Use this vehicle');

  await openTrip();
  await pressButton('Compare');
  const van = getComparisonRows().find(row => row.name === 'Delivery van');
  expect(van.batteryPct).toBe(Math.round((van.energyKwh / 75) * 100));
  expect(getButton(/Delivery van.*Selected, Custom/)).toBeOnTheScreen();
});
