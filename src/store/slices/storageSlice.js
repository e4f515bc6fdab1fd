import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: {
    /** 'loading', 'ready', 'readFailed', 'corrupt' or 'newerSchema'. */
    launchStatus: 'loading',
    corruptKey: null,
    isWriteFailing: false,
  },
  reducers: {
    launchStatusChanged(
      state,
      { payload: { launchStatus, corruptKey = null } },
    ) {
      state.launchStatus = launchStatus;
      state.corruptKey = corruptKey;
    },
    writeFailureChanged(state, { payload: isWriteFailing }) {
      state.isWriteFailing = isWriteFailing;
    },
  },
});

export const { launchStatusChanged, writeFailureChanged } =
  storageSlice.actions;

export const selectLaunchStatus = state => state.storage.launchStatus;
export const selectCorruptKey = state => state.storage.corruptKey;
export const selectIsWriteFailing = state => state.storage.isWriteFailing;

/** Never rejects: every launch tries again. */
export const removeSharedFiles = createAsyncThunk(
  'storage/removeSharedFiles',
  (_, { extra: { services } }) => services.fileSharing.removeSharedFiles(),
);
