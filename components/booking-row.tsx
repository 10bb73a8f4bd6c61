import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { BOOKING_STATUSES, WALK_IN_LABEL } from "@/constants/booking-statuses";
import { RADII, SPACING } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { useShowsStaffName } from "@/hooks/use-calendar-cache";
import { useToday } from "@/hooks/use-now";
import { formatRelativeDate } from "@/lib/format/date";
import { formatTime } from "@/lib/format/time";
import { getShortName } from "@/shared/format/name";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { Booking } from "@/shared/schemas/booking";
import { Badge, type BadgeProps } from "./ui/badge";
import { Icon } from "./ui/icon";
import { ListRow } from "./ui/list-row";
import { Text } from "./ui/text";

/** Fits `Tomorrow`, so that the stripes of a list align. */
const TIME_COLUMN_WIDTH = 66;
const MAX_TIME_FONT_SCALE = 1.4;

interface BookingRowProps {
  booking: Booking;
  /** The two lines before the stripe. Defaults to the date and the time. */
  timeLabels?: [string, string];
  /** Defaults to the client's name. */
  title?: string;
  /** Defaults to the service and, in a team, the staff member. */
  subtitle?: string;
  /** Defaults to the status of a booking that is not confirmed. Null shows no badge. */
  badge?: BadgeProps | null;
  /** Shows the badge at the trailing edge instead of under the subtitle. */
  isBadgeTrailing?: boolean;
  hasNote?: boolean;
  /** Defaults to true. */
  hasChevron?: boolean;
  onPress?: () => void;
}

/** One booking in a list that the team sees. */
export function BookingRow({
  booking,
  isBadgeTrailing,
  hasNote,
  hasChevron,
  onPress,
  ...overrides
}: BookingRowProps): ReactNode {
  const { timeZone } = useMembership().business;
  const showsStaffName = useShowsStaffName(booking.staffId);
  const today = useToday(timeZone);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_TIME_FONT_SCALE);
  const date = toLocalDate(Date.parse(booking.startAt), timeZone);
  const {
    timeLabels = [formatRelativeDate(date, today, "monthDay"), formatTime(booking.startAt, timeZone)],
    title = booking.clientName ?? WALK_IN_LABEL,
    subtitle = showsStaffName ? `${booking.serviceName} · ${getShortName(booking.staffName)}` : booking.serviceName,
    badge = booking.status === "confirmed" ? undefined : BOOKING_STATUSES[booking.status],
  } = overrides;

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={[title, subtitle, ...timeLabels, badge?.label, hasNote && "Has a note"]
        .filter(Boolean)
        .join(", ")}
      onPress={onPress}
      hasChevron={hasChevron}
      trailing={
        <>
          {hasNote && <Icon name="sticky-note-2" size={18} color="textSecondary" />}
          {badge && isBadgeTrailing && <Badge {...badge} />}
        </>
      }
      leading={
        <View style={styles.leading}>
          <View style={[styles.time, { minWidth: TIME_COLUMN_WIDTH * fontScale }]}>
            <Text variant="label" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
              {timeLabels[0]}
            </Text>
            <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
              {timeLabels[1]}
            </Text>
          </View>
          <View style={[styles.stripe, { backgroundColor: booking.staffColour }]} />
        </View>
      }
    >
      {badge && !isBadgeTrailing && (
        <View style={styles.badge}>
          <Badge {...badge} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: "row", alignSelf: "stretch", gap: SPACING.smallGap },
  time: { justifyContent: "center", gap: 2 },
  stripe: { width: 4, borderRadius: RADII.pill },
  badge: { alignSelf: "flex-start", marginTop: 3 },
});
