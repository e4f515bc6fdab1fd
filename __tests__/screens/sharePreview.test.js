import { Skia } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';
import {
  launchApp,
  openTrip,
  pressButton,
  runAction,
} from '../support/appDriver';
import { TEST_CAR } from '../support/testCar';
import { enableRealTypefaces } from '../support/typefaces';

beforeAll(enableRealTypefaces);
afterEach(() => jest.restoreAllMocks());

async function openSharePreview(trip = {}) {
  const drawText = jest.spyOn(global.CanvasKit.Canvas.prototype, 'drawText');
  const { services } = await launchApp({ trips: [trip] });
  await openTrip(trip.name);
  await pressButton('Share');
  return {
    fileSharing: services.fileSharing,
    drawnText: drawText.mock.calls.map(([text]) => text).join('\n'),
  };
}

test("leaves the trip's name off the card", async () => {
  const { drawnText } = await openSharePreview({ name: 'Elm Street' });
  expect(drawnText).toContain('Test car');
  expect(drawnText).not.toContain('Elm Street');
});

test.each([
  ['shortens a long name', 'W'.repeat(40), /^W+…$/m],
  ['replaces a name that the font cannot draw', '配送車', /^My custom car$/m],
])('%s', async (_, name, expectedPattern) => {
  const { drawnText } = await openSharePreview({
    vehicle: { ...TEST_CAR, name },
  });
  expect(drawnText).toMatch(expectedPattern);
});

test('retries a failed rendering', async () => {
  jest.spyOn(Skia.Surface, 'Make').mockReturnValueOnce(null);
  await openSharePreview();
  await pressButton('Try again');
  expect(screen.getByLabelText(/^Share card/)).toBeOnTheScreen();
});

test('explains a failed share', async () => {
  const { fileSharing } = await openSharePreview();
  fileSharing.isFailing.setValue(true);
  await pressButton('Share image');
  expect(screen.getByText("Couldn't share the image.")).toBeOnTheScreen();
});

test('stays silent when the sheet is cancelled', async () => {
  const { fileSharing } = await openSharePreview();
  await pressButton('Share image');
  await runAction(fileSharing.shareSheet.getValue().answerRequest);
  expect(screen.queryByRole('alert')).toBeNull();
});
