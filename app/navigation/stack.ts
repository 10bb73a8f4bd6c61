import type { NavigatorScreenParams } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
  type NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { AccountDeletionParamList } from "@/app/account-deletion/screens";
import type { AppointmentsParamList } from "@/app/appointments/screens";
import type { AuthParamList } from "@/app/auth/screens";
import type { BookingFlowParamList } from "@/app/booking-flow/screens";
import type { BookingsParamList } from "@/app/bookings/screens";
import type { BusinessParamList } from "@/app/business/screens";
import type { ClientsParamList } from "@/app/clients/screens";
import type { HomeParamList } from "@/app/home/screens";
import type { HoursParamList } from "@/app/hours/screens";
import type { InvitesParamList } from "@/app/invites/screens";
import type { ReportsParamList } from "@/app/reports/screens";
import type { ServicesParamList } from "@/app/services/screens";
import type { SettingsParamList } from "@/app/settings/screens";
import type { SetupParamList } from "@/app/setup/screens";
import type { TeamParamList } from "@/app/team/screens";
import type { TextsParamList } from "@/app/texts/screens";
import type { LocalDate } from "@/shared/scheduling/local-date";

export type TabParamList = {
  HomeTab: undefined;
  CalendarTab: { date?: LocalDate } | undefined;
  ClientsTab: undefined;
  InboxTab: undefined;
  BusinessTab: undefined;
  MeTab: undefined;
  AppointmentsTab: undefined;
  SettingsTab: undefined;
};

/** The app has one stack. Each feature declares its routes in its own `screens.tsx`. */
export type StackParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & AccountDeletionParamList &
  AppointmentsParamList &
  AuthParamList &
  BookingFlowParamList &
  BookingsParamList &
  BusinessParamList &
  ClientsParamList &
  HomeParamList &
  HoursParamList &
  InvitesParamList &
  ReportsParamList &
  ServicesParamList &
  SettingsParamList &
  SetupParamList &
  TeamParamList &
  TextsParamList;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

export const Stack = createNativeStackNavigator<StackParamList>();

/** Forms open as modal screens. Details are pushed. */
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: "fullScreenModal",
  animation: "slide_from_bottom",
};
