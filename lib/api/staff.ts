import { buildListSchema, type List } from "@/shared/schemas/common";
import { staffMemberSchema, type StaffMember } from "@/shared/schemas/staff";
import { api } from "./api";

export const staffApi = api.injectEndpoints({
  endpoints: (build) => ({
    listStaff: build.query<List<StaffMember>, string>({
      query: (businessId) => ({ url: `/businesses/${businessId}/staff` }),
      responseSchema: buildListSchema(staffMemberSchema),
      providesTags: ["Staff"],
    }),
  }),
});

export const { useListStaffQuery } = staffApi;
