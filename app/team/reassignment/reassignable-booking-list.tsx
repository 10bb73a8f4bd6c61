import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BookingRow } from "@/components/booking-row";
import type { BadgeProps } from "@/components/ui/badge";
import { ListGroupCell } from "@/components/ui/list-group-cell";
import { Notice } from "@/components/ui/notice";
import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { SectionLabel } from "@/components/ui/section-title";
import { SPACING } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { useListStaffQuery } from "@/lib/api/staff";
import { getShortName } from "@/shared/format/name";
import type { ReassignableBooking } from "@/shared/schemas/reassignment";
import type { StaffMember } from "@/shared/schemas/staff";
import { summarizeNames } from "../team-summaries";

function buildAvailabilityBadge(booking: ReassignableBooking, team: StaffMember[]): BadgeProps {
  const names = booking.freeColleagues
    .flatMap(({ staffId }) => team.filter(({ id }) => id === staffId))
    .map(({ name }) => getShortName(name));
  if (names.length === 0) return { label: "Nobody is free", tone: "warning" };
  return { label: `Free: ${summarizeNames(names)}`, tone: "success" };
}

interface ReassignableBookingListProps {
  bookings: ReassignableBooking[];
  countLabel: string;
  instructions: string;
  onPressBooking: (booking: ReassignableBooking) => void;
  onRefresh: () => unknown;
}

export function ReassignableBookingList({
  bookings,
  countLabel,
  instructions,
  onPressBooking,
  onRefresh,
}: ReassignableBookingListProps): ReactNode {
  const { currentData: team } = useListStaffQuery(useMembership().businessId);
  const bottomInset = useBottomInset();
  return (
    <FlashList
      data={bookings}
      extraData={team}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingTop: 4, paddingBottom: SPACING.page + bottomInset }}
      showsVerticalScrollIndicator={false}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <Notice icon="swap-horiz" message={instructions} />
          <SectionLabel label={countLabel} />
        </View>
      }
      renderItem={({ item: booking, index }) => (
        <ListGroupCell isFirst={index === 0} isLast={index === bookings.length - 1}>
          <BookingRow
            booking={booking}
            badge={team && team.items.length > 1 ? buildAvailabilityBadge(booking, team.items) : undefined}
            onPress={() => onPressBooking(booking)}
          />
        </ListGroupCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingBottom: SPACING.gap },
});
