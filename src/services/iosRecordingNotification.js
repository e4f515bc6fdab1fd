/**
 * iOS has no ongoing notification and needs none: location updates keep the app
 * running, and the system's blue location indicator reopens it. The app therefore
 * posts nothing and never asks for the notification permission.
 */
export const iosRecordingNotification = {
  requestPermission: async () => true,
  showNotification: async () => {},
  hideNotification: async () => {},
  subscribeToPress: () => () => {},
};
