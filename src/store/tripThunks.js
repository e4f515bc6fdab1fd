import { createAsyncThunk } from '@reduxjs/toolkit';
import {
  selectTripById,
  tripRemoved,
  tripReplaced,
  tripsAdded,
  tripsLoaded,
  tripsLoadFailed,
  tripsLoadStarted,
} from './slices/tripsSlice';
import { createTimeSlicer } from '../utils/timeSlicer';

export function loadFinishedTrips() {
  return async (dispatch, _, { tripRepository }) => {
    dispatch(tripsLoadStarted());
    try {
      const tripIds = tripRepository.getFinishedIds();
      const storedTrips = await tripRepository.loadTrips(tripIds);
      // Trips can be deleted while their records are being read.
      const finishedIds = new Set(tripRepository.getFinishedIds());
      const trips = storedTrips.filter(({ id }) => finishedIds.has(id));
      const expectedCount = tripIds.filter(id => finishedIds.has(id)).length;
      dispatch(
        tripsLoaded({ trips, unreadableCount: expectedCount - trips.length }),
      );
    } catch {
      dispatch(tripsLoadFailed());
    }
  };
}

/** Adds trips whose records are stored to History. This also undoes `deleteTrip`. */
export function listTripsInHistory(trips) {
  return (dispatch, _, { tripRepository }) => {
    tripRepository.markFinished(trips.map(trip => trip.id));
    dispatch(tripsAdded(trips));
  };
}

/** Stores `[{ trip, trackPoints }]`. One index write adds all of them, or none. */
export function saveFinishedTrips(simulatedTrips) {
  return async (dispatch, _, { tripRepository, trackRepository }) => {
    const slicer = createTimeSlicer();
    for (const { trip, trackPoints } of simulatedTrips) {
      const trackWriter = trackRepository.createTrackWriter(trip.id);
      await slicer.mapItems(trackPoints, trackWriter.appendPoint);
      trackWriter.flushPoints();
      tripRepository.saveTrip(trip);
    }
    dispatch(listTripsInHistory(simulatedTrips.map(({ trip }) => trip)));
  };
}

export function renameTrip(tripId, name) {
  return (dispatch, getState, { tripRepository }) => {
    const trip = { ...selectTripById(getState(), tripId), name };
    tripRepository.saveTrip(trip);
    dispatch(tripReplaced(trip));
  };
}

/** Removes the trip from History. Follow it with `purgeDeletedTrips` once Undo has expired. */
export function deleteTrip(tripId) {
  return (dispatch, _, { tripRepository }) => {
    tripRepository.markDeleted(tripId);
    dispatch(tripRemoved(tripId));
  };
}

/** Never rejects: the trips stay marked deleted, and every launch tries again. */
export const purgeDeletedTrips = createAsyncThunk(
  'trips/purgeDeleted',
  (tripIds, { extra: { tripRepository } }) =>
    tripRepository.purgeTrips(tripIds),
);
