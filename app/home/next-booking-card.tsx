import { useNavigation } from "@react-navigation/native";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { ReactNode } from "react";
import { Touchable } from "@/components/ui/touchable";
import { WALK_IN_LABEL } from "@/constants/booking-statuses";
import { useMembership } from "@/hooks/use-account";
import { formatTime } from "@/lib/format/time";
import { formatDuration } from "@/shared/format/duration";
import { getShortName } from "@/shared/format/name";
import type { Booking } from "@/shared/schemas/booking";
import { HeroCard } from "./hero-card";

export function NextBookingCard({ booking, nowMs }: { booking: Booking; nowMs: number }): ReactNode {
  const navigation = useNavigation();
  const { business, staffId } = useMembership();
  const remainingMin = differenceInMinutes(booking.startAt, nowMs);
  const overline =
    remainingMin > 0
      ? `Next · in ${formatDuration(remainingMin)}`
      : `Now · until ${formatTime(booking.endAt, business.timeZone)}`;
  const title = booking.clientName ?? WALK_IN_LABEL;
  const staffSuffix = booking.staffId === staffId ? "" : ` with ${getShortName(booking.staffName)}`;
  const detail = `${formatTime(booking.startAt, business.timeZone)} · ${booking.serviceName}${staffSuffix}`;

  return (
    <Touchable
      label={`${overline}, ${title}, ${detail}`}
      onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
    >
      <HeroCard overline={overline} title={title} detail={detail} />
    </Touchable>
  );
}
