import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import type { IconName } from "@/constants/icon-name";
import { RADII } from "@/constants/theme";
import { defineStyles, useTheme } from "@/hooks/use-theme";
import { Icon } from "./icon";

function CardShape({
  x,
  y,
  hasAvatar,
  accent,
}: {
  x: number;
  y: number;
  hasAvatar: boolean;
  accent: string;
}): ReactNode {
  const { colors } = useTheme();
  const textX = x + (hasAvatar ? 36 : 22);
  return (
    <G>
      <Rect x={x} y={y} width={120} height={36} rx={10} fill={colors.card} stroke={colors.divider} />
      {hasAvatar ? (
        <Circle cx={x + 19} cy={y + 18} r={10} fill={accent} />
      ) : (
        <Rect x={x + 10} y={y + 9} width={4} height={18} rx={2} fill={accent} />
      )}
      <Rect x={textX} y={y + 10} width={62} height={6} rx={3} fill={colors.primary} opacity={0.35} />
      <Rect x={textX} y={y + 21} width={38} height={5} rx={2.5} fill={colors.neutralFill} />
    </G>
  );
}

function RowsShape({ hasAvatar }: { hasAvatar: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <CardShape x={10} y={26} hasAvatar={hasAvatar} accent={colors.highlight} />
      <CardShape x={28} y={68} hasAvatar={hasAvatar} accent={colors.primary} />
    </>
  );
}

function CalendarShape(): ReactNode {
  const { colors } = useTheme();
  return (
    <G>
      <Rect x={34} y={24} width={92} height={82} rx={12} fill={colors.card} stroke={colors.divider} />
      <Path d="M34 44V36a12 12 0 0 1 12-12h68a12 12 0 0 1 12 12v8z" fill={colors.highlight} />
      {[56, 100].map((x) => (
        <Rect key={x} x={x} y={17} width={5} height={15} rx={2.5} fill={colors.primary} />
      ))}
      {Array.from({ length: 12 }, (_, index) => (
        <Rect
          key={index}
          x={45 + (index % 4) * 19}
          y={54 + Math.floor(index / 4) * 15}
          width={13}
          height={9}
          rx={3}
          fill={index === 5 ? colors.primary : colors.neutralFill}
        />
      ))}
    </G>
  );
}

export interface IllustrationProps {
  shape: "list" | "people" | "calendar";
  icon: IconName;
  /** Uses the warning colours, so that a failure does not look like an empty list. */
  isWarning?: boolean;
}

export function Illustration({ shape, icon, isWarning }: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden>
      <Svg width={160} height={128} viewBox="0 0 160 128">
        <Circle cx={80} cy={64} r={62} fill={isWarning ? colors.warningFill : colors.fill} />
        {shape === "calendar" ? <CalendarShape /> : <RowsShape hasAvatar={shape === "people"} />}
      </Svg>
      <View style={[styles.badge, isWarning && styles.warningBadge]}>
        <Icon name={icon} size={20} color="onPrimary" />
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  badge: {
    position: "absolute",
    right: 10,
    bottom: 10,
    padding: 7,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  warningBadge: { backgroundColor: colors.warning },
}));
