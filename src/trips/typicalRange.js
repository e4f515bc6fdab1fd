import { weakMapMemoize } from '@reduxjs/toolkit';
import commuteScript from '../data/sampleCommute.json';
import { createVehicleReplayer } from '../simulation/comparison';
import { buildDrivingProfiles } from '../simulation/sampleCommute';

const getDrivingProfiles = weakMapMemoize(() =>
  buildDrivingProfiles(commuteScript),
);

/** `{ whPerKm, fullRangeKm }` on the 'city', 'mixed' or 'highway' part of the sample commute. */
export const getTypicalResult = weakMapMemoize(
  (vehicle, climate, profileName = 'mixed') => {
    const conditions = { climate, batteryStartPct: 100, pricePerKwh: 0 };
    return createVehicleReplayer(
      getDrivingProfiles()[profileName],
      conditions,
    )(vehicle);
  },
);
