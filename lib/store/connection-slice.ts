import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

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

export const { setOnline, setInBackground } = connectionSlice.actions;
export const { selectIsOnline, selectResumeCount } = connectionSlice.selectors;
