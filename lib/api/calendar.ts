import { calendarSchema, type Calendar, type CalendarQuery } from "@/shared/schemas/calendar";
import { api } from "./api";

export const calendarApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCalendar: build.query<Calendar, CalendarQuery & { businessId: string }>({
      query: ({ businessId, ...params }) => ({ url: `/businesses/${businessId}/calendar`, params }),
      responseSchema: calendarSchema,
      providesTags: ["Schedule"],
    }),
  }),
});

export const { useGetCalendarQuery } = calendarApi;
