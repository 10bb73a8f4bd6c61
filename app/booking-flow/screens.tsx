import { Stack } from "@/app/navigation/stack";
import type { Appointment } from "@/shared/schemas/booking";
import type { Business } from "@/shared/schemas/business";
import type { Service } from "@/shared/schemas/service";
import { BookingSuccessScreen, type BookingOutcome } from "./booking-success-screen";
import { ChooseServiceScreen } from "./choose-service-screen";
import { ChooseTimeScreen } from "./choose-time-screen";
import type { ChosenSlot } from "./client-slot-picker";
import { ConfirmBookingScreen } from "./confirm-booking-screen";
import { ConfirmRescheduleScreen } from "./confirm-reschedule-screen";
import { RescheduleScreen } from "./reschedule-screen";

export type BookingFlowParamList = {
  ChooseService: { bookingCode: string };
  ChooseTime: { bookingCode: string; serviceId: string; staffId?: string };
  ConfirmBooking: { business: Business; service: Service; slot: ChosenSlot; idempotencyKey: string };
  Reschedule: { appointment: Appointment };
  ConfirmReschedule: { appointment: Appointment; slot: ChosenSlot };
  BookingSuccess: { appointment: Appointment; outcome: BookingOutcome };
};

export const BOOKING_FLOW_SCREENS = (
  <>
    <Stack.Screen name="ChooseService" component={ChooseServiceScreen} />
    <Stack.Screen name="ChooseTime" component={ChooseTimeScreen} />
    <Stack.Screen name="ConfirmBooking" component={ConfirmBookingScreen} />
    <Stack.Screen name="Reschedule" component={RescheduleScreen} />
    <Stack.Screen name="ConfirmReschedule" component={ConfirmRescheduleScreen} />
    <Stack.Screen name="BookingSuccess" component={BookingSuccessScreen} options={{ animation: "fade" }} />
  </>
);
