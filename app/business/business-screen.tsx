import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ClosedDatesMenuRow } from "@/app/hours/closed-dates/closed-dates-menu-row";
import { WorkingHoursMenuRow } from "@/app/hours/working-hours-menu-row";
import { ReportsMenuRow } from "@/app/reports/reports-menu-row";
import { ServicesMenuRow } from "@/app/services/services-menu-row";
import { ClientRemindersMenuRow } from "@/app/settings/reminders/client-reminders-menu-row";
import { WorkspaceSwitcherButton } from "@/app/settings/workspaces/workspace-switcher-button";
import { TeamMenuRow } from "@/app/team/team-menu-row";
import { TextsMenuRow } from "@/app/texts/texts-menu-row";
import { TabHeader } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { useMembership } from "@/hooks/use-account";
import { useRefreshTags } from "@/hooks/use-refresh-tags";
import { BookingCodeBanner } from "./booking-code-banner";
import { summarizeBookingRules } from "./describe-booking-rules";

export function BusinessScreen(): ReactNode {
  const navigation = useNavigation();
  const { business, staffId } = useMembership();
  const refreshRows = useRefreshTags(["Account", "Hours", "Schedule", "Service", "Staff"]);
  return (
    <Screen
      onRefresh={refreshRows}
      header={
        <TabHeader title="Business" overline={business.name}>
          <WorkspaceSwitcherButton />
          <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate("Settings")} />
        </TabHeader>
      }
    >
      <BookingCodeBanner />
      <ListGroup>
        <ServicesMenuRow />
        <TeamMenuRow />
        <WorkingHoursMenuRow staffId={staffId} title="Your hours" />
        <ClosedDatesMenuRow />
      </ListGroup>
      <ListGroup>
        <ClientRemindersMenuRow business={business} />
        <TextsMenuRow />
        <ReportsMenuRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="storefront"
          title="Business details"
          subtitle="Name, address, time zone"
          onPress={() => navigation.navigate("BusinessDetails")}
        />
        <ListRow
          icon="tune"
          title="Booking rules"
          subtitle={summarizeBookingRules(business)}
          onPress={() => navigation.navigate("BookingRules")}
        />
      </ListGroup>
    </Screen>
  );
}
