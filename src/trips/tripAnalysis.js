import { createBreakdownAccumulator } from '../simulation/energyBreakdown';
import { createProfileSampler } from '../simulation/tripProfile';
import { getTripConditions } from '../simulation/tripResult';
import { sampleRoute } from './routeSampler';
import { buildStepsInSlices } from './tripSteps';

/** What Trip Result draws. Its size is bounded, so the points can be released. */
export async function analyzeTrip(trip, points, slicer) {
  const conditions = getTripConditions(trip);
  const profileSampler = createProfileSampler(trip.distanceM, conditions);
  const breakdownAccumulator = createBreakdownAccumulator(conditions);
  await slicer.mapItems(await buildStepsInSlices(points, slicer), step => {
    profileSampler.addStep(step);
    breakdownAccumulator.addStep(step);
  });
  return {
    route: sampleRoute(points),
    profile: profileSampler.getProfile(),
    breakdown: breakdownAccumulator.getBreakdown(trip),
  };
}
