import { createSelector, createSlice } from '@reduxjs/toolkit';
import referenceVehicles from '../../data/referenceVehicles.json';

export const customVehiclesSlice = createSlice({
  name: 'customVehicles',
  initialState: [],
  reducers: {
    customVehiclesLoaded: (_, { payload: vehicles }) => vehicles,
    customVehicleSaved(vehicles, { payload: vehicle }) {
      const index = vehicles.findIndex(({ id }) => id === vehicle.id);
      vehicles[index === -1 ? vehicles.length : index] = vehicle;
    },
    customVehicleDeleted: (vehicles, { payload: vehicleId }) =>
      vehicles.filter(({ id }) => id !== vehicleId),
  },
});

export const {
  customVehiclesLoaded,
  customVehicleSaved,
  customVehicleDeleted,
} = customVehiclesSlice.actions;

export const selectAllVehicles = createSelector(
  [state => state.customVehicles],
  customVehicles => [...referenceVehicles, ...customVehicles],
);

export const selectVehicleById = (state, vehicleId) =>
  selectAllVehicles(state).find(({ id }) => id === vehicleId);

export const selectSelectedVehicle = state =>
  selectVehicleById(state, state.settings.selectedVehicleId) ??
  referenceVehicles[0];
