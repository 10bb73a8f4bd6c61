import type { ReactNode } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { DragPreview } from "@/app/calendar/drag/drag-preview";
import { DropTargetLabel } from "@/app/calendar/drag/drop-target-label";
import { resolveDropTarget } from "@/app/calendar/drag/resolve-drop-target";
import { useBookingDrag } from "@/app/calendar/drag/use-booking-drag";
import type { GridColumn } from "@/app/calendar/layout/grid-columns";
import type { GridMetrics } from "@/app/calendar/layout/grid-metrics";
import { getColumnHeight } from "@/app/calendar/layout/timeline";
import { IconButton } from "@/components/ui/icon-button";
import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { defineStyles } from "@/hooks/use-theme";
import type { LocalDate } from "@/shared/scheduling/local-date";
import { ColumnContent } from "./column-content";
import { CurrentTimeLine } from "./current-time-line";
import { MissingColumn } from "./missing-column";
import { StaffHeader } from "./staff-header";
import { TimeAxis } from "./time-axis";
import { useGridScroll } from "./use-grid-scroll";
import { useGridZoom } from "./use-grid-zoom";
import { useInitialScroll } from "./use-initial-scroll";

/** How many columns are mounted on each side of the visible ones. */
const OVERSCAN_COLUMN_COUNT = 3;

interface CalendarGridProps {
  /** The date of the day view, or the first date of the week. */
  date: LocalDate;
  columns: GridColumn[];
  metrics: GridMetrics;
  /** Shown in the columns that have no data. */
  missingDataLabel: string;
  onRefresh: () => unknown;
  onStaffPress: (column: GridColumn) => void;
}

export function CalendarGrid({
  date,
  columns,
  metrics,
  missingDataLabel,
  onRefresh,
  onStaffPress,
}: CalendarGridProps): ReactNode {
  const styles = useStyles();
  const { columnWidth, viewportWidth } = metrics;
  const scroll = useGridScroll(metrics, getColumnHeight(date, metrics));
  const initialOffset = useInitialScroll(scroll.vertical, date, columns, metrics);
  const zoom = useGridZoom(scroll.vertical, metrics.minuteHeight);
  const { controller, activeDrag, targetPosition } = useBookingDrag(columns, metrics, scroll);
  const targetColumn = columns[targetPosition.columnIndex];
  const dropTarget =
    activeDrag && targetColumn && resolveDropTarget(activeDrag.booking, targetColumn, targetPosition.top, metrics);

  function renderColumnContent({ data, staffMember }: GridColumn, columnIndex: number): ReactNode {
    if (!data) return <MissingColumn label={missingDataLabel} />;
    const draggedBookingId = activeDrag?.origin.columnIndex === columnIndex ? activeDrag.booking.id : undefined;
    const distance = columnIndex - scroll.firstVisibleColumnIndex;
    const isNearViewport =
      distance >= -OVERSCAN_COLUMN_COUNT && distance < viewportWidth / columnWidth + OVERSCAN_COLUMN_COUNT;
    if (!isNearViewport && !draggedBookingId) return null;
    return (
      <ColumnContent
        column={data}
        columnIndex={columnIndex}
        staffMember={staffMember}
        metrics={metrics}
        controller={controller}
        draggedBookingId={draggedBookingId}
      />
    );
  }

  return (
    <View style={styles.grid}>
      {metrics.mode === "day" && (
        <View style={styles.header}>
          <IconButton
            icon={zoom.isZoomed ? "zoom-out" : "zoom-in"}
            label={zoom.isZoomed ? "Zoom out" : "Zoom in"}
            variant="plain"
            onPress={zoom.toggleZoom}
            style={{ width: metrics.axisWidth }}
          />
          <StaffHeader columns={columns} metrics={metrics} scrollX={scroll.horizontal.offset} onPress={onStaffPress} />
        </View>
      )}
      <View style={styles.viewport} onLayout={scroll.handleViewportLayout}>
        <Animated.ScrollView
          {...scroll.verticalProps}
          testID="calendar-hours"
          contentOffset={initialOffset}
          onContentSizeChange={zoom.handleContentSizeChange}
          directionalLockEnabled
          refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        >
          <View style={{ height: scroll.vertical.contentSize }}>
            <TimeAxis date={date} metrics={metrics} />
            <Animated.ScrollView
              {...scroll.horizontalProps}
              testID="calendar-columns"
              horizontal
              bounces={false}
              showsHorizontalScrollIndicator={false}
              snapToInterval={columnWidth}
              decelerationRate="fast"
              style={{ marginLeft: metrics.axisWidth }}
            >
              {columns.map((column, columnIndex) => (
                <View
                  key={column.key}
                  collapsable={false}
                  style={[styles.column, { width: columnWidth, height: scroll.gridHeight }]}
                >
                  {renderColumnContent(column, columnIndex)}
                </View>
              ))}
              {dropTarget && (
                <DragPreview
                  key={activeDrag.booking.id}
                  booking={activeDrag.booking}
                  target={dropTarget}
                  metrics={metrics}
                  controller={controller}
                  scroll={scroll}
                />
              )}
            </Animated.ScrollView>
            <CurrentTimeLine columns={columns} metrics={metrics} />
          </View>
        </Animated.ScrollView>
      </View>
      {dropTarget && <DropTargetLabel target={dropTarget} timeZone={metrics.timeZone} />}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  grid: { flex: 1, borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  header: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1, borderColor: colors.divider },
  viewport: { flex: 1 },
  column: { borderLeftWidth: 1, borderColor: colors.divider },
}));
