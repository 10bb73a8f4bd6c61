import type { LocalDate } from "@/shared/scheduling/local-date";
import { buildListSchema, type List } from "@/shared/schemas/common";
import {
  hoursSchema,
  shiftOverrideSchema,
  type Acknowledgement,
  type Hours,
  type ShiftOverride,
  type UpdateHoursInput,
} from "@/shared/schemas/hours";
import { api } from "./api";

export const {
  useGetHoursQuery,
  useLazyGetHoursQuery,
  useUpdateHoursMutation,
  useListShiftOverridesQuery,
  useLazyListShiftOverridesQuery,
  useSaveShiftOverrideMutation,
  useDeleteShiftOverrideMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getHours: build.query<Hours, string>({
      query: (staffId) => ({ url: `/staff/${staffId}/hours` }),
      responseSchema: hoursSchema,
      providesTags: ["Hours"],
    }),
    updateHours: build.mutation<Hours, UpdateHoursInput & { staffId: string }>({
      query: ({ staffId, ...data }) => ({ method: "PUT", url: `/staff/${staffId}/hours`, data }),
      responseSchema: hoursSchema,
      invalidatesTags: ["Hours", "Schedule"],
    }),
    listShiftOverrides: build.query<List<ShiftOverride>, string>({
      query: (staffId) => ({ url: `/staff/${staffId}/shift-overrides` }),
      responseSchema: buildListSchema(shiftOverrideSchema),
      providesTags: ["Hours"],
    }),
    saveShiftOverride: build.mutation<ShiftOverride, ShiftOverride & Acknowledgement & { staffId: string }>({
      query: ({ staffId, date, ...data }) => ({
        method: "PUT",
        url: `/staff/${staffId}/shift-overrides/${date}`,
        data,
      }),
      responseSchema: shiftOverrideSchema,
      invalidatesTags: ["Hours", "Schedule"],
    }),
    deleteShiftOverride: build.mutation<null, Acknowledgement & { staffId: string; date: LocalDate }>({
      query: ({ staffId, date, ...data }) => ({
        method: "POST",
        url: `/staff/${staffId}/shift-overrides/${date}/reset`,
        data,
      }),
      invalidatesTags: ["Hours", "Schedule"],
    }),
  }),
});
