export function splitIntoBatches(items, batchSize) {
  return Array.from(
    { length: Math.ceil(items.length / batchSize) },
    (_, batchIndex) =>
      items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}

/** Returns a Map from each key to its items, both in order of first appearance. */
export function groupItems(items, getKey) {
  const groups = new Map();
  items.forEach(item => {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  });
  return groups;
}

export function mapValues(object, transformValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [
      key,
      transformValue(value, key),
    ]),
  );
}
