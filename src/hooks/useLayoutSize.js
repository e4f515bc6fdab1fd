import { useCallback, useState } from 'react';

/** Returns `[{ width, height }, onLayout]`. The size is 0 until the first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A covered screen may be laid out at width 0; its drawings keep their size.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }, []);
  return [size, handleLayout];
}
