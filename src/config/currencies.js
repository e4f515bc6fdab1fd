import currencies from '../data/currencies.json';

/**
 * `startingPricePerKwh` is a rough household price for the user to correct.
 * `maxPricePerKwh` exceeds 10 only where a real tariff can.
 */
export function findCurrency(currencyCode) {
  return currencies.find(({ code }) => code === currencyCode);
}
