import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { screenWakeLock } from '../../src/services/screenWakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('acquires the screen wake lock', () => {
  screenWakeLock.setScreenKeptAwake(true);

  expect(activateKeepAwake).toHaveBeenCalled();
});

test('releases the screen wake lock', () => {
  screenWakeLock.setScreenKeptAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalled();
});
