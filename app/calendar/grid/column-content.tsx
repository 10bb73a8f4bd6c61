import { memo, useMemo, type ReactNode } from "react";
import type { DragController } from "@/app/calendar/drag/use-booking-drag";
import { listColumnSegments, listVisibleTimeOff } from "@/app/calendar/layout/column-segments";
import { computeBookingLayouts } from "@/app/calendar/layout/compute-booking-layouts";
import { computeTouchBounds } from "@/app/calendar/layout/compute-touch-bounds";
import type { GridMetrics } from "@/app/calendar/layout/grid-metrics";
import { formatDate } from "@/lib/format/date";
import { getShortName } from "@/shared/format/name";
import type { CalendarColumn, CalendarStaffMember } from "@/shared/schemas/calendar";
import { BookingBlock } from "./booking-block";
import { SegmentBlock } from "./segment-block";
import { TimeOffBlock } from "./time-off-block";

interface ColumnContentProps {
  column: CalendarColumn;
  columnIndex: number;
  staffMember: CalendarStaffMember;
  metrics: GridMetrics;
  controller: DragController;
  draggedBookingId: string | undefined;
}

/** Renders the blocks of one column in chronological order, which is the order in which a screen reader reads them. */
export const ColumnContent = memo(function ColumnContent({
  column,
  columnIndex,
  staffMember,
  metrics,
  controller,
  draggedBookingId,
}: ColumnContentProps): ReactNode {
  const columnLabel = metrics.mode === "day" ? getShortName(staffMember.name) : formatDate(column.date, "weekday");
  const commonProps = { column, columnLabel, metrics };
  const segments = useMemo(() => listColumnSegments(column, metrics.timeZone), [column, metrics]);
  const layouts = computeBookingLayouts(column, metrics);

  const blocks = [
    ...segments.map((segment) => ({
      startMs: segment.startMs,
      element: (
        <SegmentBlock
          key={`${segment.type} ${segment.startMs}`}
          segment={segment}
          isReadOnly={staffMember.isRemoved}
          {...commonProps}
        />
      ),
    })),
    ...listVisibleTimeOff(column, metrics.timeZone).map((timeOff) => ({
      startMs: Date.parse(timeOff.startAt),
      element: <TimeOffBlock key={timeOff.id} timeOff={timeOff} {...commonProps} />,
    })),
    ...layouts.map((layout) => ({
      startMs: Date.parse(layout.booking.startAt),
      element: (
        <BookingBlock
          key={layout.booking.id}
          {...layout}
          {...computeTouchBounds(layout, layouts)}
          columnIndex={columnIndex}
          columnLabel={columnLabel}
          metrics={metrics}
          controller={controller}
          isDragged={layout.booking.id === draggedBookingId}
        />
      ),
    })),
  ];
  return blocks.sort((first, second) => first.startMs - second.startMs).map(({ element }) => element);
});
