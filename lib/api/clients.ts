import { bookingSchema, type Booking } from "@/shared/schemas/booking";
import {
  clientCountSchema,
  clientProfileSchema,
  clientSchema,
  type Client,
  type ClientBookingQuery,
  type ClientCount,
  type ClientProfile,
  type ClientSort,
  type CreateClientInput,
  type DuplicateClientQuery,
  type EraseClientQuery,
  type MergeClientsInput,
  type UpdateClientInput,
} from "@/shared/schemas/client";
import { buildListSchema, type List } from "@/shared/schemas/common";
import { api } from "./api";
import { CURSOR_PAGING, type Cursor } from "./cursor-paging";

interface ClientListArgs {
  businessId: string;
  /** A name, phone number or email address, as typed. */
  query?: string;
  sort?: ClientSort;
}

interface ClientBookingListArgs {
  clientId: string;
  period: ClientBookingQuery["period"];
}

export const clientsApi = api.injectEndpoints({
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
    countClients: build.query<ClientCount, string>({
      query: (businessId) => ({ url: `/businesses/${businessId}/clients/count` }),
      responseSchema: clientCountSchema,
      providesTags: ["Client"],
    }),
    listDuplicateClients: build.query<List<Client>, DuplicateClientQuery & { businessId: string }>({
      query: ({ businessId, ...params }) => ({ url: `/businesses/${businessId}/clients/duplicates`, params }),
      responseSchema: buildListSchema(clientSchema),
      providesTags: ["Client"],
    }),
    getClient: build.query<ClientProfile, string>({
      query: (clientId) => ({ url: `/clients/${clientId}` }),
      responseSchema: clientProfileSchema,
      providesTags: ["Client", "Schedule"],
    }),
    listClientBookings: build.infiniteQuery<List<Booking>, ClientBookingListArgs, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { clientId, period }, pageParam: cursor }) => ({
        url: `/clients/${clientId}/bookings`,
        params: { period, cursor },
      }),
      responseSchema: buildListSchema(bookingSchema),
      providesTags: ["Client", "Schedule"],
    }),
    createClient: build.mutation<ClientProfile, CreateClientInput & { businessId: string }>({
      query: ({ businessId, ...data }) => ({ method: "POST", url: `/businesses/${businessId}/clients`, data }),
      responseSchema: clientProfileSchema,
      invalidatesTags: ["Client"],
    }),
    updateClient: build.mutation<ClientProfile, UpdateClientInput & { clientId: string }>({
      query: ({ clientId, ...data }) => ({ method: "PATCH", url: `/clients/${clientId}`, data }),
      responseSchema: clientProfileSchema,
      invalidatesTags: ["Client", "Schedule", "Inbox"],
    }),
    mergeClients: build.mutation<ClientProfile, MergeClientsInput & { clientId: string }>({
      query: ({ clientId, ...data }) => ({ method: "POST", url: `/clients/${clientId}/merge`, data }),
      responseSchema: clientProfileSchema,
      invalidatesTags: ["Client", "Schedule", "Inbox"],
    }),
    eraseClient: build.mutation<null, EraseClientQuery & { clientId: string }>({
      query: ({ clientId, ...params }) => ({ method: "DELETE", url: `/clients/${clientId}`, params }),
      invalidatesTags: ["Client", "Schedule", "Inbox"],
    }),
  }),
});

export const {
  useListClientsInfiniteQuery,
  useCountClientsQuery,
  useListDuplicateClientsQuery,
  useGetClientQuery,
  useListClientBookingsInfiniteQuery,
  useCreateClientMutation,
  useUpdateClientMutation,
  useMergeClientsMutation,
  useEraseClientMutation,
} = clientsApi;
