import { buildListSchema, type List } from "@/shared/schemas/common";
import {
  inboxPageSchema,
  unreadCountSchema,
  type InboxPage,
  type MarkInboxReadInput,
  type UnreadCount,
} from "@/shared/schemas/inbox";
import { api } from "./api";
import { CURSOR_PAGING, type Cursor } from "./cursor-paging";

export const {
  useListInboxInfiniteQuery,
  useListUnreadCountsQuery,
  useMarkItemReadMutation,
  useMarkInboxReadMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listInbox: build.infiniteQuery<InboxPage, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: businessId, pageParam: cursor }) => ({ url: "/inbox", params: { businessId, cursor } }),
      responseSchema: inboxPageSchema,
      providesTags: ["Inbox"],
    }),
    listUnreadCounts: build.query<List<UnreadCount>, void>({
      query: () => ({ url: "/inbox/unread-counts" }),
      responseSchema: buildListSchema(unreadCountSchema),
      providesTags: ["Inbox", "Account"],
    }),
    markItemRead: build.mutation<null, string>({
      query: (itemId) => ({ method: "POST", url: `/inbox/${itemId}/read` }),
      invalidatesTags: ["Inbox"],
    }),
    markInboxRead: build.mutation<null, MarkInboxReadInput>({
      query: (data) => ({ method: "POST", url: "/inbox/read", data }),
      invalidatesTags: ["Inbox"],
    }),
  }),
});
