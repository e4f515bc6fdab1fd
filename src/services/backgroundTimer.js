import BackgroundTimer from 'react-native-background-timer';

export const backgroundTimer = {
  /** One interval at a time: the wake lock is shared and not reference counted. */
  startInterval(callback, intervalMillis) {
    // `setInterval` alone does not acquire Android's wake lock.
    BackgroundTimer.start();
    const intervalId = BackgroundTimer.setInterval(callback, intervalMillis);
    return () => {
      BackgroundTimer.clearInterval(intervalId);
      BackgroundTimer.stop();
    };
  },
};
