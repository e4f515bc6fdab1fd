import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
} from '@notifee/react-native';
import { requestNotifications, RESULTS } from 'react-native-permissions';
import { LIGHT_COLORS } from '../config/palette';

const NOTIFICATION_ID = 'recording';
const CHANNEL = {
  id: 'recording',
  name: 'Trip recording',
  description: 'Shows distance, energy and battery level during a trip.',
  importance: AndroidImportance.LOW,
  badge: false,
  vibration: false,
};
const ANDROID_OPTIONS = {
  channelId: CHANNEL.id,
  asForegroundService: true,
  foregroundServiceTypes: [
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
  ],
  ongoing: true,
  autoCancel: false,
  onlyAlertOnce: true,
  visibility: AndroidVisibility.PUBLIC,
  smallIcon: 'ic_notification',
  color: LIGHT_COLORS.primary,
  pressAction: { id: 'default' },
};

// Notifee parses notification text as HTML, and users name their own vehicles.
function escapeHtml(text) {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

async function requestPermission() {
  // Unlike notifee's request, this one opens no system activity once granted.
  const { status } = await requestNotifications();
  return (
    status === RESULTS.GRANTED && !(await notifee.isChannelBlocked(CHANNEL.id))
  );
}

/**
 * The notification of the foreground service that keeps a recording running.
 * Registers notifee's global handlers, so call it once, outside React.
 */
export function createAndroidRecordingNotification() {
  const pressListeners = new Set();
  let isPressPending = false;
  // The service is in the foreground until this promise settles. Notifee starts
  // the runner up to 500 ms late, so the promise cannot be created there.
  let serviceTask = Promise.resolve();
  let finishServiceTask = null;

  async function handleEvent({ type }) {
    if (type === EventType.PRESS) {
      // Nothing is subscribed while the activity is destroyed.
      isPressPending = pressListeners.size === 0;
      pressListeners.forEach(listener => listener());
    }
  }

  function subscribeToPress(listener) {
    pressListeners.add(listener);
    if (isPressPending) {
      isPressPending = false;
      listener();
    }
    return () => {
      pressListeners.delete(listener);
    };
  }

  /** The first call crashes the app in the background or without location permission. */
  async function showNotification({ title, body }) {
    if (!finishServiceTask) {
      await notifee.createChannel(CHANNEL);
      serviceTask = new Promise(resolve => {
        finishServiceTask = resolve;
      });
    }
    await notifee.displayNotification({
      id: NOTIFICATION_ID,
      title: escapeHtml(title),
      body: escapeHtml(body),
      android: ANDROID_OPTIONS,
    });
  }

  async function hideNotification() {
    finishServiceTask?.();
    finishServiceTask = null;
    await notifee.stopForegroundService();
  }

  notifee.registerForegroundService(() => serviceTask);
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    requestPermission,
    showNotification,
    hideNotification,
    subscribeToPress,
  };
}
