import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { BookingRow } from "@/components/booking-row";
import type { BadgeProps } from "@/components/ui/badge";
import { useMembership } from "@/hooks/use-account";
import { useHasTrailingSpace } from "@/hooks/use-has-trailing-space";
import { formatRangeDuration, formatTime } from "@/lib/format/time";
import { formatCount } from "@/shared/format/count";
import type { Booking } from "@/shared/schemas/booking";
import type { ClientFlags } from "@/shared/schemas/home";
import type { StaffRole } from "@/shared/schemas/staff";

interface AgendaRowProps {
  booking: Booking;
  clientFlags: ClientFlags | undefined;
  hasStarted: boolean;
}

function getAgendaBadge(booking: Booking, flags: ClientFlags | undefined, role: StaffRole): BadgeProps | null {
  if (booking.isOutsideHours) return { label: "Outside hours", tone: "warning" };
  if (flags?.noShowCount) return { label: formatCount(flags.noShowCount, "no-show"), tone: "warning" };
  // A staff member cannot see visits to colleagues.
  if (flags?.isNew) return { label: role === "owner" ? "New client" : "New to you" };
  return null;
}

export function AgendaRow({ booking, clientFlags, hasStarted }: AgendaRowProps): ReactNode {
  const navigation = useNavigation();
  const { business, role } = useMembership();
  const hasTrailingSpace = useHasTrailingSpace(booking.clientName ?? "");
  const duration = formatRangeDuration(booking);
  return (
    <BookingRow
      booking={booking}
      timeLabels={[formatTime(booking.startAt, business.timeZone), hasStarted ? "Started" : duration]}
      badge={getAgendaBadge(booking, clientFlags, role)}
      isBadgeTrailing={hasTrailingSpace}
      hasNote={Boolean(booking.note ?? booking.staffNote ?? clientFlags?.hasNote)}
      hasChevron={false}
      onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
    />
  );
}
