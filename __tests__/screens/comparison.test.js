import { screen } from '@testing-library/react-native';
import {
  getButton,
  launchApp,
  openTrip,
  pressButton,
} from '../support/appDriver';
import { TEST_CAR } from '../support/testCar';

async function openComparison(trip, storageFailure = 'none') {
  const { services } = await launchApp({ trips: [trip] });
  await openTrip();
  services.keyValueStorage.failure.setValue(storageFailure);
  await pressButton('Compare');
}

test("replays with the trip's own price and climate", async () => {
  await openComparison({
    durationS: 3600,
    settings: { pricePerKwh: 1, heating: true, outsideC: -10 },
  });
  expect(
    getButton(
      /Test car, 19.4 kWh\/100 km, 17.5 kWh, €17.46, 31% used, 288 km range/,
    ),
  ).toBeOnTheScreen();
});

test('tags only the vehicles whose battery is insufficient', async () => {
  await openComparison({ energyKwh: 40 });
  expect(getButton(/Battery insufficient/)).toHaveTextContent(/Fiat 500e/);
});

test('a choice returns to the result, which keeps its vehicle', async () => {
  await openComparison({});
  await pressButton(/^\d+\. BMW i4/);
  expect(
    screen.getByText(/^BMW i4 selected for your next drive/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Test car')).toBeOnTheScreen();
});

test('shows placeholders while it computes', async () => {
  await openComparison({}, 'slowReads');
  expect(screen.getByLabelText('Comparing vehicles')).toBeOnTheScreen();
});

test('explains points that cannot be read', async () => {
  await openComparison({}, 'reads');
  expect(screen.getByText("Couldn't replay this trip")).toBeOnTheScreen();
});

test("says so when the trip's vehicle has been edited since", async () => {
  await openComparison({ vehicle: { ...TEST_CAR, massKg: 1500 } });
  expect(
    screen.getByText('Test car has changed since this trip.'),
  ).toBeOnTheScreen();
});
