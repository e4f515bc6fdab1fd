import dayjs from 'dayjs';
import { v4 as createUuid } from 'uuid';
import { createTripSimulator } from '../simulation/tripSimulator';
import { createRouteThumbnail } from './routeProjection';
import { sampleRoute } from './routeSampler';
import { createTimestamp } from './tripTime';

export const MAX_TRIP_NAME_LENGTH = 60;

function normalizeName(name) {
  // Spreading splits by code point, so that the cut never halves an emoji.
  return [...name.trim().replace(/\s+/g, ' ')]
    .slice(0, MAX_TRIP_NAME_LENGTH)
    .join('');
}

function createDefaultName(startMillis) {
  const hour = dayjs(startMillis).hour();
  if (hour < 5 || hour >= 22) {
    return 'Night drive';
  }
  if (hour < 12) {
    return 'Morning drive';
  }
  return hour < 17 ? 'Afternoon drive' : 'Evening drive';
}

/** The fields of a trip that are fixed at Start. */
export function createTripDraft({ startMillis, vehicle, settings, name = '' }) {
  const { heating, ac, outsideC, batteryStartPct } = settings;
  return {
    id: createUuid(),
    name: normalizeName(name) || createDefaultName(startMillis),
    startedAt: createTimestamp(startMillis),
    vehicleId: vehicle.id,
    vehicleName: vehicle.name,
    vehicleSnapshot: vehicle,
    climate: { heating, ac, outsideC },
    batteryStartPct,
  };
}

/** The stored trip. Price, currency and carbon are taken from `settings` now. */
export function createTripRecord(
  draft,
  { state, endMillis, totals, route, settings },
) {
  return {
    ...draft,
    ...totals,
    state,
    // The clock may have been set back during the trip.
    endedAt: createTimestamp(
      Math.max(
        endMillis,
        Date.parse(draft.startedAt) + totals.durationS * 1000,
      ),
    ),
    priceSnapshot: settings.pricePerKwh,
    currency: settings.currency,
    carbonSnapshot: settings.carbonGPerKwh,
    routeThumbnail: createRouteThumbnail(route),
  };
}

/**
 * Simulates a drive `{ points, startMillis, name }` that is already complete.
 * Returns `{ trip, trackPoints }`.
 */
export async function simulateFinishedTrip(
  { points, startMillis, name },
  { vehicle, settings, slicer },
) {
  const draft = createTripDraft({ startMillis, vehicle, settings, name });
  const simulator = createTripSimulator(vehicle, draft.climate);
  const trackPoints = await slicer.mapItems(points, simulator.addPoint);
  const trip = createTripRecord(draft, {
    state: 'finished',
    endMillis: startMillis + points[points.length - 1].t * 1000,
    totals: simulator.getTotals(),
    route: sampleRoute(trackPoints),
    settings,
  });
  return { trip, trackPoints };
}
