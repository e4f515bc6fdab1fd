import {
  check,
  checkLocationAccuracy,
  request,
  requestLocationAccuracy,
} from 'react-native-permissions';
import { iosLocationPermission } from '../../src/services/iosLocationPermission';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function setAuthorization(result, accuracy) {
  check.mockResolvedValue(result);
  if (result === 'granted') {
    checkLocationAccuracy.mockResolvedValue(accuracy);
  } else {
    checkLocationAccuracy.mockRejectedValue(new Error('Not authorized'));
  }
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', 'full', 'granted'],
  ['granted', 'reduced', 'approximate'],
  ['denied', null, 'requestable'],
  ['blocked', null, 'blocked'],
  ['unavailable', null, 'blocked'],
])('result %s with accuracy %s is %s', async (result, accuracy, expected) => {
  setAuthorization(result, accuracy);

  expect(await iosLocationPermission.checkStatus()).toBe(expected);
});

test('requests When In Use access first', async () => {
  setAuthorization('denied');

  await iosLocationPermission.requestAccess();

  expect(request).toHaveBeenCalledWith('ios.permission.LOCATION_WHEN_IN_USE');
});

test('resolves a request to the status after the prompt', async () => {
  setAuthorization('denied');
  request.mockImplementationOnce(async () =>
    setAuthorization('granted', 'reduced'),
  );

  expect(await iosLocationPermission.requestAccess()).toBe('approximate');
});

test('requests full accuracy when access is approximate', async () => {
  setAuthorization('granted', 'reduced');

  await iosLocationPermission.requestAccess();

  expect(requestLocationAccuracy).toHaveBeenCalledWith({
    purposeKey: 'TripRecording',
  });
});
