import { computeDistanceM } from './geodesy';

const DISPLACEMENT_WINDOW_S = 5;
const MAX_DRIFT_SPEED_MS = 3;

function computeDisplacementSpeedMs(from, to) {
  return computeDistanceM(from, to) / (to.t - from.t);
}

function hasUsableSpeed(point, previousPoint) {
  // Android reports an unknown speed as 0, and iOS as a negative number.
  if (point.speedMs === 0) {
    return (
      computeDisplacementSpeedMs(previousPoint, point) <= MAX_DRIFT_SPEED_MS
    );
  }
  return point.speedMs > 0;
}

/** Estimates the speed at each point that follows `firstPoint`. */
export function createSpeedEstimator(firstPoint) {
  const recentPoints = [firstPoint];

  return function estimateSpeedMs(point) {
    while (
      recentPoints.length > 1 &&
      point.t - recentPoints[1].t >= DISPLACEMENT_WINDOW_S
    ) {
      recentPoints.shift();
    }
    const previousPoint = recentPoints[recentPoints.length - 1];
    recentPoints.push(point);
    return hasUsableSpeed(point, previousPoint)
      ? point.speedMs
      : computeDisplacementSpeedMs(recentPoints[0], point);
  };
}
