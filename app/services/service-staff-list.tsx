import type { ReactNode } from "react";
import { QueryContent } from "@/components/query-content";
import { StaffAvatar } from "@/components/staff-avatar";
import { ChoiceRow } from "@/components/ui/choice-row";
import { ListGroup } from "@/components/ui/list-group";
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

  return (
    <QueryContent query={staffQuery} skeleton={<SkeletonRows rowCount={2} />}>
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
    </QueryContent>
  );
}
