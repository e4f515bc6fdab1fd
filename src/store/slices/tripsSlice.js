import { createSlice, original } from '@reduxjs/toolkit';

// Immer does not walk into a frozen array, which saves traversing thousands of trips.
function replaceTrips(state, trips) {
  state.items = Object.freeze(trips);
}

function mergeNewestFirst(trips, addedTrips) {
  const tripsById = new Map();
  [...addedTrips, ...trips].forEach(trip => tripsById.set(trip.id, trip));
  return [...tripsById.values()]
    .map(trip => ({ trip, startMillis: Date.parse(trip.startedAt) }))
    .sort((a, b) => b.startMillis - a.startMillis)
    .map(({ trip }) => trip);
}

/** Finished trips, newest first. They load after the first screen is shown. */
export const tripsSlice = createSlice({
  name: 'trips',
  initialState: { items: [], loadStatus: 'loading', unreadableCount: 0 },
  reducers: {
    tripsLoadStarted(state) {
      state.loadStatus = 'loading';
    },
    tripsLoaded(state, { payload: { trips, unreadableCount } }) {
      replaceTrips(state, mergeNewestFirst(original(state).items, trips));
      state.unreadableCount = unreadableCount;
      state.loadStatus = 'ready';
    },
    tripsLoadFailed(state) {
      state.loadStatus = 'failed';
    },
    tripsAdded(state, { payload: trips }) {
      replaceTrips(state, mergeNewestFirst(original(state).items, trips));
    },
    tripReplaced(state, { payload: newTrip }) {
      const { items } = original(state);
      replaceTrips(
        state,
        items.map(trip => (trip.id === newTrip.id ? newTrip : trip)),
      );
    },
    tripRemoved(state, { payload: tripId }) {
      const { items } = original(state);
      replaceTrips(
        state,
        items.filter(trip => trip.id !== tripId),
      );
    },
    tripsCleared: () => tripsSlice.getInitialState(),
  },
});

export const {
  tripsLoadStarted,
  tripsLoaded,
  tripsLoadFailed,
  tripsAdded,
  tripReplaced,
  tripRemoved,
  tripsCleared,
} = tripsSlice.actions;

export const selectTrips = state => state.trips.items;
export const selectTripsLoadStatus = state => state.trips.loadStatus;
export const selectUnreadableTripCount = state => state.trips.unreadableCount;
export const selectTripById = (state, tripId) =>
  selectTrips(state).find(({ id }) => id === tripId);
