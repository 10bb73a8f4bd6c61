import type { ReactNode } from "react";
import { StaffAvatar } from "@/components/staff-avatar";
import { ChoiceRow } from "@/components/ui/choice-row";
import { ListGroup } from "@/components/ui/list-group";
import type { ReassignableBooking } from "@/shared/schemas/reassignment";
import type { StaffMember } from "@/shared/schemas/staff";
import { describeColleagueAvailability, describeTeamAvailability } from "./describe-availability";

interface ColleagueListProps {
  colleagues: StaffMember[];
  bookings: ReassignableBooking[];
  /** A colleague's id or `any`. */
  targetStaffId: string | undefined;
  onChange: (targetStaffId: string) => void;
}

/** Lists who could take `bookings`, the most available first. */
export function ColleagueList({ colleagues, bookings, targetStaffId, onChange }: ColleagueListProps): ReactNode {
  const teamAvailability = describeTeamAvailability(bookings);
  const options = colleagues
    .map((colleague) => ({ colleague, ...describeColleagueAvailability(bookings, colleague.id) }))
    .sort((first, second) => second.freeCount - first.freeCount);
  return (
    <ListGroup>
      {bookings.length > 1 && (
        <ChoiceRow
          role="radio"
          icon="groups"
          title="Anyone who’s free"
          subtitle={teamAvailability.description}
          isChecked={targetStaffId === "any"}
          isDisabled={teamAvailability.freeCount === 0}
          onPress={() => onChange("any")}
        />
      )}
      {options.map(({ colleague, freeCount, description }) => (
        <ChoiceRow
          key={colleague.id}
          role="radio"
          leading={<StaffAvatar staffMember={colleague} />}
          title={colleague.name}
          subtitle={description}
          isChecked={targetStaffId === colleague.id}
          isDisabled={freeCount === 0}
          onPress={() => onChange(colleague.id)}
        />
      ))}
    </ListGroup>
  );
}
