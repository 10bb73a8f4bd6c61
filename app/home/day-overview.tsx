import type { ReactNode } from "react";
import { StatTiles } from "@/components/ui/stat-tiles";
import { useMembership } from "@/hooks/use-account";
import { formatPercentage } from "@/lib/format/percentage";
import { formatRoundedTotal } from "@/lib/format/price";
import { HeroCard } from "./hero-card";
import { NextBookingCard } from "./next-booking-card";
import type { DaySummary } from "./summarize-day";

/** The next booking and the figures of a day that has bookings. */
export function DayOverview({ day, nowMs }: { day: DaySummary; nowMs: number }): ReactNode {
  const { currency } = useMembership().business;
  return (
    <>
      {day.nextBooking ? (
        <NextBookingCard booking={day.nextBooking} nowMs={nowMs} />
      ) : (
        <HeroCard overline="Nice work" title="All done for today" detail="No one else is booked in." icon="done-all" />
      )}
      <StatTiles
        stats={[
          { label: day.bookingCount === 1 ? "Booking" : "Bookings", value: String(day.bookingCount) },
          { label: "Expected", value: formatRoundedTotal(day.expectedMinor, currency) },
          { label: "Time booked", value: formatPercentage(day.bookedMin, day.workingMin) },
        ]}
      />
    </>
  );
}
