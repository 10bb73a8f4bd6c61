import { useEffect, type ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { RADII, SPACING } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import { ListGroup } from "./list-group";

/** Pulses its `SkeletonBlock`s together and announces them once. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.skeleton, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  height,
  width,
  radius = RADII.block,
}: {
  height: number;
  width?: DimensionValue;
  radius?: number;
}): ReactNode {
  const styles = useStyles();
  return <View style={[styles.block, { height, width, borderRadius: radius }]} />;
}

/** The shape of a `SectionLabel`, for use inside `Skeleton`. */
export function SkeletonSectionLabel(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.sectionLabel}>
      <SkeletonBlock width={80} height={14} />
    </View>
  );
}

/** The shape of a `ListGroup`, for use inside `Skeleton`. */
export function SkeletonRows({ rowCount, hasIcons = true }: { rowCount: number; hasIcons?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasIcons && <SkeletonBlock width={40} height={40} radius={RADII.input} />}
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 ? "45%" : "60%"} height={13} />
            <SkeletonBlock width={index % 2 ? "70%" : "35%"} height={11} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const useStyles = defineStyles((colors) => ({
  skeleton: { gap: SPACING.gap },
  block: { backgroundColor: colors.neutralFill },
  sectionLabel: { marginTop: 10 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, minHeight: 62 },
  lines: { flex: 1, gap: SPACING.smallGap },
}));
