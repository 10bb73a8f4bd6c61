import type { ReactNode } from "react";
import { useMembership } from "@/hooks/use-account";
import { useCalendarColumns } from "@/hooks/use-calendar-columns";
import { addDaysToDate, type LocalDate } from "@/shared/scheduling/local-date";
import { Agenda } from "./agenda";
import { summarizeDay } from "./summarize-day";

/** Renders nothing until tomorrow is known to have bookings. */
export function TomorrowAgenda({ today, nowMs }: { today: LocalDate; nowMs: number }): ReactNode {
  const { timeZone } = useMembership().business;
  const tomorrow = addDaysToDate(today, 1);
  const { remainingBookings } = summarizeDay(useCalendarColumns(tomorrow).columns, nowMs, timeZone);
  if (remainingBookings.length === 0) return null;
  return <Agenda title="Tomorrow" date={tomorrow} bookings={remainingBookings} nowMs={nowMs} />;
}
