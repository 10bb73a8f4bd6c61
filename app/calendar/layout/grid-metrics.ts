import type { Business } from "@/shared/schemas/business";

export type CalendarMode = "day" | "week";

/** Larger system text scales the whole grid up to this factor, so that text keeps fitting its block. */
export const MAX_GRID_FONT_SCALE = 1.4;

const AXIS_WIDTH = 50;
/** Above this scale, three columns on a phone are too narrow for a booking's time. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.2;
const TABLET_COLUMN_WIDTH = 130;
/** The part of the next column that stays in view to show that the grid scrolls sideways. */
const PARTIAL_COLUMN_FRACTION = 0.15;
const MIN_LABELLED_COLUMN_WIDTH = 80;
const MIN_BLOCK_HEIGHTS = { day: 24, week: 18 };
const WEEK_MINUTE_HEIGHT = 1.2;
/** A business with a short step has short bookings, which need a taller hour. */
const DAY_MINUTE_HEIGHTS: Record<Business["slotStepMin"], number> = { 5: 2.4, 10: 2.4, 15: 1.6, 30: 1.6 };
/** Zoomed in, a booking of 15 minutes, or of 10 with a short step, is a full touch target. */
const ZOOMED_MINUTE_HEIGHTS: typeof DAY_MINUTE_HEIGHTS = { 5: 4.6, 10: 4.6, 15: 3, 30: 3 };

/** The dimensions of the grid, in points. It holds only numbers and strings, so a worklet can capture it. */
export interface GridMetrics {
  mode: CalendarMode;
  timeZone: string;
  slotStepMin: number;
  fontScale: number;
  minuteHeight: number;
  minBlockHeight: number;
  axisWidth: number;
  /** The visible width beside the time axis. */
  viewportWidth: number;
  columnWidth: number;
  columnCount: number;
}

interface GridOptions extends Pick<Business, "timeZone" | "slotStepMin"> {
  mode: CalendarMode;
  columnCount: number;
  screenWidth: number;
  systemFontScale: number;
  /** Applies to the day view. */
  isZoomed: boolean;
}

function countVisibleStaff(staffCount: number, viewportWidth: number, fontScale: number): number {
  const phoneCount = fontScale <= MAX_THREE_COLUMN_FONT_SCALE ? 3 : 2;
  const maxCount = Math.max(phoneCount, Math.floor(viewportWidth / TABLET_COLUMN_WIDTH));
  return staffCount > maxCount ? maxCount + PARTIAL_COLUMN_FRACTION : Math.max(1, staffCount);
}

function getMinuteHeight({ mode, slotStepMin, isZoomed }: GridOptions): number {
  if (mode === "week") return WEEK_MINUTE_HEIGHT;
  return (isZoomed ? ZOOMED_MINUTE_HEIGHTS : DAY_MINUTE_HEIGHTS)[slotStepMin];
}

export function computeGridMetrics(options: GridOptions): GridMetrics {
  const { mode, timeZone, slotStepMin, columnCount } = options;
  const fontScale = Math.min(Math.max(1, options.systemFontScale), MAX_GRID_FONT_SCALE);
  const axisWidth = Math.round(AXIS_WIDTH * fontScale);
  const viewportWidth = options.screenWidth - axisWidth;
  return {
    mode,
    timeZone,
    slotStepMin,
    fontScale,
    minuteHeight: getMinuteHeight(options) * fontScale,
    minBlockHeight: Math.floor(MIN_BLOCK_HEIGHTS[mode] * fontScale),
    axisWidth,
    viewportWidth,
    columnWidth:
      viewportWidth / (mode === "week" ? columnCount : countVisibleStaff(columnCount, viewportWidth, fontScale)),
    columnCount,
  };
}

/** Returns false for the week view on a phone, whose columns fit only an icon or a short word. */
export function hasRoomForLabels({ mode, columnWidth }: GridMetrics): boolean {
  return mode === "day" || columnWidth >= MIN_LABELLED_COLUMN_WIDTH;
}
