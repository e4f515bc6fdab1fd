import { computeCapacityKwh } from './climateLoad';
import { createEnergyAccumulator } from './energyTotals';
import { sumValues } from './numeric';
import { computeClimateChangeWhPerS } from './weatherEffect';

const CURVE_RESOLUTION_S = 60;

// A replayed trip is `{ climate, elapsedS, energyCurvesWh }`. For each vehicle id,
// `energyCurvesWh` has the cumulative energy at each time in `elapsedS`.

/** Groups steps into `{ steps, elapsedS }` intervals of about a minute. */
export function splitIntoMinutes(steps) {
  const minutes = [];
  let startIndex = 0;
  let startS = 0;
  let elapsedS = 0;
  steps.forEach((step, index) => {
    elapsedS += step.durationS;
    if (elapsedS - startS >= CURVE_RESOLUTION_S || index === steps.length - 1) {
      minutes.push({ steps: steps.slice(startIndex, index + 1), elapsedS });
      startIndex = index + 1;
      startS = elapsedS;
    }
  });
  return minutes;
}

export function computeEnergyCurveWh(minutes, vehicle, climate) {
  const accumulator = createEnergyAccumulator(vehicle, climate);
  return minutes.map(({ steps }) => {
    steps.forEach(accumulator.addStep);
    return accumulator.getTotals().energyWh;
  });
}

function computeTripEnergy(replayedTrip, vehicle, climate) {
  const curveWh = replayedTrip.energyCurvesWh[vehicle.id];
  const changeWhPerS = computeClimateChangeWhPerS(
    replayedTrip.climate,
    climate,
  );
  let energyWh = 0;
  let peakEnergyWh = 0;
  for (let index = 0; index < curveWh.length; index += 1) {
    energyWh = curveWh[index] + changeWhPerS * replayedTrip.elapsedS[index];
    peakEnergyWh = Math.max(peakEnergyWh, energyWh);
  }
  return { energyWh, peakEnergyWh };
}

function classifyDay(lowestLevelPct, reservePct) {
  if (lowestLevelPct < 0) {
    return 'chargingStop';
  }
  return lowestLevelPct < reservePct ? 'tight' : 'covered';
}

/** The battery starts at `batteryStartPct` and carries over between the day's trips. */
function assessDay(
  day,
  vehicle,
  { climateOverride, batteryStartPct, reservePct },
) {
  let levelPct = batteryStartPct;
  let lowestLevelPct = batteryStartPct;
  let dayEnergyWh = 0;
  day.replayedTrips.forEach(replayedTrip => {
    const climate = climateOverride ?? replayedTrip.climate;
    const { energyWh, peakEnergyWh } = computeTripEnergy(
      replayedTrip,
      vehicle,
      climate,
    );
    const whPerPct = (computeCapacityKwh(vehicle, climate) * 1000) / 100;
    lowestLevelPct = Math.min(
      lowestLevelPct,
      levelPct - peakEnergyWh / whPerPct,
    );
    levelPct = Math.min(levelPct - energyWh / whPerPct, 100);
    dayEnergyWh += energyWh;
  });
  return {
    dayKey: day.dayKey,
    distanceM: day.distanceM,
    energyWh: dayEnergyWh,
    lowestLevelPct,
    usedPct: batteryStartPct - lowestLevelPct,
    status: classifyDay(lowestLevelPct, reservePct),
  };
}

export function assessDays(drivingDays, vehicle, options) {
  return drivingDays.map(day => assessDay(day, vehicle, options));
}

export function findHardestDay(days) {
  return days.reduce(
    (hardest, day) => (day.usedPct > hardest.usedPct ? day : hardest),
    days[0],
  );
}

function sumRecordedEnergyWh(day, vehicle) {
  return sumValues(
    day.replayedTrips,
    ({ energyCurvesWh, elapsedS }) =>
      energyCurvesWh[vehicle.id][elapsedS.length - 1] ?? 0,
  );
}

/**
 * Summarizes one vehicle over `drivingDays` `[{ dayKey, distanceM, replayedTrips }]`.
 * `recordedEnergyWh` keeps the trips' own weather, whatever `climateOverride` is.
 */
export function assessVehicle(drivingDays, vehicle, options) {
  const days = assessDays(drivingDays, vehicle, options);
  const countDays = status => days.filter(day => day.status === status).length;
  return {
    vehicle,
    hardestDay: findHardestDay(days),
    chargingStopDayCount: countDays('chargingStop'),
    tightDayCount: countDays('tight'),
    distanceM: sumValues(days, day => day.distanceM),
    energyWh: sumValues(days, day => day.energyWh),
    recordedEnergyWh: sumValues(drivingDays, day =>
      sumRecordedEnergyWh(day, vehicle),
    ),
  };
}

/** Best fit first. Every vehicle pays the same price, so energy orders them by cost. */
export function rankAssessments(assessments) {
  return [...assessments].sort(
    (a, b) =>
      a.chargingStopDayCount - b.chargingStopDayCount ||
      a.tightDayCount - b.tightDayCount ||
      a.energyWh - b.energyWh,
  );
}

export function countFittingVehicles(assessments) {
  return assessments.filter(({ hardestDay }) => hardestDay.status === 'covered')
    .length;
}
