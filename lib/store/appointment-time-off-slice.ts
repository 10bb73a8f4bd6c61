import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { clearSession } from "./session-slice";

const initialState: Record<string, string> = {};

/**
 * The booking id of the user's own appointment, by the id of the time off that was added for it. The two can belong to
 * different businesses, so only this phone knows the link.
 */
export const appointmentTimeOffSlice = createSlice({
  name: "appointmentTimeOff",
  initialState,
  reducers: {
    linkTimeOff(state, action: PayloadAction<{ timeOffId: string; bookingId: string }>) {
      state[action.payload.timeOffId] = action.payload.bookingId;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(clearSession, () => initialState);
  },
  selectors: { selectBookingIdsByTimeOffId: (state) => state },
});

export const { linkTimeOff } = appointmentTimeOffSlice.actions;
export const { selectBookingIdsByTimeOffId } = appointmentTimeOffSlice.selectors;
