import { createFixFilter } from '../simulation/fixFilter';
import { createTripSimulator } from '../simulation/tripSimulator';
import { createRouteSampler } from '../trips/routeSampler';
import { createTripRecord } from '../trips/tripRecord';
import { createTimeSlicer } from '../utils/timeSlicer';

const SAVE_INTERVAL_S = 5;

/**
 * The data of one trip in progress: runs its fixes through the pipeline and
 * saves them. `storedPoints` are replayed first when a trip is restored.
 */
export async function openRecordingSession(
  draft,
  storedPoints,
  { clock, tripRepository, trackRepository },
) {
  const startMillis = Date.parse(draft.startedAt);
  let lastPoint = storedPoints[storedPoints.length - 1];
  const fixFilter = createFixFilter(lastPoint ? lastPoint.segmentIndex + 1 : 0);
  const simulator = createTripSimulator(draft.vehicleSnapshot, draft.climate);
  const routeSampler = createRouteSampler();
  const trackWriter = trackRepository.createTrackWriter(draft.id, storedPoints);
  let lastSave = { timestampMillis: clock.getNowMillis(), durationS: 0 };

  await createTimeSlicer().mapItems(storedPoints, point =>
    routeSampler.addPoint(simulator.addPoint(point)),
  );

  const convertToTripTimeS = timestampMillis =>
    (timestampMillis - startMillis) / 1000;

  function startSegment() {
    fixFilter.startSegment(convertToTripTimeS(clock.getNowMillis()));
  }

  /** Returns true when the fix was accepted. */
  function addFix(fix) {
    const point = fixFilter.filterFix({
      ...fix,
      t: convertToTripTimeS(fix.timestampMillis),
    });
    if (point) {
      const trackPoint = simulator.addPoint(point);
      routeSampler.addPoint(trackPoint);
      trackWriter.appendPoint(trackPoint);
      lastPoint = point;
    }
    return point !== null;
  }

  // Recorded time covers a burst of late fixes; clock time covers a lost signal.
  function isSaveDue() {
    const unsavedS = simulator.getTotals().durationS - lastSave.durationS;
    const sinceSaveS =
      Math.abs(clock.getNowMillis() - lastSave.timestampMillis) / 1000;
    return unsavedS > 0 && Math.max(unsavedS, sinceSaveS) >= SAVE_INTERVAL_S;
  }

  /** Returns true when the track gained a chunk. */
  function savePoints() {
    lastSave = {
      timestampMillis: clock.getNowMillis(),
      durationS: simulator.getTotals().durationS,
    };
    return trackWriter.flushPoints();
  }

  function saveRecord(state, settings) {
    const trip = createTripRecord(draft, {
      state,
      // Not the clock's time: a paused or restored trip can be stopped days later.
      endMillis: startMillis + (lastPoint?.t ?? 0) * 1000,
      totals: simulator.getTotals(),
      route: routeSampler.getRoute(),
      settings,
    });
    tripRepository.saveTrip(trip);
    return trip;
  }

  /** Queues the points and the trip record, and returns the record. */
  function saveTrip(state, settings) {
    savePoints();
    return saveRecord(state, settings);
  }

  /** The periodic save. The record's totals are only a fallback, so it is written once a chunk. */
  function saveProgress(settings) {
    const hasNewChunk = savePoints();
    if (hasNewChunk) {
      saveRecord('recording', settings);
    }
  }

  return {
    draft,
    startSegment,
    addFix,
    isSaveDue,
    saveTrip,
    saveProgress,
    getRoute: routeSampler.getRoute,
    getReading: simulator.getReading,
    getTotals: simulator.getTotals,
  };
}
