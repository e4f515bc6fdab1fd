import { sumValues } from '../../src/simulation/numeric';

/** Errors of `{ label, simulated, expected }` cases; positive is an overestimate. */
export function summarizeErrors(cases) {
  const errorsPct = cases.map(
    ({ simulated, expected }) => (simulated / expected - 1) * 100,
  );
  const absoluteErrorsPct = errorsPct.map(Math.abs);
  const worstIndex = absoluteErrorsPct.indexOf(Math.max(...absoluteErrorsPct));
  return {
    meanAbsolutePct: sumValues(errorsPct, Math.abs) / cases.length,
    biasPct: sumValues(errorsPct, errorPct => errorPct) / cases.length,
    worstPct: errorsPct[worstIndex],
    worstLabel: cases[worstIndex].label,
  };
}

/** Describes each field of `summary` whose magnitude exceeds its entry in `limits`. */
export function listExceededLimits(summary, limits) {
  return Object.entries(limits)
    .filter(([field, limit]) => Math.abs(summary[field]) > limit)
    .map(
      ([field, limit]) =>
        `${field} is ${summary[field].toFixed(2)}, limit ${limit}`,
    );
}
