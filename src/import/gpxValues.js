const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

/** Some exporters write the phone's decimal comma. Returns null for anything but a number. */
export function parseGpxNumber(text = '') {
  const value = Number(text.replace(',', '.'));
  return text.trim() !== '' && Number.isFinite(value) ? value : null;
}

/** Epoch milliseconds, or null. GPX defines a time without a zone as UTC. */
export function parseGpxTime(text) {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const {
    1: date,
    2: time,
    3: fraction = '0',
    4: offsetHours = '+00',
    5: offsetMinutes = '00',
  } = match;
  const timestampMillis = Date.parse(
    `${date}T${time}${offsetHours}:${offsetMinutes}`,
  );
  return Number.isNaN(timestampMillis)
    ? null
    : timestampMillis + Math.round(Number(`0.${fraction}`) * 1000);
}
