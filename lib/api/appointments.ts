import { appointmentSchema, type Appointment, type AppointmentQuery } from "@/shared/schemas/booking";
import { buildListSchema, type List } from "@/shared/schemas/common";
import { api } from "./api";

export const appointmentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAppointments: build.infiniteQuery<List<Appointment>, Omit<AppointmentQuery, "cursor">, string | null>({
      query: ({ queryArg, pageParam }) => ({ url: "/me/bookings", params: { ...queryArg, cursor: pageParam } }),
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.nextCursor },
      responseSchema: buildListSchema(appointmentSchema),
      providesTags: ["Schedule"],
    }),
  }),
});

export const { useListAppointmentsInfiniteQuery } = appointmentsApi;
