import { FAKE_LOCALES } from '../../dev/fakes/fakeLocales';
import { createRegionalSettings } from '../../src/config/defaultSettings';

test.each([
  [
    'DE',
    { units: 'metric', currency: 'EUR', carbonZone: 'DE', carbonGPerKwh: 330 },
  ],
  [
    'US',
    { units: 'us', currency: 'USD', carbonZone: null, carbonGPerKwh: 384 },
  ],
  ['KR', { currency: 'KRW', pricePerKwh: 200, carbonGPerKwh: 458 }],
])('starts from the region %s', (region, expected) => {
  expect(createRegionalSettings(FAKE_LOCALES[region])).toMatchObject(expected);
});

test('uses US dollars where the currency is not listed', () => {
  expect(
    createRegionalSettings({ ...FAKE_LOCALES.KR, currencyCode: 'XXX' })
      .currency,
  ).toBe('USD');
});
