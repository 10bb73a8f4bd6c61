import type { ReactNode } from "react";
import { QuerySection } from "@/components/query-section";
import { StaffAvatar } from "@/components/staff-avatar";
import { ChoiceRow } from "@/components/ui/choice-row";
import { ListGroup } from "@/components/ui/list-group";
import { SectionLabel } from "@/components/ui/section-title";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useMembership } from "@/hooks/use-account";
import { useListStaffQuery } from "@/lib/api/staff";
import { toggleItem } from "@/lib/forms/array-edits";

interface ServiceStaffListProps {
  staffIds: string[];
  onChange: (staffIds: string[]) => void;
}

export function ServiceStaffList({ staffIds, onChange }: ServiceStaffListProps): ReactNode {
  const staffQuery = useListStaffQuery(useMembership().businessId);
  const teamIds = staffQuery.currentData?.items.map(({ id }) => id) ?? [];
  const selectionAction = teamIds.every((id) => staffIds.includes(id))
    ? { label: "Clear", onPress: () => onChange([]) }
    : { label: "Select all", onPress: () => onChange(teamIds) };

  return (
    <>
      <SectionLabel label="Who offers it" action={teamIds.length > 1 ? selectionAction : undefined} />
      <QuerySection query={staffQuery} errorMessage="Your team didn’t load." skeleton={<SkeletonRows rowCount={2} />}>
        {({ items }) => (
          <ListGroup>
            {items.map((staffMember) => (
              <ChoiceRow
                key={staffMember.id}
                role="checkbox"
                title={staffMember.name}
                subtitle={staffMember.bookable ? null : "Clients can’t book them"}
                leading={<StaffAvatar staffMember={staffMember} size={32} />}
                isChecked={staffIds.includes(staffMember.id)}
                onPress={() => onChange(toggleItem(staffIds, staffMember.id))}
              />
            ))}
          </ListGroup>
        )}
      </QuerySection>
    </>
  );
}
