export type AppointmentsParamList = {
  Appointment: { bookingId: string };
  AddBusiness: { code?: string; isScanning?: boolean };
};

export const APPOINTMENTS_SCREENS = <></>;
