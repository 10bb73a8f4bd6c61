import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "@/components/ui/button";
import { SectionLabel } from "@/components/ui/section-title";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { RADII, SPACING, TYPOGRAPHY } from "@/constants/theme";
import { useAccount } from "@/hooks/use-account";
import { useToday } from "@/hooks/use-now";
import { defineStyles } from "@/hooks/use-theme";
import { useListServicesQuery } from "@/lib/api/services";
import { useListStaffQuery } from "@/lib/api/staff";
import { formatRelativeDate } from "@/lib/format/date";
import { formatTime } from "@/lib/format/time";
import { formatCount } from "@/shared/format/count";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { BookingDetail } from "@/shared/schemas/booking";
import { describeBookingEvent } from "./describe-booking-event";

/** Keeps the actions under the history on screen. */
const COLLAPSED_EVENT_COUNT = 3;

export function BookingHistorySkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.history}>
      <SectionLabel label="History" />
      <Skeleton>
        <SkeletonBlock width="60%" height={20} />
      </Skeleton>
    </View>
  );
}

export function BookingHistory({ booking }: { booking: BookingDetail }): ReactNode {
  const styles = useStyles();
  const { source, currency, business } = booking;
  const { timeZone } = business;
  const userId = useAccount().user.id;
  const today = useToday(timeZone);
  const staffMembers = useListStaffQuery(business.id).currentData?.items ?? [];
  const services = useListServicesQuery(business.id).currentData?.items ?? [];
  const { fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);

  const events = [...booking.events].reverse();
  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);
  const hiddenEventCount = events.length - visibleEvents.length;

  function formatEventTime(at: string): string {
    const date = toLocalDate(Date.parse(at), timeZone);
    return date === today ? formatTime(at, timeZone) : formatRelativeDate(date, today, "monthDay");
  }

  return (
    <View style={styles.history}>
      <SectionLabel label="History" />
      {visibleEvents.map((event, index) => (
        <View key={event.id} accessible style={styles.event}>
          <View style={[styles.dotLine, { height: TYPOGRAPHY.body.lineHeight * fontScale }]}>
            <View style={[styles.dot, index === 0 && styles.latestDot]} />
          </View>
          <Text style={styles.description}>
            {describeBookingEvent(event, { source, currency, timeZone, userId, staffMembers, services })}
          </Text>
          <Text variant="secondary" color="textSecondary" style={styles.time}>
            {formatEventTime(event.at)}
          </Text>
        </View>
      ))}
      {hiddenEventCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenEventCount, "earlier change")}`}
          variant="text"
          size="inline"
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  history: { gap: 6, marginBottom: SPACING.smallGap },
  event: { flexDirection: "row", gap: SPACING.gap },
  dotLine: { justifyContent: "center" },
  dot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.inputBorder },
  latestDot: { backgroundColor: colors.primary },
  description: { flex: 1, fontSize: 14 },
  time: { marginTop: 1 },
  expandButton: { alignSelf: "flex-start", marginLeft: 20, marginVertical: -SPACING.smallGap },
}));
