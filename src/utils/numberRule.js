import * as yup from 'yup';
import { roundToDecimals } from '../simulation/numeric';
import { parseDecimal } from './decimalParser';

// A rule declares one number input: `{ label, unit, min, max, decimalCount }`.
// `min` and `max` are in base units; users type and read values in `unit`.

// Removes conversion noise: −22 °F must be exactly −30 °C.
const removeFloatNoise = value => roundToDecimals(value, 9);

/** Where thousands cannot occur but three decimals can, "1.799" and "1,799" are both decimals. */
function chooseDecimalSeparator(text, { max, decimalCount }, { locale }) {
  if (decimalCount >= 3 && max < 1000) {
    return text.includes(',') ? ',' : '.';
  }
  return locale.decimalSeparator;
}

/** The text that an input shows for `baseValue`; empty for null. */
export function formatInputText(baseValue, rule, { locale }) {
  if (baseValue === null) {
    return '';
  }
  const value = roundToDecimals(
    rule.unit.convertFromBase(baseValue),
    rule.decimalCount,
  );
  return String(value).replace('.', locale.decimalSeparator);
}

/** The limits are rounded inwards, so that both stated values are accepted. */
function describeRange({ min, max, unit, decimalCount }, { formatNumber }) {
  const scale = 10 ** decimalCount;
  const limits = [min, max].map(limit =>
    removeFloatNoise(unit.convertFromBase(limit) * scale),
  );
  const lowest = formatNumber(
    Math.ceil(Math.min(...limits)) / scale,
    0,
    decimalCount,
  );
  const highest = formatNumber(
    Math.floor(Math.max(...limits)) / scale,
    0,
    decimalCount,
  );
  return `Enter ${lowest} to ${highest} ${unit.label}`.trim();
}

/**
 * Casts typed text to a base value. Unedited text gives `initialValue` back
 * exactly, so that display rounding never changes what is stored.
 */
export function createNumberSchema(rule, formatter, initialValue = null) {
  const message = describeRange(rule, formatter);
  const initialText = formatInputText(initialValue, rule, formatter);

  function convertText(_, text) {
    if (text === initialText) {
      return initialValue;
    }
    const value = parseDecimal(
      text,
      chooseDecimalSeparator(text, rule, formatter),
    );
    return value === null
      ? null
      : removeFloatNoise(rule.unit.convertToBase(value));
  }

  return yup
    .number()
    .transform(convertText)
    .required(message)
    .min(rule.min, message)
    .max(rule.max, message);
}
