import { useNavigation, useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Avatar } from "@/components/ui/avatar";
import { Header, TabHeader } from "@/components/ui/header";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { SectionLabel } from "@/components/ui/section-title";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useAppSelector } from "@/hooks/use-store";
import { useGetAccountQuery } from "@/lib/api/account";
import { selectMembership } from "@/lib/store/account-slice";
import { AccountSection } from "./account-section";
import { AppVersion } from "./app-version";
import { AppearanceControl } from "./appearance-control";
import { BookingAlertsRow } from "./booking-alerts-row";
import { ClientRemindersMenuRow } from "./reminders/client-reminders-menu-row";
import { summarizeChannels, summarizeOffsets } from "./reminders/reminder-summaries";
import { WorkspaceList } from "./workspaces/workspace-list";

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const isTab = useRoute().name === "SettingsTab";
  const { user, memberships, invitations } = useAccount();
  const isClientOnly = memberships.length === 0 && invitations.length === 0;
  const membership = useAppSelector(selectMembership);
  const { refetch } = useGetAccountQuery();

  return (
    <Screen onRefresh={refetch} header={isTab ? <TabHeader title="Settings" /> : <Header title="Settings" />}>
      <ListGroup>
        <ListRow
          leading={<Avatar name={user.name} size={52} />}
          title={user.name}
          accessibilityLabel={`Profile, ${user.name}, ${user.email}`}
          onPress={() => navigation.navigate("ProfileForm")}
        >
          <Text variant="secondary" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </Text>
        </ListRow>
      </ListGroup>

      {memberships.length > 0 && <SectionLabel label="Switch view" />}
      {!isClientOnly && <WorkspaceList />}

      {membership && (
        <>
          <SectionLabel label="At work" />
          <ListGroup>
            <BookingAlertsRow />
            {membership.role === "owner" && <ClientRemindersMenuRow business={membership.business} />}
          </ListGroup>
        </>
      )}

      <SectionLabel label={membership ? "Your own appointments" : "Reminders"} />
      <ListGroup>
        <ListRow
          icon="alarm"
          title="Reminder timing"
          subtitle={user.reminderOffsetsMin ? summarizeOffsets(user.reminderOffsetsMin) : "Set by each business"}
          onPress={() => navigation.navigate("ReminderTiming")}
        />
        <ListRow
          icon="forum"
          title="Remind me by"
          subtitle={summarizeChannels(user.reminderChannels)}
          onPress={() => navigation.navigate("ReminderChannels")}
        />
      </ListGroup>

      <SectionLabel label="Appearance" />
      <AppearanceControl />

      {isClientOnly && (
        <>
          <SectionLabel label="For businesses" />
          <WorkspaceList />
        </>
      )}

      <SectionLabel label="Account" />
      <AccountSection />
      <AppVersion />
    </Screen>
  );
}
