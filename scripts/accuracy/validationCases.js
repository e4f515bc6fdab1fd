import path from 'node:path';
import * as yup from 'yup';
import { CLIMATE_PRESETS } from '../../src/simulation/climateLoad';
import { computeEnergyTotals } from '../../src/simulation/energyTotals';
import { KMH_PER_MS } from '../../src/simulation/scriptedTrace';
import { readTable } from '../inputFiles';
import { readCsvSteps } from '../simulation/trackFile';
import { getReferenceVehicle, readVehicleFile } from '../vehicleInput';
import {
  buildRecordedSteps,
  readCycles,
  simulateLaboratoryWhPerKm,
  simulateWhPerKm,
} from './driveCycles';
import {
  hasEpaFigures,
  listCycleTargets,
  readPublishedFigures,
} from './publishedFigures';

// Each function returns cases `{ label, simulated, expected }`.

const ROAD_TEST_FIX_COUNT = 100;
// Eclipse SUMO 1.15 (emissionsDrivingCycle, Energy model) for the test car.
const SUMO_ENERGY_WH = { udds: 1569, hwfet: 2216, us06: 2485, wltc3b: 3589 };
const ROAD_TEST_SCHEMA = yup.object({
  id: yup.string().required(),
  speedKmh: yup.number().required().positive(),
  dcWhPerKm: yup.number().required().positive(),
});
const MEASURED_TRIP_SCHEMA = yup.object({
  file: yup.string().required(),
  outsideC: yup.number().required(),
  heating: yup.boolean().required(),
  measuredWh: yup.number().required().positive(),
});

export function simulateEpaCycles(dataDirectory) {
  const stepsByCycle = readCycles(
    path.join(dataDirectory, 'cycles'),
    ['udds', 'hwfet'],
    buildRecordedSteps,
  );
  return readPublishedFigures()
    .filter(hasEpaFigures)
    .flatMap(figures =>
      listCycleTargets(figures).map(({ cycleName, whPerKm }) => ({
        label: `${figures.id} on ${cycleName}`,
        simulated: simulateLaboratoryWhPerKm(
          stepsByCycle[cycleName],
          getReferenceVehicle(figures.id),
        ),
        expected: whPerKm,
      })),
    );
}

export function simulateRoadTests(dataDirectory) {
  const tablePath = path.join(dataDirectory, 'road-tests.csv');
  return readTable(tablePath, ROAD_TEST_SCHEMA).map(roadTest => {
    const speedMs = roadTest.speedKmh / KMH_PER_MS;
    const steps = buildRecordedSteps(Array(ROAD_TEST_FIX_COUNT).fill(speedMs));
    return {
      label: `${roadTest.id} at ${roadTest.speedKmh} km/h`,
      simulated: simulateWhPerKm(steps, getReferenceVehicle(roadTest.id)),
      expected: roadTest.dcWhPerKm,
    };
  });
}

export function simulateMeasuredTrips(dataDirectory) {
  const vehicle = readVehicleFile(path.join(dataDirectory, 'bmw-i3.json'));
  const tablePath = path.join(dataDirectory, 'measured-trips.csv');
  return readTable(tablePath, MEASURED_TRIP_SCHEMA).map(trip => {
    const { file, outsideC, heating, measuredWh } = trip;
    const steps = readCsvSteps(path.join(dataDirectory, 'measured', file));
    const climate = { outsideC, heating, ac: false };
    return {
      label: file,
      simulated: computeEnergyTotals(steps, vehicle, climate).energyWh,
      expected: measuredWh,
    };
  });
}

export function simulateSumoCycles(dataDirectory) {
  const vehicle = readVehicleFile(path.join(dataDirectory, 'test-car.json'));
  const stepsByCycle = readCycles(
    path.join(dataDirectory, 'cycles'),
    Object.keys(SUMO_ENERGY_WH),
    buildRecordedSteps,
  );
  return Object.entries(stepsByCycle).map(([cycleName, steps]) => ({
    label: cycleName,
    simulated: computeEnergyTotals(steps, vehicle, CLIMATE_PRESETS.mild)
      .energyWh,
    expected: SUMO_ENERGY_WH[cycleName],
  }));
}
