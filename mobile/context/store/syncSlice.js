import { createSlice } from "@reduxjs/toolkit";

const initialState = {
  unsent: { items: 0, photos: 0, problems: 0 },
  isReachable: true,
  isDeactivated: false,
  storageProblem: null,
  lastSyncAt: null,
  /** The photo that is going up now, as `{ id, fraction }`. */
  upload: null,
};

/** Mirrors the outbox and the state of sync, for the banner and the Outbox screen. */
export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    syncChanged(state, { payload }) {
      Object.assign(state, payload);
    },
    syncEnded: () => initialState,
  },
});

export const { syncChanged, syncEnded } = syncSlice.actions;
