import { buildListSchema, type List } from "@/shared/schemas/common";
import { timeOffSchema, type SaveTimeOffInput, type TimeOff } from "@/shared/schemas/time-off";
import { api } from "./api";

export const {
  useListTimeOffQuery,
  useListTeamTimeOffQuery,
  useCreateTimeOffMutation,
  useUpdateTimeOffMutation,
  useDeleteTimeOffMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listTimeOff: build.query<List<TimeOff>, string>({
      query: (staffId) => ({ url: `/staff/${staffId}/time-off` }),
      responseSchema: buildListSchema(timeOffSchema),
      providesTags: ["Hours"],
    }),
    listTeamTimeOff: build.query<List<TimeOff>, string>({
      query: (businessId) => ({ url: `/businesses/${businessId}/time-off` }),
      responseSchema: buildListSchema(timeOffSchema),
      providesTags: ["Hours"],
    }),
    createTimeOff: build.mutation<TimeOff, SaveTimeOffInput & { staffId: string }>({
      query: ({ staffId, ...data }) => ({ method: "POST", url: `/staff/${staffId}/time-off`, data }),
      responseSchema: timeOffSchema,
      invalidatesTags: ["Hours", "Schedule"],
    }),
    updateTimeOff: build.mutation<TimeOff, SaveTimeOffInput & { timeOffId: string }>({
      query: ({ timeOffId, ...data }) => ({ method: "PUT", url: `/time-off/${timeOffId}`, data }),
      responseSchema: timeOffSchema,
      invalidatesTags: ["Hours", "Schedule"],
    }),
    deleteTimeOff: build.mutation<null, string>({
      query: (timeOffId) => ({ method: "DELETE", url: `/time-off/${timeOffId}` }),
      invalidatesTags: ["Hours", "Schedule"],
    }),
  }),
});
