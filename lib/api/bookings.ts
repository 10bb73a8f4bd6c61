import { bookingDetailSchema, bookingSchema, type Booking, type BookingDetail } from "@/shared/schemas/booking";
import type { CancelBookingInput, CreateBookingInput, UpdateBookingInput } from "@/shared/schemas/booking-input";
import { BOOKING_CHANGE_TAGS, api } from "./api";

/** A rejected mutation invalidates too, so `slot_taken` and `stale` refetch the slots and the booking. */
export const bookingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getBooking: build.query<BookingDetail, string>({
      query: (bookingId) => ({ url: `/bookings/${bookingId}` }),
      responseSchema: bookingDetailSchema,
      providesTags: ["Schedule", "Client"],
    }),
    createBooking: build.mutation<Booking, CreateBookingInput & { idempotencyKey: string }>({
      query: ({ idempotencyKey, ...data }) => ({
        method: "POST",
        url: "/bookings",
        data,
        headers: { "Idempotency-Key": idempotencyKey },
      }),
      responseSchema: bookingSchema,
      invalidatesTags: [...BOOKING_CHANGE_TAGS, "SavedBusiness"],
    }),
    updateBooking: build.mutation<Booking, UpdateBookingInput & { bookingId: string }>({
      query: ({ bookingId, ...data }) => ({ method: "PATCH", url: `/bookings/${bookingId}`, data }),
      responseSchema: bookingSchema,
      invalidatesTags: BOOKING_CHANGE_TAGS,
      // Until the refetch arrives, the open detail would otherwise send the next change with the old `version`.
      async onQueryStarted({ bookingId }, { dispatch, queryFulfilled }) {
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (result.status === "rejected") return;
        dispatch(
          bookingsApi.util.updateQueryData("getBooking", bookingId, (detail) =>
            Object.assign(detail, result.value.data),
          ),
        );
      },
    }),
    cancelBooking: build.mutation<Booking, CancelBookingInput & { bookingId: string }>({
      query: ({ bookingId, ...data }) => ({ method: "POST", url: `/bookings/${bookingId}/cancel`, data }),
      responseSchema: bookingSchema,
      invalidatesTags: BOOKING_CHANGE_TAGS,
    }),
  }),
});

export const { useGetBookingQuery, useCreateBookingMutation, useUpdateBookingMutation, useCancelBookingMutation } =
  bookingsApi;
