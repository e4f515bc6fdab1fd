import { deviceLocale } from '../../src/services/deviceLocale';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'DE',
  getCurrencies: () => ['EUR', 'USD'],
  getLocales: () => [{ languageTag: 'de-DE' }, { languageTag: 'en-US' }],
  getNumberFormatSettings: () => ({
    decimalSeparator: ',',
    groupingSeparator: '.',
  }),
  uses24HourClock: () => false,
  usesMetricSystem: () => true,
}));

test('describes the most preferred locale', () => {
  expect(deviceLocale).toEqual({
    countryCode: 'DE',
    languageTag: 'de-DE',
    currencyCode: 'EUR',
    decimalSeparator: ',',
    usesMetric: true,
    uses24HourClock: false,
  });
});
