import { useState, type ReactNode } from "react";
import { ListGroup } from "@/components/ui/list-group";
import { ORDERED_WEEKDAYS } from "@/lib/format/weekly-hours";
import type { Shift } from "@/shared/schemas/hours";
import { getWeekdayShifts, replaceWeekdayShifts, suggestDayShifts } from "../shifts/shift-editing";
import { getTimelineScale } from "./day-timeline";
import { WeekdayRow } from "./weekday-row";
import { WeekdaySheet } from "./weekday-sheet";

interface WeeklyGridProps {
  weeklyShifts: Shift[];
  onChange: (weeklyShifts: Shift[]) => void;
}

export function WeeklyGrid({ weeklyShifts, onChange }: WeeklyGridProps): ReactNode {
  // The sheet keeps its weekday while it animates out.
  const [sheet, setSheet] = useState({ weekday: 0, isOpen: false });
  // A day that is switched off and on again gets these shifts back.
  const [removedShifts, setRemovedShifts] = useState<Shift[]>([]);
  const scale = getTimelineScale(weeklyShifts);

  function enableWeekday(weekday: number): void {
    const dayShifts = suggestDayShifts([...weeklyShifts, ...removedShifts], weekday);
    onChange(replaceWeekdayShifts(weeklyShifts, [weekday], dayShifts));
  }

  function disableWeekday(weekday: number): void {
    setRemovedShifts(replaceWeekdayShifts(removedShifts, [weekday], getWeekdayShifts(weeklyShifts, weekday)));
    onChange(replaceWeekdayShifts(weeklyShifts, [weekday], []));
  }

  function editWeekday(weekday: number): void {
    if (getWeekdayShifts(weeklyShifts, weekday).length === 0) enableWeekday(weekday);
    setSheet({ weekday, isOpen: true });
  }

  return (
    <>
      <ListGroup>
        {ORDERED_WEEKDAYS.map((weekday) => (
          <WeekdayRow
            key={weekday}
            weekday={weekday}
            shifts={getWeekdayShifts(weeklyShifts, weekday)}
            scale={scale}
            onPress={() => editWeekday(weekday)}
            onToggle={(isWorking) => (isWorking ? enableWeekday(weekday) : disableWeekday(weekday))}
          />
        ))}
      </ListGroup>
      <WeekdaySheet
        {...sheet}
        weeklyShifts={weeklyShifts}
        onChange={onChange}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      />
    </>
  );
}
