import { MODAL_OPTIONS, Stack } from "@/app/navigation/stack";
import { ClientRemindersScreen } from "@/app/settings/reminders/client-reminders-screen";
import { BookingCodeScreen } from "./booking-code-screen";
import { BookingRulesScreen } from "./booking-rules-screen";
import { BusinessDetailsScreen } from "./business-details-screen";

export type BusinessParamList = {
  BookingCode: undefined;
  BookingRules: undefined;
  BusinessDetails: undefined;
  ClientReminders: undefined;
};

export const BUSINESS_SCREENS = (
  <>
    <Stack.Screen name="BookingCode" component={BookingCodeScreen} />
    <Stack.Screen name="BookingRules" component={BookingRulesScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="BusinessDetails" component={BusinessDetailsScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="ClientReminders" component={ClientRemindersScreen} options={MODAL_OPTIONS} />
  </>
);
