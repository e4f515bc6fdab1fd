const ABBREVIATIONS = { Volkswagen: 'VW', 'United Kingdom': 'UK' };

function normalizeText(text) {
  // NFD splits "ë" into "e" and a combining mark, which is then removed with the punctuation.
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s.-]/g, '');
}

/** True when `text` has every word of `query`, ignoring case, accents and punctuation. */
export function matchesQuery(text, query) {
  const fullName = Object.keys(ABBREVIATIONS).find(name => text.includes(name));
  const normalizedText = normalizeText(text + (ABBREVIATIONS[fullName] ?? ''));
  return query
    .split(/\s+/)
    .every(word => normalizedText.includes(normalizeText(word)));
}
