import { MODAL_OPTIONS, Stack } from "@/app/navigation/stack";
import type { PhoneOnlyClient } from "@/shared/schemas/account-deletion";
import type { StaffMember } from "@/shared/schemas/staff";
import { AddEmployeeScreen } from "./forms/add-employee-screen";
import { StaffContactFormScreen } from "./forms/staff-contact-form-screen";
import { StaffFormScreen } from "./forms/staff-form-screen";
import { StaffServicesScreen } from "./forms/staff-services-screen";
import { StaffProfileScreen } from "./profile/staff-profile-screen";
import { ClientsToCallScreen } from "./reassignment/clients-to-call-screen";
import { ReassignBookingsScreen, type ReassignmentScope } from "./reassignment/reassign-bookings-screen";
import { TeamScreen } from "./team-screen";

export type TeamParamList = {
  Team: undefined;
  AddEmployee: undefined;
  /** For the owner. A staff member's own profile is the Me tab. */
  StaffProfile: { staffId: string };
  StaffForm: { staffMember: StaffMember };
  StaffContactForm: { staffMember: StaffMember };
  StaffServices: { staffMember: StaffMember; serviceIds: string[] };
  /** With `isRemoving`, the screen offers to remove the staff member once no booking is left. */
  ReassignBookings: { staffId: string; isRemoving?: boolean; scope?: ReassignmentScope };
  /** The `clients` got no notice that their bookings were cancelled. */
  ClientsToCall: { clients: PhoneOnlyClient[] };
};

export const TEAM_SCREENS = (
  <>
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="StaffProfile" component={StaffProfileScreen} />
    <Stack.Screen name="ReassignBookings" component={ReassignBookingsScreen} />
    <Stack.Screen name="ClientsToCall" component={ClientsToCallScreen} />
    <Stack.Screen name="AddEmployee" component={AddEmployeeScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="StaffForm" component={StaffFormScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="StaffContactForm" component={StaffContactFormScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="StaffServices" component={StaffServicesScreen} options={MODAL_OPTIONS} />
  </>
);
