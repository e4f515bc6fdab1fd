const EUROPEAN_DEFAULTS = {
  currencyCode: 'EUR',
  usesMetric: true,
  uses24HourClock: true,
};

export const FAKE_LOCALES = {
  IE: {
    ...EUROPEAN_DEFAULTS,
    countryCode: 'IE',
    languageTag: 'en-IE',
    decimalSeparator: '.',
  },
  DE: {
    ...EUROPEAN_DEFAULTS,
    countryCode: 'DE',
    languageTag: 'de-DE',
    decimalSeparator: ',',
  },
  US: {
    countryCode: 'US',
    languageTag: 'en-US',
    currencyCode: 'USD',
    decimalSeparator: '.',
    usesMetric: false,
    uses24HourClock: false,
  },
  KR: {
    countryCode: 'KR',
    languageTag: 'ko-KR',
    currencyCode: 'KRW',
    decimalSeparator: '.',
    usesMetric: true,
    uses24HourClock: true,
  },
};
