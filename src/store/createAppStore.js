import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { customVehiclesSlice } from './slices/customVehiclesSlice';
import { liveTripSlice } from './slices/liveTripSlice';
import { locationAccessSlice } from './slices/locationAccessSlice';
import { settingsSlice } from './slices/settingsSlice';
import { storageSlice } from './slices/storageSlice';
import { tripsSlice } from './slices/tripsSlice';

/** Thunks receive `thunkDependencies` as their third argument. */
export function createAppStore(thunkDependencies) {
  return configureStore({
    reducer: combineSlices(
      customVehiclesSlice,
      liveTripSlice,
      locationAccessSlice,
      settingsSlice,
      storageSlice,
      tripsSlice,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkDependencies },
        // Both development checks walk every trip on every GPS fix.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
