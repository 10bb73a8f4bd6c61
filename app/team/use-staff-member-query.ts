import type { QueryState } from "@/components/query-content";
import { useMembership } from "@/hooks/use-account";
import { useListStaffQuery } from "@/lib/api/staff";
import type { StaffMember } from "@/shared/schemas/staff";

/** Selects one staff member from the cached list. The data is null if `staffId` is not on the team. */
export function useStaffMemberQuery(staffId: string): QueryState<StaffMember | null> {
  const { currentData: team, error, isFetching, refetch } = useListStaffQuery(useMembership().businessId);
  const currentData = team && (team.items.find(({ id }) => id === staffId) ?? null);
  return { currentData, error, isFetching, refetch };
}
