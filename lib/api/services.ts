import { buildListSchema, type List } from "@/shared/schemas/common";
import {
  serviceSchema,
  type CreateServiceInput,
  type Service,
  type UpdateServiceInput,
} from "@/shared/schemas/service";
import { api } from "./api";

export const { useListServicesQuery, useCreateServiceMutation, useUpdateServiceMutation, useDeleteServiceMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listServices: build.query<List<Service>, string>({
        query: (businessId) => ({ url: `/businesses/${businessId}/services` }),
        responseSchema: buildListSchema(serviceSchema),
        providesTags: ["Service"],
      }),
      createService: build.mutation<Service, CreateServiceInput & { businessId: string }>({
        query: ({ businessId, ...data }) => ({ method: "POST", url: `/businesses/${businessId}/services`, data }),
        responseSchema: serviceSchema,
        invalidatesTags: ["Service"],
      }),
      updateService: build.mutation<Service, UpdateServiceInput & { serviceId: string }>({
        query: ({ serviceId, ...data }) => ({ method: "PATCH", url: `/services/${serviceId}`, data }),
        responseSchema: serviceSchema,
        invalidatesTags: ["Service"],
      }),
      deleteService: build.mutation<null, string>({
        query: (serviceId) => ({ method: "DELETE", url: `/services/${serviceId}` }),
        invalidatesTags: ["Service"],
      }),
    }),
  });
