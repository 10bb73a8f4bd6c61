import { useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";
import { useTheme } from "@/hooks/use-theme";

const TILE_SIZE = 12;
/** A diagonal across the tile, and the corners of the two neighbouring diagonals. */
const TILE_PATH = "M-3 3L3-3M0 12L12 0M9 15L15 9";

/**
 * Android draws an SVG into a bitmap of its size and crashes above 100 MB, which a whole day reaches when zoomed in.
 * A taller pattern is therefore drawn at a lower resolution and scaled up.
 */
const MAX_SVG_HEIGHT = 2000;

export function StripePattern({ width, height }: { width: number; height: number }): ReactNode {
  const { colors } = useTheme();
  const patternId = useId();
  const scale = Math.max(1, Math.ceil(height / MAX_SVG_HEIGHT));
  return (
    <View style={[styles.pattern, { transform: [{ scale }] }]}>
      <Svg width={width / scale} height={height / scale} viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
        <Defs>
          <Pattern id={patternId} width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
            <Path d={TILE_PATH} stroke={colors.inputBorder} strokeOpacity={0.28} strokeWidth={2} />
          </Pattern>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ pattern: { position: "absolute", top: 0, left: 0, transformOrigin: "top left" } });
