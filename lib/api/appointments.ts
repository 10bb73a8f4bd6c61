import { appointmentSchema, type Appointment, type AppointmentQuery } from "@/shared/schemas/booking";
import { buildListSchema, type List } from "@/shared/schemas/common";
import { api } from "./api";
import { CURSOR_PAGING, type Cursor } from "./cursor-paging";

export const appointmentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAppointments: build.infiniteQuery<List<Appointment>, Omit<AppointmentQuery, "cursor">, Cursor>({
      query: ({ queryArg, pageParam }) => ({ url: "/me/bookings", params: { ...queryArg, cursor: pageParam } }),
      infiniteQueryOptions: CURSOR_PAGING,
      responseSchema: buildListSchema(appointmentSchema),
      providesTags: ["Schedule"],
    }),
  }),
});

export const { useListAppointmentsInfiniteQuery } = appointmentsApi;
