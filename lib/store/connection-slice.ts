import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** A smaller difference is latency and the one-second resolution of the `Date` header. */
const MIN_CLOCK_CORRECTION_MS = 20_000;

export const connectionSlice = createSlice({
  name: "connection",
  initialState: { isOnline: true, isInBackground: false, resumeCount: 0 },
  reducers: {
    /** The system cuts off the network of an app in the background, so a failure there does not count. */
    setOnline(state, { payload: isOnline }: PayloadAction<boolean>) {
      if (isOnline || !state.isInBackground) state.isOnline = isOnline;
    },
    setInBackground(state, { payload: isInBackground }: PayloadAction<boolean>) {
      if (state.isInBackground && !isInBackground) state.resumeCount += 1;
      state.isInBackground = isInBackground;
    },
  },
  selectors: { selectIsOnline: (state) => state.isOnline, selectResumeCount: (state) => state.resumeCount },
});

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

export const { setOnline, setInBackground } = connectionSlice.actions;
export const { selectIsOnline, selectResumeCount } = connectionSlice.selectors;
export const { synchronizeClock } = clockSlice.actions;
export const { selectClockOffsetMs } = clockSlice.selectors;
