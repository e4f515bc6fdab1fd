import { awaitAnswer, createObservable } from './emitter';

/** `systemDialog` holds the prompt or settings page that the system would show. */
export function createFakeLocationPermission({
  initialStatus,
  appLifecycle,
  locationSource,
}) {
  const status = createObservable(initialStatus);
  const systemDialog = createObservable(null);

  async function showSystemDialog(kind, applyAnswer) {
    appLifecycle.setForeground(false);
    applyAnswer(await awaitAnswer(systemDialog, { kind }));
    appLifecycle.setForeground(true);
  }

  return {
    status,
    systemDialog,
    checkStatus: async () => status.getValue(),
    async requestAccess() {
      if (['requestable', 'approximate'].includes(status.getValue())) {
        await showSystemDialog('prompt', status.setValue);
      }
      return status.getValue();
    },
    openAppSettings: () => showSystemDialog('appSettings', status.setValue),
    openLocationSettings: () =>
      showSystemDialog('locationSettings', locationSource.signal.setValue),
  };
}
