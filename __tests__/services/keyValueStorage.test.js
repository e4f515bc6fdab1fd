import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyValueStorage } from '../../src/services/keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

beforeEach(() => AsyncStorage.clear());

test('reads a stored key as its text and an absent key as null', async () => {
  await keyValueStorage.setMany({ settings: '{}' });

  expect(await keyValueStorage.getMany(['settings', 'trips'])).toEqual({
    settings: '{}',
    trips: null,
  });
});

test('lists the keys that remain after a removal', async () => {
  await keyValueStorage.setMany({ settings: '{}', vehicles: '[]' });

  await keyValueStorage.removeMany(['settings']);

  expect(await keyValueStorage.getAllKeys()).toEqual(['vehicles']);
});
