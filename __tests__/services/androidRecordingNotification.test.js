import notifee, {
  AndroidForegroundServiceType,
  EventType,
} from '@notifee/react-native';
import { requestNotifications } from 'react-native-permissions';
import { createAndroidRecordingNotification } from '../../src/services/androidRecordingNotification';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidForegroundServiceType: { FOREGROUND_SERVICE_TYPE_LOCATION: 8 },
  AndroidImportance: { LOW: 2 },
  AndroidVisibility: { PUBLIC: 1 },
  EventType: { PRESS: 1, DELIVERED: 3 },
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    isChannelBlocked: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));

const CONTENT = { title: 'Recording', body: '1.2 km · 0.2 kWh · 79% battery' };

let notification;

beforeEach(() => {
  jest.clearAllMocks();
  notification = createAndroidRecordingNotification();
});

const getDisplayedNotification = () =>
  notifee.displayNotification.mock.lastCall[0];

function emitEvent(registrationName, type) {
  const [handleEvent] = notifee[registrationName].mock.lastCall;
  return handleEvent({ type });
}

/** Starts the service runner. Returns a mock that is called when it finishes. */
function startRunner() {
  const [runService] = notifee.registerForegroundService.mock.lastCall;
  const onFinish = jest.fn();
  runService().then(onFinish);
  return onFinish;
}

test.each([
  ['granted', false, true],
  ['granted', true, false],
  ['blocked', false, false],
])(
  'permission %s and isChannelBlocked %s resolve to %s',
  async (status, isChannelBlocked, expected) => {
    requestNotifications.mockResolvedValue({ status });
    notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);

    expect(await notification.requestPermission()).toBe(expected);
  },
);

describe('content', () => {
  test('is shown by an ongoing location service', async () => {
    await notification.showNotification(CONTENT);

    expect(getDisplayedNotification()).toMatchObject({
      ...CONTENT,
      android: {
        channelId: notifee.createChannel.mock.lastCall[0].id,
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
        ],
        ongoing: true,
        onlyAlertOnce: true,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
  });

  test('is updated under the same id', async () => {
    await notification.showNotification(CONTENT);
    await notification.showNotification({ ...CONTENT, title: 'Paused' });

    const ids = notifee.displayNotification.mock.calls.map(([{ id }]) => id);
    expect(ids).toEqual(['recording', 'recording']);
  });

  test('is escaped as HTML', async () => {
    await notification.showNotification({ ...CONTENT, title: 'R&D <van>' });

    expect(getDisplayedNotification().title).toBe('R&amp;D &lt;van>');
  });
});

describe('foreground service', () => {
  test('is stopped when the notification is hidden', async () => {
    await notification.showNotification(CONTENT);

    await notification.hideNotification();

    expect(notifee.stopForegroundService).toHaveBeenCalled();
  });

  test('can be stopped when it was never started', async () => {
    await expect(notification.hideNotification()).resolves.toBeUndefined();
  });

  test('keeps the runner of a second trip pending across updates', async () => {
    await notification.showNotification(CONTENT);
    await notification.hideNotification();
    await notification.showNotification(CONTENT);
    const onFinish = startRunner();

    await notification.showNotification(CONTENT);
    await jest.runAllTimersAsync();

    expect(onFinish).not.toHaveBeenCalled();
  });

  test('finishes the runner when an updated notification is hidden', async () => {
    await notification.showNotification(CONTENT);
    const onFinish = startRunner();
    await notification.showNotification(CONTENT);

    await notification.hideNotification();

    expect(onFinish).toHaveBeenCalled();
  });

  test('finishes a runner that starts after the trip has ended', async () => {
    await notification.showNotification(CONTENT);
    await notification.hideNotification();

    const onFinish = startRunner();
    await jest.runAllTimersAsync();

    expect(onFinish).toHaveBeenCalled();
  });
});

describe('press', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reaches the subscriber through %s',
    async registrationName => {
      const listener = jest.fn();
      notification.subscribeToPress(listener);

      await emitEvent(registrationName, EventType.PRESS);

      expect(listener).toHaveBeenCalledTimes(1);
    },
  );

  test('is not reported for other events', async () => {
    const listener = jest.fn();
    notification.subscribeToPress(listener);

    await emitEvent('onBackgroundEvent', EventType.DELIVERED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('without a subscriber reaches only the next one', async () => {
    const [previousListener, nextListener, laterListener] = [
      jest.fn(),
      jest.fn(),
      jest.fn(),
    ];
    const unsubscribe = notification.subscribeToPress(previousListener);
    unsubscribe();

    await emitEvent('onBackgroundEvent', EventType.PRESS);
    notification.subscribeToPress(nextListener);
    notification.subscribeToPress(laterListener);

    expect(previousListener).not.toHaveBeenCalled();
    expect(nextListener).toHaveBeenCalledTimes(1);
    expect(laterListener).not.toHaveBeenCalled();
  });
});
