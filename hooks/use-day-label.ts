import { useCallback } from "react";
import { formatRelativeDate, isSameYear } from "@/lib/format/date";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import { useMembership } from "./use-account";
import { useToday } from "./use-now";

/** Returns a function that names the day of an item's `instantField` in the business's time zone. */
export function useDayLabel<Field extends string>(instantField: Field): (item: Record<Field, string>) => string {
  const { timeZone } = useMembership().business;
  const today = useToday(timeZone);
  return useCallback(
    (item) => {
      const date = toLocalDate(Date.parse(item[instantField]), timeZone);
      return formatRelativeDate(date, today, isSameYear(date, today) ? "long" : "monthDayYear");
    },
    [instantField, timeZone, today],
  );
}
