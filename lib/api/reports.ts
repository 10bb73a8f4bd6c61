import { reportSchema, type Report, type ReportQuery } from "@/shared/schemas/report";
import { api } from "./api";

export const { useGetReportQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getReport: build.query<Report, ReportQuery & { businessId: string }>({
      query: ({ businessId, ...params }) => ({ url: `/businesses/${businessId}/report`, params }),
      responseSchema: reportSchema,
      providesTags: ["Schedule", "Business", "Client", "Service", "Staff"],
    }),
  }),
});
