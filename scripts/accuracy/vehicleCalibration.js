import { getVehicleRules } from '../../src/config/inputRules';
import { roundToDecimals, sumValues } from '../../src/simulation/numeric';
import { UNIT_SYSTEMS } from '../../src/utils/units';
import { simulateLaboratoryWhPerKm } from './driveCycles';
import { hasEpaFigures, listCycleTargets } from './publishedFigures';
import { computeRoadLoad } from './roadLoad';

const REGEN_EFFICIENCY = 0.9;
// Electronics, lights and ventilation.
const ROAD_AUX_KW = 1;
const SEARCH_TOLERANCE = 1e-6;
// Fixed, so that the same input gives the same file.
const CREATED_AT = '2027-01-08T00:00:00.000Z';

/** Ternary search of a unimodal function. Null when the minimum is at a limit. */
function findMinimum(computeValue, { min, max }) {
  let lower = min;
  let upper = max;
  while (upper - lower > SEARCH_TOLERANCE) {
    const third = (upper - lower) / 3;
    if (computeValue(lower + third) < computeValue(upper - third)) {
      upper -= third;
    } else {
      lower += third;
    }
  }
  return lower === min || upper === max ? null : lower;
}

/** Least squares over the relative errors of the vehicle's cycles. */
function fitDrivetrainEfficiency(figures, roadLoad, stepsByCycle) {
  function sumSquaredErrors(drivetrainEff) {
    const vehicle = { ...roadLoad, drivetrainEff, regenEff: REGEN_EFFICIENCY };
    return sumValues(listCycleTargets(figures), ({ cycleName, whPerKm }) => {
      const steps = stepsByCycle[cycleName];
      return (simulateLaboratoryWhPerKm(steps, vehicle) / whPerKm - 1) ** 2;
    });
  }

  const limits = getVehicleRules(UNIT_SYSTEMS.metric).drivetrainEff;
  const drivetrainEff = findMinimum(sumSquaredErrors, limits);
  if (drivetrainEff === null) {
    throw new Error(
      `${figures.id}: no drivetrainEff from ${limits.min} to ${limits.max} matches the published consumption`,
    );
  }
  return drivetrainEff;
}

/** Turns a row of published figures into a reference Vehicle. */
export function calibrateVehicle(figures, stepsByCycle) {
  const roadLoad = computeRoadLoad(figures);
  const drivetrainEff = fitDrivetrainEfficiency(
    figures,
    roadLoad,
    stepsByCycle,
  );
  return {
    id: figures.id,
    name: figures.name,
    trim: figures.trim,
    modelYear: figures.modelYear,
    dataSource: hasEpaFigures(figures) ? 'epa' : 'wltp',
    kind: 'reference',
    bodyType: figures.bodyType,
    massKg: roadLoad.massKg,
    cd: roundToDecimals(roadLoad.cd, 3),
    frontalAreaM2: roundToDecimals(roadLoad.frontalAreaM2, 2),
    crr: roundToDecimals(roadLoad.crr, 5),
    drivetrainEff: roundToDecimals(drivetrainEff, 3),
    regenEff: REGEN_EFFICIENCY,
    usableBatteryKwh: figures.usableBatteryKwh,
    auxKw: ROAD_AUX_KW,
    createdAt: CREATED_AT,
  };
}
