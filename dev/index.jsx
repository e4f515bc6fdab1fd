import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createRuntime } from '../src/createRuntime';
import { createFakeServices } from './fakes/createFakeServices';
import {
  browserStorageBackend,
  clearBrowserStorage,
  loadDeviceState,
  persistDeviceState,
} from './preview/browserStorage';
import { ControlPanel } from './preview/ControlPanel';
import {
  applyDataParameters,
  applyDeviceParameters,
  listDeviceControls,
} from './preview/scenarios';
import { PhoneFrame } from './preview/PhoneFrame';
import { createPlayback } from './preview/playback';
import { SystemDialogs } from './preview/SystemDialogs';

async function startPreview() {
  const url = new URL(window.location);
  const parameters = Object.fromEntries(url.searchParams);
  if ('reset' in parameters) {
    await clearBrowserStorage();
  }
  // A reload relaunches the app: it must not change the stored data again.
  ['reset', 'onboarded', 'history'].forEach(name =>
    url.searchParams.delete(name),
  );
  window.history.replaceState(null, '', url);

  const services = createFakeServices({
    ...loadDeviceState(),
    storageBackend: browserStorageBackend,
    region: parameters.region,
  });
  const playback = createPlayback(services);
  const controls = listDeviceControls(services, playback);
  persistDeviceState(services);
  applyDeviceParameters(controls, parameters);

  const runtime = createRuntime(services);
  playback.followRecording(runtime.store);
  // On a phone, a permission changes while the app is in the background.
  services.locationPermission.status.subscribe(() =>
    services.appLifecycle.setForeground(true),
  );
  await applyDataParameters(runtime, parameters);

  createRoot(document.getElementById('root')).render(
    <>
      <PhoneFrame
        sizeName={parameters.frame}
        overlay={<SystemDialogs services={services} />}
      >
        <App runtime={runtime} />
      </PhoneFrame>
      <ControlPanel runtime={runtime} controls={controls} playback={playback} />
    </>,
  );
}

startPreview();
