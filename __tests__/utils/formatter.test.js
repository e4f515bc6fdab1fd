import { FAKE_LOCALES } from '../../dev/fakes/fakeLocales';
import { getFormatter } from '../../src/utils/formatter';

const metric = getFormatter('metric', FAKE_LOCALES.IE);
const us = getFormatter('us', FAKE_LOCALES.US);

test('shows 100 km and 15 kWh in US units', () => {
  expect(us.formatDistance(100000).text).toBe('62.1 mi');
  expect(us.formatConsumption(150).text).toBe('24.1 kWh/100 mi');
  expect(us.formatEnergy(15000).text).toBe('15.0 kWh');
});

test.each([
  ['formatSpeed', 25, '90 km/h', '56 mph'],
  ['formatLength', 100, '100 m', '328 ft'],
  ['formatTemperature', -10, '−10 °C', '14 °F'],
  ['formatMass', 2000, '2,000 kg', '4,409 lb'],
  ['formatCo2', 4000, '4.0 kg', '8.8 lb'],
  ['formatRange', 400, '400 km', '249 mi'],
])('%s(%d) gives %s or %s', (method, value, metricText, usText) => {
  expect([metric[method](value).text, us[method](value).text]).toEqual([
    metricText,
    usText,
  ]);
});

test('shows null as a dash without a unit', () => {
  expect(metric.formatRange(null).text).toBe('–');
});

test('keeps the sign of a negative cost', () => {
  expect(metric.formatMoney(-0.6, 'EUR').text).toBe('−€0.60');
});

test('drops the sign of a value that rounds to zero', () => {
  expect(metric.formatTemperature(-0.2).text).toBe('0 °C');
});

test("uses the locale's separators", () => {
  expect(getFormatter('metric', FAKE_LOCALES.DE).formatEnergy(5300).text).toBe(
    '5,3 kWh',
  );
});
