import { createSlice } from "@reduxjs/toolkit";
import { authApi } from "@/lib/api/auth";
import { clearSession } from "./session-slice";

/** The offer to add a passkey is pending from a sign-in with an email code until the user answers it. */
export const passkeyOfferSlice = createSlice({
  name: "passkeyOffer",
  initialState: { isPending: false },
  reducers: { dismissPasskeyOffer: () => ({ isPending: false }) },
  extraReducers: (builder) => {
    builder
      .addCase(clearSession, () => ({ isPending: false }))
      .addMatcher(authApi.endpoints.verifyCode.matchFulfilled, () => ({ isPending: true }));
  },
  selectors: { selectIsPasskeyOfferPending: (state) => state.isPending },
});

export const { dismissPasskeyOffer } = passkeyOfferSlice.actions;
export const { selectIsPasskeyOfferPending } = passkeyOfferSlice.selectors;
