import {
  attentionListSchema,
  homeSummarySchema,
  type AttentionList,
  type AttentionReason,
  type HomeSummary,
} from "@/shared/schemas/home";
import type { BookingBatch } from "@/shared/schemas/reassignment";
import { BOOKING_CHANGE_TAGS, api } from "./api";

export const { useGetHomeSummaryQuery, useListAttentionBookingsQuery, useCompleteBookingsMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getHomeSummary: build.query<HomeSummary, string>({
        query: (businessId) => ({ url: `/businesses/${businessId}/home` }),
        responseSchema: homeSummarySchema,
        providesTags: ["Schedule", "Client", "Service", "Staff"],
      }),
      listAttentionBookings: build.query<AttentionList, { businessId: string; reason: AttentionReason }>({
        query: ({ businessId, ...params }) => ({ url: `/businesses/${businessId}/attention`, params }),
        responseSchema: attentionListSchema,
        providesTags: ["Schedule", "Client"],
      }),
      completeBookings: build.mutation<null, BookingBatch & { businessId: string }>({
        query: ({ businessId, ...data }) => ({
          method: "POST",
          url: `/businesses/${businessId}/complete-bookings`,
          data,
        }),
        invalidatesTags: BOOKING_CHANGE_TAGS,
      }),
    }),
  });
