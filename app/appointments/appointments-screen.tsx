import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PagedSectionList } from "@/components/paged-section-list";
import { QueryContent } from "@/components/query-content";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SkeletonRows, SkeletonSectionLabel } from "@/components/ui/skeleton";
import { SPACING } from "@/constants/theme";
import { useNowMs } from "@/hooks/use-now";
import { useAppSelector } from "@/hooks/use-store";
import { formatDate } from "@/lib/format/date";
import { selectCachedBusinesses } from "@/lib/store/client-cache-slice";
import type { Appointment, AppointmentQuery } from "@/shared/schemas/booking";
import { AppointmentRow } from "./appointment-row";
import { getStartDate } from "./appointment-text";
import { useAppointments } from "./use-appointments";

const PERIOD_OPTIONS = [
  { value: "upcoming", label: "Upcoming" },
  { value: "past", label: "Past" },
] as const;

const EMPTY_STATES = {
  upcoming: { icon: "add", title: "Nothing coming up", message: "What you book will be listed here." },
  past: { icon: "history", title: "No past visits yet", message: "After a visit you can book it again from here." },
} as const;

const SKELETON = (
  <>
    <SkeletonSectionLabel />
    <SkeletonRows rowCount={4} />
  </>
);

function getMonthLabel(appointment: Appointment): string {
  return formatDate(getStartDate(appointment), "monthYear");
}

function NoAppointments({ period }: Pick<AppointmentQuery, "period">): ReactNode {
  const navigation = useNavigation();
  const [firstBusiness, ...otherBusinesses] = useAppSelector(selectCachedBusinesses) ?? [];

  function startBooking(): void {
    if (!firstBusiness) navigation.navigate("AddBusiness", {});
    else if (otherBusinesses.length > 0) navigation.navigate("Tabs", { screen: "HomeTab" });
    else navigation.navigate("ChooseService", { bookingCode: firstBusiness.bookingCode });
  }

  return (
    <EmptyState
      {...EMPTY_STATES[period]}
      shape="calendar"
      action={{ label: "Book an appointment", requiresNetwork: true, onPress: startBooking }}
    />
  );
}

export function AppointmentsScreen(): ReactNode {
  const nowMs = useNowMs();
  const [period, setPeriod] = useState<AppointmentQuery["period"]>("upcoming");
  const query = useAppointments(period);

  return (
    <Screen
      layout={query.currentData?.length ? "fixed" : "scroll"}
      onRefresh={query.refetch}
      offlineMessage="Reconnect to book or make changes."
      header={
        <>
          <TabHeader title="Appointments" />
          <View style={styles.periods}>
            <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
          </View>
        </>
      }
    >
      <QueryContent query={query} skeleton={SKELETON}>
        {(appointments) =>
          appointments.length > 0 ? (
            <PagedSectionList
              key={period}
              items={appointments}
              paging={query}
              getSectionLabel={getMonthLabel}
              renderRow={(appointment) => <AppointmentRow appointment={appointment} nowMs={nowMs} />}
              onRefresh={query.refetch}
            />
          ) : (
            <NoAppointments period={period} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ periods: { paddingHorizontal: SPACING.page, paddingVertical: 4 } });
