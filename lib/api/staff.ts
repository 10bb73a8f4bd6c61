import { buildListSchema, type List } from "@/shared/schemas/common";
import {
  nextWorkingDateSchema,
  staffMemberSchema,
  type CreateStaffMemberInput,
  type NextWorkingDate,
  type StaffMember,
  type UpdateStaffMemberInput,
} from "@/shared/schemas/staff";
import { api } from "./api";

/** Long enough for the largest accepted photo at about 1 Mbit/s. */
const PHOTO_UPLOAD_TIMEOUT_MS = 120_000;

/** Services list their staff, and bookings carry their staff member's name and colour. */
const TEAM_CHANGE_TAGS = ["Staff", "Service", "Schedule"] as const;

const staffApi = api.injectEndpoints({
  endpoints: (build) => ({
    listStaff: build.query<List<StaffMember>, string>({
      query: (businessId) => ({ url: `/businesses/${businessId}/staff` }),
      responseSchema: buildListSchema(staffMemberSchema),
      providesTags: ["Staff"],
    }),
    listNextWorkingDates: build.query<List<NextWorkingDate>, string>({
      query: (businessId) => ({ url: `/businesses/${businessId}/next-working-dates` }),
      responseSchema: buildListSchema(nextWorkingDateSchema),
      providesTags: ["Schedule"],
    }),
    createStaffMember: build.mutation<StaffMember, CreateStaffMemberInput & { businessId: string }>({
      query: ({ businessId, ...data }) => ({ method: "POST", url: `/businesses/${businessId}/staff`, data }),
      responseSchema: staffMemberSchema,
      invalidatesTags: TEAM_CHANGE_TAGS,
    }),
    updateStaffMember: build.mutation<StaffMember, UpdateStaffMemberInput & { staffId: string }>({
      query: ({ staffId, ...data }) => ({ method: "PATCH", url: `/staff/${staffId}`, data }),
      responseSchema: staffMemberSchema,
      invalidatesTags: TEAM_CHANGE_TAGS,
    }),
    /** Updates the cached list optimistically, so that a switch moves at once. */
    setStaffBookable: build.mutation<StaffMember, { businessId: string; staffId: string; bookable: boolean }>({
      query: ({ staffId, bookable }) => ({ method: "PATCH", url: `/staff/${staffId}`, data: { bookable } }),
      responseSchema: staffMemberSchema,
      invalidatesTags: TEAM_CHANGE_TAGS,
      onQueryStarted({ businessId, staffId, bookable }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          staffApi.util.updateQueryData("listStaff", businessId, ({ items }) => {
            const staffMember = items.find(({ id }) => id === staffId);
            if (staffMember) staffMember.bookable = bookable;
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
    removeStaffMember: build.mutation<null, string>({
      query: (staffId) => ({ method: "DELETE", url: `/staff/${staffId}` }),
      invalidatesTags: TEAM_CHANGE_TAGS,
    }),
    uploadStaffPhoto: build.mutation<StaffMember, { staffId: string; photo: ArrayBuffer }>({
      query: ({ staffId, photo }) => ({
        method: "PUT",
        url: `/staff/${staffId}/photo`,
        data: photo,
        // Android does not send a body that has no content type.
        headers: { "Content-Type": "application/octet-stream" },
        timeout: PHOTO_UPLOAD_TIMEOUT_MS,
      }),
      responseSchema: staffMemberSchema,
      invalidatesTags: ["Staff"],
    }),
    deleteStaffPhoto: build.mutation<null, string>({
      query: (staffId) => ({ method: "DELETE", url: `/staff/${staffId}/photo` }),
      invalidatesTags: ["Staff"],
    }),
  }),
});

export const {
  useListStaffQuery,
  useListNextWorkingDatesQuery,
  useCreateStaffMemberMutation,
  useUpdateStaffMemberMutation,
  useSetStaffBookableMutation,
  useRemoveStaffMemberMutation,
  useUploadStaffPhotoMutation,
  useDeleteStaffPhotoMutation,
} = staffApi;
