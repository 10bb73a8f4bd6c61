import { useMemo } from "react";
import type { QueryState } from "@/components/query-content";
import { useNowMs } from "@/hooks/use-now";
import { useAppSelector } from "@/hooks/use-store";
import { isApiError } from "@/lib/api/api-error";
import { useListAppointmentsInfiniteQuery } from "@/lib/api/appointments";
import { useGetBookingQuery } from "@/lib/api/bookings";
import { selectCachedAppointments } from "@/lib/store/client-cache-slice";
import type { Appointment, AppointmentQuery } from "@/shared/schemas/booking";
import { isUpcoming } from "./appointment-phase";

interface AppointmentListState extends QueryState<Appointment[]> {
  hasNextPage: boolean;
  isError: boolean;
  fetchNextPage: () => unknown;
}

/** Returns the loaded pages as one list. Until the server answers, the upcoming ones come from the persisted copy. */
export function useAppointments(period: AppointmentQuery["period"]): AppointmentListState {
  const nowMs = useNowMs();
  const query = useListAppointmentsInfiniteQuery({ period });
  const cachedAppointments = useAppSelector(selectCachedAppointments);
  const pages = query.currentData?.pages;

  const appointments = useMemo(() => {
    const loadedAppointments = pages?.flatMap(({ items }) => items);
    if (period === "past") return loadedAppointments;
    return (loadedAppointments ?? cachedAppointments)?.filter((appointment) => isUpcoming(appointment, nowMs));
  }, [pages, period, cachedAppointments, nowMs]);
  return { ...query, currentData: appointments };
}

/** Until the server answers, an upcoming appointment comes from the persisted copy. */
export function useAppointment(bookingId: string): QueryState<Appointment> {
  const query = useGetBookingQuery(bookingId);
  const cachedAppointment = useAppSelector((state) =>
    selectCachedAppointments(state)?.find(({ id }) => id === bookingId),
  );
  const isAccessible = !isApiError(query.error, "not_found");
  return { ...query, currentData: isAccessible ? (query.currentData ?? cachedAppointment) : undefined };
}
