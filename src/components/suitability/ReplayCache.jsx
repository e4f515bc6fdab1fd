import { createContext, useContext, useState } from 'react';

const ReplayCacheContext = createContext(null);

/** The Map of replayed trips that the suitability screens share. */
export function useReplayCache() {
  return useContext(ReplayCacheContext);
}

export function ReplayCacheProvider({ children }) {
  const [replayCache] = useState(() => new Map());
  return (
    <ReplayCacheContext value={replayCache}>{children}</ReplayCacheContext>
  );
}
