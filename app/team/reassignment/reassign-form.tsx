import { useState, type ReactNode } from "react";
import { QueryContent } from "@/components/query-content";
import { Button } from "@/components/ui/button";
import { useMembership } from "@/hooks/use-account";
import { useListStaffQuery } from "@/lib/api/staff";
import type { ReassignableBooking } from "@/shared/schemas/reassignment";
import { ColleagueList } from "./colleague-list";
import { suggestTargetStaffId } from "./describe-availability";

interface ReassignFormProps {
  staffId: string;
  bookings: ReassignableBooking[];
  isPending: boolean;
  onSubmit: (targetStaffId: string) => void;
}

/** Chooses the colleague of `staffId` who takes `bookings`. */
export function ReassignForm({ staffId, bookings, isPending, onSubmit }: ReassignFormProps): ReactNode {
  const staffQuery = useListStaffQuery(useMembership().businessId);
  const [targetStaffId, setTargetStaffId] = useState(() => suggestTargetStaffId(bookings));
  return (
    <QueryContent query={staffQuery}>
      {({ items: team }) => (
        <>
          <ColleagueList
            colleagues={team.filter(({ id }) => id !== staffId)}
            bookings={bookings}
            targetStaffId={targetStaffId}
            onChange={setTargetStaffId}
          />
          <Button
            label="Reassign"
            requiresNetwork
            isDisabled={!targetStaffId}
            isPending={isPending}
            onPress={() => targetStaffId && onSubmit(targetStaffId)}
          />
        </>
      )}
    </QueryContent>
  );
}
