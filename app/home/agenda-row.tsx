import { useNavigation } from "@react-navigation/native";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { ComponentProps, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { BookingRow } from "@/components/booking-row";
import type { Badge } from "@/components/ui/badge";
import { useMembership } from "@/hooks/use-account";
import { formatTime } from "@/lib/format/time";
import { formatDuration } from "@/shared/format/duration";
import { formatCount } from "@/shared/format/text";
import type { Booking } from "@/shared/schemas/booking";
import type { ClientFlags } from "@/shared/schemas/home";

/** On a narrower screen, or with larger text, a trailing badge leaves too little room for the name. */
const MIN_TRAILING_BADGE_WIDTH = 375;

interface AgendaRowProps {
  booking: Booking;
  clientFlags: ClientFlags | undefined;
  hasStarted: boolean;
  showsStaffName: boolean;
}

function selectBadge(booking: Booking, flags: ClientFlags | undefined): ComponentProps<typeof Badge> | null {
  if (booking.isOutsideHours) return { label: "Outside hours", tone: "warning" };
  if (flags?.noShowCount) return { label: formatCount(flags.noShowCount, "no-show"), tone: "warning" };
  return flags?.isNew ? { label: "New client" } : null;
}

export function AgendaRow({ booking, clientFlags, hasStarted, showsStaffName }: AgendaRowProps): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useMembership().business;
  const { width, fontScale } = useWindowDimensions();
  const duration = formatDuration(differenceInMinutes(booking.endAt, booking.startAt));
  return (
    <BookingRow
      booking={booking}
      timeLabels={[formatTime(booking.startAt, timeZone), hasStarted ? "Started" : duration]}
      subtitle={showsStaffName ? undefined : booking.serviceName}
      badge={selectBadge(booking, clientFlags)}
      isBadgeTrailing={width / fontScale >= MIN_TRAILING_BADGE_WIDTH}
      hasNote={Boolean(booking.note ?? booking.staffNote ?? clientFlags?.hasNote)}
      hasChevron={false}
      onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
    />
  );
}
