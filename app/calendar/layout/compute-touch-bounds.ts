import { SIZES } from "@/constants/theme";
import type { BookingLayout } from "./compute-booking-layouts";

export interface TouchBounds {
  touchTop: number;
  touchHeight: number;
}

type BlockBounds = Pick<BookingLayout, "top" | "height" | "left" | "width">;

function hasHorizontalOverlap(first: BlockBounds, second: BlockBounds): boolean {
  return first.left < second.left + second.width && second.left < first.left + first.width;
}

/** Returns how much of `gap` a block may take. A short `neighbour` needs the other half. */
function getUsableGap(gap: number, neighbour: BlockBounds): number {
  return neighbour.height < SIZES.touchTarget ? gap / 2 : gap;
}

/**
 * Returns the area in which a touch hits `block`. That of a short block extends towards the size of a touch target,
 * but never over another of its column's `blocks`.
 */
export function computeTouchBounds(block: BlockBounds, blocks: BlockBounds[]): TouchBounds {
  const { top, height } = block;
  const missingHeight = SIZES.touchTarget - height;
  if (missingHeight <= 0) return { touchTop: top, touchHeight: height };

  const neighbours = blocks.filter((other) => other.height > 0 && hasHorizontalOverlap(block, other));
  const gapsAbove = neighbours
    .filter((other) => other.top < top)
    .map((other) => getUsableGap(top - other.top - other.height, other));
  const gapsBelow = neighbours
    .filter((other) => other.top > top)
    .map((other) => getUsableGap(other.top - top - height, other));
  const spaceAbove = Math.min(top, ...gapsAbove);
  const spaceBelow = Math.min(missingHeight, ...gapsBelow);

  const marginTop = Math.min(spaceAbove, Math.max(missingHeight / 2, missingHeight - spaceBelow));
  const marginBottom = Math.min(spaceBelow, missingHeight - marginTop);
  return { touchTop: top - marginTop, touchHeight: marginTop + height + marginBottom };
}
