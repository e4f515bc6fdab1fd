import RNFS from 'react-native-fs';

export function getCachePath(name) {
  return `${RNFS.CachesDirectoryPath}/${name}`;
}

/** Removes a file or a directory tree. `RNFS.unlink` rejects when `path` is absent. */
export async function removePath(path) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}
