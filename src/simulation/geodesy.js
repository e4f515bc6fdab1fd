const EARTH_RADIUS_M = 6371000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** False when `lat` or `lon` is null, NaN or out of range. */
export function hasPosition({ lat, lon }) {
  return (
    lat !== null && lon !== null && Math.abs(lat) <= 90 && Math.abs(lon) <= 180
  );
}

/** Haversine distance between two `{ lat, lon }` positions. */
export function computeDistanceM(from, to) {
  const halfLatSin = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLonSin = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const latCosProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine =
    halfLatSin * halfLatSin + latCosProduct * halfLonSin * halfLonSin;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Moves a position by a short distance. `headingRad` is clockwise from north. */
export function movePosition({ lat, lon }, distanceM, headingRad) {
  const distanceDeg = distanceM / METRES_PER_DEGREE;
  return {
    lat: lat + distanceDeg * Math.cos(headingRad),
    lon:
      lon +
      (distanceDeg * Math.sin(headingRad)) / Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

export function wrapLongitudeDeg(longitudeDeg) {
  return ((longitudeDeg + 540) % 360) - 180;
}
