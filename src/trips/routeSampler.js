const MAX_COORDINATE_COUNT = 500;

/**
 * Reduces a growing track to at most 500 coordinates, evenly spaced in time,
 * at constant cost for each point.
 */
export function createRouteSampler() {
  let samples = [];
  let stride = 1;
  let pointCount = 0;
  let segmentIndex = null;
  let lastPoint = null;

  function addPoint(trackPoint) {
    // A segment's first point was checked against nothing and may be an outlier.
    if (trackPoint.segmentIndex !== segmentIndex) {
      segmentIndex = trackPoint.segmentIndex;
      return;
    }
    if (pointCount % stride === 0) {
      samples.push(trackPoint);
    }
    if (samples.length === MAX_COORDINATE_COUNT) {
      samples = samples.filter((_, index) => index % 2 === 0);
      stride *= 2;
    }
    pointCount += 1;
    lastPoint = trackPoint;
  }

  /** `isRegenerating` describes the stretch that ends at the coordinate. */
  function getRoute() {
    const isLastPointSampled =
      lastPoint === null || samples[samples.length - 1] === lastPoint;
    const points = isLastPointSampled ? samples : [...samples, lastPoint];
    return points.map((point, index) => ({
      lat: point.lat,
      lon: point.lon,
      segmentIndex: point.segmentIndex,
      isRegenerating: index > 0 && point.cumWh < points[index - 1].cumWh,
    }));
  }

  return { addPoint, getRoute };
}

export function sampleRoute(trackPoints) {
  const sampler = createRouteSampler();
  trackPoints.forEach(sampler.addPoint);
  return sampler.getRoute();
}

/** Splits a route into `{ isRegenerating, coordinates }` lines. No line joins two segments. */
export function splitRouteIntoLines(route) {
  const lines = [];
  let openLine = null;
  route.forEach((coordinate, index) => {
    const previousCoordinate = route[index - 1];
    if (previousCoordinate?.segmentIndex !== coordinate.segmentIndex) {
      openLine = null;
      return;
    }
    if (openLine?.isRegenerating !== coordinate.isRegenerating) {
      openLine = {
        isRegenerating: coordinate.isRegenerating,
        coordinates: [previousCoordinate],
      };
      lines.push(openLine);
    }
    openLine.coordinates.push(coordinate);
  });
  return lines;
}
