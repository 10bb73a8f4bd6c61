import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type Appearance = "system" | "light" | "dark";

/** Settings of this phone. They outlast the session. */
export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: { appearance: "system" as Appearance },
  reducers: {
    setAppearance(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
  },
  selectors: { selectAppearance: (state) => state.appearance },
});

export const { setAppearance } = preferencesSlice.actions;
export const { selectAppearance } = preferencesSlice.selectors;
