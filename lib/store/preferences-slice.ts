import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type Appearance = "system" | "light" | "dark";

/** Settings of this phone. They outlast the session. */
export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: { appearance: "system" as Appearance, isCalendarZoomed: false },
  reducers: {
    setAppearance(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
    toggleCalendarZoom(state) {
      state.isCalendarZoomed = !state.isCalendarZoomed;
    },
  },
  selectors: {
    selectAppearance: (state) => state.appearance,
    selectIsCalendarZoomed: (state) => state.isCalendarZoomed,
  },
});

export const { setAppearance, toggleCalendarZoom } = preferencesSlice.actions;
export const { selectAppearance, selectIsCalendarZoomed } = preferencesSlice.selectors;
