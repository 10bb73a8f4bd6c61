import type { DateRange } from "@/shared/scheduling/local-date";
import { closedPeriodSchema, type ClosedPeriod, type SaveClosedPeriodInput } from "@/shared/schemas/closed-period";
import { buildListSchema, type List } from "@/shared/schemas/common";
import { api } from "./api";

export const { useListClosedPeriodsQuery, useSaveClosedPeriodMutation, useDeleteClosedPeriodMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listClosedPeriods: build.query<List<ClosedPeriod>, string>({
        query: (businessId) => ({ url: `/businesses/${businessId}/closed-dates` }),
        responseSchema: buildListSchema(closedPeriodSchema),
        providesTags: ["Hours"],
      }),
      saveClosedPeriod: build.mutation<
        ClosedPeriod,
        SaveClosedPeriodInput & { businessId: string; replacedRange?: DateRange }
      >({
        query: ({ businessId, replacedRange, ...data }) => ({
          method: replacedRange ? "PUT" : "POST",
          url: `/businesses/${businessId}/closed-dates`,
          params: replacedRange,
          data,
        }),
        responseSchema: closedPeriodSchema,
        invalidatesTags: ["Hours", "Schedule"],
      }),
      deleteClosedPeriod: build.mutation<null, DateRange & { businessId: string }>({
        query: ({ businessId, ...params }) => ({
          method: "DELETE",
          url: `/businesses/${businessId}/closed-dates`,
          params,
        }),
        invalidatesTags: ["Hours", "Schedule"],
      }),
    }),
  });
