import { useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { simulateGpxFile } from '../import/gpxImport';
import { ImportError } from '../import/ImportError';
import { roundToDecimals } from '../simulation/numeric';
import { selectSelectedVehicle } from '../store/slices/customVehiclesSlice';
import { selectSettings } from '../store/slices/settingsSlice';
import { selectTrips } from '../store/slices/tripsSlice';
import { saveFinishedTrips } from '../store/tripThunks';
import { createTimeSlicer } from '../utils/timeSlicer';
import { useServices } from './useRuntime';

const UNREADABLE_MESSAGE = 'This file could not be read as GPX text.';

/** `importState` is null, or has the `status` 'reading', 'saving', 'finished' or 'failed'. */
export function useGpxImport() {
  const store = useStore();
  const { filePicker } = useServices();
  const abortControllerRef = useRef(null);
  const isPickingRef = useRef(false);
  const [importState, setImportState] = useState(null);
  const [progress, setProgress] = useState(0);

  async function importFile(file, signal) {
    const slicer = createTimeSlicer(signal);
    setProgress(0);
    setImportState({ status: 'reading', fileName: file.name });
    const { simulatedTrips, ...skippedCounts } = await simulateGpxFile(file, {
      existingTrips: selectTrips(store.getState()),
      vehicle: selectSelectedVehicle(store.getState()),
      settings: selectSettings(store.getState()),
      slicer,
      reportProgress: fraction => setProgress(roundToDecimals(fraction, 2)),
    });
    // The last point at which Cancel takes effect.
    await slicer.yieldThread();
    setImportState({ status: 'saving', fileName: file.name });
    await store.dispatch(saveFinishedTrips(simulatedTrips));
    setImportState({
      status: 'finished',
      trips: simulatedTrips.map(({ trip }) => trip),
      ...skippedCounts,
    });
  }

  async function startImport() {
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    try {
      const file = await filePicker.pickFile().finally(() => {
        isPickingRef.current = false;
      });
      if (file) {
        await importFile(file, signal);
      }
    } catch (error) {
      if (!signal.aborted) {
        setImportState({
          status: 'failed',
          message:
            error instanceof ImportError ? error.message : UNREADABLE_MESSAGE,
        });
      }
    }
  }

  function closeImport() {
    abortControllerRef.current.abort();
    setImportState(null);
  }

  return {
    importState: importState && { ...importState, progress },
    startImport,
    closeImport,
  };
}
