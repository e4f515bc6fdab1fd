import AsyncStorage from '@react-native-async-storage/async-storage';

// Only the default instance is known to be excluded from iCloud backup.
export const keyValueStorage = {
  getMany: keys => AsyncStorage.getMany(keys),
  setMany: textsByKey => AsyncStorage.setMany(textsByKey),
  removeMany: keys => AsyncStorage.removeMany(keys),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
