import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { mapValues } from '../utils/collections';

// iOS keeps shorter values in one shared manifest, and a kill can lose a value that
// is moving from its own file into it. JSON ignores the trailing spaces.
const MIN_IOS_FILE_LENGTH = 1025;

function padText(text) {
  return Platform.OS === 'ios' ? text.padEnd(MIN_IOS_FILE_LENGTH) : text;
}

// Only the default instance is known to be excluded from iCloud backup.
export const keyValueStorage = {
  getMany: keys => AsyncStorage.getMany(keys),
  setMany: textsByKey => AsyncStorage.setMany(mapValues(textsByKey, padText)),
  removeMany: keys => AsyncStorage.removeMany(keys),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
