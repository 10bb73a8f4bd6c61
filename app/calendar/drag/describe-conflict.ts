import type { Tone } from "@/constants/theme";
import { getShortName } from "@/shared/format/name";
import type { DropTarget } from "./resolve-drop-target";

export function describeConflict({ conflict, staffMember }: DropTarget): { label: string; tone: Tone } | undefined {
  if (staffMember.isRemoved) return { label: `${getShortName(staffMember.name)} has left`, tone: "danger" };
  if (conflict === "slot_taken") return { label: `${getShortName(staffMember.name)} is busy`, tone: "danger" };
  return conflict === "outside_hours" ? { label: "Outside hours", tone: "warning" } : undefined;
}
