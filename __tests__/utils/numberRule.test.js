import { FAKE_LOCALES } from '../../dev/fakes/fakeLocales';
import {
  getCurrentCarRules,
  getOutsideTemperatureRule,
  getPriceRule,
  getVehicleRules,
} from '../../src/config/inputRules';
import { computeCost } from '../../src/simulation/tripResult';
import { getFormatter } from '../../src/utils/formatter';
import { createNumberSchema } from '../../src/utils/numberRule';

const metric = getFormatter('metric', FAKE_LOCALES.IE);
const us = getFormatter('us', FAKE_LOCALES.US);
const createMassSchema = (formatter, initialValue) =>
  createNumberSchema(
    getVehicleRules(formatter.units).massKg,
    formatter,
    initialValue,
  );

test.each([
  ['0,30', 'EUR', '€3.00'],
  ['0.1446', 'EUR', '€1.45'],
  ['313', 'KRW', '₩3,130'],
])('10 kWh at a typed price of %s %s costs %s', (text, currency, expected) => {
  const pricePerKwh = createNumberSchema(
    getPriceRule(currency),
    metric,
  ).validateSync(text);
  expect(
    metric.formatMoney(computeCost(10000, pricePerKwh), currency).text,
  ).toBe(expected);
});

test('limits a price in euros to 10', () => {
  expect(() =>
    createNumberSchema(getPriceRule('EUR'), metric).validateSync('10.01'),
  ).toThrow('Enter 0 to 10 EUR/kWh');
});

test('reads a grouped mass with stray spaces', () => {
  expect(createMassSchema(metric).validateSync(' 2,600 ')).toBe(2600);
});

test.each(['abc', '', '499', '10001'])(
  'rejects the mass %j with the allowed range',
  text => {
    expect(() => createMassSchema(metric, 2000).validateSync(text)).toThrow(
      'Enter 500 to 10,000 kg',
    );
  },
);

test('states the range in US units', () => {
  expect(() => createMassSchema(us).validateSync('1102')).toThrow(
    'Enter 1,103 to 22,046 lb',
  );
});

test('returns the stored value for unedited text in US units', () => {
  expect(createMassSchema(us, 2000).validateSync('4409')).toBe(2000);
});

test('accepts the lowest temperature in Fahrenheit', () => {
  expect(
    createNumberSchema(getOutsideTemperatureRule(us.units), us).validateSync(
      '-22',
    ),
  ).toBe(-30);
});

test('converts mpg to litres per 100 km', () => {
  const rule = getCurrentCarRules(us.units, 'USD').litresPer100Km;
  expect(createNumberSchema(rule, us).validateSync('30')).toBeCloseTo(7.84);
});

test.each(['1.799', '1,799'])('reads the fuel price %s as a decimal', text => {
  const rule = getCurrentCarRules(metric.units, 'EUR').pricePerLitre;
  expect(createNumberSchema(rule, metric).validateSync(text)).toBe(1.799);
});
