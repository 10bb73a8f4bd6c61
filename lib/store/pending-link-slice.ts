import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { AppLink } from "@/lib/links/parse-app-link";

/** A link that waits for sign-in. It is persisted, because the system can end the app while the user reads the code. */
export const pendingLinkSlice = createSlice({
  name: "pendingLink",
  initialState: { link: null as AppLink | null },
  reducers: {
    setPendingLink(state, action: PayloadAction<AppLink | null>) {
      state.link = action.payload;
    },
  },
  selectors: { selectPendingLink: (state) => state.link },
});

export const { setPendingLink } = pendingLinkSlice.actions;
export const { selectPendingLink } = pendingLinkSlice.selectors;
