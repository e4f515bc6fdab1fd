import { createSelector, createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../../config/defaultSettings';
import { customVehicleDeleted } from './customVehiclesSlice';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsLoaded: (_, { payload: settings }) => settings,
    settingsChanged(settings, { payload: changes }) {
      Object.assign(settings, changes);
    },
  },
  extraReducers(builder) {
    builder.addCase(
      customVehicleDeleted,
      (settings, { payload: vehicleId }) => {
        if (settings.selectedVehicleId === vehicleId) {
          settings.selectedVehicleId = DEFAULT_SETTINGS.selectedVehicleId;
        }
      },
    );
  },
});

export const { settingsLoaded, settingsChanged } = settingsSlice.actions;

export const selectSettings = state => state.settings;

export const selectClimate = createSelector(
  [
    state => state.settings.heating,
    state => state.settings.ac,
    state => state.settings.outsideC,
  ],
  (heating, ac, outsideC) => ({ heating, ac, outsideC }),
);

/** The options of `computeYearlySavings`, or null without a fuel price in the current currency. */
export const selectSavingsOptions = createSelector(
  [selectSettings],
  ({ currentCar, currency, pricePerKwh, carbonGPerKwh }) =>
    currentCar?.currency === currency
      ? { currentCar, currency, pricePerKwh, carbonGPerKwh }
      : null,
);
