import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/hooks/use-theme";
import { LOGO_PATHS } from "@/shared/brand";

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="10 10 44 44" aria-hidden>
      <Path d={LOGO_PATHS.leaf} fill={colors.leaf} />
      <Path
        d={LOGO_PATHS.clockHands}
        fill="none"
        stroke={colors.forest}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
