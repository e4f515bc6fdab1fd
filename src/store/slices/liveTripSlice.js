import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** The fields that were fixed at Start, or null when no trip is in progress. */
  trip: null,
  /** Null while recording, otherwise 'user', 'permission' or 'restored'. */
  pauseReason: null,
  /** 'waiting', 'good', 'weak' or 'lost'. */
  signal: 'waiting',
  /** `{ speedMs, powerW }`, or null unless it is current. */
  reading: null,
  totals: null,
  elapsedS: 0,
  route: [],
  isNotificationHidden: false,
};

export const liveTripSlice = createSlice({
  name: 'liveTrip',
  initialState,
  reducers: {
    liveTripChanged(state, { payload: changes }) {
      Object.assign(state, changes);
      if (state.signal !== 'good' || state.pauseReason !== null) {
        state.reading = null;
      }
    },
    liveTripEnded: () => initialState,
  },
});

export const { liveTripChanged, liveTripEnded } = liveTripSlice.actions;

export const selectLiveTrip = state => state.liveTrip;
export const selectLiveTotals = state => state.liveTrip.totals;
export const selectHasLiveTrip = state => state.liveTrip.trip !== null;
export const selectPauseReason = state => state.liveTrip.pauseReason;
export const selectIsRecording = state =>
  selectHasLiveTrip(state) && selectPauseReason(state) === null;

/** Never rejects: a trip must end even when its notification reports an error. */
export const hideRecordingNotification = createAsyncThunk(
  'liveTrip/hideNotification',
  (_, { extra: { services } }) =>
    services.recordingNotification.hideNotification(),
);
