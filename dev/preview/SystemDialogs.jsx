import { useObservable } from './useObservable';

const LOCATION_DIALOGS = {
  prompt: {
    title: 'Allow Kilotrip to use your location?',
    answers: {
      granted: 'Allow while using the app',
      approximate: 'Approximate only',
      blocked: "Don't allow",
    },
  },
  appSettings: {
    title: 'Settings: location for Kilotrip',
    answers: {
      granted: 'Precise',
      approximate: 'Approximate',
      blocked: 'Never',
    },
  },
  locationSettings: {
    title: 'Settings: location',
    answers: { good: 'On', switchedOff: 'Off' },
  },
};

function SystemSheet({ title, children }) {
  return (
    <div className="system-backdrop">
      <div className="system-sheet" role="dialog" aria-label={title}>
        <small>Simulated system dialog</small>
        <strong>{title}</strong>
        {children}
      </div>
    </div>
  );
}

function LocationDialog({ kind, answerRequest }) {
  const { title, answers } = LOCATION_DIALOGS[kind];
  return (
    <SystemSheet title={title}>
      {Object.entries(answers).map(([answer, label]) => (
        <button key={answer} onClick={() => answerRequest(answer)}>
          {label}
        </button>
      ))}
    </SystemSheet>
  );
}

function ShareSheet({ fileName, mimeType, content, encoding, answerRequest }) {
  const isImage = encoding === 'base64';
  const dataUrl = isImage
    ? `data:${mimeType};base64,${content}`
    : `data:${mimeType},${encodeURIComponent(content)}`;
  return (
    <SystemSheet title={`Share ${fileName}`}>
      {isImage ? (
        <img src={dataUrl} alt="Shared file" />
      ) : (
        <pre>{content.slice(0, 2000)}</pre>
      )}
      <a href={dataUrl} download={fileName}>
        Save file
      </a>
      <button onClick={() => answerRequest()}>Close</button>
    </SystemSheet>
  );
}

function PickerSheet({ answerRequest }) {
  return (
    <SystemSheet title="Choose a file">
      <input
        type="file"
        aria-label="File to import"
        onChange={event => answerRequest(event.target.files[0])}
      />
      <button onClick={() => answerRequest(null)}>Cancel</button>
    </SystemSheet>
  );
}

/** Stands in for the permission prompt, settings pages, share sheet and document picker. */
export function SystemDialogs({ services }) {
  const locationRequest = useObservable(
    services.locationPermission.systemDialog,
  );
  const shareRequest = useObservable(services.fileSharing.shareSheet);
  const pickerRequest = useObservable(services.filePicker.pickerSheet);
  return (
    <>
      {locationRequest && <LocationDialog {...locationRequest} />}
      {shareRequest && <ShareSheet {...shareRequest} />}
      {pickerRequest && <PickerSheet {...pickerRequest} />}
    </>
  );
}
