import { millisecondsInMinute } from "date-fns/constants";
import { formatDate } from "@/lib/format/date";
import { formatList } from "@/lib/format/list";
import { formatZonedTime } from "@/lib/format/time";
import { formatDuration, formatLongDuration } from "@/shared/format/duration";
import { getCancelDeadline } from "@/shared/scheduling/cancel-cutoff";
import { countDaysBetween, type LocalDate } from "@/shared/scheduling/local-date";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { Appointment, BookingDetail } from "@/shared/schemas/booking";
import type { Business } from "@/shared/schemas/business";

const MAX_COUNTDOWN_DAY_COUNT = 30;
const DAY_NAMES_FROM_TODAY = ["today", "tomorrow"];

type AppointmentStart = Pick<Appointment, "startAt" | "business">;

export function getStartDate({ startAt, business }: AppointmentStart): LocalDate {
  return toLocalDate(Date.parse(startAt), business.timeZone);
}

/** Returns `Tue, Mar 9 at 9:00 AM`. */
export function formatAppointmentStart(appointment: AppointmentStart): string {
  const time = formatZonedTime(appointment.startAt, appointment.business.timeZone);
  return `${formatDate(getStartDate(appointment), "short")} at ${time}`;
}

/** Returns `Now`, `In 40 min`, `Tomorrow`, `In 5 days` or, further ahead, the date of an upcoming appointment. */
export function formatCountdown(appointment: AppointmentStart, nowMs: number): string {
  const remainingMin = Math.ceil((Date.parse(appointment.startAt) - nowMs) / millisecondsInMinute);
  const date = getStartDate(appointment);
  const dayCount = countDaysBetween(toLocalDate(nowMs, appointment.business.timeZone), date);
  if (remainingMin <= 0) return "Now";
  if (dayCount === 0) return `In ${formatDuration(remainingMin)}`;
  if (dayCount === 1) return "Tomorrow";
  return dayCount <= MAX_COUNTDOWN_DAY_COUNT ? `In ${dayCount} days` : formatDate(date, "monthDayYear");
}

export function describeChangeDeadline({ startAt, business }: AppointmentStart, nowMs: number): string {
  const { timeZone, cancelCutoffMin } = business;
  const deadlineMs = getCancelDeadline(new Date(startAt), cancelCutoffMin).getTime();
  if (nowMs > deadlineMs) return "This starts soon, so you won’t be able to change or cancel it in the app.";
  if (cancelCutoffMin === 0) return "You can change or cancel until it starts.";

  const date = toLocalDate(deadlineMs, timeZone);
  const dayName = DAY_NAMES_FROM_TODAY[countDaysBetween(toLocalDate(nowMs, timeZone), date)];
  return `You can change or cancel until ${formatZonedTime(deadlineMs, timeZone)} ${dayName ?? `on ${formatDate(date, "short")}`}.`;
}

export function describePassedCutoff({ name, cancelCutoffMin }: Business): string {
  const deadline = cancelCutoffMin === 0 ? "at the start" : `${formatLongDuration(cancelCutoffMin)} before the start`;
  return `Changes close ${deadline}. Call or text ${name} if you can’t make it.`;
}

/** Describes the reminders that the server will send, or returns null. Texts are left out: staff send those by hand. */
export function describeReminders({ startAt, reminders }: BookingDetail): string | null {
  const offsetLabels = reminders
    .filter(({ status, channel }) => status === "pending" && channel !== "sms")
    .map(({ sendAt }) => formatLongDuration((Date.parse(startAt) - Date.parse(sendAt)) / millisecondsInMinute));
  const labels = [...new Set(offsetLabels)];
  if (labels.length === 0) return null;
  return `We’ll remind you ${formatList(labels)} before.`;
}
