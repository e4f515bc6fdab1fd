const WINDOW_POINT_COUNT = 10;
const WINDOW_DURATION_S = 10;

/**
 * Moving average of altitude over moving time. Stationary points are never
 * added, so that drift during a stop does not flush the window.
 */
export function createAltitudeSmoother() {
  const samples = [];
  let movingS = 0;

  /** Returns the smoothed altitude, or null while the window is empty. */
  return function smoothAltitudeM(altM, intervalS) {
    movingS += intervalS;
    // Android reports an unknown altitude as exactly 0.
    if (altM !== null && altM !== 0) {
      samples.push({ altM, movingS });
    }
    while (
      samples.length > WINDOW_POINT_COUNT ||
      (samples.length > 0 && movingS - samples[0].movingS > WINDOW_DURATION_S)
    ) {
      samples.shift();
    }
    let sumM = 0;
    for (let index = 0; index < samples.length; index += 1) {
      sumM += samples[index].altM;
    }
    return samples.length > 0 ? sumM / samples.length : null;
  };
}
