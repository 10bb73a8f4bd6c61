import type { BookingExportQuery, ExportResource } from "@/shared/schemas/export";
import { api } from "./api";

/** Years of bookings take longer to download than the default timeout allows. */
const EXPORT_TIMEOUT_MS = 5 * 60_000;

const BYTE_ORDER_MARK = "\uFEFF";

export const { useDownloadExportMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, so that the file is neither cached nor refetched.
    downloadExport: build.mutation<string, BookingExportQuery & { businessId: string; resource: ExportResource }>({
      query: ({ businessId, resource, ...params }) => ({
        url: `/businesses/${businessId}/exports/${resource}`,
        params,
        timeout: EXPORT_TIMEOUT_MS,
      }),
      // Decoding a response as text removes its byte order mark, without which Excel garbles accents.
      transformResponse: (content: string) =>
        content.startsWith(BYTE_ORDER_MARK) ? content : BYTE_ORDER_MARK + content,
    }),
  }),
});
