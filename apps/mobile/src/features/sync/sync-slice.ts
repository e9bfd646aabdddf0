import type { SyncStatus } from '@planner/core/sync/create-sync-scheduler';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: SyncStatus = { phase: 'starting', progress: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    setStatus(state, { payload }: PayloadAction<SyncStatus>) {
      // Assigning field by field keeps the identity of an unchanged status.
      Object.assign(state, payload);
    },
  },
});
