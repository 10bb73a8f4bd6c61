import { staffMemberSchema, type StaffMember } from "@/shared/schemas/staff";
import { api } from "./api";

export const { useResendInviteMutation, useAcceptInviteMutation, useDeclineInviteMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    resendInvite: build.mutation<StaffMember, string>({
      query: (staffId) => ({ method: "POST", url: `/staff/${staffId}/invite` }),
      responseSchema: staffMemberSchema,
      invalidatesTags: ["Staff"],
    }),
    acceptInvite: build.mutation<StaffMember, string>({
      query: (staffId) => ({ method: "POST", url: `/staff/${staffId}/accept` }),
      responseSchema: staffMemberSchema,
      invalidatesTags: ["Account"],
    }),
    declineInvite: build.mutation<null, string>({
      query: (staffId) => ({ method: "POST", url: `/staff/${staffId}/decline` }),
      invalidatesTags: ["Account"],
    }),
  }),
});
