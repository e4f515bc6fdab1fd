import { RADIANS_PER_DEGREE } from '../simulation/geodesy';

// About 100 m: keeps GPS jitter from filling the frame before the car has moved.
const MIN_SPAN_DEG = 0.001;
const THUMBNAIL_POINT_COUNT = 16;
export const THUMBNAIL_SIZE = 100;

function wrapLongitudeDeg(longitudeDeg) {
  return ((longitudeDeg + 540) % 360) - 180;
}

function measureExtent(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_DEG) };
}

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
  const horizontal = measureExtent(eastings);
  const vertical = measureExtent(route.map(({ lat }) => lat));
  const scale = Math.min(
    (width - 2 * padding) / horizontal.span,
    (height - 2 * padding) / vertical.span,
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
