import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { GridMetrics } from "@/app/calendar/layout/grid-metrics";
import { Icon } from "@/components/ui/icon";
import { WALK_IN_LABEL } from "@/constants/booking-statuses";
import type { IconName } from "@/constants/icon-name";
import { TYPOGRAPHY, type ColorName } from "@/constants/theme";
import { formatTimeRange, omitDayPeriod } from "@/lib/format/time";
import { getShortName } from "@/shared/format/name";
import type { Booking } from "@/shared/schemas/booking";
import { GridText } from "./grid-text";

const VERTICAL_PADDING = 3;
/** A narrower block shows only the client's first name and an icon. */
const MIN_DETAILED_WIDTH = 62;
/** From this width on, the time stands beside the client's name, so that a short block shows it too. */
const MIN_INLINE_TIME_WIDTH = 220;

export interface BookingFlag {
  label: string;
  color: ColorName;
  icon?: IconName;
  /** Gives `label` a line of its own, before the service and the time. */
  isSpelledOut: boolean;
}

interface BookingTextProps {
  booking: Booking;
  flag: BookingFlag | undefined;
  width: number;
  height: number;
  metrics: GridMetrics;
}

/** Shows as many whole lines about a booking as fit in `width` and `height`. */
export function BookingText({ booking, flag, width, height, metrics }: BookingTextProps): ReactNode {
  const clientName = booking.clientName ?? WALK_IN_LABEL;
  const lineCount = Math.floor((height - 2 * VERTICAL_PADDING) / (TYPOGRAPHY.caption.lineHeight * metrics.fontScale));
  const icon = flag?.icon && <Icon name={flag.icon} size={14} color={flag.color} />;

  if (width < MIN_DETAILED_WIDTH * metrics.fontScale) {
    return (
      <View style={[styles.content, styles.narrow, lineCount < 2 && styles.titleRow]}>
        <GridText variant="captionStrong" ellipsizeMode="clip" style={styles.name}>
          {getShortName(clientName)}
        </GridText>
        {icon}
      </View>
    );
  }

  const isTimeInline = width >= MIN_INLINE_TIME_WIDTH * metrics.fontScale;
  const time = (
    <GridText key="time" style={[styles.time, isTimeInline && styles.inlineTime]}>
      {omitDayPeriod(formatTimeRange(booking.startAt, booking.endAt, metrics.timeZone))}
    </GridText>
  );
  const details = [
    flag?.isSpelledOut && (
      <GridText key="flag" variant="captionStrong" color={flag.color}>
        {flag.label}
      </GridText>
    ),
    <GridText key="service">{booking.serviceName}</GridText>,
    !isTimeInline && time,
  ];
  return (
    <View style={styles.content}>
      <View style={styles.titleRow}>
        <GridText variant="captionStrong" style={styles.name}>
          {clientName}
        </GridText>
        {icon}
        {isTimeInline && time}
      </View>
      {details.filter(Boolean).slice(0, Math.max(0, lineCount - 1))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingLeft: 5, paddingRight: 3, paddingTop: VERTICAL_PADDING },
  narrow: { paddingLeft: 3, paddingRight: 0, paddingTop: 1 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 3 },
  name: { flexShrink: 1 },
  // The secondary text colour lacks contrast on some tints.
  time: { opacity: 0.75 },
  inlineTime: { flexShrink: 0, marginLeft: "auto", paddingHorizontal: 5 },
});
