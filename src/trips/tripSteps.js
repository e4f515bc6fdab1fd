import { createStepBuilder } from '../simulation/motionStep';

/** `buildSteps` in time slices, for tracks of any length. */
export async function buildStepsInSlices(points, slicer) {
  const steps = await slicer.mapItems(points, createStepBuilder());
  return steps.filter(Boolean);
}
