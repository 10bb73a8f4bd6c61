export type BookingFlowParamList = {
  ChooseService: { bookingCode: string };
};

export const BOOKING_FLOW_SCREENS = <></>;
