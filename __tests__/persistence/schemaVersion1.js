// What a release with schemaVersion 1 stored. Never edit these values: a new
// format gets a fixture of its own.

export const CUSTOM_VEHICLE = {
  id: '5d1c7c0e-3f0b-4a57-9d55-0b6c2a8e4f11',
  name: 'Estate car',
  kind: 'custom',
  bodyType: 'car',
  massKg: 2000,
  cd: 0.28,
  frontalAreaM2: 2.3,
  crr: 0.01,
  drivetrainEff: 0.9,
  regenEff: 0.7,
  usableBatteryKwh: 60,
  auxKw: 0.3,
  createdAt: '2027-01-05T19:20:00.000+01:00',
};

export const SETTINGS = {
  units: 'us',
  theme: 'dark',
  pricePerKwh: 0.42,
  currency: 'CHF',
  carbonGPerKwh: 35,
  carbonZone: 'CH',
  heating: true,
  ac: false,
  outsideC: -4,
  batteryStartPct: 80,
  selectedVehicleId: CUSTOM_VEHICLE.id,
  onboarded: true,
  safetyReminderDayKey: '2027-01-07',
  reservePct: 20,
  currentCar: {
    fuelType: 'diesel',
    litresPer100Km: 6.5,
    pricePerLitre: 1.85,
    yearlyDistanceKm: 15000,
    currency: 'CHF',
  },
  schemaVersion: 1,
};

export const FINISHED_TRIP = {
  id: '0b9f6a52-6c1d-4e0a-8a43-7f2d91c5e301',
  name: 'Morning drive',
  startedAt: '2027-01-06T08:00:00.000+01:00',
  vehicleId: CUSTOM_VEHICLE.id,
  vehicleName: 'Estate car',
  vehicleSnapshot: CUSTOM_VEHICLE,
  climate: { heating: false, ac: false, outsideC: 20 },
  batteryStartPct: 100,
  distanceM: 100,
  durationS: 4,
  movingS: 4,
  stops: 0,
  elevGainM: 0,
  elevLossM: 0,
  gapDistanceM: 0,
  energyWh: 13.842592592592593,
  regenWh: 0,
  peakEnergyWh: 13.842592592592593,
  state: 'finished',
  endedAt: '2027-01-06T08:01:02.500+01:00',
  priceSnapshot: 0.3,
  currency: 'EUR',
  carbonSnapshot: 330,
  routeThumbnail: '50,80 50,60 50,40 50,20',
};

// Its record is 2 s behind its points.
export const ACTIVE_TRIP = {
  ...FINISHED_TRIP,
  id: 'c47e2d18-92ab-4f6e-b1d0-3a5e8c7f6b02',
  startedAt: '2027-01-07T08:00:00.000+01:00',
  distanceM: 0,
  durationS: 300,
  movingS: 0,
  energyWh: 25,
  peakEnergyWh: 25,
  state: 'recording',
  endedAt: '2027-01-07T08:05:00.000+01:00',
  routeThumbnail: '50,50',
};

const STATIONARY_ROWS = Array.from({ length: 300 }, (_, t) => {
  const cumWh = Math.round(t / 1.2) / 10;
  return [t, 48, 11, 0, 500, 5, 0, t === 0 ? 0 : 300, cumWh];
});

export const VALUES_BY_KEY = {
  settings: SETTINGS,
  vehicles: [CUSTOM_VEHICLE],
  trips: {
    activeId: ACTIVE_TRIP.id,
    finishedIds: [FINISHED_TRIP.id],
    deletedIds: [],
  },
  [`trips:${FINISHED_TRIP.id}`]: FINISHED_TRIP,
  [`points:${FINISHED_TRIP.id}`]: 1,
  [`points:${FINISHED_TRIP.id}:0`]: [
    [0, 48, 11, 25, 500, 5, 0, 0, 0],
    [1, 48.000225, 11, 25, null, null, 0, 12458, 3.5],
    [2, 48.00045, 11, 25, 500, 5, 0, 12458, 6.9],
    [60.5, 48.00045, 11, 25, 500, 5, 1, 0, 6.9],
    [61.5, 48.000674, 11, 25, 500, 5, 1, 12458, 10.4],
    [62.5, 48.000899, 11, 25, 500, 4.5, 1, 12458, 13.8],
  ],
  [`trips:${ACTIVE_TRIP.id}`]: ACTIVE_TRIP,
  [`points:${ACTIVE_TRIP.id}`]: 2,
  [`points:${ACTIVE_TRIP.id}:0`]: STATIONARY_ROWS,
  [`points:${ACTIVE_TRIP.id}:1`]: [
    [300, 48, 11, 0, 500, 5, 0, 300, 25],
    [301, 48, 11, 0, 500, 5, 0, 300, 25.1],
    [302, 48, 11, 0, 500, 5, 0, 300, 25.2],
  ],
};
