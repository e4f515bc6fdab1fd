import { createEmitter, createObservable } from './emitter';

export function createFakeRecordingNotification() {
  /** `{ title, body }` while the notification is shown, otherwise null. */
  const content = createObservable(null);
  const isAllowed = createObservable(true);
  const pressEmitter = createEmitter();

  return {
    content,
    isAllowed,
    pressNotification: () => pressEmitter.emitEvent(),
    requestPermission: async () => isAllowed.getValue(),
    showNotification: async nextContent => content.setValue(nextContent),
    hideNotification: async () => content.setValue(null),
    subscribeToPress: pressEmitter.subscribe,
  };
}
