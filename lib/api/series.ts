import { bookingSchema, type Booking } from "@/shared/schemas/booking";
import type { CancelBookingInput } from "@/shared/schemas/booking-input";
import { buildListSchema, type List } from "@/shared/schemas/common";
import {
  seriesPreviewSchema,
  type CreateSeriesInput,
  type MoveFollowingInput,
  type PreviewSeriesInput,
  type RepriceFollowingInput,
  type SeriesPreview,
} from "@/shared/schemas/series";
import { BOOKING_CHANGE_TAGS, api } from "./api";

export const {
  usePreviewSeriesQuery,
  useListSeriesBookingsQuery,
  useCreateSeriesMutation,
  useMoveFollowingBookingsMutation,
  useRepriceFollowingBookingsMutation,
  useCancelFollowingBookingsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    previewSeries: build.query<SeriesPreview, PreviewSeriesInput>({
      query: (data) => ({ method: "POST", url: "/series/preview", data }),
      responseSchema: seriesPreviewSchema,
      providesTags: ["Schedule"],
      keepUnusedDataFor: 0,
    }),
    listSeriesBookings: build.query<List<Booking>, string>({
      query: (bookingId) => ({ url: `/bookings/${bookingId}/series` }),
      responseSchema: buildListSchema(bookingSchema),
      providesTags: ["Schedule"],
    }),
    createSeries: build.mutation<List<Booking>, CreateSeriesInput & { idempotencyKey: string }>({
      query: ({ idempotencyKey, ...data }) => ({
        method: "POST",
        url: "/series",
        data,
        headers: { "Idempotency-Key": idempotencyKey },
      }),
      responseSchema: buildListSchema(bookingSchema),
      invalidatesTags: BOOKING_CHANGE_TAGS,
    }),
    moveFollowingBookings: build.mutation<Booking, MoveFollowingInput & { bookingId: string }>({
      query: ({ bookingId, ...data }) => ({ method: "POST", url: `/bookings/${bookingId}/move-following`, data }),
      responseSchema: bookingSchema,
      invalidatesTags: BOOKING_CHANGE_TAGS,
    }),
    repriceFollowingBookings: build.mutation<Booking, RepriceFollowingInput & { bookingId: string }>({
      query: ({ bookingId, ...data }) => ({ method: "POST", url: `/bookings/${bookingId}/reprice-following`, data }),
      responseSchema: bookingSchema,
      invalidatesTags: BOOKING_CHANGE_TAGS,
    }),
    cancelFollowingBookings: build.mutation<Booking, CancelBookingInput & { bookingId: string }>({
      query: ({ bookingId, ...data }) => ({ method: "POST", url: `/bookings/${bookingId}/cancel-following`, data }),
      responseSchema: bookingSchema,
      invalidatesTags: BOOKING_CHANGE_TAGS,
    }),
  }),
});
