import { createSlice } from "@reduxjs/toolkit";

/** Whether the card that explains notifications has had an answer on this phone. */
export const pushOfferSlice = createSlice({
  name: "pushOffer",
  initialState: { isAnswered: false },
  reducers: { markPushOfferAnswered: () => ({ isAnswered: true }) },
  selectors: { selectIsPushOfferAnswered: (state) => state.isAnswered },
});

export const { markPushOfferAnswered } = pushOfferSlice.actions;
export const { selectIsPushOfferAnswered } = pushOfferSlice.selectors;
