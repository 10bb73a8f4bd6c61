import type { ReactNode } from "react";
import { DateTimeField } from "@/components/ui/date-time-picker";
import { formatCount } from "@/shared/format/count";
import type { DateRange } from "@/shared/scheduling/local-date";
import { changeFirstDate, countDays } from "../local-period";

interface DateRangeFieldsProps {
  range: DateRange;
  error: string | undefined;
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({ range, error, onChange }: DateRangeFieldsProps): ReactNode {
  const dayCount = countDays(range);
  return (
    <>
      <DateTimeField
        mode="date"
        label="First day"
        value={range.firstDate}
        onChange={(firstDate) => onChange(changeFirstDate(range, firstDate))}
      />
      <DateTimeField
        mode="date"
        label="Last day"
        hint={dayCount > 1 ? formatCount(dayCount, "day") : undefined}
        error={error}
        value={range.lastDate}
        onChange={(lastDate) => onChange({ firstDate: range.firstDate, lastDate })}
      />
    </>
  );
}
