import { RADIANS_PER_DEGREE, wrapLongitudeDeg } from '../simulation/geodesy';
import { measureRange } from '../simulation/numeric';

// About 100 m: keeps GPS jitter from filling the frame before the car has moved.
const MIN_SPAN_DEG = 0.001;
const THUMBNAIL_POINT_COUNT = 16;
export const THUMBNAIL_SIZE = 100;

/** Adds `x` and `y` to each coordinate: north up, true to scale, centred in the frame. */
export function projectRoute(route, { width, height, padding }) {
  if (route.length === 0) {
    return [];
  }
  const [origin] = route;
  const longitudeScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const eastings = route.map(
    ({ lon }) => wrapLongitudeDeg(lon - origin.lon) * longitudeScale,
  );
  const horizontal = measureRange(eastings);
  const vertical = measureRange(route.map(({ lat }) => lat));
  const scale = Math.min(
    (width - 2 * padding) / Math.max(horizontal.span, MIN_SPAN_DEG),
    (height - 2 * padding) / Math.max(vertical.span, MIN_SPAN_DEG),
  );
  return route.map((coordinate, index) => ({
    ...coordinate,
    x: width / 2 + (eastings[index] - horizontal.center) * scale,
    y: height / 2 - (coordinate.lat - vertical.center) * scale,
  }));
}

/** The route's shape as SVG polyline points, so that History never reads a track. */
export function createRouteThumbnail(route) {
  const stride = Math.ceil(route.length / THUMBNAIL_POINT_COUNT);
  const samples = route.filter(
    (_, index) => index % stride === 0 || index === route.length - 1,
  );
  return projectRoute(samples, {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    padding: 20,
  })
    .map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`)
    .join(' ');
}
