import { hoursSchema, type Hours } from "@/shared/schemas/hours";
import { api } from "./api";

export const { useGetHoursQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getHours: build.query<Hours, string>({
      query: (staffId) => ({ url: `/staff/${staffId}/hours` }),
      responseSchema: hoursSchema,
      providesTags: ["Hours"],
    }),
  }),
});
