import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** A smaller difference is latency and the one-second resolution of the `Date` header. */
const MIN_CLOCK_CORRECTION_MS = 20_000;

/** How far the server's clock is ahead of the phone's. */
export const clockSlice = createSlice({
  name: "clock",
  initialState: { offsetMs: 0 },
  reducers: {
    synchronizeClock(state, action: PayloadAction<number>) {
      if (Math.abs(action.payload - state.offsetMs) > MIN_CLOCK_CORRECTION_MS) state.offsetMs = action.payload;
    },
  },
  selectors: { selectClockOffsetMs: (state) => state.offsetMs },
});

export const { synchronizeClock } = clockSlice.actions;
export const { selectClockOffsetMs } = clockSlice.selectors;
