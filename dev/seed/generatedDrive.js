import { movePosition } from '../../src/simulation/geodesy';
import { sumValues } from '../../src/simulation/numeric';
import { convertPhasesToRows } from '../../src/simulation/scriptedTrace';
import { createSeededRandom } from './seededRandom';

const HILL_DURATION_S = 220;
const MAX_CITY_DURATION_S = 200;

function generateCityBlock(drawNumber) {
  const speedKmh = drawNumber(35, 55);
  return [
    { durationS: 10, speedKmh },
    {
      durationS: Math.round(drawNumber(15, 40)),
      speedKmh: speedKmh + 3,
      gradePct: drawNumber(-1, 1),
    },
    { durationS: 9, speedKmh: 0 },
    { durationS: Math.round(drawNumber(5, 14)), speedKmh: 0 },
  ];
}

function generateHighwayStretch(drawNumber) {
  const gradePct = drawNumber(-0.8, 0.8);
  return [
    { durationS: 30, speedKmh: drawNumber(98, 124), gradePct },
    { durationS: 30, speedKmh: drawNumber(98, 124), gradePct: -gradePct },
  ];
}

function generateHill(drawNumber) {
  const gradePct = drawNumber(4.5, 7);
  return [
    { durationS: 20, speedKmh: 70 },
    { durationS: 90, speedKmh: 60, gradePct },
    { durationS: 15, speedKmh: 66 },
    { durationS: 80, speedKmh: 58, gradePct: -gradePct },
    { durationS: 15, speedKmh: 0 },
  ];
}

function repeatPhases(generatePhases, durationS) {
  const phases = [];
  let remainingS = durationS;
  while (remainingS > 0) {
    const nextPhases = generatePhases();
    phases.push(...nextPhases);
    remainingS -= sumValues(nextPhases, phase => phase.durationS);
  }
  return phases;
}

/** Places `{ speedMs, altM }` rows on a curving road and adds GPS noise. */
function generateFixes(rows, seed) {
  const drawNumber = createSeededRandom(seed);
  const baseHeadingRad = drawNumber(0.9, 2.2);
  const bendPhaseRad = drawNumber(0, 2 * Math.PI);
  const bendScaleM = Math.max(
    sumValues(rows, row => row.speedMs) / drawNumber(6, 12),
    100,
  );
  let position = { lat: 48.2, lon: 11.4 };
  let distanceM = 0;

  return rows.map(({ speedMs, altM }, t) => {
    distanceM += speedMs;
    const bendRad = bendPhaseRad + distanceM / bendScaleM;
    position = movePosition(
      position,
      speedMs,
      baseHeadingRad + 0.9 * Math.sin(bendRad) + 0.5 * Math.sin(bendRad * 2.7),
    );
    const { lat, lon } = movePosition(
      position,
      drawNumber(0, 1.5),
      drawNumber(0, 2 * Math.PI),
    );
    return {
      t,
      lat,
      lon,
      speedMs: Math.max(speedMs + drawNumber(-0.06, 0.06), 0),
      altM: altM + drawNumber(-0.6, 0.6),
      accuracyM: drawNumber(3, 9),
    };
  });
}

/** `durationS` of fixes at 1 Hz: city streets with stops, a highway, then a hill. */
export function generateDrive({ seed, durationS }) {
  const drawNumber = createSeededRandom(seed);
  const city = repeatPhases(
    () => generateCityBlock(drawNumber),
    Math.min(durationS / 4, MAX_CITY_DURATION_S),
  );
  const highwayDurationS =
    durationS - 2 * sumValues(city, phase => phase.durationS) - HILL_DURATION_S;
  const phases = [
    ...city,
    ...repeatPhases(() => generateHighwayStretch(drawNumber), highwayDurationS),
    ...generateHill(drawNumber),
    ...city,
  ];
  return generateFixes(
    convertPhasesToRows(phases).slice(0, durationS + 1),
    seed,
  );
}

/** A mountain descent that recovers more energy than it uses. */
export function generateDescent() {
  const phases = [
    { durationS: 15, speedKmh: 60 },
    { durationS: 700, speedKmh: 64, gradePct: -6 },
  ];
  return generateFixes(convertPhasesToRows(phases, { startAltM: 1400 }), 5);
}
