import { useSyncExternalStore } from 'react';

export function useObservable({ subscribe, getValue }) {
  return useSyncExternalStore(subscribe, getValue);
}
