import { Stack } from "@/app/navigation/stack";
import { AddBusinessScreen } from "./add-business-screen";
import { AppointmentScreen } from "./appointment-screen";

export type AppointmentsParamList = {
  Appointment: { bookingId: string };
  /** With `code`, from a link, the screen saves that business and continues without input. */
  AddBusiness: { code?: string; isScanning?: boolean };
};

// AddBusiness is not a modal screen, because iOS would then present the booking steps after it as modals too.
export const APPOINTMENTS_SCREENS = (
  <>
    <Stack.Screen name="Appointment" component={AppointmentScreen} />
    <Stack.Screen name="AddBusiness" component={AddBusinessScreen} getId={({ params }) => params.code} />
  </>
);
