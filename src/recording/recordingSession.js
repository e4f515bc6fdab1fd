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
  const lastSegmentIndex =
    storedPoints[storedPoints.length - 1]?.segmentIndex ?? -1;
  const fixFilter = createFixFilter(lastSegmentIndex + 1);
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

  /** Queues the points and the trip record. Returns `{ trip, route }`. */
  function saveTrip(state, settings) {
    const totals = simulator.getTotals();
    const route = routeSampler.getRoute();
    const endMillis = clock.getNowMillis();
    const trip = createTripRecord(draft, {
      state,
      endMillis,
      totals,
      route,
      settings,
    });
    trackWriter.flushPoints();
    tripRepository.saveTrip(trip);
    lastSave = { timestampMillis: endMillis, durationS: totals.durationS };
    return { trip, route };
  }

  return {
    draft,
    startSegment,
    addFix,
    isSaveDue,
    saveTrip,
    getReading: simulator.getReading,
    getTotals: simulator.getTotals,
  };
}
