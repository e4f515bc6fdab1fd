import { selectLiveTrip } from '../../src/store/slices/liveTripSlice';
import { createObservable } from '../fakes/emitter';
import { generateDrive } from '../seed/generatedDrive';

const POLL_INTERVAL_MILLIS = 100;
const GENERATED_DRIVE_DURATION_S = 15 * 60;

/** Advances the fake clock in real time, faster while the GPS feed plays. */
export function createPlayback({ clock, locationSource }) {
  const speed = createObservable(1);
  const track = createObservable({
    name: 'Generated drive',
    fixes: generateDrive({ seed: 1, durationS: GENERATED_DRIVE_DURATION_S }),
  });
  let lastPollMillis = Date.now();
  let dueS = 0;

  setInterval(() => {
    const speedFactor = locationSource.isFeedPlaying() ? speed.getValue() : 1;
    dueS += ((Date.now() - lastPollMillis) / 1000) * speedFactor;
    lastPollMillis = Date.now();
    clock.advanceSeconds(Math.floor(dueS));
    dueS %= 1;
  }, POLL_INTERVAL_MILLIS);

  /** Each trip plays the track from its start; a restored trip, from where it stopped. */
  function followRecording(store) {
    let tripId;
    store.subscribe(() => {
      const { trip, totals } = selectLiveTrip(store.getState());
      if (trip && trip.id !== tripId) {
        tripId = trip.id;
        locationSource.playFeed(track.getValue().fixes, totals.durationS);
      }
    });
    track.subscribe(({ fixes }) => locationSource.playFeed(fixes));
  }

  return { speed, track, followRecording };
}
