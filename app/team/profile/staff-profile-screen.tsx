import type { ReactNode } from "react";
import { TimeOffSection } from "@/app/hours/time-off/time-off-section";
import { WorkingHoursMenuRow } from "@/app/hours/working-hours-menu-row";
import type { ScreenProps } from "@/app/navigation/stack";
import { QueryContent } from "@/components/query-content";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { ListGroup } from "@/components/ui/list-group";
import { Screen } from "@/components/ui/screen";
import { useRefreshTags } from "@/hooks/use-refresh-tags";
import type { StaffMember } from "@/shared/schemas/staff";
import { getStaffStatus } from "../staff-status";
import { useStaffMemberQuery } from "../use-staff-member-query";
import { useStaffRemoval } from "../use-staff-removal";
import { BookingSettings } from "./booking-settings";
import { ContactList } from "./contact-list";
import { InviteStatusCard } from "./invite-status-card";
import { ProfileSummary } from "./profile-summary";
import { UpcomingBookingsRow } from "./upcoming-bookings-row";

function StaffProfile({ staffMember }: { staffMember: StaffMember }): ReactNode {
  const { isPending, startRemoval } = useStaffRemoval(staffMember);
  const isSchedulable = getStaffStatus(staffMember) !== "accountDeleted";
  return (
    <>
      <ProfileSummary staffMember={staffMember} />
      <InviteStatusCard staffMember={staffMember} />
      {isSchedulable && <BookingSettings staffMember={staffMember} />}
      <ListGroup>
        {isSchedulable && <WorkingHoursMenuRow staffId={staffMember.id} title="Working hours" />}
        <UpcomingBookingsRow staffMember={staffMember} />
      </ListGroup>
      {isSchedulable && <TimeOffSection staffId={staffMember.id} />}
      <ContactList staffMember={staffMember} />
      {staffMember.role !== "owner" && (
        <Button
          label="Remove from team"
          variant="dangerText"
          requiresNetwork
          isPending={isPending}
          onPress={startRemoval}
        />
      )}
    </>
  );
}

export function StaffProfileScreen({ navigation, route }: ScreenProps<"StaffProfile">): ReactNode {
  const staffMemberQuery = useStaffMemberQuery(route.params.staffId);
  const staffMember = staffMemberQuery.currentData;
  const refreshProfile = useRefreshTags(["Hours", "Schedule", "Service", "Staff"]);
  return (
    <Screen
      onRefresh={refreshProfile}
      header={
        <Header title="Team member">
          {staffMember && getStaffStatus(staffMember) !== "accountDeleted" && (
            <Button
              label="Edit"
              variant="secondary"
              size="pill"
              requiresNetwork
              onPress={() => navigation.navigate("StaffForm", { staffMember })}
            />
          )}
        </Header>
      }
    >
      <QueryContent query={staffMemberQuery}>
        {() =>
          staffMember ? (
            <StaffProfile staffMember={staffMember} />
          ) : (
            <EmptyState
              shape="people"
              icon="person-off"
              title="No longer on your team"
              message="This person was removed. Their past bookings keep their name."
              action={{ label: "Go back", variant: "secondary", onPress: navigation.goBack }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
