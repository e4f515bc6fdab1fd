import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { keyValueStorage } from '../../src/services/keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

beforeEach(() => AsyncStorage.clear());

test('reads a stored key as its text and an absent key as null', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await keyValueStorage.setMany({ settings: '{}' });

  expect(await keyValueStorage.getMany(['settings', 'trips'])).toEqual({
    settings: '{}',
    trips: null,
  });
});

test('pads a short value on iOS, so that it has its own file', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await keyValueStorage.setMany({ settings: '{}' });

  expect(await AsyncStorage.getItem('settings')).toMatch(/^\{\} {1023}$/);
});

test('lists the keys that remain after a removal', async () => {
  await keyValueStorage.setMany({ settings: '{}', vehicles: '[]' });

  await keyValueStorage.removeMany(['settings']);

  expect(await keyValueStorage.getAllKeys()).toEqual(['vehicles']);
});
