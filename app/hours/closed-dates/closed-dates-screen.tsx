import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/stack";
import { QueryContent } from "@/components/query-content";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useMembership } from "@/hooks/use-account";
import { useToday } from "@/hooks/use-now";
import { useListClosedPeriodsQuery } from "@/lib/api/closed-periods";
import { formatDateRange } from "@/lib/format/date-range";
import { formatCount } from "@/shared/format/count";
import { countDays } from "../local-period";

export function ClosedDatesScreen({ navigation }: ScreenProps<"ClosedDates">): ReactNode {
  const { business } = useMembership();
  const today = useToday(business.timeZone);
  const periodsQuery = useListClosedPeriodsQuery(business.id);

  function addPeriod(): void {
    navigation.navigate("ClosedPeriodForm", {});
  }

  return (
    <Screen
      onRefresh={periodsQuery.refetch}
      header={
        <Header title="Closed days">
          <IconButton icon="add" label="New closed days" variant="primary" requiresNetwork onPress={addPeriod} />
        </Header>
      }
    >
      <QueryContent query={periodsQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              shape="calendar"
              icon="event-busy"
              title="No closed days ahead"
              message="Close the whole business for a public holiday or a week away."
              action={{ label: "Add closed days", icon: "add", requiresNetwork: true, onPress: addPeriod }}
            />
          ) : (
            <>
              <ListGroup>
                {items.map((closedPeriod) => (
                  <ListRow
                    key={closedPeriod.firstDate}
                    icon="event-busy"
                    title={formatDateRange(closedPeriod, today)}
                    subtitle={[formatCount(countDays(closedPeriod), "day"), closedPeriod.reason]
                      .filter(Boolean)
                      .join(" · ")}
                    onPress={() => navigation.navigate("ClosedPeriodForm", { closedPeriod })}
                  />
                ))}
              </ListGroup>
              <Text variant="secondary" color="textSecondary" align="center">
                Clients can’t book anyone on these days.
              </Text>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
