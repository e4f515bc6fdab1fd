import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getButton,
  getComparisonRows,
  launchApp,
  moveSlider,
  openTab,
  pressButton,
  renderApp,
} from '../support/appDriver';
import { launchRuntime } from '../support/testRuntime';

test('1. Demo ride', async () => {
  await renderApp(await launchRuntime());

  await pressButton('Try demo');

  await advanceTime(25000);
  expect(screen.getByText('Descending.')).toBeOnTheScreen();
  expect(screen.getByText('R')).toBeOnTheScreen();
  await advanceTime(5000);
  expect(getButton('See sample commute')).toBeOnTheScreen();
  await pressButton('Close demo');
  await openTab('History');
  expect(
    screen.getByText('No trips yet — start one from Drive.'),
  ).toBeOnTheScreen();
});

test('2. Sample commute length', async () => {
  await launchApp();
  await pressButton('Sample commute');
  const baseRows = getComparisonRows();

  await moveSlider('Commute length', 40);

  expect(screen.getByText('40 km')).toBeOnTheScreen();
  getComparisonRows().forEach(({ name, energyKwh }) => {
    const proportionalKwh =
      baseRows.find(row => row.name === name).energyKwh * (40 / 17);
    // The added distance is highway, which takes more energy than the average.
    expect(energyKwh / proportionalKwh).toBeGreaterThan(1);
    expect(energyKwh / proportionalKwh).toBeLessThan(1.25);
  });
});

test('3. Missing permission', async () => {
  const { services } = await launchApp({ permission: 'requestable' });
  expect(getButton('Start')).toBeDisabled();

  await pressButton('Grant location');

  expect(services.locationPermission.systemDialog.getValue().kind).toBe(
    'prompt',
  );
});
