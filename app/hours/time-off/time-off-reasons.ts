import type { IconName } from "@/constants/icon-name";

const ICONS_BY_REASON = new Map<string, IconName>([
  ["Holiday", "beach-access"],
  ["Sick", "healing"],
  ["Training", "school"],
]);

export const REASON_PRESETS = [...ICONS_BY_REASON.keys()];

/** Returns the icon of a preset `reason`, and a neutral icon for any other. */
export function getReasonIcon(reason: string | null): IconName {
  return ICONS_BY_REASON.get(reason ?? "") ?? "event-busy";
}
