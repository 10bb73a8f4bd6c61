import { clientSchema, type Client, type ClientSort } from "@/shared/schemas/client";
import { buildListSchema, type List } from "@/shared/schemas/common";
import { api } from "./api";

interface ClientListArgs {
  businessId: string;
  /** A name, phone number or email address, as typed. */
  query?: string;
  sort?: ClientSort;
}

type Cursor = string | null;

const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage: List<unknown>): Cursor => lastPage.nextCursor,
};

export const { useListClientsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listClients: build.infiniteQuery<List<Client>, ClientListArgs, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { businessId, ...params }, pageParam: cursor }) => ({
        url: `/businesses/${businessId}/clients`,
        params: { ...params, cursor },
      }),
      responseSchema: buildListSchema(clientSchema),
      providesTags: ["Client", "Schedule"],
    }),
  }),
});
