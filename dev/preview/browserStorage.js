import { clear, delMany, getMany, keys, setMany } from 'idb-keyval';

/** IndexedDB, because long trips exceed the size limit of localStorage. */
export const browserStorageBackend = {
  getValues: getMany,
  setValues: setMany,
  removeValues: delMany,
  listKeys: keys,
};

export async function clearBrowserStorage() {
  localStorage.clear();
  await clear();
}

/** What the fake phone keeps across reloads. Fast playback leaves its clock ahead. */
export function loadDeviceState() {
  return {
    permission: localStorage.getItem('permission') ?? 'requestable',
    nowMillis: Math.max(Date.now(), Number(localStorage.getItem('nowMillis'))),
  };
}

export function persistDeviceState({ clock, locationPermission }) {
  locationPermission.status.subscribe(status =>
    localStorage.setItem('permission', status),
  );
  window.addEventListener('pagehide', () =>
    localStorage.setItem('nowMillis', clock.getNowMillis()),
  );
}
