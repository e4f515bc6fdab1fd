import dayjs from 'dayjs';
import { BODY_TYPES } from '../../src/config/bodyTypes';
import { filterFixes } from '../../src/simulation/fixFilter';
import {
  customVehicleSaved,
  selectSelectedVehicle,
} from '../../src/store/slices/customVehiclesSlice';
import { selectSettings } from '../../src/store/slices/settingsSlice';
import { saveFinishedTrips } from '../../src/store/tripThunks';
import { simulateFinishedTrip } from '../../src/trips/tripRecord';
import { createTimeSlicer } from '../../src/utils/timeSlicer';
import { generateDescent, generateDrive } from './generatedDrive';

const SATURDAY = 6;
const SUNDAY = 0;

/**
 * Saves drives `{ fixes, startMillis, name, vehicle, settings }` through the real
 * pipeline; the last three are optional. Returns the trips.
 */
export async function saveDrives({ store }, drives) {
  const state = store.getState();
  const slicer = createTimeSlicer();
  const simulatedTrips = [];
  for (const {
    fixes,
    vehicle = selectSelectedVehicle(state),
    settings,
    ...drive
  } of drives) {
    simulatedTrips.push(
      await simulateFinishedTrip(
        { ...drive, points: filterFixes(fixes) },
        {
          vehicle,
          settings: { ...selectSettings(state), ...settings },
          slicer,
        },
      ),
    );
  }
  await store.dispatch(saveFinishedTrips(simulatedTrips));
  return simulatedTrips.map(({ trip }) => trip);
}

function planDay(day, dayIndex) {
  if (day.day() === SUNDAY) {
    return [];
  }
  if (day.day() === SATURDAY) {
    return [
      {
        hour: 9,
        name: 'Coast weekend',
        minutes: dayIndex < 8 ? 170 : 50 + 2 * dayIndex,
      },
    ];
  }
  return [
    { hour: 7, minutes: 24 + ((dayIndex * 7) % 11) },
    { hour: 17, minutes: 21 + ((dayIndex * 5) % 17) },
  ];
}

function generateMonth(now) {
  return Array.from({ length: 30 }, (_, dayIndex) => {
    const day = now.subtract(dayIndex, 'day');
    return planDay(day, dayIndex).map(({ hour, minutes, name }) => ({
      name,
      startMillis: day
        .hour(hour)
        .minute((42 + dayIndex * 13) % 60)
        .valueOf(),
      fixes: generateDrive({
        seed: dayIndex * 24 + hour,
        durationS: minutes * 60,
      }),
      settings: { heating: true, outsideC: 4 + ((dayIndex * 3 + hour) % 9) },
    }));
  })
    .flat()
    .filter(drive => now.isAfter(drive.startMillis));
}

const LONG_NAMED_VAN = {
  ...BODY_TYPES.van.defaults,
  id: 'seeded-van',
  kind: 'custom',
  bodyType: 'van',
  name: 'Refrigerated long-wheelbase delivery van',
  usableBatteryKwh: 40,
  createdAt: '2027-01-01T00:00:00.000Z',
};

function generateEdgeCases(now) {
  const fixes = generateDrive({ seed: 7, durationS: 1500 });
  return [
    {
      name: 'Warehouse to the northern depot and back by the coast road',
      vehicle: LONG_NAMED_VAN,
      fixes: generateDrive({ seed: 3, durationS: 7200 }),
    },
    {
      name: 'Down from the pass',
      fixes: generateDescent(),
    },
    {
      name: 'Through the tunnel',
      fixes: fixes.filter(({ t }) => t < 400 || t > 640),
    },
    { name: 'No altitude', fixes: fixes.map(fix => ({ ...fix, altM: null })) },
    {
      name: 'Paid in kronor',
      fixes,
      settings: { currency: 'SEK', pricePerKwh: 2.5 },
    },
  ].map((drive, index) => ({
    ...drive,
    startMillis: now.subtract(3 * (index + 1), 'hour').valueOf(),
  }));
}

function generateShortTrips(now, tripCount) {
  return Array.from({ length: tripCount }, (_, index) => ({
    startMillis: now.subtract(6 * (index + 2), 'hour').valueOf(),
    fixes: generateDrive({ seed: index, durationS: 120 }),
  }));
}

/** `scenario` is 'month', 'edge', a number of 2-minute trips, or one trip such as '600min'. */
export function seedHistory(runtime, scenario) {
  const now = dayjs(runtime.services.clock.getNowMillis());
  if (scenario === 'month') {
    return saveDrives(runtime, generateMonth(now));
  }
  if (scenario === 'edge') {
    runtime.store.dispatch(customVehicleSaved(LONG_NAMED_VAN));
    return saveDrives(runtime, generateEdgeCases(now));
  }
  if (scenario.endsWith('min')) {
    const durationS = parseInt(scenario, 10) * 60;
    const startMillis = now.subtract(durationS, 'second').valueOf();
    return saveDrives(runtime, [
      { startMillis, fixes: generateDrive({ seed: 1, durationS }) },
    ]);
  }
  return saveDrives(runtime, generateShortTrips(now, Number(scenario)));
}
