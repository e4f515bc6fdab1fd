import { useState } from 'react';
import { formatTimeSpan } from '../../src/utils/timeText';
import { STORAGE_CORRUPTIONS } from '../seed/storageCorruptions';
import { seedHistory } from '../seed/seedHistory';
import { parseTrackCsv } from '../trackCsv';
import { setControlValue } from './scenarios';
import { useObservable } from './useObservable';

const VALUE_LABELS = {
  true: 'yes',
  false: 'no',
  requestable: 'not asked',
  switchedOff: 'switched off',
  slowReads: 'slow reads',
};

function ControlSelect({ control }) {
  const value = useObservable(control.observable);
  return (
    <label>
      {control.label}
      <select
        value={String(value)}
        onChange={event => setControlValue(control, event.target.value)}
      >
        {control.values.map(String).map(option => (
          <option key={option} value={option}>
            {VALUE_LABELS[option] ?? option}
          </option>
        ))}
      </select>
    </label>
  );
}

function TrackLoader({ playback }) {
  const { name, fixes } = useObservable(playback.track);
  const [errorMessage, setErrorMessage] = useState(null);

  async function loadTrack(file) {
    try {
      playback.track.setValue({
        name: file.name,
        fixes: parseTrackCsv(await file.text()),
      });
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(error.message);
    }
  }

  return (
    <section>
      <h2>GPS feed</h2>
      <p>
        {name}, {formatTimeSpan(fixes.at(-1).t - fixes[0].t)}
      </p>
      <input
        type="file"
        accept=".csv"
        aria-label="CSV track"
        onChange={({ target }) => target.files[0] && loadTrack(target.files[0])}
      />
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}

function CorruptionSelect({ storage }) {
  async function corruptAndReload(name) {
    await STORAGE_CORRUPTIONS[name](storage);
    window.location.reload();
  }

  return (
    <label>
      Corrupt and relaunch
      <select value="" onChange={event => corruptAndReload(event.target.value)}>
        <option value="">choose…</option>
        {Object.keys(STORAGE_CORRUPTIONS).map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

function NotificationPreview({ notification }) {
  const content = useObservable(notification.content);
  return (
    content && (
      <button
        className="notification"
        aria-label="Ongoing notification"
        onClick={notification.pressNotification}
      >
        <strong>{content.title}</strong>
        {content.body}
      </button>
    )
  );
}

export function ControlPanel({ runtime, controls, playback }) {
  const [isSeeded, setIsSeeded] = useState(false);

  function seedMonth() {
    setIsSeeded(true);
    seedHistory(runtime, 'month');
  }

  return (
    <aside className="panel">
      <h1>Kilotrip preview</h1>
      <TrackLoader playback={playback} />
      <section>
        <h2>Phone</h2>
        {Object.entries(controls).map(([name, control]) => (
          <ControlSelect key={name} control={control} />
        ))}
      </section>
      <section>
        <h2>Data</h2>
        <CorruptionSelect storage={runtime.services.keyValueStorage} />
        <button disabled={isSeeded} onClick={seedMonth}>
          Seed a month of trips
        </button>
        <button onClick={() => window.location.assign('?reset')}>
          Reset to a fresh install
        </button>
      </section>
      <NotificationPreview
        notification={runtime.services.recordingNotification}
      />
    </aside>
  );
}
