import { useWindowDimensions } from "react-native";
import { useNowMs } from "@/hooks/use-now";
import { formatDate } from "@/lib/format/date";
import { formatTimeRange } from "@/lib/format/time";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { Appointment } from "@/shared/schemas/booking";
import { getStartDate } from "./appointment-text";

/** In a narrower window, a full weekday name pushes the end time onto a second line. */
const MIN_FULL_WEEKDAY_WIDTH = 390;

/** Returns `Tuesday, 9:00 – 9:30 AM`, the title of a row with a date tile. */
export function useAppointmentTimeLabel(appointment: Pick<Appointment, "business" | "startAt" | "endAt">): string {
  const { timeZone } = appointment.business;
  const nowMs = useNowMs();
  const date = getStartDate(appointment);
  const weekdayStyle = useWindowDimensions().width < MIN_FULL_WEEKDAY_WIDTH ? "shortWeekday" : "weekday";
  const dayName = date === toLocalDate(nowMs, timeZone) ? "Today" : formatDate(date, weekdayStyle);
  return `${dayName}, ${formatTimeRange(appointment.startAt, appointment.endAt, timeZone)}`;
}
