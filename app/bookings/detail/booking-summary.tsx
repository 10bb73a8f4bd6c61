import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { BOOKING_STATUSES } from "@/constants/booking-statuses";
import { BUSINESS_CATEGORIES } from "@/constants/business-categories";
import type { IconName } from "@/constants/icon-name";
import { SPACING } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { useShowsStaffName } from "@/hooks/use-calendar-cache";
import { useHasTrailingSpace } from "@/hooks/use-has-trailing-space";
import { useToday } from "@/hooks/use-now";
import { formatRelativeDate } from "@/lib/format/date";
import { formatPrice } from "@/lib/format/price";
import { formatRangeDuration, formatTimeRange, getTimeZoneLabel } from "@/lib/format/time";
import { formatDuration } from "@/shared/format/duration";
import { getShortName } from "@/shared/format/name";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { Booking } from "@/shared/schemas/booking";
import { useSeriesVisits } from "../use-series-visits";

interface BookingSummaryProps {
  booking: Booking;
  /** The team's note about the client. */
  clientNote: string | null | undefined;
}

function NoteRow({ icon, label, note }: { icon: IconName; label: string; note: string }): ReactNode {
  return (
    <View accessible style={styles.noteRow}>
      <Icon name={icon} />
      <View style={styles.noteText}>
        <Text selectable>{note}</Text>
        <Text variant="secondary" color="textSecondary">
          {label}
        </Text>
      </View>
    </View>
  );
}

export function BookingSummary({ booking, clientNote }: BookingSummaryProps): ReactNode {
  const { timeZone, category } = useMembership().business;
  const today = useToday(timeZone);
  const { startAt, endAt, bufferMin, note, staffNote } = booking;
  const showsStaffName = useShowsStaffName(booking.staffId);
  const visits = useSeriesVisits(booking);
  const visitIndex = visits.findIndex(({ id }) => id === booking.id);
  const clientName = booking.clientName ? getShortName(booking.clientName) : "the client";
  const timeDetails = [
    formatRelativeDate(toLocalDate(Date.parse(startAt), timeZone), today),
    getTimeZoneLabel(startAt, timeZone),
    bufferMin > 0 && booking.status !== "cancelled" && `then ${formatDuration(bufferMin)} buffer`,
  ];
  const serviceDetails = [
    showsStaffName ? `with ${getShortName(booking.staffName)}` : formatRangeDuration(booking),
    visitIndex >= 0 && `visit ${visitIndex + 1} of ${visits.length}`,
  ];
  const statusBadge = <Badge {...BOOKING_STATUSES[booking.status]} />;
  const hasBadgeRow = !useHasTrailingSpace() || booking.isOutsideHours;

  return (
    <ListGroup>
      <ListRow
        leading={<Icon name="schedule" />}
        title={formatTimeRange(startAt, endAt, timeZone)}
        subtitle={timeDetails.filter(Boolean).join(" · ")}
        trailing={!hasBadgeRow && statusBadge}
      >
        {hasBadgeRow && (
          <View style={styles.badges}>
            {statusBadge}
            {booking.isOutsideHours && <Badge label="Outside hours" tone="warning" />}
          </View>
        )}
      </ListRow>
      <ListRow
        leading={<Icon name={BUSINESS_CATEGORIES[category].icon} />}
        title={booking.serviceName}
        subtitle={serviceDetails.filter(Boolean).join(" · ")}
        trailing={<Text variant="bodyStrong">{formatPrice(booking.priceMinor, booking.currency)}</Text>}
      />
      {note ? <NoteRow icon="sticky-note-2" label={`Note from ${clientName}`} note={note} /> : null}
      {staffNote ? <NoteRow icon="lock" label="Private note on this booking" note={staffNote} /> : null}
      {clientNote ? <NoteRow icon="person-pin" label={`Private note about ${clientName}`} note={clientNote} /> : null}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 5 },
  noteRow: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, paddingVertical: 11 },
  noteText: { flex: 1, gap: 1 },
});
