import type { BookingStatus } from "@/shared/schemas/booking";
import type { Tone } from "./theme";

export const BOOKING_STATUSES: Record<BookingStatus, { label: string; tone: Tone }> = {
  confirmed: { label: "Confirmed", tone: "primary" },
  completed: { label: "Completed", tone: "neutral" },
  no_show: { label: "No-show", tone: "warning" },
  cancelled: { label: "Cancelled", tone: "danger" },
};

export const WALK_IN_LABEL = "Walk-in";
