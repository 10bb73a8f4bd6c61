import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { BookingRow } from "@/components/booking-row";
import type { BadgeProps } from "@/components/ui/badge";
import { useMembership } from "@/hooks/use-account";
import { formatRangeDuration, formatTime } from "@/lib/format/time";
import { formatCount } from "@/shared/format/count";
import type { Booking } from "@/shared/schemas/booking";
import type { ClientFlags } from "@/shared/schemas/home";
import type { StaffRole } from "@/shared/schemas/staff";

/** A trailing badge leaves too little room on a narrower screen, with larger text, or for a longer name. */
const MIN_TRAILING_BADGE_WIDTH = 375;
const MAX_TRAILING_BADGE_NAME_LENGTH = 20;

interface AgendaRowProps {
  booking: Booking;
  clientFlags: ClientFlags | undefined;
  hasStarted: boolean;
  showsStaffName: boolean;
}

function getAgendaBadge(booking: Booking, flags: ClientFlags | undefined, role: StaffRole): BadgeProps | null {
  if (booking.isOutsideHours) return { label: "Outside hours", tone: "warning" };
  if (flags?.noShowCount) return { label: formatCount(flags.noShowCount, "no-show"), tone: "warning" };
  // A staff member cannot see visits to colleagues.
  if (flags?.isNew) return { label: role === "owner" ? "New client" : "New to you" };
  return null;
}

export function AgendaRow({ booking, clientFlags, hasStarted, showsStaffName }: AgendaRowProps): ReactNode {
  const navigation = useNavigation();
  const { business, role } = useMembership();
  const { width, fontScale } = useWindowDimensions();
  const duration = formatRangeDuration(booking);
  const isNameShort = (booking.clientName?.length ?? 0) <= MAX_TRAILING_BADGE_NAME_LENGTH;
  return (
    <BookingRow
      booking={booking}
      timeLabels={[formatTime(booking.startAt, business.timeZone), hasStarted ? "Started" : duration]}
      subtitle={showsStaffName ? undefined : booking.serviceName}
      badge={getAgendaBadge(booking, clientFlags, role)}
      isBadgeTrailing={isNameShort && width / fontScale >= MIN_TRAILING_BADGE_WIDTH}
      hasNote={Boolean(booking.note ?? booking.staffNote ?? clientFlags?.hasNote)}
      hasChevron={false}
      onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
    />
  );
}
