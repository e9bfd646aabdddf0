import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Region } from '../../platform/device/device';

export interface TimeState {
  /** The start of the current minute. */
  nowMs: number;
  /** The device's region, with the account's time zone. */
  region: Region;
}

// createStore preloads the actual state.
const initialState: TimeState = {
  nowMs: 0,
  region: { locale: 'en-US', timeZone: 'UTC', uses24HourClock: false, firstWeekdayIndex: 0 },
};

export const timeSlice = createSlice({
  name: 'time',
  initialState,
  reducers: {
    setTime(state, { payload }: PayloadAction<TimeState>) {
      state.nowMs = payload.nowMs;
      // Assigning field by field keeps the identity of an unchanged region.
      Object.assign(state.region, payload.region);
    },
  },
});
