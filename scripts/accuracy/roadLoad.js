import { sumValues } from '../../src/simulation/numeric';
import {
  AIR_DENSITY_KG_M3,
  GRAVITY_MS2,
} from '../../src/simulation/powerModel';
import { KMH_PER_MS } from '../../src/simulation/scriptedTrace';
import { UNIT_SYSTEMS } from '../../src/utils/units';
import { hasEpaFigures } from './publishedFigures';

const NEWTONS_PER_LBF = 4.44822;
const MIN_FIT_SPEED_KMH = 20;
const MAX_FIT_SPEED_KMH = 130;
const FIT_INTERVAL_KMH = 10;
// Share of the width × height rectangle that a body fills.
const FRONTAL_AREA_RATIO = 0.85;
// The 300 lb that EPA adds to the kerb mass.
const TEST_LOAD_KG = 136;
// Typical values of the coast-down fits, for vehicles that have none.
const TYPICAL_CRR = 0.00734;
const TYPICAL_DRAG_AREA_RATIO = 0.9584;

/** Least-squares line through `{ x, y }` samples. */
function fitLine(samples) {
  const meanX = sumValues(samples, ({ x }) => x) / samples.length;
  const meanY = sumValues(samples, ({ y }) => y) / samples.length;
  const slope =
    sumValues(samples, ({ x, y }) => (x - meanX) * (y - meanY)) /
    sumValues(samples, ({ x }) => (x - meanX) ** 2);
  return { slope, intercept: meanY - slope * meanX };
}

function computeCoastDownForceN(figures, speedMs) {
  const speedMph = UNIT_SYSTEMS.us.speed.convertFromBase(speedMs);
  const forceLbf =
    figures.coastALbf +
    figures.coastBLbfPerMph * speedMph +
    figures.coastCLbfPerMph2 * speedMph ** 2;
  return forceLbf * NEWTONS_PER_LBF;
}

// The model's force is linear in v²: rolling is the intercept and drag the slope.
function fitCoastDown(figures) {
  const samples = [];
  for (
    let speedKmh = MIN_FIT_SPEED_KMH;
    speedKmh <= MAX_FIT_SPEED_KMH;
    speedKmh += FIT_INTERVAL_KMH
  ) {
    const speedMs = speedKmh / KMH_PER_MS;
    samples.push({
      x: speedMs ** 2,
      y: computeCoastDownForceN(figures, speedMs),
    });
  }
  const { slope, intercept } = fitLine(samples);
  const massKg = Math.round(
    UNIT_SYSTEMS.us.mass.convertToBase(figures.testWeightLb),
  );
  return {
    massKg,
    crr: intercept / (massKg * GRAVITY_MS2),
    dragAreaM2: slope / (0.5 * AIR_DENSITY_KG_M3),
  };
}

function estimateFromCatalogue({ kerbMassKg, catalogueCd }, boundingAreaM2) {
  return {
    massKg: kerbMassKg + TEST_LOAD_KG,
    crr: TYPICAL_CRR,
    dragAreaM2: TYPICAL_DRAG_AREA_RATIO * catalogueCd * boundingAreaM2,
  };
}

/** Returns `{ massKg, cd, frontalAreaM2, crr }` for a row of published figures. */
export function computeRoadLoad(figures) {
  const boundingAreaM2 = (figures.widthMm / 1000) * (figures.heightMm / 1000);
  const frontalAreaM2 = FRONTAL_AREA_RATIO * boundingAreaM2;
  const { massKg, crr, dragAreaM2 } = hasEpaFigures(figures)
    ? fitCoastDown(figures)
    : estimateFromCatalogue(figures, boundingAreaM2);
  return { massKg, cd: dragAreaM2 / frontalAreaM2, frontalAreaM2, crr };
}
