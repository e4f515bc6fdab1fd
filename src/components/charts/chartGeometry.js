const TICK_STEP_FACTORS = [1, 2, 5, 10];
const MAX_TICK_INTERVAL_COUNT = 3;

/** Round, ascending axis values that enclose `values` and span at least `minSpan`. */
export function computeAxisTicks(values, minSpan) {
  const min = Math.min(...values);
  const max = Math.max(min + minSpan, ...values);
  const minStep = (max - min) / MAX_TICK_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude * TICK_STEP_FACTORS.find(factor => factor * magnitude >= minStep);
  const firstMultiple = Math.floor(min / step);
  const tickCount = Math.ceil(max / step) - firstMultiple + 1;
  return Array.from(
    { length: tickCount },
    (_, index) => (firstMultiple + index) * step,
  );
}

/** Returns a function that maps the span of the ascending `values` to 0–1. */
export function createScale(values) {
  const [min] = values;
  const span = values[values.length - 1] - min;
  return value => (span === 0 ? 0 : (value - min) / span);
}

/** The SVG path through `{ x, y }` points. */
export function buildPolylinePath(points) {
  return points
    .map(
      ({ x, y }, index) =>
        `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`,
    )
    .join('');
}
