import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { QueryContent } from "@/components/query-content";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/header";
import { ListGroupCell } from "@/components/ui/list-group-cell";
import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { Screen } from "@/components/ui/screen";
import { SectionLabel } from "@/components/ui/section-title";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SPACING } from "@/constants/theme";
import { useNowMs } from "@/hooks/use-now";
import { formatDate } from "@/lib/format/date";
import { getMonthStart } from "@/shared/scheduling/calendar-period";
import type { Appointment, AppointmentQuery } from "@/shared/schemas/booking";
import { AppointmentRow } from "./appointment-row";
import { getStartDate } from "./appointment-text";
import { useAppointments, type AppointmentListState } from "./use-appointments";

const PERIOD_OPTIONS = [
  { value: "upcoming", label: "Upcoming" },
  { value: "past", label: "Past" },
] as const;

const EMPTY_STATES = {
  upcoming: { icon: "add", title: "Nothing coming up", message: "Choose one of your places and pick a time." },
  past: { icon: "history", title: "No past visits yet", message: "After a visit you can book it again from here." },
} as const;

function isSameMonth(appointment: Appointment, other: Appointment | undefined): boolean {
  return other !== undefined && getMonthStart(getStartDate(appointment)) === getMonthStart(getStartDate(other));
}

function AppointmentList({
  appointments,
  query,
}: {
  appointments: Appointment[];
  query: AppointmentListState;
}): ReactNode {
  const nowMs = useNowMs();
  return (
    <FlashList
      data={appointments}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        const isFirstOfMonth = !isSameMonth(item, appointments[index - 1]);
        return (
          <View>
            {isFirstOfMonth && (
              <View style={styles.monthLabel}>
                <SectionLabel label={formatDate(getStartDate(item), "monthYear")} />
              </View>
            )}
            <ListGroupCell isFirst={isFirstOfMonth} isLast={!isSameMonth(item, appointments[index + 1])}>
              <AppointmentRow appointment={item} nowMs={nowMs} />
            </ListGroupCell>
          </View>
        );
      }}
      // A new first appointment must come into view instead of being inserted above the scroll position.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={query.hasNextPage ? () => query.fetchNextPage() : undefined}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button label="Show more" variant="text" isPending={query.isFetching} onPress={query.fetchNextPage} />
        ) : null
      }
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      contentContainerStyle={styles.list}
    />
  );
}

export function AppointmentsScreen(): ReactNode {
  const navigation = useNavigation();
  const [period, setPeriod] = useState<AppointmentQuery["period"]>("upcoming");
  const query = useAppointments(period);

  return (
    <Screen
      layout={query.currentData?.length ? "fixed" : "scroll"}
      onRefresh={query.refetch}
      header={
        <>
          <TabHeader title="Appointments" />
          <View style={styles.periods}>
            <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
          </View>
        </>
      }
    >
      <QueryContent query={query}>
        {(appointments) =>
          appointments.length > 0 ? (
            <AppointmentList key={period} appointments={appointments} query={query} />
          ) : (
            <EmptyState
              {...EMPTY_STATES[period]}
              shape="calendar"
              action={{ label: "Go to your places", onPress: () => navigation.navigate("Tabs", { screen: "HomeTab" }) }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.smallGap },
  list: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.page },
  monthLabel: { paddingTop: SPACING.smallGap, paddingBottom: 10 },
});
