import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

/** Never rejects: after a failed check, the last known permission stays. */
export const refreshLocationPermission = createAsyncThunk(
  'locationAccess/refreshPermission',
  (_, { extra: { services } }) => services.locationPermission.checkStatus(),
);

export const locationAccessSlice = createSlice({
  name: 'locationAccess',
  initialState: {
    /** 'granted', 'requestable', 'approximate' or 'blocked'. Never stored. */
    permission: 'requestable',
    /** Only a running watch reveals this; no permission check reports it. */
    isSwitchedOff: false,
    isPreciseLocationRefused: false,
  },
  reducers: {
    permissionAnswered(state, { payload: permission }) {
      state.isPreciseLocationRefused =
        state.permission === 'approximate' && permission === 'approximate';
      state.permission = permission;
    },
    locationSwitchReported(state, { payload: { isSwitchedOff } }) {
      state.isSwitchedOff = isSwitchedOff;
    },
  },
  extraReducers(builder) {
    builder.addCase(
      refreshLocationPermission.fulfilled,
      (state, { payload: permission }) => {
        // On Android only a request reports 'blocked'; a check says 'requestable'.
        if (state.permission !== 'blocked' || permission !== 'requestable') {
          state.permission = permission;
        }
      },
    );
  },
});

const { permissionAnswered } = locationAccessSlice.actions;
export const { locationSwitchReported } = locationAccessSlice.actions;

/** The permission, or 'switchedOff' when it is granted but location is off. */
export function selectLocationAccess(state) {
  const { permission, isSwitchedOff } = state.locationAccess;
  return permission === 'granted' && isSwitchedOff ? 'switchedOff' : permission;
}

/** Resolves to true when precise location is granted. Rejects when the check fails. */
export function checkLocationPermission() {
  return async dispatch =>
    (await dispatch(refreshLocationPermission()).unwrap()) === 'granted';
}

/** Shows the system prompt, or the system settings where no prompt can help. */
export function requestLocationAccess() {
  return async (dispatch, getState, { services: { locationPermission } }) => {
    const access = selectLocationAccess(getState());
    const { isPreciseLocationRefused } = getState().locationAccess;
    if (access === 'switchedOff') {
      await locationPermission.openLocationSettings();
      dispatch(locationSwitchReported({ isSwitchedOff: false }));
    } else if (
      access === 'blocked' ||
      (access === 'approximate' && isPreciseLocationRefused)
    ) {
      await locationPermission.openAppSettings();
    } else {
      dispatch(permissionAnswered(await locationPermission.requestAccess()));
    }
  };
}
