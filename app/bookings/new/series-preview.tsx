import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { QueryContent } from "@/components/query-content";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { useToday } from "@/hooks/use-now";
import { defineStyles } from "@/hooks/use-theme";
import { playSelectionHaptic } from "@/lib/device/haptics";
import { formatDate, isSameYear } from "@/lib/format/date";
import { formatCount } from "@/shared/format/count";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { SeriesPlan, VisitChoice } from "./use-series-plan";

const CONFLICT_LABELS = { slot_taken: "Already taken", outside_hours: "Outside hours" };
/** Below this width, divided by the text size, a date does not fit half a row. */
const MIN_TWO_COLUMN_WIDTH = 310;

interface VisitTileProps {
  visit: VisitChoice;
  dateLabel: string;
  onToggle: (visit: VisitChoice) => void;
}

function VisitTile({ visit, dateLabel, onToggle }: VisitTileProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { conflict, isIncluded } = visit;
  const conflictLabel = conflict && CONFLICT_LABELS[conflict];
  const skippedIcon = conflict === "slot_taken" ? "block" : "radio-button-unchecked";

  function handlePress(): void {
    playSelectionHaptic();
    onToggle(visit);
  }

  return (
    <View style={[styles.cell, { width: width / fontScale >= MIN_TWO_COLUMN_WIDTH ? "50%" : "100%" }]}>
      <Touchable
        role="checkbox"
        label={conflictLabel ? `${dateLabel}, ${conflictLabel}` : dateLabel}
        aria-checked={isIncluded}
        disabled={conflict === "slot_taken"}
        onPress={handlePress}
        style={[styles.tile, isIncluded && styles.includedTile]}
      >
        <Icon
          name={isIncluded ? "check-circle" : skippedIcon}
          size={18}
          color={isIncluded ? "primary" : "inputBorder"}
        />
        <View style={styles.text}>
          <Text variant="label" color={isIncluded ? "text" : "textSecondary"}>
            {dateLabel}
          </Text>
          {conflictLabel ? (
            <Text variant="caption" color="warning">
              {conflictLabel}
            </Text>
          ) : null}
        </View>
      </Touchable>
    </View>
  );
}

export function SeriesPreview({ plan }: { plan: SeriesPlan }): ReactNode {
  const styles = useStyles();
  const { timeZone } = useMembership().business;
  const today = useToday(timeZone);
  const { includedStarts, skippedStarts } = plan;

  function formatVisitDate(startAt: string): string {
    const date = toLocalDate(Date.parse(startAt), timeZone);
    return formatDate(date, isSameYear(date, today) ? "short" : "monthDayYear");
  }

  function renderSummary(): ReactNode {
    const lastStartAt = includedStarts.at(-1);
    if (!lastStartAt) return <Notice tone="warning" message="No visit is chosen. Try another time or other days." />;
    const hasSkippedVisits = skippedStarts.length > 0;
    return (
      <Notice
        icon="event-repeat"
        tone={hasSkippedVisits ? "warning" : "primary"}
        title={`${formatCount(includedStarts.length, "visit")}, until ${formatVisitDate(lastStartAt)}.`}
        message={
          hasSkippedVisits
            ? `${formatCount(skippedStarts.length, "date is", "dates are")} skipped.`
            : "Tap a date to skip it."
        }
      />
    );
  }

  return (
    <QueryContent query={plan.visitsQuery} skeleton={<SkeletonBlock height={200} radius={RADII.input} />}>
      {(visits) => (
        <>
          {renderSummary()}
          <View style={styles.grid}>
            {visits.map((visit) => (
              <VisitTile
                key={visit.startAt}
                visit={visit}
                dateLabel={formatVisitDate(visit.startAt)}
                onToggle={plan.toggleVisit}
              />
            ))}
          </View>
        </>
      )}
    </QueryContent>
  );
}

const useStyles = defineStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.smallGap / 2 },
  cell: { padding: SPACING.smallGap / 2 },
  tile: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: SIZES.input,
    paddingLeft: 10,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.divider,
  },
  includedTile: { borderColor: colors.fill, backgroundColor: colors.fill },
  text: { flex: 1 },
}));
