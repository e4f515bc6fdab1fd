import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

export const screenWakeLock = {
  /** On Android the flag belongs to the current activity, and is lost with it. */
  setScreenKeptAwake(isKeptAwake) {
    if (isKeptAwake) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  },
};
