import type { ReactNode } from "react";
import { useCalendarColumns } from "@/hooks/use-calendar-columns";
import { formatRelativeDate } from "@/lib/format/date";
import { addDaysToDate, type LocalDate } from "@/shared/scheduling/local-date";
import { Agenda } from "./agenda";
import { findFirstBookedDay } from "./find-first-booked-day";

/** Covers three days off and the working day after them. */
const LOOKAHEAD_DAY_COUNT = 4;

/** Lists the next day that has bookings. It renders nothing if there is none within `LOOKAHEAD_DAY_COUNT` days. */
export function NextDayAgenda({ today, nowMs }: { today: LocalDate; nowMs: number }): ReactNode {
  const { columns } = useCalendarColumns(addDaysToDate(today, 1), LOOKAHEAD_DAY_COUNT);
  const day = findFirstBookedDay(columns, nowMs);
  if (!day) return null;
  return <Agenda title={formatRelativeDate(day.date, today, "weekday")} {...day} nowMs={nowMs} />;
}
