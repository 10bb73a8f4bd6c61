import type { BadgeProps } from "@/components/ui/badge";
import { isPastCancelCutoff } from "@/shared/scheduling/cancel-cutoff";
import type { Appointment } from "@/shared/schemas/booking";

/** `changeable` and `locked` are upcoming appointments before and after the cancellation cutoff. */
type AppointmentPhase = "changeable" | "locked" | "past" | "missed" | "cancelled";

export const PHASE_BADGES: Record<AppointmentPhase, BadgeProps> = {
  changeable: { label: "Confirmed", tone: "primary" },
  locked: { label: "Confirmed", tone: "primary" },
  past: { label: "Past", tone: "neutral" },
  missed: { label: "Missed", tone: "warning" },
  cancelled: { label: "Cancelled", tone: "danger" },
};

export function isUpcoming({ status, endAt }: Appointment, nowMs: number): boolean {
  return status === "confirmed" && Date.parse(endAt) > nowMs;
}

export function getAppointmentPhase(appointment: Appointment, nowMs: number): AppointmentPhase {
  const { status, startAt, business } = appointment;
  if (status === "cancelled") return "cancelled";
  if (status === "no_show") return "missed";
  if (!isUpcoming(appointment, nowMs)) return "past";
  return isPastCancelCutoff(new Date(startAt), business.cancelCutoffMin, new Date(nowMs)) ? "locked" : "changeable";
}
