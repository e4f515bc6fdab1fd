import { CorruptValueError } from './storageErrors';

/** Returns the JSON value of `text`, or undefined unless it parses and passes `isValid`. */
export function parseStoredText(text, isValid) {
  try {
    const value = JSON.parse(text);
    return value !== null && isValid(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

/** Returns null only when the key is absent: a failed or corrupt read throws. */
export async function readStoredValue(writeQueue, key, isValid) {
  const [text] = await writeQueue.readTexts([key]);
  if (text === null) {
    return null;
  }
  const value = parseStoredText(text, isValid);
  if (value === undefined) {
    throw new CorruptValueError(key);
  }
  return value;
}
