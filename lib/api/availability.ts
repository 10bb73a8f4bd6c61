import { availabilitySchema, type Availability, type AvailabilityQuery } from "@/shared/schemas/availability";
import { api } from "./api";

export const { useGetAvailabilityQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getAvailability: build.query<Availability, AvailabilityQuery>({
      query: (params) => ({ url: "/availability", params }),
      responseSchema: availabilitySchema,
      providesTags: ["Schedule", "Service"],
      // Slots that no screen shows go out of date unnoticed.
      keepUnusedDataFor: 0,
    }),
  }),
});
