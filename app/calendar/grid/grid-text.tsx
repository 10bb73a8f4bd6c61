import type { ReactNode } from "react";
import { MAX_GRID_FONT_SCALE } from "@/app/calendar/layout/grid-metrics";
import { Text, type TextProps } from "@/components/ui/text";

/** One line of text that grows with the system's text size only as far as the grid does. */
export function GridText(props: TextProps): ReactNode {
  return <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} {...props} />;
}
