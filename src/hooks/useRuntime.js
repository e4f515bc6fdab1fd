import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** The object that `createRuntime` returned. */
export function useRuntime() {
  return useContext(RuntimeContext);
}

export function useServices() {
  return useRuntime().services;
}
