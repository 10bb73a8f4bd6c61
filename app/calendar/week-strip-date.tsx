import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/ui/touchable";
import { RADII } from "@/constants/theme";
import { useIsNonWorkingDate } from "@/hooks/use-calendar-cache";
import { defineStyles } from "@/hooks/use-theme";
import { playSelectionHaptic } from "@/lib/device/haptics";
import { formatDate } from "@/lib/format/date";
import type { LocalDate } from "@/shared/scheduling/local-date";
import { GridText } from "./grid/grid-text";

interface WeekStripDateProps {
  date: LocalDate;
  isToday: boolean;
  isHighlighted: boolean;
  disabled: boolean;
  onPress: (date: LocalDate) => void;
}

export function WeekStripDate({ date, isToday, isHighlighted, disabled, onPress }: WeekStripDateProps): ReactNode {
  const styles = useStyles();
  const isNonWorking = useIsNonWorkingDate(date);
  const dayColor = isNonWorking ? "textSecondary" : "text";

  function handlePress(): void {
    playSelectionHaptic();
    onPress(date);
  }

  return (
    <Touchable
      role="radio"
      label={[isToday && "Today", formatDate(date, "long"), isNonWorking && "day off"].filter(Boolean).join(", ")}
      aria-checked={isHighlighted}
      disabled={disabled}
      onPress={handlePress}
      style={styles.cell}
    >
      <GridText color="textSecondary">{formatDate(date, "weekdayInitial")}</GridText>
      <View style={[styles.day, isToday && styles.today, isHighlighted && styles.highlighted]}>
        <GridText variant={isNonWorking ? "body" : "bodyStrong"} color={isHighlighted ? "onPrimary" : dayColor}>
          {formatDate(date, "day")}
        </GridText>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  cell: { flex: 1, alignItems: "center", gap: 2, paddingBottom: 6 },
  day: {
    width: 34,
    height: 34,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    overflow: "hidden",
  },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  highlighted: { backgroundColor: colors.primary },
}));
