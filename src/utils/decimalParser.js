// Integer digits are plain, or grouped in threes (in twos before the last group in India).
const POINT_DECIMAL_PATTERN =
  /^[+-]?(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d*)?$/;

function convertArabicDigits(text) {
  // The Arabic and the Persian digits both start at a multiple of 16.
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => digit.charCodeAt(0) % 16)
    .replace('\u066b', '.');
}

function parsePointDecimal(text) {
  const isNumber = POINT_DECIMAL_PATTERN.test(text) && /\d/.test(text);
  return isNumber ? Number(text.replace(/,/g, '')) : null;
}

function parseCommaDecimal(text) {
  return parsePointDecimal(
    text.replace(/[.,]/g, separator => (separator === ',' ? '.' : ',')),
  );
}

/**
 * Reads a typed number with a decimal point or comma, grouping and stray spaces.
 * `decimalSeparator` settles text that is valid both ways, such as "2,600".
 * Returns null for anything else.
 */
export function parseDecimal(typedText, decimalSeparator) {
  const text = convertArabicDigits(typedText)
    .replace(/[\s'’]/g, '')
    .replace(/^[−–]/, '-');
  return decimalSeparator === ','
    ? (parseCommaDecimal(text) ?? parsePointDecimal(text))
    : (parsePointDecimal(text) ?? parseCommaDecimal(text));
}
