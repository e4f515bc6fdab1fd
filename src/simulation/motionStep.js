import { createAltitudeSmoother } from './altitudeSmoother';
import { computeIntervalS } from './fixFilter';
import { computeDistanceM } from './geodesy';
import { clamp } from './numeric';
import { createSpeedEstimator } from './speedEstimator';

export const MAX_STEP_DURATION_S = 10;
const MIN_MOVING_SPEED_MS = 1;
const MAX_ACCELERATION_MS2 = 4;
const MAX_GRADE = 0.2;

function applySpeedThreshold(speedMs) {
  return speedMs < MIN_MOVING_SPEED_MS ? 0 : speedMs;
}

function computeGrade(fromAltitudeM, toAltitudeM, distanceM) {
  if (fromAltitudeM === null || toAltitudeM === null || distanceM === 0) {
    return 0;
  }
  return clamp(
    (toAltitudeM - fromAltitudeM) / distanceM,
    -MAX_GRADE,
    MAX_GRADE,
  );
}

/**
 * Turns accepted points into steps: the motion between two consecutive points,
 * independent of any vehicle. `speedMs` and `altitudeM` (smoothed, or null) are
 * the values at the end of the step.
 */
export function createStepBuilder() {
  let previousPoint = null;
  let previousSpeedMs;
  let altitudeM;
  let estimateSpeedMs;
  let smoothAltitudeM;

  function startSegment(point) {
    previousSpeedMs = null;
    estimateSpeedMs = createSpeedEstimator(point);
    smoothAltitudeM = createAltitudeSmoother();
    altitudeM = null;
  }

  function buildMeasuredStep(point, durationS) {
    const estimatedSpeedMs = estimateSpeedMs(point);
    const startSpeedMs =
      previousSpeedMs ?? applySpeedThreshold(estimatedSpeedMs);
    const maxChangeMs = MAX_ACCELERATION_MS2 * durationS;
    const speedMs = applySpeedThreshold(
      clamp(
        estimatedSpeedMs,
        startSpeedMs - maxChangeMs,
        startSpeedMs + maxChangeMs,
      ),
    );
    previousSpeedMs = speedMs;

    const meanSpeedMs = (startSpeedMs + speedMs) / 2;
    const distanceM = meanSpeedMs * durationS;
    const startAltitudeM = altitudeM;
    if (distanceM > 0) {
      altitudeM = smoothAltitudeM(point.altM, durationS);
    }
    const slopeRad = Math.atan(
      computeGrade(startAltitudeM, altitudeM, distanceM),
    );

    return {
      segmentIndex: point.segmentIndex,
      isGap: false,
      durationS,
      distanceM,
      speedMs,
      meanSpeedMs,
      accelerationMs2: (speedMs - startSpeedMs) / durationS,
      slopeSin: Math.sin(slopeRad),
      slopeCos: Math.cos(slopeRad),
      altitudeM,
    };
  }

  // A gap is a level straight line at constant speed: only rolling and drag apply.
  function buildGapStep(startPoint, point, durationS) {
    const speedMs = applySpeedThreshold(
      computeDistanceM(startPoint, point) / durationS,
    );
    previousSpeedMs = applySpeedThreshold(estimateSpeedMs(point));
    estimateSpeedMs = createSpeedEstimator(point);
    if (speedMs > 0) {
      // The height change across the gap must not reach the steps after it.
      smoothAltitudeM = createAltitudeSmoother();
      altitudeM = smoothAltitudeM(point.altM, durationS);
    }
    return {
      segmentIndex: point.segmentIndex,
      isGap: true,
      durationS,
      distanceM: speedMs * durationS,
      speedMs,
      meanSpeedMs: speedMs,
      accelerationMs2: 0,
      slopeSin: 0,
      slopeCos: 1,
      altitudeM,
    };
  }

  /** Returns the step that ends at `point`, or null at the start of a segment. */
  return function buildStep(point) {
    const startPoint = previousPoint;
    previousPoint = point;
    if (startPoint?.segmentIndex !== point.segmentIndex) {
      startSegment(point);
      return null;
    }
    const durationS = computeIntervalS(startPoint, point);
    return durationS > MAX_STEP_DURATION_S
      ? buildGapStep(startPoint, point, durationS)
      : buildMeasuredStep(point, durationS);
  };
}

export function buildSteps(points) {
  return points.map(createStepBuilder()).filter(step => step !== null);
}
