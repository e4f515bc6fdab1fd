import currencies from '../data/currencies.json';

const PLAUSIBLE_PRICE_FACTOR = 3;

/**
 * `startingPricePerKwh` is a rough household price for the user to correct.
 * `maxPricePerKwh` exceeds 10 only where a real tariff can.
 */
export function findCurrency(currencyCode) {
  return currencies.find(({ code }) => code === currencyCode);
}

export function isPlausiblePrice(
  pricePerKwh,
  { startingPricePerKwh, maxPricePerKwh },
) {
  return (
    pricePerKwh >= startingPricePerKwh / PLAUSIBLE_PRICE_FACTOR &&
    pricePerKwh <=
      Math.min(startingPricePerKwh * PLAUSIBLE_PRICE_FACTOR, maxPricePerKwh)
  );
}
