import { addDaysToDate, type DateRange, type LocalDate } from "@/shared/scheduling/local-date";
import { availabilitySchema, type Availability, type AvailabilityQuery } from "@/shared/schemas/availability";
import { MAX_DAY_COUNT } from "@/shared/schemas/common";
import { api } from "./api";

/** What is being booked, and with whom. */
export type SlotFilter = Omit<AvailabilityQuery, "date" | "dayCount">;

export const { useGetAvailabilityQuery, useFindFirstFreeDateQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getAvailability: build.query<Availability, AvailabilityQuery>({
      query: (params) => ({ url: "/availability", params }),
      responseSchema: availabilitySchema,
      providesTags: ["Schedule", "Service"],
      // Cached slots without a subscriber would become stale.
      keepUnusedDataFor: 0,
    }),
    /** Requests the range page by page, and stops at the first date with a slot. Returns null if there is none. */
    findFirstFreeDate: build.query<LocalDate | null, SlotFilter & DateRange>({
      async queryFn({ firstDate, lastDate, ...filter }, _api, _options, sendRequest) {
        for (let date = firstDate; date <= lastDate; date = addDaysToDate(date, MAX_DAY_COUNT)) {
          const params = { ...filter, date, dayCount: MAX_DAY_COUNT };
          const { data, error } = await sendRequest({ url: "/availability", params });
          if (error) return { error };
          const freeDay = availabilitySchema.parse(data).days.find(({ slots }) => slots.length > 0);
          if (freeDay) return { data: freeDay.date };
        }
        return { data: null };
      },
      providesTags: ["Schedule", "Service"],
      keepUnusedDataFor: 0,
    }),
  }),
});
