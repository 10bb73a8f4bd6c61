import {
  businessDetailSchema,
  businessSchema,
  regionOptionsSchema,
  type Business,
  type BusinessDetail,
  type CreateBusinessInput,
  type RegionOptions,
  type UpdateBusinessInput,
} from "@/shared/schemas/business";
import { api } from "./api";

export const { useGetRegionOptionsQuery, useGetBusinessQuery, useCreateBusinessMutation, useUpdateBusinessMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getRegionOptions: build.query<RegionOptions, void>({
        query: () => ({ url: "/region-options" }),
        responseSchema: regionOptionsSchema,
      }),
      getBusiness: build.query<BusinessDetail, string>({
        query: (businessId) => ({ url: `/businesses/${businessId}` }),
        responseSchema: businessDetailSchema,
        providesTags: ["Business", "Service", "Schedule"],
      }),
      createBusiness: build.mutation<Business, CreateBusinessInput>({
        query: (data) => ({ method: "POST", url: "/businesses", data }),
        responseSchema: businessSchema,
        invalidatesTags: ["Account"],
      }),
      updateBusiness: build.mutation<BusinessDetail, UpdateBusinessInput & { businessId: string }>({
        query: ({ businessId, ...data }) => ({ method: "PATCH", url: `/businesses/${businessId}`, data }),
        responseSchema: businessDetailSchema,
        invalidatesTags: ["Business", "Schedule"],
      }),
    }),
  });
