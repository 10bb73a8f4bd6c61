import { Children, Fragment, useMemo, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Notice } from "@/components/ui/notice";
import { SectionLabel } from "@/components/ui/section-title";
import { SkeletonBlock, SkeletonSectionLabel } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import { playSelectionHaptic } from "@/lib/device/haptics";
import { formatTime, getTimeZoneLabel } from "@/lib/format/time";
import { toLocalTime } from "@/shared/scheduling/time-zone";

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;
const SKELETON_SLOT_COUNT = 9;

const DAY_PARTS = [
  { name: "Morning", start: "00:00", end: "12:00" },
  { name: "Afternoon", start: "12:00", end: "17:00" },
  { name: "Evening", start: "17:00", end: "24:00" },
];

interface SlotGroup {
  name: string;
  options: { startAt: string; label: string }[];
}

function groupSlotsByDayPart(slots: string[], timeZone: string): SlotGroup[] {
  const options = slots.map((startAt) => ({
    startAt,
    time: toLocalTime(Date.parse(startAt), timeZone),
    label: formatTime(startAt, timeZone),
  }));
  return DAY_PARTS.map(({ name, start, end }) => ({
    name,
    options: options.filter(({ time }) => time >= start && time < end),
  })).filter((group) => group.options.length > 0);
}

/** Three columns, or two with large system text. */
function SlotColumns({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const width = useWindowDimensions().fontScale <= MAX_THREE_COLUMN_FONT_SCALE ? "33.33%" : "50%";
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => (
        <View style={[styles.column, { width }]}>{child}</View>
      ))}
    </View>
  );
}

interface SlotGridProps {
  slots: string[];
  timeZone: string;
  /** The start that the booking being moved already has. It is marked and cannot be chosen. */
  currentStartAt?: string;
  onSelect: (startAt: string) => void;
}

export function SlotGrid({ slots, timeZone, currentStartAt, onSelect }: SlotGridProps): ReactNode {
  const styles = useStyles();
  const groups = useMemo(() => groupSlotsByDayPart(slots, timeZone), [slots, timeZone]);
  const zoneLabel = slots[0] && getTimeZoneLabel(slots[0], timeZone);

  function handlePress(startAt: string): void {
    playSelectionHaptic();
    onSelect(startAt);
  }

  function renderSlot({ startAt, label }: SlotGroup["options"][number]): ReactNode {
    const isCurrent = startAt === currentStartAt;
    return (
      <Touchable
        key={startAt}
        label={isCurrent ? `${label}, current time` : label}
        disabled={isCurrent}
        onPress={() => handlePress(startAt)}
        style={[styles.slot, isCurrent && styles.currentSlot]}
      >
        <Text variant="bodyStrong" color={isCurrent ? "primaryText" : "text"} align="center">
          {label}
        </Text>
        {isCurrent && (
          <Text variant="caption" color="primaryText">
            Current
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <>
      {zoneLabel && <Notice icon="public" message={`Times are in ${zoneLabel}.`} />}
      {groups.map(({ name, options }) => (
        <Fragment key={name}>
          <SectionLabel label={name} />
          <SlotColumns>{options.map(renderSlot)}</SlotColumns>
        </Fragment>
      ))}
    </>
  );
}

/** The shape of a `SlotGrid`, for use inside `Skeleton`. */
export function SlotGridSkeleton(): ReactNode {
  return (
    <>
      <SkeletonSectionLabel />
      <SlotColumns>
        {Array.from({ length: SKELETON_SLOT_COUNT }, (_, index) => (
          <SkeletonBlock key={index} height={SIZES.input} radius={RADII.input} />
        ))}
      </SlotColumns>
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  columns: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.smallGap / 2 },
  column: { padding: SPACING.smallGap / 2 },
  slot: {
    flexGrow: 1,
    minHeight: SIZES.input,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.chipBorder,
    backgroundColor: colors.card,
  },
  currentSlot: { borderColor: colors.fill, backgroundColor: colors.fill },
}));
