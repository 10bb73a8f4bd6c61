import type { ReactNode } from "react";
import { RADII } from "@/constants/theme";
import { EqualColumns } from "./equal-columns";
import { SkeletonBlock, SkeletonRows } from "./skeleton";

/** The shape of a main card, `StatTiles` and a titled list, for use inside `Skeleton`. */
export function SkeletonDashboard({ cardHeight }: { cardHeight: number }): ReactNode {
  return (
    <>
      <SkeletonBlock height={cardHeight} radius={RADII.hero} />
      <EqualColumns>
        {[0, 1, 2].map((index) => (
          <SkeletonBlock key={index} height={68} radius={RADII.card} />
        ))}
      </EqualColumns>
      <SkeletonBlock height={22} width={130} />
      <SkeletonRows rowCount={4} />
    </>
  );
}
