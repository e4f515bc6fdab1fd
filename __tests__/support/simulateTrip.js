import { createTripSimulator } from '../../src/simulation/tripSimulator';

export function simulateTrip(points, vehicle, climate) {
  const simulator = createTripSimulator(vehicle, climate);
  const trackPoints = points.map(simulator.addPoint);
  return { trackPoints, totals: simulator.getTotals() };
}
