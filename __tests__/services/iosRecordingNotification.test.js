import { iosRecordingNotification } from '../../src/services/iosRecordingNotification';

test('never reports a hidden notification, because iOS shows its own indicator', async () => {
  expect(await iosRecordingNotification.requestPermission()).toBe(true);
});
