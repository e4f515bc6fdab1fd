const MIN_STOP_DURATION_S = 3;
const ELEVATION_HYSTERESIS_M = 5;
export const MIN_TRIP_DISTANCE_M = 100;
export const MIN_TRIP_DURATION_S = 30;

/** Accumulates the totals that do not depend on the vehicle. */
export function createMotionAccumulator() {
  const totals = {
    distanceM: 0,
    durationS: 0,
    movingS: 0,
    stops: 0,
    elevGainM: 0,
    elevLossM: 0,
    gapDistanceM: 0,
  };
  let segmentIndex = null;
  let hasMovedSinceStop;
  let stationaryS;
  let referenceAltitudeM;

  function startSegment(step) {
    segmentIndex = step.segmentIndex;
    hasMovedSinceStop = false;
    stationaryS = 0;
    referenceAltitudeM = null;
  }

  function countStop(step) {
    if (step.speedMs > 0) {
      hasMovedSinceStop = true;
      stationaryS = 0;
      return;
    }
    stationaryS += step.durationS;
    if (hasMovedSinceStop && stationaryS >= MIN_STOP_DURATION_S) {
      totals.stops += 1;
      hasMovedSinceStop = false;
    }
  }

  function addElevationChange(altitudeM) {
    referenceAltitudeM = referenceAltitudeM ?? altitudeM;
    const changeM = altitudeM - referenceAltitudeM;
    if (Math.abs(changeM) >= ELEVATION_HYSTERESIS_M) {
      totals.elevGainM += Math.max(changeM, 0);
      totals.elevLossM += Math.max(-changeM, 0);
      referenceAltitudeM = altitudeM;
    }
  }

  function addStep(step) {
    if (step.segmentIndex !== segmentIndex) {
      startSegment(step);
    }
    totals.distanceM += step.distanceM;
    totals.durationS += step.durationS;
    if (step.distanceM > 0) {
      totals.movingS += step.durationS;
    }
    if (step.isGap) {
      totals.gapDistanceM += step.distanceM;
    }
    if (step.altitudeM !== null) {
      addElevationChange(step.altitudeM);
    }
    countStop(step);
  }

  return { addStep, getTotals: () => ({ ...totals }) };
}

export function computeMotionTotals(steps) {
  const accumulator = createMotionAccumulator();
  steps.forEach(accumulator.addStep);
  return accumulator.getTotals();
}

export function computeAverageSpeedMs({ distanceM, durationS }) {
  return durationS > 0 ? distanceM / durationS : null;
}

export function isShortTrip({ distanceM, durationS }) {
  return distanceM < MIN_TRIP_DISTANCE_M || durationS < MIN_TRIP_DURATION_S;
}
