import type { IconName } from "@/constants/icon-name";
import type { Tone } from "@/constants/theme";
import { formatDate } from "@/lib/format/date";
import { formatCount } from "@/shared/format/count";
import type { LocalDate } from "@/shared/scheduling/local-date";
import { listColumnWorkingIntervals } from "./layout/column-segments";
import type { GridColumn } from "./layout/grid-columns";
import type { CalendarMode } from "./layout/grid-metrics";

export interface GridMessage {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

interface GridContext {
  mode: CalendarMode;
  date: LocalDate;
  today: LocalDate;
  isOnline: boolean;
}

function formatPeriod({ mode, date, today }: GridContext): string {
  if (mode === "week") return "this week";
  return date === today ? "today" : `on ${formatDate(date, "weekday")}`;
}

/** Explains a grid that has no bookings or lacks dates offline. Returns null if there is nothing to explain. */
export function describeGrid(columns: GridColumn[], context: GridContext): GridMessage | null {
  const missingDateCount = columns.filter(({ data }) => !data).length;
  if (missingDateCount > 0) {
    const title = `${formatCount(missingDateCount, "day isn’t", "days aren’t")} saved offline`;
    return context.isOnline
      ? null
      : { icon: "cloud-off", tone: "neutral", title, subtitle: "There may be more bookings." };
  }
  if (columns.some(({ data }) => data?.bookings.length)) return null;

  const period = formatPeriod(context);
  if (columns.every(({ data }) => data?.isClosed)) {
    return { icon: "event-busy", tone: "neutral", title: `Closed ${period}`, subtitle: "Clients can’t book." };
  }
  if (!columns.some(({ data }) => data && listColumnWorkingIntervals(data).length > 0)) {
    return {
      icon: "event-busy",
      tone: "neutral",
      title: `Not working ${period}`,
      subtitle: "No times are open to clients.",
    };
  }
  const subtitle = context.isOnline ? "Tap a time to add one." : "Reconnect to add one.";
  return { icon: "event-available", tone: "primary", title: `No bookings ${period}`, subtitle };
}
