import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';

/** The phone's regional settings at launch. */
export const deviceLocale = {
  countryCode: getCountry(),
  languageTag: getLocales()[0].languageTag,
  currencyCode: getCurrencies()[0],
  decimalSeparator: getNumberFormatSettings().decimalSeparator,
  usesMetric: usesMetricSystem(),
  uses24HourClock: uses24HourClock(),
};
