import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { BookingCodeBanner } from "@/app/business/booking-code-banner";
import { TimeOffSection } from "@/app/hours/time-off/time-off-section";
import { WorkingHoursMenuRow } from "@/app/hours/working-hours-menu-row";
import { WorkspaceSwitcherButton } from "@/app/settings/workspaces/workspace-switcher-button";
import { TextsMenuRow } from "@/app/texts/texts-menu-row";
import { QuerySection } from "@/components/query-section";
import { TabHeader } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { ProfileHeadingSkeleton } from "@/components/ui/profile-heading";
import { Screen } from "@/components/ui/screen";
import { useMembership } from "@/hooks/use-account";
import { useRefreshTags } from "@/hooks/use-refresh-tags";
import { formatPhone } from "@/lib/format/phone";
import type { StaffMember } from "@/shared/schemas/staff";
import { ProfileSummary } from "./profile/profile-summary";
import { useStaffMemberQuery } from "./use-staff-member-query";

function ContactMenuRow({ staffMember }: { staffMember: StaffMember }): ReactNode {
  const navigation = useNavigation();
  const { country } = useMembership().business;
  return (
    <ListRow
      icon="contact-phone"
      title="Contact details"
      subtitle={staffMember.phone ? formatPhone(staffMember.phone, country) : "Add a phone number for your team"}
      onPress={() => navigation.navigate("StaffContactForm", { staffMember })}
    />
  );
}

export function MeScreen(): ReactNode {
  const navigation = useNavigation();
  const { staffId, business } = useMembership();
  const staffMemberQuery = useStaffMemberQuery(staffId);
  const refreshRows = useRefreshTags(["Account", "Hours", "Schedule", "Staff"]);
  return (
    <Screen
      onRefresh={refreshRows}
      header={
        <TabHeader title="Me" overline={business.name}>
          <WorkspaceSwitcherButton />
          <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate("Settings")} />
        </TabHeader>
      }
    >
      <QuerySection
        query={staffMemberQuery}
        errorMessage="Your profile didn’t load."
        skeleton={<ProfileHeadingSkeleton />}
      >
        {(staffMember) => staffMember && <ProfileSummary staffMember={staffMember} />}
      </QuerySection>
      <BookingCodeBanner />
      <ListGroup>
        <WorkingHoursMenuRow staffId={staffId} title="Your hours" />
        <TextsMenuRow />
        {staffMemberQuery.currentData && <ContactMenuRow staffMember={staffMemberQuery.currentData} />}
      </ListGroup>
      <TimeOffSection staffId={staffId} />
    </Screen>
  );
}
