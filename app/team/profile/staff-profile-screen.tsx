import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { TimeOffSection } from "@/app/hours/time-off-section";
import { WorkingHoursMenuRow } from "@/app/hours/working-hours-menu-row";
import type { ScreenProps } from "@/app/navigation/stack";
import { QueryContent } from "@/components/query-content";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { ProfileHeadingSkeleton } from "@/components/ui/profile-heading";
import { Screen } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useListReassignableBookingsQuery } from "@/lib/api/reassignment";
import { formatCount } from "@/shared/format/count";
import type { StaffMember } from "@/shared/schemas/staff";
import { useStaffMemberQuery } from "../use-staff-member-query";
import { useStaffRemoval } from "../use-staff-removal";
import { BookingSettings } from "./booking-settings";
import { ContactList } from "./contact-list";
import { SentInviteCard } from "./sent-invite-card";
import { ProfileSummary } from "./profile-summary";

const PROFILE_SKELETON = (
  <>
    <ProfileHeadingSkeleton />
    <SkeletonRows rowCount={3} />
    <SkeletonRows rowCount={2} />
  </>
);

function UpcomingBookingsRow({ staffId }: { staffId: string }): ReactNode {
  const navigation = useNavigation();
  const bookingCount = useListReassignableBookingsQuery(staffId).currentData?.totalCount;
  return (
    <ListRow
      icon="swap-horiz"
      title="Reassign bookings"
      subtitle={bookingCount ? formatCount(bookingCount, "upcoming booking") : "Give bookings to a colleague"}
      onPress={() => navigation.navigate("ReassignBookings", { staffId })}
    />
  );
}

function StaffProfile({ staffMember }: { staffMember: StaffMember }): ReactNode {
  const { isPending, startRemoval } = useStaffRemoval(staffMember);
  return (
    <>
      <ProfileSummary staffMember={staffMember} />
      <SentInviteCard staffMember={staffMember} />
      <BookingSettings staffMember={staffMember} />
      <ListGroup>
        <WorkingHoursMenuRow staffId={staffMember.id} title="Working hours" />
        <UpcomingBookingsRow staffId={staffMember.id} />
      </ListGroup>
      <TimeOffSection staffId={staffMember.id} />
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
  return (
    <Screen
      onRefresh={staffMemberQuery.refetch}
      header={
        <Header title="Team member">
          {staffMember && (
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
      <QueryContent query={staffMemberQuery} skeleton={PROFILE_SKELETON}>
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
