import {
  computeDistanceM,
  RADIANS_PER_DEGREE,
  wrapLongitudeDeg,
} from '../simulation/geodesy';
import { measureRange } from '../simulation/numeric';

// The share of the view's width or height that the route spans.
const FILL_RATIO = 0.75;
// About 300 m: keeps GPS jitter from filling the map before the car has moved.
const MIN_SPAN_DEG = 0.003;

/** The map `region` that shows all of `route` in a view of this size, and its scale. */
export function computeViewport(route, { width, height }) {
  const [origin] = route;
  const latitudes = measureRange(route.map(({ lat }) => lat));
  const longitudeOffsets = measureRange(
    route.map(({ lon }) => wrapLongitudeDeg(lon - origin.lon)),
  );
  const longitudeScale = Math.cos(latitudes.center * RADIANS_PER_DEGREE);
  const latitudeDegPerPoint = Math.max(
    Math.max(latitudes.span, MIN_SPAN_DEG) / (height * FILL_RATIO),
    (longitudeOffsets.span * longitudeScale) / (width * FILL_RATIO),
  );
  return {
    region: {
      latitude: latitudes.center,
      longitude: wrapLongitudeDeg(origin.lon + longitudeOffsets.center),
      latitudeDelta: latitudeDegPerPoint * height,
      longitudeDelta: (latitudeDegPerPoint * width) / longitudeScale,
    },
    metresPerPoint: computeDistanceM(
      { lat: 0, lon: 0 },
      { lat: latitudeDegPerPoint, lon: 0 },
    ),
  };
}
