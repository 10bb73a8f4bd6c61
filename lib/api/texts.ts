import { buildListSchema, type List } from "@/shared/schemas/common";
import { dueTextSchema, type DueText } from "@/shared/schemas/due-text";
import { api } from "./api";

export const { useListDueTextsQuery, useMarkTextSentMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    listDueTexts: build.query<List<DueText>, string>({
      query: (businessId) => ({ url: `/businesses/${businessId}/texts` }),
      responseSchema: buildListSchema(dueTextSchema),
      providesTags: ["Schedule", "Client"],
    }),
    markTextSent: build.mutation<null, string>({
      query: (reminderId) => ({ method: "POST", url: `/texts/${reminderId}/sent` }),
      invalidatesTags: ["Schedule"],
    }),
  }),
});
