import {
  reassignableBookingListSchema,
  reassignmentResultSchema,
  type BookingBatch,
  type ReassignableBookingList,
  type ReassignBookingsInput,
  type ReassignmentResult,
} from "@/shared/schemas/reassignment";
import { BOOKING_CHANGE_TAGS, api } from "./api";

/** The server checks and records the bookings of a batch one at a time. */
const BATCH_TIMEOUT_MS = 30_000;

export const { useListReassignableBookingsQuery, useReassignBookingsMutation, useCancelStaffBookingsMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listReassignableBookings: build.query<ReassignableBookingList, string>({
        query: (staffId) => ({ url: `/staff/${staffId}/upcoming-bookings` }),
        responseSchema: reassignableBookingListSchema,
        providesTags: ["Schedule", "Service"],
      }),
      reassignBookings: build.mutation<ReassignmentResult, ReassignBookingsInput & { staffId: string }>({
        query: ({ staffId, ...data }) => ({
          method: "POST",
          url: `/staff/${staffId}/reassign-bookings`,
          data,
          timeout: BATCH_TIMEOUT_MS,
        }),
        responseSchema: reassignmentResultSchema,
        invalidatesTags: BOOKING_CHANGE_TAGS,
      }),
      cancelStaffBookings: build.mutation<null, BookingBatch & { staffId: string }>({
        query: ({ staffId, ...data }) => ({
          method: "POST",
          url: `/staff/${staffId}/cancel-bookings`,
          data,
          timeout: BATCH_TIMEOUT_MS,
        }),
        invalidatesTags: BOOKING_CHANGE_TAGS,
      }),
    }),
  });
