import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { CreateBookingInput } from "@/shared/schemas/booking-input";
import { clearSession } from "./session-slice";

interface BookingDraft {
  /** Identifies the booking attempt that `values` belongs to. */
  idempotencyKey: string;
  values: Pick<CreateBookingInput, "contact" | "note">;
}

/** Keeps what a client typed in step 3 while they return to step 2 for another time. */
export const bookingDraftSlice = createSlice({
  name: "bookingDraft",
  initialState: { current: null as BookingDraft | null },
  reducers: {
    setBookingDraft(state, action: PayloadAction<BookingDraft>) {
      state.current = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => ({ current: null })),
  selectors: {
    selectBookingDraftValues: ({ current }, idempotencyKey: string) =>
      current?.idempotencyKey === idempotencyKey ? current.values : undefined,
  },
});

export const { setBookingDraft } = bookingDraftSlice.actions;
export const { selectBookingDraftValues } = bookingDraftSlice.selectors;
