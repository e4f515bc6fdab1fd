import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectSelectedVehicle } from '../store/slices/customVehiclesSlice';
import { selectClimate } from '../store/slices/settingsSlice';

/** The `{ vehicle, climate, batteryStartPct }` that a trip started now would use. */
export function useNextTripConditions() {
  const vehicle = useSelector(selectSelectedVehicle);
  const climate = useSelector(selectClimate);
  const batteryStartPct = useSelector(state => state.settings.batteryStartPct);
  return useMemo(
    () => ({ vehicle, climate, batteryStartPct }),
    [vehicle, climate, batteryStartPct],
  );
}
