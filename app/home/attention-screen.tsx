import { type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "@/app/navigation/stack";
import { BookingRow } from "@/components/booking-row";
import { PagedSectionList } from "@/components/paged-section-list";
import { QueryContent } from "@/components/query-content";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { SPACING } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { useDayLabel } from "@/hooks/use-day-label";
import { useListAttentionBookingsQuery } from "@/lib/api/home";
import { formatRangeDuration, formatTime } from "@/lib/format/time";
import { CompleteAllButton } from "./complete-all-button";
import { ReassignmentLinks } from "./reassignment-links";

const SCREEN_TEXTS = {
  unmarked: {
    title: "Bookings to mark",
    hint: "If someone didn’t come, open their booking and mark the no-show first.",
    overflowHint: "Older bookings appear once these are marked.",
    emptyMessage: "Every past booking is marked.",
  },
  outside_hours: {
    title: "Outside hours",
    hint: "A booking outside hours stays in the calendar unless you move or cancel it.",
    overflowHint: "Later bookings appear once these are dealt with.",
    emptyMessage: "Every upcoming booking is within working hours.",
  },
};

export function AttentionScreen({ navigation, route }: ScreenProps<"BookingsNeedingAttention">): ReactNode {
  const { reason } = route.params;
  const { business, role } = useMembership();
  const { id: businessId, timeZone } = business;
  const getDayLabel = useDayLabel("startAt");
  const query = useListAttentionBookingsQuery({ businessId, reason }, { refetchOnMountOrArgChange: true });
  const list = query.currentData;
  const { title, hint, overflowHint, emptyMessage } = SCREEN_TEXTS[reason];

  if (!list?.items.length) {
    return (
      <Screen header={<Header title={title} />} onRefresh={query.refetch}>
        <QueryContent query={query}>
          {() => (
            <EmptyState
              shape="list"
              icon="check"
              title="All caught up"
              message={emptyMessage}
              action={{ label: "Done", variant: "secondary", onPress: navigation.goBack }}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <Screen
      layout="fixed"
      header={<Header title={title} />}
      footer={reason === "unmarked" && <CompleteAllButton list={list} />}
    >
      <PagedSectionList
        items={list.items}
        header={
          <View style={styles.header}>
            <Notice message={list.hasMore ? `${hint} ${overflowHint}` : hint} />
            {reason === "outside_hours" && role === "owner" && <ReassignmentLinks bookings={list.items} />}
          </View>
        }
        getSectionLabel={getDayLabel}
        onRefresh={query.refetch}
        renderRow={(booking) => (
          <BookingRow
            booking={booking}
            timeLabels={[formatTime(booking.startAt, timeZone), formatRangeDuration(booking)]}
            onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.gap, paddingTop: 4 } });
