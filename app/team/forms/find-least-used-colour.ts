import { STAFF_COLOURS } from "@/shared/schemas/staff";

/** Returns the first staff colour that occurs least often in `usedColours`: an unused one while any is left. */
export function findLeastUsedColour(usedColours: string[]): string {
  const countUses = (colour: string): number => usedColours.filter((usedColour) => usedColour === colour).length;
  return STAFF_COLOURS.reduce((leastUsed, colour) => (countUses(colour) < countUses(leastUsed) ? colour : leastUsed));
}
