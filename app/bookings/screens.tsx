import type { LocalDate } from "@/shared/scheduling/local-date";

export type BookingsParamList = {
  BookingDetail: { bookingId: string };
  NewBooking: {
    date?: LocalDate;
    startAt?: string;
    staffId?: string;
    serviceId?: string;
    client?: { id: string; name: string };
  };
};

export const BOOKINGS_SCREENS = <></>;
