import type { ReactNode } from "react";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { useMembership } from "@/hooks/use-account";
import { useToday } from "@/hooks/use-now";
import { formatRelativeDate } from "@/lib/format/date";
import { addDaysToDate, buildDateRange, type DateRange } from "@/shared/scheduling/local-date";

interface DayShortcutsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** Sets `range` to today or tomorrow with one tap. */
export function DayShortcuts({ range, onChange }: DayShortcutsProps): ReactNode {
  const today = useToday(useMembership().business.timeZone);
  return (
    <ChipGroup>
      {[today, addDaysToDate(today, 1)].map((date) => (
        <Chip
          key={date}
          label={formatRelativeDate(date, today)}
          isSelected={range.firstDate === date && range.lastDate === date}
          onPress={() => onChange(buildDateRange(date, 1))}
        />
      ))}
    </ChipGroup>
  );
}
