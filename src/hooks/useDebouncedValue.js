import { useEffect, useState } from 'react';

/** Follows `value` once it has not changed for `delayMillis`. */
export function useDebouncedValue(value, delayMillis) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMillis);
    return () => clearTimeout(timeoutId);
  }, [value, delayMillis]);
  return debouncedValue;
}
