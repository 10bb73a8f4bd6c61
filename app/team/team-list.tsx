import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/list-group";
import { SectionLabel } from "@/components/ui/section-title";
import { useMembership } from "@/hooks/use-account";
import { useListNextWorkingDatesQuery } from "@/lib/api/staff";
import { formatTime } from "@/lib/format/time";
import { findEarlyFinishMs, getDayLoad } from "@/shared/scheduling/day-load";
import type { LocalDate } from "@/shared/scheduling/local-date";
import type { CalendarColumn } from "@/shared/schemas/calendar";
import type { StaffMember } from "@/shared/schemas/staff";
import { StaffMemberRow } from "./staff-member-row";
import { summarizeAbsence, summarizeLoad } from "./team-summaries";

function hasWork(column: CalendarColumn): boolean {
  const { workingMin, bookingCount } = getDayLoad(column);
  return workingMin > 0 || bookingCount > 0;
}

function WorkingMemberRow({ staffMember, column }: { staffMember: StaffMember; column: CalendarColumn }): ReactNode {
  const { timeZone } = useMembership().business;
  const load = getDayLoad(column);
  const earlyFinishMs = findEarlyFinishMs(column);
  return (
    <StaffMemberRow
      staffMember={staffMember}
      summary={summarizeLoad(load, earlyFinishMs ? formatTime(earlyFinishMs, timeZone) : undefined)}
      bookedFraction={load.workingMin > 0 ? load.bookedMin / load.workingMin : undefined}
    />
  );
}

function AbsentMemberRow({ staffMember, today }: { staffMember: StaffMember; today: LocalDate }): ReactNode {
  const { currentData: nextWorkingDates } = useListNextWorkingDatesQuery(staffMember.businessId);
  const nextWorkingDate = nextWorkingDates?.items.find(({ staffId }) => staffId === staffMember.id);
  const summary = nextWorkingDate ? summarizeAbsence(nextWorkingDate.date, today) : "Off today";
  return <StaffMemberRow staffMember={staffMember} summary={[summary]} />;
}

function TeamSection({ label, rows }: { label: string; rows: ReactNode[] }): ReactNode {
  if (rows.length === 0) return null;
  return (
    <>
      <SectionLabel label={label} />
      <ListGroup>{rows}</ListGroup>
    </>
  );
}

interface TeamListProps {
  team: StaffMember[];
  today: LocalDate;
  /** The calendar of `today`. */
  columns: CalendarColumn[];
}

export function TeamList({ team, today, columns }: TeamListProps): ReactNode {
  const workingRows: ReactNode[] = [];
  const absentRows: ReactNode[] = [];
  for (const staffMember of team) {
    const column = columns.find(({ staffId }) => staffId === staffMember.id);
    if (column && hasWork(column)) {
      workingRows.push(<WorkingMemberRow key={staffMember.id} staffMember={staffMember} column={column} />);
    } else {
      absentRows.push(<AbsentMemberRow key={staffMember.id} staffMember={staffMember} today={today} />);
    }
  }
  return (
    <>
      <TeamSection label="Working today" rows={workingRows} />
      <TeamSection label="Not working today" rows={absentRows} />
    </>
  );
}
