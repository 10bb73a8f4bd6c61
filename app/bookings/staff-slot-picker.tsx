import type { ComponentProps, ReactNode } from "react";
import { SlotPicker } from "@/components/slot-picker/slot-picker";
import { useMembership } from "@/hooks/use-account";

/** Bounds the date strip. The business's own `maxAdvanceDays` applies only to clients. */
const STAFF_ADVANCE_DAYS = 730;

/** A `SlotPicker` without the limits on how soon and how far ahead clients can book. */
export function StaffSlotPicker(props: Omit<ComponentProps<typeof SlotPicker>, "business" | "source">): ReactNode {
  const { timeZone } = useMembership().business;
  return <SlotPicker {...props} source="staff" business={{ timeZone, maxAdvanceDays: STAFF_ADVANCE_DAYS }} />;
}
