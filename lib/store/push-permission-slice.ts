import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { PushPermission } from "@/lib/device/push";

/** `current` is null until the phone has been asked. It is not persisted: it can change while the app is closed. */
export const pushPermissionSlice = createSlice({
  name: "pushPermission",
  initialState: { current: null as PushPermission | null },
  reducers: {
    setPushPermission(state, action: PayloadAction<PushPermission>) {
      state.current = action.payload;
    },
  },
  selectors: { selectPushPermission: (state) => state.current },
});

export const { setPushPermission } = pushPermissionSlice.actions;
export const { selectPushPermission } = pushPermissionSlice.selectors;
