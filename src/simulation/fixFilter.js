import { computeDistanceM, hasPosition } from './geodesy';
import { roundToDecimals } from './numeric';

const MAX_ACCURACY_M = 30;
const MIN_INTERVAL_S = 0.5;
export const MAX_INTERVAL_S = 30 * 60;
const MAX_TRAVEL_SPEED_MS = 70;
const REJECTION_COUNT_FOR_NEW_SEGMENT = 10;
const MAX_REPORTED_SPEED_MS = 100;
const MAX_ALTITUDE_M = 10000;

export function isFixAccurate({ accuracyM }) {
  return accuracyM === null || (accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M);
}

/** Rounded to 1 ms like `t`: in floating point, 16.1 - 6.1 exceeds 10. */
export function computeIntervalS(fromPoint, toPoint) {
  return roundToDecimals(toPoint.t - fromPoint.t, 3);
}

function hasTimeAndPosition(point) {
  return Number.isFinite(point.t) && hasPosition(point);
}

/** Returns null (unknown) for a reading that is missing or beyond `limit`. */
function roundReading(value, decimalCount, limit) {
  const isKnown = Number.isFinite(value) && Math.abs(value) <= limit;
  return isKnown ? roundToDecimals(value, decimalCount) : null;
}

// Rounding precedes the physics, so that stored points replay to the live result.
function createPoint(fix, segmentIndex) {
  return {
    t: roundToDecimals(fix.t ?? NaN, 3),
    lat: roundToDecimals(fix.lat ?? NaN, 6),
    lon: roundToDecimals(fix.lon ?? NaN, 6),
    speedMs: roundReading(fix.speedMs, 2, MAX_REPORTED_SPEED_MS),
    altM: roundReading(fix.altM, 1, MAX_ALTITUDE_M),
    accuracyM: roundReading(fix.accuracyM, 1, MAX_ACCURACY_M),
    segmentIndex,
  };
}

/**
 * Turns GPS fixes `{ t, lat, lon, speedMs, altM, accuracyM }` (null is unknown)
 * into rounded points with a `segmentIndex`. Nothing is credited between segments.
 */
export function createFixFilter(firstSegmentIndex = 0) {
  let segmentIndex = firstSegmentIndex;
  let segmentStartT = -Infinity;
  let previousPoint = null;
  let rejectionCount = 0;

  /** Ends the current segment. Fixes that predate `startT` are dropped. */
  function startSegment(startT) {
    if (previousPoint) {
      segmentIndex += 1;
    }
    segmentStartT = startT;
    previousPoint = null;
    rejectionCount = 0;
  }

  function isContinuous(point) {
    if (!previousPoint) {
      return point.t >= segmentStartT;
    }
    const intervalS = computeIntervalS(previousPoint, point);
    const maxDistanceM = MAX_TRAVEL_SPEED_MS * intervalS + MAX_ACCURACY_M;
    return (
      intervalS >= 0 && computeDistanceM(previousPoint, point) <= maxDistanceM
    );
  }

  function acceptPoint(point) {
    previousPoint = point;
    rejectionCount = 0;
    return point;
  }

  function acceptInNewSegment(point) {
    startSegment(point.t);
    return acceptPoint({ ...point, segmentIndex });
  }

  /** Returns the accepted point, or null when the fix is dropped. */
  function filterFix(fix) {
    const point = createPoint(fix, segmentIndex);
    if (!isFixAccurate(fix) || !hasTimeAndPosition(point)) {
      return null;
    }
    if (!isContinuous(point)) {
      // Repeated rejections mean that the reference is wrong: the clock changed,
      // or the last accepted position was the outlier.
      rejectionCount += 1;
      return rejectionCount < REJECTION_COUNT_FOR_NEW_SEGMENT
        ? null
        : acceptInNewSegment(point);
    }
    if (!previousPoint) {
      return acceptPoint(point);
    }
    const intervalS = computeIntervalS(previousPoint, point);
    if (intervalS > MAX_INTERVAL_S) {
      return acceptInNewSegment(point);
    }
    return intervalS < MIN_INTERVAL_S ? null : acceptPoint(point);
  }

  return { filterFix, startSegment };
}

export function filterFixes(fixes) {
  const { filterFix } = createFixFilter();
  return fixes.map(filterFix).filter(point => point !== null);
}
