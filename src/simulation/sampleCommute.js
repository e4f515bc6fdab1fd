import { filterFixes } from './fixFilter';
import { buildSteps } from './motionStep';
import { sumValues } from './numeric';
import {
  computePhasesDistanceM,
  convertPhasesToRows,
  convertRowsToFixes,
} from './scriptedTrace';

// In this module, `script` holds the phases `{ city, highwayEntry, highway, hill }`.
// `highway` ends at the speed that it starts with, so that it can repeat.

function getCruiseSpeedKmh({ highway }) {
  return highway[highway.length - 1].speedKmh;
}

function buildScriptedSteps(phases, startSpeedKmh) {
  const rows = convertPhasesToRows(phases, { startSpeedKmh });
  return buildSteps(filterFixes(convertRowsToFixes(rows)));
}

/** Every way to end the highway on a whole second, from no phases to all of them. */
function listHighwayPrefixes(script) {
  const prefixes = [[]];
  let startSpeedKmh = getCruiseSpeedKmh(script);
  script.highway.forEach((phase, phaseIndex) => {
    const changeKmh = phase.speedKmh - startSpeedKmh;
    for (let durationS = 1; durationS <= phase.durationS; durationS += 1) {
      const speedKmh =
        startSpeedKmh + (changeKmh * durationS) / phase.durationS;
      prefixes.push([
        ...script.highway.slice(0, phaseIndex),
        { ...phase, durationS, speedKmh },
      ]);
    }
    startSpeedKmh = phase.speedKmh;
  });
  return prefixes;
}

/** Repeats the highway until it and the hill together cover `distanceM`. */
function repeatHighway(script, distanceM) {
  const measureDistanceM = phases =>
    computePhasesDistanceM(phases, getCruiseSpeedKmh(script));
  const repeatDistanceM = measureDistanceM(script.highway);
  const repeatCount = Math.floor(
    (distanceM - measureDistanceM(script.hill)) / repeatDistanceM,
  );
  const remainingM = distanceM - repeatCount * repeatDistanceM;

  const prefixes = listHighwayPrefixes(script);
  const errorsM = prefixes.map(prefix =>
    Math.abs(measureDistanceM([...prefix, ...script.hill]) - remainingM),
  );
  const partialRepeat = prefixes[errorsM.indexOf(Math.min(...errorsM))];
  return [...Array(repeatCount).fill(script.highway).flat(), ...partialRepeat];
}

function countSteps(phases) {
  return sumValues(phases, phase => phase.durationS);
}

/**
 * Builds the commute at `distanceM`, to within half a second of highway. Returns
 * its steps and the step indexes at which the highway and the hill start.
 */
export function buildSampleCommute(script, distanceM) {
  const approach = [...script.city, ...script.highwayEntry];
  const highway = repeatHighway(
    script,
    distanceM - computePhasesDistanceM(approach, 0),
  );
  const steps = buildScriptedSteps(
    [...approach, ...highway, ...script.hill],
    0,
  );
  return {
    steps,
    highwayStartIndex: countSteps(script.city),
    hillStartIndex: steps.length - countSteps(script.hill),
  };
}

/** Steps of the three kinds of driving on which a vehicle's typical range rests. */
export function buildDrivingProfiles(script) {
  const { city, highwayEntry, highway, hill } = script;
  return {
    city: buildScriptedSteps(city, 0),
    mixed: buildScriptedSteps(
      [...city, ...highwayEntry, ...highway, ...hill],
      0,
    ),
    highway: buildScriptedSteps(highway, getCruiseSpeedKmh(script)),
  };
}
