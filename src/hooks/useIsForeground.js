import { useSyncExternalStore } from 'react';
import { useServices } from './useRuntime';

export function useIsForeground() {
  const { appLifecycle } = useServices();
  return useSyncExternalStore(
    appLifecycle.subscribe,
    appLifecycle.isForeground,
  );
}
