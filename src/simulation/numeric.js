export function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

export function roundToDecimals(value, decimalCount) {
  const scale = 10 ** decimalCount;
  // Adding 0 turns -0 into 0, which is what JSON stores.
  return Math.round(value * scale) / scale + 0;
}

export function sumValues(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function measureRange(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, span: max - min };
}
