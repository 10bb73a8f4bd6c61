import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { MODAL_OPTIONS, Stack } from "@/app/navigation/stack";
import type { LocalDate } from "@/shared/scheduling/local-date";
import type { Booking } from "@/shared/schemas/booking";
import { BookingDetailScreen } from "./detail/booking-detail-screen";
import { EditBookingScreen } from "./edit-booking-screen";
import { MoveBookingScreen } from "./move/move-booking-screen";
import { NewBookingScreen } from "./new/new-booking-screen";

export type BookingsParamList = {
  BookingDetail: { bookingId: string };
  /** Without `startAt`, the form proposes the next free time from `date` on. */
  NewBooking: {
    date?: LocalDate;
    startAt?: string;
    staffId?: string;
    serviceId?: string;
    client?: { id: string; name: string };
    /** The start of the visit that is booked again. The form offers its time in later weeks. */
    previousStartAt?: string;
  };
  MoveBooking: { booking: Booking };
  EditBooking: { booking: Booking };
};

/** The screen is invisible: its sheet animates itself over the previous screen. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: "transparentModal",
  animation: "fade",
  animationDuration: 150,
};

export const BOOKINGS_SCREENS = (
  <>
    <Stack.Screen name="BookingDetail" component={BookingDetailScreen} options={SHEET_OPTIONS} />
    <Stack.Screen name="NewBooking" component={NewBookingScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="MoveBooking" component={MoveBookingScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="EditBooking" component={EditBookingScreen} options={MODAL_OPTIONS} />
  </>
);
