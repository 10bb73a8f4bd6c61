import { businessCatalogSchema, businessSchema, type Business, type BusinessCatalog } from "@/shared/schemas/business";
import { buildListSchema, type List } from "@/shared/schemas/common";
import { api } from "./api";

export const savedBusinessesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getBusinessCatalog: build.query<BusinessCatalog, string>({
      query: (bookingCode) => ({ url: `/businesses/by-code/${bookingCode}` }),
      responseSchema: businessCatalogSchema,
      providesTags: ["Business", "Service", "Staff"],
      // Each booking starts from the current services and prices.
      keepUnusedDataFor: 0,
    }),
    listSavedBusinesses: build.query<List<Business>, void>({
      query: () => ({ url: "/me/businesses" }),
      responseSchema: buildListSchema(businessSchema),
      providesTags: ["SavedBusiness", "Business"],
    }),
    saveBusinessByCode: build.mutation<Business, string>({
      async queryFn(bookingCode, _api, _options, sendRequest) {
        const lookup = await sendRequest({ url: `/businesses/by-code/${bookingCode}` });
        if (lookup.error) return { error: lookup.error };
        const { business } = businessCatalogSchema.parse(lookup.data);
        const { error } = await sendRequest({ method: "PUT", url: `/me/businesses/${business.id}` });
        return error ? { error } : { data: business };
      },
      // Saving can link a client record that already has bookings.
      invalidatesTags: ["SavedBusiness", "Schedule"],
    }),
    removeSavedBusiness: build.mutation<null, string>({
      query: (businessId) => ({ method: "DELETE", url: `/me/businesses/${businessId}` }),
      invalidatesTags: ["SavedBusiness"],
    }),
  }),
});

export const {
  useGetBusinessCatalogQuery,
  useListSavedBusinessesQuery,
  useSaveBusinessByCodeMutation,
  useRemoveSavedBusinessMutation,
} = savedBusinessesApi;
