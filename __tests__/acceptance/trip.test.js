import { Skia } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';
import {
  chooseOption,
  getButton,
  getFigure,
  launchApp,
  openTab,
  openTrip,
  pressButton,
  runAction,
  runTripAction,
  startTrip,
} from '../support/appDriver';
import { enableRealTypefaces } from '../support/typefaces';

test('4. Live trip', async () => {
  const { location } = await launchApp();
  await startTrip();

  await runAction(() => location.emitCruise({ speedMs: 25, durationS: 100 }));
  expect(getFigure('kWh used')).toBe('0.35');
  expect(screen.getByText('99.4% battery')).toBeOnTheScreen();

  await runAction(() => location.emitCruise({ speedMs: 25, durationS: 100 }));
  expect(getFigure('kWh used')).toBe('0.69');
  expect(screen.getByText('98.8% battery')).toBeOnTheScreen();

  await pressButton('Stop');
  expect(screen.getByText('5.0 km · 3 min')).toBeOnTheScreen();
  expect(getButton('Compare')).toBeOnTheScreen();
});

test('5. Charging cost', async () => {
  await launchApp({
    settings: { pricePerKwh: 0.3, currency: 'GBP' },
    trips: [{ energyKwh: 10 }],
  });

  await openTrip();

  expect(getFigure('Charging cost')).toBe('£3.00');
});

test('6. Grid CO2', async () => {
  await launchApp({
    settings: { carbonGPerKwh: 400 },
    trips: [{ energyKwh: 10 }],
  });

  await openTrip();

  expect(getFigure('Grid CO₂')).toBe('4.0 kg');
});

test('10. Units', async () => {
  await launchApp({ trips: [{ durationS: 4000 }] });
  await openTrip();
  expect(getFigure('kWh/100 km')).toBe('13.8');
  await pressButton('Back');

  await openTab('Settings');
  await chooseOption('US');

  await openTrip();
  expect(screen.getByText('62.1 mi · 1 h 07 min')).toBeOnTheScreen();
  expect(getFigure('kWh/100 mi')).toBe((13.843 * 1.609).toFixed(1));
});

test('11. Delete trip', async () => {
  await launchApp({
    settings: { carbonGPerKwh: 400 },
    trips: [
      { energyKwh: 10 },
      { name: 'School run', energyKwh: 5, daysAgo: 1 },
    ],
  });
  const getTotals = () => ['Est. energy', 'Cost', 'Grid CO₂'].map(getFigure);
  await openTab('History');
  expect(screen.getByText('108.4 km')).toBeOnTheScreen();
  expect(getTotals()).toEqual(['15.0 kWh', '€4.50', '6.0 kg']);

  await runTripAction('School run', 'delete');

  expect(screen.getByText('in 1 trip')).toBeOnTheScreen();
  expect(screen.getByText('72.3 km')).toBeOnTheScreen();
  expect(getTotals()).toEqual(['10.0 kWh', '€3.00', '4.0 kg']);
});

test('12. Share card', async () => {
  enableRealTypefaces();
  const drawText = jest.spyOn(global.CanvasKit.Canvas.prototype, 'drawText');
  const { services } = await launchApp({ trips: [{ energyKwh: 10 }] });
  await openTrip();

  await pressButton('Share');
  await pressButton('Share image');

  const { mimeType, content } = services.fileSharing.shareSheet.getValue();
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(content));
  expect(mimeType).toBe('image/png');
  expect(Buffer.from(content, 'base64').toString('ascii', 1, 4)).toBe('PNG');
  expect([image.width(), image.height()]).toEqual([1080, 1350]);
  expect(drawText.mock.calls.map(([text]) => text)).toEqual(
    expect.arrayContaining([
      'My 72.3 km drive, simulated in',
      'Test car',
      '10.0',
      '13.8',
      '€3.00',
      '17%',
    ]),
  );
});
