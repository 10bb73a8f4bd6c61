import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/stack";
import { QueryContent } from "@/components/query-content";
import { Button, type ButtonProps } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { useMembership } from "@/hooks/use-account";
import { useCalendarColumns } from "@/hooks/use-calendar-columns";
import { useToday } from "@/hooks/use-now";
import { useListStaffQuery } from "@/lib/api/staff";
import { TeamList } from "./team-list";
import { TeamSkeleton } from "./team-skeleton";

export function TeamScreen({ navigation }: ScreenProps<"Team">): ReactNode {
  const { businessId, business } = useMembership();
  const today = useToday(business.timeZone);
  const staffQuery = useListStaffQuery(businessId);
  const calendar = useCalendarColumns(today);
  const calendarQuery = { ...calendar, currentData: calendar.status === "ready" ? calendar.columns : undefined };

  function addEmployee(): void {
    navigation.navigate("AddEmployee");
  }
  const addAction: ButtonProps = {
    label: "Add employee",
    icon: "person-add",
    requiresNetwork: true,
    onPress: addEmployee,
  };

  return (
    <Screen
      onRefresh={() => Promise.all([staffQuery.refetch(), calendarQuery.refetch()])}
      header={
        <Header title="Team">
          <IconButton icon="add" label="New employee" variant="primary" requiresNetwork onPress={addEmployee} />
        </Header>
      }
    >
      <QueryContent query={staffQuery} skeleton={<TeamSkeleton />}>
        {({ items: team }) => (
          <QueryContent query={calendarQuery} skeleton={<TeamSkeleton />}>
            {(columns) => (
              <>
                <TeamList team={team} today={today} columns={columns} />
                {team.length > 1 ? (
                  <Button variant="secondary" {...addAction} />
                ) : (
                  <EmptyState
                    shape="people"
                    icon="add"
                    title="It’s just you so far"
                    message="Add the people you work with. Each gets their own hours and calendar."
                    action={addAction}
                  />
                )}
              </>
            )}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
