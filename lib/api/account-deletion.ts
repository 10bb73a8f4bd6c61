import { deletionPreviewSchema, type DeletionPreview } from "@/shared/schemas/account-deletion";
import { api } from "./api";

/** Closing a large business cancels thousands of bookings in the one request. */
const DELETION_TIMEOUT_MS = 60_000;

const accountDeletionApi = api.injectEndpoints({
  endpoints: (build) => ({
    previewDeletion: build.query<DeletionPreview, void>({
      query: () => ({ url: "/me/deletion-preview" }),
      responseSchema: deletionPreviewSchema,
      providesTags: ["Account", "Client", "Schedule"],
      // The user must never confirm the counts of an earlier visit to the screen.
      keepUnusedDataFor: 0,
    }),
    deleteAccount: build.mutation<null, void>({
      query: () => ({ method: "DELETE", url: "/me", timeout: DELETION_TIMEOUT_MS }),
    }),
  }),
});

export const { usePreviewDeletionQuery, useDeleteAccountMutation } = accountDeletionApi;
