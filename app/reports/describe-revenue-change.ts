import type { BadgeProps } from "@/components/ui/badge";

/** Returns the badge for the change from `previousMinor` to `revenueMinor`, or null if there is no base for it. */
export function describeRevenueChange(revenueMinor: number, previousMinor: number): BadgeProps | null {
  if (previousMinor === 0) return null;
  const percentage = Math.round(((revenueMinor - previousMinor) / previousMinor) * 100);
  if (percentage === 0) return { label: "Steady", tone: "neutral" };
  return percentage > 0
    ? { label: `+${percentage}%`, tone: "primary" }
    : { label: `−${-percentage}%`, tone: "warning" };
}
