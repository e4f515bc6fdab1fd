import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

const DOUBLE_TAP_MILLIS = 300;

/** False just after a screen or dialog appears, when a touch is the second half of a double tap. */
export function useAcceptsTouches() {
  const isFocused = useIsFocused();
  const [acceptsTouches, setAcceptsTouches] = useState(false);

  useEffect(() => {
    if (!isFocused) {
      setAcceptsTouches(false);
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setAcceptsTouches(true),
      DOUBLE_TAP_MILLIS,
    );
    return () => clearTimeout(timeoutId);
  }, [isFocused]);

  return acceptsTouches;
}
